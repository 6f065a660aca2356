import { expect, test } from 'vitest';

import { buildMonthSheetHtml } from './month-sheet';
import { buildPrayerSchedule } from './test-fixtures';

function buildHtml(siteName: string): string {
  const schedule = buildPrayerSchedule();
  return buildMonthSheetHtml({
    siteName,
    dateHeadings: ['Date', 'Hijri date'],
    subtitle: '',
    language: 'ms',
    schedule,
    days: schedule.days,
  });
}

test('a row has the date, the Hijri date and the times', () => {
  expect(buildHtml('Surau')).toContain('<th>Jumaat, 15 Jan</th><th>1 Syaaban</th><td>6:00</td>');
});

test("markup in the site's name stays text", () => {
  expect(buildHtml('<script>')).not.toContain('<script>');
});

/** A month's timetable as one printable A4 page. */
import type { Language } from '../api/types';
import { escapeHtml } from '../text/html';
import { getLanguageDirection } from '../text/direction';
import { formatClockTime, formatDate } from '../time/format';
import { isFriday } from './days';
import { getHijriMonthName, parseHijriDate } from './hijri';
import { getPrayerName } from './names';
import { type PrayerDay, type PrayerSchedule, TIME_KEYS } from './types';

const COLUMNS = TIME_KEYS.filter((key) => key !== 'isyraq');

const STYLE = `
  @page { size: A4; margin: 12mm }
  body { margin: 0; color: #14161c; font: 10.5pt/1.25 -apple-system, Roboto, Arial, sans-serif; text-align: center;
    -webkit-print-color-adjust: exact; print-color-adjust: exact }
  h1 { margin: 0; color: #12315a; font-size: 18pt }
  p { margin: 1mm 0 4mm; font-size: 12pt }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { padding: 1.1mm 1.5mm; border-bottom: 0.2mm solid #c9c5ba; white-space: nowrap }
  thead th { background: #12315a; color: #fff }
  tbody th { font-weight: normal }
  tbody th, .date { text-align: start }
  .friday > * { background: #faefcf; font-weight: bold }
`;

interface MonthSheet {
  siteName: string;
  subtitle: string;
  /** The headings of the Gregorian and the Hijri date. */
  dateHeadings: [string, string];
  language: Language;
  schedule: PrayerSchedule;
  days: PrayerDay[];
}

function buildRow(day: PrayerDay, { language, schedule }: MonthSheet): string {
  const hijri = day.hijriDate && parseHijriDate(day.hijriDate);
  const cells = [
    `<th>${formatDate(day.date, 'weekdayDayMonth', language)}</th>`,
    `<th>${hijri ? `${hijri.day} ${getHijriMonthName(hijri.month, language)}` : ''}</th>`,
    ...COLUMNS.map(
      (key) => `<td>${formatClockTime(day[key], schedule.settings.uses24HourClock)}</td>`,
    ),
  ];
  return `<tr class="${isFriday(day.date) ? 'friday' : ''}">${cells.join('')}</tr>`;
}

export function buildMonthSheetHtml(sheet: MonthSheet): string {
  const { siteName, subtitle, dateHeadings, language, schedule, days } = sheet;
  const dateCells = dateHeadings.map((heading) => `<th class="date">${heading}</th>`);
  const names = COLUMNS.map(
    (key) => `<th>${getPrayerName(key, language, schedule.isInternational)}</th>`,
  );
  return `<!doctype html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
<head><meta charset="utf-8"><style>${STYLE}</style></head>
<body>
<h1 dir="auto">${escapeHtml(siteName)}</h1>
<p>${escapeHtml(subtitle)}</p>
<table>
<thead><tr>${[...dateCells, ...names].join('')}</tr></thead>
<tbody>${days.map((day) => buildRow(day, sheet)).join('')}</tbody>
</table>
</body>
</html>`;
}

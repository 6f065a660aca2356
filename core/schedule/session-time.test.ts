import { expect, test } from 'vitest';

import { buildPrayerSchedule } from '../prayer/test-fixtures';
import { findNextSession, getSessionInterval, listRemainingSessions } from './session-time';
import type { KuliahSession } from './types';

// Maghrib is at 19:20 and Isyak at 20:35.
const schedule = buildPrayerSchedule();
const getInstant = (time: string, date = '2027-01-10') => Date.parse(`${date}T${time}+08:00`);

function buildSession(fields: Partial<KuliahSession> = {}): KuliahSession {
  const afterPrayer = fields.startTime ? null : 'maghrib';
  const defaults = { date: '2027-01-10', afterPrayer, status: 'scheduled', isSuspended: false };
  return { ...defaults, ...fields } as KuliahSession;
}

test('a Maghrib kuliah runs until Isyak', () => {
  expect(getSessionInterval(buildSession(), schedule).endAt).toBe(getInstant('20:35'));
});

test.each([
  ['09:45', '09:45'],
  [null, '11:00'],
])('a session at 09:00 with end time %s ends at %s', (endTime, expected) => {
  const session = buildSession({ startTime: '09:00', endTime });

  expect(getSessionInterval(session, schedule).endAt).toBe(getInstant(expected));
});

test('a session on a date without prayer times lasts that whole day', () => {
  expect(getSessionInterval(buildSession({ date: '2027-06-01' }), schedule)).toEqual({
    startAt: getInstant('00:00', '2027-06-01'),
    endAt: getInstant('00:00', '2027-06-02'),
  });
});

test('remaining sessions are ordered by the real prayer times', () => {
  const afterMaghrib = buildSession();
  const atClockTime = buildSession({ startTime: '19:25' });
  const ended = buildSession({ afterPrayer: 'subuh' });

  const sessions = [ended, atClockTime, afterMaghrib];

  expect(listRemainingSessions(sessions, schedule, getInstant('12:00'))).toEqual([
    afterMaghrib,
    atClockTime,
  ]);
});

test('the next session is never a postponed or suspended one', () => {
  const tomorrow = buildSession({ date: '2027-01-11' });
  const sessions = [buildSession({ status: 'postponed' }), buildSession({ isSuspended: true })];

  expect(findNextSession([...sessions, tomorrow], schedule, getInstant('12:00'))).toBe(tomorrow);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildPrayerSchedule } from '@core/prayer/test-fixtures';

import { FakeBox } from '../fakes/box';
import { pressButton } from './render';

/** Returns a box whose clock reads noon on Sunday 10 January 2027. */
export function createScheduleBox(role: 'Media' | 'Committee' = 'Media'): FakeBox {
  const box = new FakeBox(role);
  box.addRoute('get', '/session', () => ({ ...box.session, serverTime: '2027-01-10T04:00:00Z' }));
  box.addRoute('get', '/prayer/schedule', () => buildPrayerSchedule());
  return box;
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pickDateTime(rowName: RegExp, value: string): Promise<void> {
  await pressButton(rowName);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

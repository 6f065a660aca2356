import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@core/api/types';
import { buildPrayerSchedule, parseMalaysianTime } from '@core/prayer/test-fixtures';
import type { PrayerSchedule } from '@core/prayer/types';
import { HOUR_MS } from '@core/time/site-time';

import { searchDistricts } from '@/lib/district-search';

import { FakeBox, refuseRequest } from './fakes/box';
import { fillField, pressButton, renderApp } from './support/render';

const DISTRICTS = [
  { zone: 'JHR02', state: 'Johor', name: 'Johor Bahru', towns: ['Skudai'] },
  { zone: 'PRK02', state: 'Perak', name: 'Sungai Siput', towns: [] },
  { zone: 'SGR03', state: 'Selangor', name: 'Petaling', towns: ['Shah Alam', 'Puchong'] },
];

interface BoxOptions {
  role?: Schemas['Role'];
  time?: string;
  schedule?: Partial<PrayerSchedule>;
  isClockTrusted?: boolean;
}

function createBox({ role, time = '15:40', schedule, isClockTrusted = true }: BoxOptions = {}) {
  const box = new FakeBox(role);
  const stored = buildPrayerSchedule(schedule);
  const serverTime = new Date(parseMalaysianTime(`2027-01-10 ${time}`)).toISOString();
  box.addRoute('get', '/session', () => ({ ...box.session, serverTime }));
  box.addRoute('get', '/clock', () => ({ serverTime, isTrusted: isClockTrusted }));
  box.addRoute('get', '/prayer/schedule', () => stored);
  box.addRoute('get', '/prayer/settings', () => stored.settings);
  box.addRoute('put', '/prayer/settings', ({ body }) => Object.assign(stored.settings, body));
  return { box, settings: stored.settings };
}

test.each([
  ['15:40', 'Asr · 4:45 pm'],
  ['16:49', 'Asr iqamah · 4:55 pm'],
  ['22:00', 'Fajr · 6:10 am'],
])('at %s Home counts down to %s', async (time, expected) => {
  await renderApp(createBox({ time }).box, '/');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('Home says that the next year may not be published yet', async () => {
  await renderApp(createBox({ schedule: { firstMissingDate: '2027-01-01' } }).box, '/');

  expect(await screen.findByText(/may not be published yet/)).toBeOnTheScreen();
});

test('Home warns when the box and the phone differ by hours', async () => {
  const { box } = createBox({ role: 'Media' });
  const getServerTime = () => new Date(Date.now() - 3 * HOUR_MS).toISOString();
  box.addRoute('get', '/clock', () => ({ serverTime: getServerTime(), isTrusted: true }));
  await renderApp(box, '/');

  expect(await screen.findByText(/clock differs from this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set clock' })).toBeNull();
});

test('a Committee member sees the times and no settings', async () => {
  await renderApp(createBox({ role: 'Committee' }).box, '/prayer');

  expect(await screen.findByLabelText('Asr 4:45 pm, Iqamah 4:55 pm, Next')).toBeOnTheScreen();
  expect(screen.queryByText('Updates and imports')).toBeNull();
});

test("after Isha, the timetable marks Fajr as tomorrow's", async () => {
  await renderApp(createBox({ time: '22:00' }).box, '/prayer');

  expect(await screen.findByLabelText(/^Tomorrow, Fajr 6:10 am/)).toBeOnTheScreen();
});

test('a month that is only partly cached cannot be shared', async () => {
  const { box } = createBox();
  await renderApp(box, '/prayer');
  await screen.findByText('Monthly timetable');
  await act(() => box.goOffline());

  await pressButton('Monthly timetable');

  expect(await screen.findByRole('button', { name: /^Share/ })).toBeDisabled();
});

test('the month opens offline from the cached schedule', async () => {
  const { box } = createBox({ role: 'Treasurer' });
  await renderApp(box, '/prayer');
  await screen.findByText('Monthly timetable');
  await act(() => box.goOffline());

  await pressButton('Monthly timetable');

  expect(await screen.findByLabelText(/^Friday, 15 Jan, Fajr 6:10 am/)).toBeOnTheScreen();
});

test("saving an iqamah offset keeps another person's change to another setting", async () => {
  const { box, settings } = createBox();
  await renderApp(box, '/prayer/iqamah');
  await pressButton('Increase: Asr');
  settings.khutbahMin = 30;

  await pressButton('Save');

  await waitFor(() => expect(settings).toMatchObject({ iqamahMin: { asar: 11 }, khutbahMin: 30 }));
});

test('a failed save is shown and keeps the change', async () => {
  const { box } = createBox();
  box.addRoute('put', '/prayer/settings', () => refuseRequest('service_unavailable'));
  await renderApp(box, '/prayer/iqamah');
  await pressButton('Increase: Asr');

  await pressButton('Save');

  expect(await screen.findByText(/is not ready/)).toBeOnTheScreen();
  expect(screen.getByText('11 min')).toBeOnTheScreen();
});

test('a sound plays on the phone until its sheet closes', async () => {
  const { playingSounds } = await renderApp(createBox().box, '/prayer/sounds');
  await pressButton(/Adhan/);
  await pressButton('Play Drum');
  expect(playingSounds.size).toBe(1);

  await pressButton('Done');

  expect(playingSounds.size).toBe(0);
});

test('an uploaded recording becomes the sound of the open event', async () => {
  const { box, settings } = createBox();
  box.addRoute('post', '/media', () => ({ id: 'media' }));
  box.addRoute('post', '/prayer-sounds', ({ body }) => ({ ...body, id: 'recording' }));
  await renderApp(box, '/prayer/sounds');
  await pressButton(/Adhan/);

  await pressButton('Upload your own recording');
  await screen.findByRole('radio', { name: /Chime/, checked: false });
  await pressButton('Done');
  await pressButton('Save');

  await waitFor(() => expect(settings.alarms.azan).toBe('recording'));
});

test("a town's name selects its district", async () => {
  const { box } = createBox();
  box.addRoute('get', '/prayer/districts', () => ({ items: DISTRICTS }));
  await renderApp(box, '/prayer/location');

  await fillField('Search for a district or town', 'shah');
  await pressButton(/Petaling/);
  await pressButton('Use this location');

  await waitFor(() =>
    expect(box.findRequests('put', '/prayer/district')[0]?.body).toEqual({
      zone: 'SGR03',
      district: 'Petaling',
    }),
  );
});

test.each([
  ['johor baru', 'Johor Bahru'],
  ['JB', 'Johor Bahru'],
  ['Sg. Siput', 'Sungai Siput'],
  ['sgr03', 'Petaling'],
  ['puchong, selangor', 'Petaling'],
])('searching for %s finds %s', (search, expected) => {
  expect(searchDistricts(DISTRICTS, search).map(({ district }) => district.name)).toEqual([
    expected,
  ]);
});

test('a rejected file names its rows and cannot be saved', async () => {
  const { box } = createBox();
  box.addRoute('post', '/prayer/imports/preview', () => ({
    isValid: false,
    missingCount: 0,
    issueCount: 1,
    issues: [{ code: 'notAscending', row: 141, field: 'maghrib', value: '06:28' }],
    detectedYear: null,
  }));
  await renderApp(box, '/prayer/import');

  await pressButton('Choose a CSV or Excel file');

  expect(await screen.findByText('Row 141')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use these times' })).toBeNull();
});

test('a failed automatic update shows its cause', async () => {
  const { box } = createBox();
  const outcomes = [{ year: 2027, outcome: 'unreachable' }];
  box.addRoute('get', '/prayer/imports', () => ({ items: [], nextCursor: null }));
  box.addRoute('get', '/prayer/update', () => ({ isPending: false, checkedAt: null, outcomes }));

  await renderApp(box, '/prayer/imports');

  expect(await screen.findByText(/e-Solat could not be reached/)).toBeOnTheScreen();
});

test("a scheduled prayer starts at its time in the site's time zone", async () => {
  const { box } = createBox({ role: 'Media' });
  const rows = box.addCollection('/manual-prayers');
  await renderApp(box, '/prayer');
  await pressButton(/Dim the TV/);

  await fireEvent.press(await screen.findByRole('radio', { name: 'Schedule' }));
  await pressButton('Save');

  await waitFor(() => expect(rows[0]?.startAt).toBe('2027-01-11T00:30:00.000Z'));
});

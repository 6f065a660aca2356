import { screen, waitFor } from '@testing-library/react-native';

import { type JsonObject, refuseRequest } from './fakes/box';
import { fillField, pressButton, renderApp } from './support/render';
import { chooseOption, createScheduleBox, pickDateTime } from './support/schedule';

const SPEAKERS = [
  { id: 'hakim', name: 'Ustaz Hakim', bio: '', photoKey: null },
  { id: 'zaidi', name: 'Ustaz Zaidi', bio: '', photoKey: null },
];
const SESSION = {
  id: 'session',
  date: '2027-01-11',
  topic: 'Fiqh Solat',
  afterPrayer: 'maghrib',
  startTime: null,
  endTime: null,
  speakerId: 'hakim',
  speaker: SPEAKERS[0],
  kitabId: null,
  kitab: null,
  status: 'scheduled',
  isSuspended: false,
  ignoresSuspension: false,
  series: { id: 'series', date: '2027-01-11', repeat: 'weekly', until: null },
};

function createBox(sessionFields: JsonObject = {}, role?: 'Committee') {
  const box = createScheduleBox(role);
  box.addCollection('/kitabs');
  box.addRoute('post', '/kuliah-series', () => ({}));
  box.addRoute('put', '/kuliah-sessions/{id}/following', () => SESSION);
  return {
    box,
    speakers: box.addCollection('/speakers', SPEAKERS),
    suspensions: box.addCollection('/kuliah-suspensions'),
    sessions: box.addCollection('/kuliah-sessions', [{ ...SESSION, ...sessionFields }]),
  };
}

async function openSessionSheet(...options: Parameters<typeof createBox>) {
  const context = createBox(...options);
  await renderApp(context.box, '/kuliah');
  await pressButton(/Fiqh Solat/);
  return context;
}

test.each([
  ['Postpone', 'Postponed'],
  ['Cancel lecture', 'Cancelled'],
])('%s takes two taps and marks the row', async (action, badge) => {
  await openSessionSheet();

  await pressButton(action);

  expect(await screen.findByText(badge)).toBeOnTheScreen();
});

test('undo schedules a postponed session again', async () => {
  const { sessions } = await openSessionSheet();
  await pressButton('Postpone');

  await pressButton('Undo');

  await waitFor(() => expect(sessions[0]).toMatchObject({ status: 'scheduled', version: 3 }));
});

test('a new speaker applies to that date only by default', async () => {
  const { sessions } = await openSessionSheet();

  await pressButton('Change speaker');
  await chooseOption('Ustaz Zaidi');

  await waitFor(() => expect(sessions[0]?.speakerId).toBe('zaidi'));
});

test('a new speaker applies to later dates on request', async () => {
  const { box } = await openSessionSheet();

  await pressButton('Change speaker');
  await chooseOption('This and later');
  await chooseOption('Ustaz Zaidi');

  await screen.findByText('Speaker changed');
  expect(box.findRequests('put', '/kuliah-sessions/session/following')).toMatchObject([
    { body: { speakerId: 'zaidi' } },
  ]);
});

test('a speaker who is not listed is added from the search text', async () => {
  const { sessions, speakers } = await openSessionSheet();
  await pressButton('Change speaker');

  await fillField('Search, or type a new name', ' Ustaz Nazri ');
  await pressButton('Add “Ustaz Nazri”');

  await screen.findByText('Speaker changed');
  expect(speakers[2]).toMatchObject({ id: sessions[0]?.speakerId, name: 'Ustaz Nazri' });
});

test('a suspended session can be held anyway', async () => {
  const { sessions } = await openSessionSheet({ isSuspended: true });

  await pressButton('Hold as scheduled');

  await waitFor(() => expect(sessions[0]?.ignoresSuspension).toBe(true));
});

test('a suspended session is not listed as on the TV', async () => {
  await renderApp(createBox({ isSuspended: true }).box, '/kuliah');

  await screen.findByText('Fiqh Solat');

  expect(screen.queryByText(/On the TV now/)).toBeNull();
});

test('a session is saved after the chosen prayer', async () => {
  const { box, sessions } = createBox();
  await renderApp(box, '/kuliah/session');

  await pressButton(/After prayer/);
  await chooseOption('Fajr');
  await pressButton('Save');

  await waitFor(() => expect(sessions[0]?.afterPrayer).toBe('subuh'));
});

test('a replacement copies a postponed session to another date', async () => {
  const { sessions } = await openSessionSheet({ status: 'postponed' });

  await pressButton('Set a replacement date');
  await pickDateTime(/Date/, '2027-01-20');
  await pressButton('Save');

  const expected = { date: '2027-01-20', speakerId: 'hakim', status: 'scheduled' };
  await waitFor(() => expect(sessions).toMatchObject([{ status: 'postponed' }, expected]));
});

test("the Committee role sees a session's details without actions", async () => {
  await openSessionSheet({}, 'Committee');

  expect(await screen.findByText(/Every Monday/)).toBeOnTheScreen();
  expect(screen.queryByText('Postpone')).toBeNull();
});

test('the third Monday of each month is saved as a series', async () => {
  const { box } = createBox();
  await renderApp(box, '/kuliah/new?date=2027-01-18');

  await chooseOption('The third Monday of each month');
  await pressButton('Save');

  await screen.findByText('Lecture saved');
  expect(box.findRequests('post', '/kuliah-series')).toMatchObject([
    { body: { date: '2027-01-18', repeat: 'monthly', afterPrayer: 'maghrib', until: null } },
  ]);
});

test('a repeat that no longer fits the date must be chosen again', async () => {
  await renderApp(createBox().box, '/kuliah/new?date=2027-01-25');
  await chooseOption('The last Monday of each month');

  await pickDateTime(/Date/, '2027-01-18');
  await pressButton('Save');

  expect(await screen.findByText(/choose the repeat again/)).toBeOnTheScreen();
});

test('an end time before the start time is refused', async () => {
  await renderApp(createBox().box, '/kuliah/new');
  await chooseOption('Clock time');

  await pickDateTime(/End time/, '08:00');
  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('switching to a prayer drops both clock times', async () => {
  const { box, sessions } = createBox({ afterPrayer: null, startTime: '09:00', endTime: '10:00' });
  await renderApp(box, '/kuliah/session');

  await chooseOption('After prayer');
  await pressButton('Save');

  const expected = { afterPrayer: 'maghrib', startTime: null, endTime: null };
  await waitFor(() => expect(sessions[0]).toMatchObject(expected));
});

test("one tap fills a suspension with Ramadan's dates, in the TV's language", async () => {
  const { box, suspensions } = createBox();
  const hijriDates = { '2027-02-08': '1448-09-01', '2027-03-09': '1448-09-30' };
  box.addRoute('get', '/calendar', () => ({ hijriDates, events: [] }));
  await renderApp(box, '/kuliah/suspensions/new');

  await pressButton(/Throughout Ramadan/);
  await pressButton('Save');

  const expected = { startDate: '2027-02-08', endDate: '2027-03-09', reason: 'Sepanjang Ramadan' };
  await waitFor(() => expect(suspensions).toMatchObject([expected]));
});

test('a speaker with upcoming sessions is not deleted, and the reason is shown', async () => {
  const { box } = createBox();
  box.addRoute('delete', '/speakers/{id}', () =>
    refuseRequest('used_by_kuliah', { sessionCount: 4 }),
  );
  await renderApp(box, '/speakers/hakim');

  await pressButton('Delete');

  expect(await screen.findByText(/upcoming lectures use it \(4\)/)).toBeOnTheScreen();
});

test("Home's tile shows the next session", async () => {
  await renderApp(createBox().box, '/');

  expect(await screen.findByRole('button', { name: /Tomorrow.*After Maghrib/ })).toBeOnTheScreen();
});

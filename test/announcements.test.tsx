import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@core/time/site-time';

import { FakeBox, type JsonObject, refuseRequest } from './fakes/box';
import { fillField, pressButton, renderApp } from './support/render';

function buildAnnouncement(fields: JsonObject = {}, startDay = -1, endDay = 1) {
  return {
    id: 'first',
    title: 'Gotong-royong',
    body: '',
    urgent: false,
    kind: 'general',
    lang: 'ms',
    startAt: new Date(Date.now() + startDay * DAY_MS).toISOString(),
    endAt: new Date(Date.now() + endDay * DAY_MS).toISOString(),
    ...fields,
  };
}

function createBox(announcements: JsonObject[] = [], role: 'Media' | 'Committee' = 'Media') {
  const box = new FakeBox(role);
  return { box, rows: box.addCollection('/announcements', announcements) };
}

test('the first announcement is added from the empty state and then listed', async () => {
  await renderApp(createBox().box, '/announcements');

  await pressButton('Add first announcement');
  await fillField('Title', 'Air terputus');
  await pressButton('Show on the TV');

  expect(await screen.findByText('On the TV now · 1')).toBeOnTheScreen();
});

test('an empty title is refused beside its field', async () => {
  const { box, rows } = createBox();
  await renderApp(box, '/announcements/new');

  await pressButton('Show on the TV');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(rows).toEqual([]);
});

test('an end before the start is refused', async () => {
  await renderApp(createBox([buildAnnouncement()]).box, '/announcements/first');

  await pressButton(/End date/);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), '2020-01-01');
  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('a start after the end moves the end to that day', async () => {
  const { box } = createBox([buildAnnouncement()]);
  await renderApp(box, '/announcements/first');

  await pressButton(/Start date/);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), '2099-03-05');
  await pressButton('Save');

  await waitFor(() =>
    expect(box.findRequests('put', '/announcements/first')[0]?.body).toMatchObject({
      endAt: '2099-03-05T15:59:59.999Z',
    }),
  );
});

test('a refused save shows the reason and keeps the text', async () => {
  const { box } = createBox();
  box.addRoute('post', '/announcements', () => refuseRequest('forbidden'));
  await renderApp(box, '/announcements/new');

  await fillField('Title', 'Air terputus');
  await pressButton('Show on the TV');

  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Air terputus');
});

test('saving again after a failure repeats the same request', async () => {
  const { box } = createBox();
  box.addRoute('post', '/announcements', () => refuseRequest('service_unavailable'));
  await renderApp(box, '/announcements/new');
  await fillField('Title', 'Air terputus');

  await pressButton('Show on the TV');
  await screen.findByText(/not ready/);
  await pressButton('Show on the TV');

  const [first, ...repeats] = box.findRequests('post', '/announcements');
  expect(repeats).toEqual([first]);
});

test('a version conflict is reported, and saving again replaces the other change', async () => {
  const { box, rows } = createBox([buildAnnouncement()]);
  await renderApp(box, '/announcements/first');
  await fillField('Title', 'Mine');
  Object.assign(rows[0]!, { title: 'Theirs', version: 2 });

  await pressButton('Save');
  await screen.findByText(/Someone else has just changed this/);
  await pressButton('Save');

  await waitFor(() => expect(rows[0]).toMatchObject({ title: 'Mine', version: 3 }));
});

test('leaving an edited form asks first', async () => {
  await renderApp(createBox().box, '/announcements');
  await pressButton('Add');
  await fillField('Title', 'Air terputus');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('the death notice template is written in the language of the notice', async () => {
  const { box, rows } = createBox();
  await renderApp(box, '/announcements/new');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Death notice' }));
  await fillField('Name of the deceased', 'Haji Ahmad');
  await pressButton('Use this text');
  await pressButton('Show on the TV');

  const expected = {
    title: 'Haji Ahmad',
    kind: 'death',
    body: expect.stringMatching(/^Allahyarham/),
  };
  await waitFor(() => expect(rows).toMatchObject([expected]));
});

test('marking a written announcement as a death notice keeps its text', async () => {
  const { box, rows } = createBox([buildAnnouncement({ title: 'Haji Ahmad' })]);
  await renderApp(box, '/announcements/first');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Death notice' }));
  await pressButton('Save');

  await waitFor(() => expect(rows).toMatchObject([{ title: 'Haji Ahmad', kind: 'death' }]));
});

async function swipeToDelete() {
  await fireEvent.press(await screen.findByTestId('swipe-delete', { includeHiddenElements: true }));
  await screen.findByText('No announcements yet');
}

test('undo brings a deleted announcement back', async () => {
  await renderApp(createBox([buildAnnouncement()]).box, '/announcements');
  await swipeToDelete();

  await pressButton('Undo');

  expect(await screen.findByText('Gotong-royong')).toBeOnTheScreen();
});

test('undo is offered for ten seconds', async () => {
  await renderApp(createBox([buildAnnouncement()]).box, '/announcements');
  await swipeToDelete();

  await act(() => jest.advanceTimersByTimeAsync(9_000));
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1_100));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('the Committee role sees the list without add or delete', async () => {
  await renderApp(createBox([buildAnnouncement()], 'Committee').box, '/announcements');

  await screen.findByText('Gotong-royong');

  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  expect(screen.queryByTestId('swipe-delete', { includeHiddenElements: true })).toBeNull();
});

test('an empty list does not ask the Committee role to add anything', async () => {
  await renderApp(createBox([], 'Committee').box, '/announcements');

  expect(await screen.findByText(/filled in by the committee member/)).toBeOnTheScreen();
});

test('a change on the box refreshes the list', async () => {
  const { box, rows } = createBox([buildAnnouncement()]);
  await renderApp(box, '/announcements');
  await screen.findByText('Gotong-royong');

  rows[0]!.title = 'Ditangguhkan';
  await act(async () => box.emitEvent('content:changed', { entity: 'Announcement', id: 'first' }));

  expect(await screen.findByText('Ditangguhkan')).toBeOnTheScreen();
});

test("another phone's urgent announcement shows a notice", async () => {
  const { box } = createBox();
  await renderApp(box, '/announcements');
  await screen.findByText('No announcements yet');

  await act(async () =>
    box.emitEvent('urgent:notice', { id: 'new', title: 'Air terputus', authorDeviceId: 'other' }),
  );

  expect(await screen.findByText('Urgent: Air terputus')).toBeOnTheScreen();
});

test('an announcement that no longer exists offers no retry', async () => {
  await renderApp(createBox().box, '/announcements/missing');

  await screen.findByText('Not found');

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

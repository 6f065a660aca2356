import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDateRange } from '@/lib/activities';

import { fillField, pressButton, renderApp } from './support/render';
import { chooseOption, createScheduleBox } from './support/schedule';

async function pressCheckbox(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('programmes', () => {
  test('a programme shows its days remaining', async () => {
    const box = createScheduleBox();
    box.addCollection('/programmes', [{ title: 'Iftar', date: '2027-01-22', location: '' }]);
    await renderApp(box, '/programmes');

    expect(await screen.findByText('In 12 days')).toBeOnTheScreen();
  });

  test('an all-day programme has neither a time nor a prayer', async () => {
    const box = createScheduleBox();
    const programmes = box.addCollection('/programmes');
    await renderApp(box, '/programmes/new');

    await fillField('Programme name', 'Hari Terbuka');
    await chooseOption('All day');
    await pressButton('Show on the TV');

    await waitFor(() => expect(programmes).toMatchObject([{ time: null, afterPrayer: null }]));
  });
});

describe('calendar', () => {
  async function openCalendar() {
    const box = createScheduleBox();
    box.addRoute('get', '/calendar', () => ({
      hijriDates: { '2027-01-22': '1448-08-13' },
      holidayState: 'Selangor',
      events: [{ id: null, title: 'Thaipusam', date: '2027-01-22', source: 'holiday' }],
    }));
    const events = box.addCollection('/calendar-events');
    await renderApp(box, '/calendar');
    await screen.findByText('Thaipusam');
    return events;
  }

  test('a day announces its Hijri date and its holiday', async () => {
    await openCalendar();

    const name = 'Friday, 22 January 2027, 13 Sha’ban 1448, Thaipusam';
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  test('a holiday cannot be deleted', async () => {
    await openCalendar();

    expect(screen.queryByTestId('swipe-delete', { includeHiddenElements: true })).toBeNull();
  });

  test('a new event takes the selected day', async () => {
    const events = await openCalendar();

    await chooseOption(/27 January/);
    await pressButton('Add');
    await fillField('Event name', 'Mesyuarat');
    await pressButton('Save');

    await waitFor(() => expect(events).toMatchObject([{ date: '2027-01-27' }]));
  });
});

describe('tasks', () => {
  async function openTasks(role?: 'Committee') {
    const box = createScheduleBox(role);
    const tasks = box.addCollection('/tasks', [
      { title: 'Cat pagar', due: '2027-01-09', done: false, assigneeId: null, assigneeName: null },
    ]);
    await renderApp(box, '/tasks');
    return tasks;
  }

  test('a task due yesterday is overdue', async () => {
    await openTasks();

    expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
  });

  test('the checkbox completes a task', async () => {
    await openTasks();

    await pressCheckbox('Cat pagar');

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  test('undo reopens a completed task', async () => {
    const tasks = await openTasks();
    await pressCheckbox('Cat pagar');

    await pressButton('Undo');

    await waitFor(() => expect(tasks[0]).toMatchObject({ done: false, version: 3 }));
  });

  test('the Committee role cannot complete a task', async () => {
    await openTasks('Committee');

    expect(await screen.findByRole('checkbox', { name: 'Cat pagar' })).toBeDisabled();
  });
});

describe('rosters', () => {
  function createRosterBox(copiedIds: string[] = []) {
    const box = createScheduleBox();
    box.addCollection('/roster-slots');
    box.addRoute('get', '/rosters/suggestions', () => ({ duties: [], personNames: ['Kamarul'] }));
    box.addRoute('post', '/rosters/assign', () => ({ items: [] }));
    box.addRoute('post', '/rosters/copy-week', () => ({ items: copiedIds.map((id) => ({ id })) }));
    box.addRoute('post', '/rosters/delete-slots', () => undefined);
    return box;
  }

  test('a duty is assigned on several days from suggestions alone', async () => {
    const box = createRosterBox();
    await renderApp(box, '/rosters/new?date=2027-01-11');

    await chooseOption('Bilal');
    await chooseOption('Kamarul');
    await pressCheckbox('Monday, 11 Jan');
    await pressCheckbox('Friday, 15 Jan');
    await pressButton('Save');

    const body = { duty: 'Bilal', personName: 'Kamarul', dates: ['2027-01-11', '2027-01-15'] };
    await waitFor(() =>
      expect(box.findRequests('post', '/rosters/assign')).toMatchObject([{ body }]),
    );
  });

  test('a duty without a day is refused', async () => {
    await renderApp(createRosterBox(), '/rosters/new');

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  });

  test('undoing a copy deletes the copied slots', async () => {
    const box = createRosterBox(['first', 'second']);
    await renderApp(box, '/rosters');
    await pressButton('Copy last week');

    await pressButton('Undo');

    const expected = [{ body: { ids: ['first', 'second'] } }];
    await waitFor(() =>
      expect(box.findRequests('post', '/rosters/delete-slots')).toMatchObject(expected),
    );
  });

  test('a copy that adds nothing says why', async () => {
    await renderApp(createRosterBox(), '/rosters');

    await pressButton('Copy last week');

    expect(await screen.findByText(/Nothing was copied/)).toBeOnTheScreen();
  });
});

test.each([
  ['2027-01-11', '2027-01-17', '11 – 17 Jan 2027'],
  ['2027-01-25', '2027-02-03', '25 Jan – 3 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('the range from %s to %s reads %s', (from, to, expected) => {
  expect(formatDateRange(from, to, 'en')).toBe(expected);
});

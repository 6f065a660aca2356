import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@core/api/types';

import {
  buildEntry,
  buildStatement,
  CLOSED_MONTH,
  createFinanceBox,
  ENDED_MONTH,
} from './support/finance';
import { fillField, pressButton, renderApp } from './support/render';

async function openClosePreview(fields: Partial<Schemas['ClosePreview']> = {}) {
  const { box } = createFinanceBox('Admin');
  const preview = {
    statement: buildStatement(),
    digest: 'digest',
    emptyMonths: [],
    pendingEntries: [],
  };
  box.addRoute('get', '/months/{yearMonth}/close', () => ({ ...preview, ...fields }));
  box.addRoute('post', '/months/{yearMonth}/close', () => ({}));
  await renderApp(box, `/months/${ENDED_MONTH}/close`);
  return box;
}

async function openReport() {
  const { box } = createFinanceBox('Treasurer');
  const entries = [{ ...buildEntry({ note: 'Roof' }), photoCount: 0 }];
  box.addRoute('get', '/finance/report', () => ({
    statement: buildStatement(),
    openings: [],
    entries,
    fundNames: {},
  }));
  return (await renderApp(box, '/finance-report')).documents;
}

test('the Committee role sees balances and no way to entries or reports', async () => {
  await renderApp(createFinanceBox('Committee').box, '/finance');

  await screen.findByText('General');

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New entry|Report|Cash book|Manage/ })).toBeNull();
});

test('offline, the overview stays readable and takes no entry', async () => {
  const { box } = createFinanceBox('Treasurer');
  await renderApp(box, '/finance');
  await screen.findByText('General');

  await act(async () => box.goOffline());

  await waitFor(() => expect(screen.getByRole('button', { name: 'New entry' })).toBeDisabled());
  expect(screen.getByText('General')).toBeOnTheScreen();
});

test('the first fund is added with its opening balance', async () => {
  const { box, overview } = createFinanceBox('Treasurer');
  overview.funds = [];
  const funds = box.addCollection('/funds');
  await renderApp(box, '/finance');

  await pressButton('Add first fund');
  await fireEvent.press(await screen.findByRole('radio', { name: 'General fund' }));
  await fillField('Opening balance (RM)', '1,234.50');
  await pressButton('Save');

  await waitFor(() =>
    expect(funds).toMatchObject([{ name: 'General fund', openingBalanceSen: 123_450 }]),
  );
});

test('a link to a deleted fund says that it no longer exists', async () => {
  await renderApp(createFinanceBox('Treasurer').box, '/funds/deleted');

  expect(await screen.findByText(/This no longer exists/)).toBeOnTheScreen();
});

test('an opening balance in a closed month says why it cannot change', async () => {
  const { box, overview } = createFinanceBox('Treasurer');
  overview.funds[0]!.openingDate = `${CLOSED_MONTH}-01`;

  await renderApp(box, '/funds/building');

  expect(await screen.findByText(/closed month/)).toBeOnTheScreen();
});

test.each([
  ['Admin', 1],
  ['Treasurer', 0],
] as const)('the %s role has %i Close month button', async (role, buttonCount) => {
  await renderApp(createFinanceBox(role).box, `/months/${ENDED_MONTH}`);

  await screen.findByText('Total receipts');

  expect(screen.queryAllByRole('button', { name: 'Close month' })).toHaveLength(buttonCount);
});

test('closing confirms the figures that were shown', async () => {
  const box = await openClosePreview();

  await pressButton(/^Close \w+ \d+/);

  await waitFor(() =>
    expect(box.findRequests('post', `/months/${ENDED_MONTH}/close`)).toMatchObject([
      { body: { digest: 'digest' } },
    ]),
  );
});

test('an entry with a missing photo is listed and blocks the close', async () => {
  await openClosePreview({
    pendingEntries: [buildEntry({ note: 'Roof', pendingPhotoKeys: ['lost'] })],
  });

  await screen.findByText('Roof');

  expect(screen.getByRole('button', { name: /^Close \w+ \d+/ })).toBeDisabled();
});

test('the confirmation names earlier months that have no entries', async () => {
  await openClosePreview({
    statement: buildStatement({ firstMonth: '2020-03' }),
    emptyMonths: ['2020-04'],
  });

  expect(await screen.findByText('April 2020')).toBeOnTheScreen();
  expect(screen.getByText(/earlier months/)).toBeOnTheScreen();
});

test('reopening needs a reason', async () => {
  const { box } = createFinanceBox('Admin');
  box.addRoute('post', '/months/{yearMonth}/reopen', () => undefined);
  await renderApp(box, `/months/${CLOSED_MONTH}`);
  await pressButton('Reopen month');

  await pressButton('Reopen');
  await screen.findByText('Please fill this in.');
  await fillField('Reason', 'Missing receipt');
  await pressButton('Reopen');

  await waitFor(() =>
    expect(box.findRequests('post', `/months/${CLOSED_MONTH}/reopen`)).toMatchObject([
      { body: { reason: 'Missing receipt' } },
    ]),
  );
});

test("the PDF of last month is shared in the app's language", async () => {
  const documents = await openReport();

  await pressButton('Share PDF statement');

  await waitFor(() =>
    expect(documents.sharePdf).toHaveBeenCalledWith(
      `Financial Statement ${ENDED_MONTH}.pdf`,
      expect.stringContaining('Roof'),
    ),
  );
});

test('a PDF without the cash book holds no note', async () => {
  const documents = await openReport();

  await fireEvent.press(await screen.findByRole('switch', { name: 'Include the cash book' }));
  await pressButton('Share PDF statement');

  await waitFor(() =>
    expect(documents.sharePdf).toHaveBeenCalledWith(
      expect.any(String),
      expect.not.stringContaining('Roof'),
    ),
  );
});

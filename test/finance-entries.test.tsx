import { screen, waitFor } from '@testing-library/react-native';

import { getWeekday } from '@core/time/site-time';

import { refuseRequest } from './fakes/box';
import { buildLocalFile, stallUpload } from './fakes/media';
import { buildEntry, CLOSED_MONTH, createFinanceBox, TODAY } from './support/finance';
import { createFakeServices, fillField, pressButton, renderApp } from './support/render';
import { chooseOption } from './support/schedule';

const AMOUNT_LABEL = /^Amount /;

async function openNewEntry() {
  const context = createFinanceBox('Treasurer');
  return { ...context, services: await renderApp(context.box, '/finance-entries/new') };
}

test("the Treasurer's Home opens a new entry in one tap", async () => {
  await renderApp(createFinanceBox('Treasurer').box, '/');

  await pressButton('New entry');

  expect(await screen.findByLabelText(AMOUNT_LABEL)).toBeOnTheScreen();
});

test('a Friday collection takes only the amount and Save', async () => {
  const { entries } = await openNewEntry();

  await fillField(AMOUNT_LABEL, '١٢٣٤٫٥');
  await pressButton('Save collection');

  await waitFor(() =>
    expect(entries).toMatchObject([{ amountSen: 123_450, fundId: 'general', category: 'friday' }]),
  );
  expect(getWeekday(String(entries[0]?.date))).toBe(5);
});

test('the default date is never before the opening date of the chosen fund', async () => {
  const { box, overview, entries } = createFinanceBox('Treasurer');
  overview.funds[0]!.openingDate = TODAY;
  await renderApp(box, '/finance-entries/new');
  await fillField(AMOUNT_LABEL, '50');

  await pressButton(/^Fund/);
  await chooseOption(/Building/);
  await pressButton('Save collection');

  await waitFor(() => expect(entries).toMatchObject([{ fundId: 'building', date: TODAY }]));
});

test('an ambiguous amount is refused with the reason', async () => {
  const { entries } = await openNewEntry();

  await fillField(AMOUNT_LABEL, '1,234');
  await pressButton('Save collection');

  expect(await screen.findByText(/separates thousands or decimals/)).toBeOnTheScreen();
  expect(entries).toEqual([]);
});

test("the form shows the fund's balance after an edit, without the stored amount", async () => {
  const { box } = createFinanceBox('Treasurer', [buildEntry({ amountSen: 50_000 })]);
  await renderApp(box, '/finance-entries/entry/edit');

  await fillField(AMOUNT_LABEL, '600');

  expect(screen.getByText(/General will hold .RM1,100.00/)).toBeOnTheScreen();
});

test('an expense is dated today and needs a category', async () => {
  const { entries } = await openNewEntry();
  await chooseOption('Expense');
  await fillField(AMOUNT_LABEL, '68');

  await pressButton('Save expense');
  await screen.findByText('Please choose a category.');
  await pressButton(/Category/);
  await chooseOption(/Utilities/);
  await pressButton('Save expense');

  await waitFor(() => expect(entries).toMatchObject([{ category: 'utilities', date: TODAY }]));
});

test('a transfer names both funds and no category', async () => {
  const { entries } = await openNewEntry();

  await chooseOption('Transfer');
  await fillField(AMOUNT_LABEL, '500');
  await pressButton(/To fund/);
  await chooseOption(/Building/);
  await pressButton('Save transfer');

  const expected = { fundId: 'general', destinationFundId: 'building', category: null };
  await waitFor(() => expect(entries).toMatchObject([expected]));
});

test('the counter sets the amount and records the witnesses', async () => {
  const { entries } = await openNewEntry();

  await pressButton(/Count the money/);
  await fillField(/Number of .RM50.00/, '3');
  await fillField(/Number of .RM0.20/, '٧');
  await fillField('Witness 2', 'Haji Ali');
  await pressButton('Done');
  await pressButton('Save collection');

  const denominations = [
    { valueSen: 5000, count: 3 },
    { valueSen: 20, count: 7 },
  ];
  await waitFor(() =>
    expect(entries).toMatchObject([{ amountSen: 15_140, denominations, witnesses: ['Haji Ali'] }]),
  );
});

test('an entry is saved while its photo is still in transit', async () => {
  const { entries, services } = await openNewEntry();
  services.uploader.upload.mockImplementation(stallUpload);

  await fillField(AMOUNT_LABEL, '10');
  await pressButton('Camera');
  await screen.findByLabelText('Sending the photo');
  await pressButton('Save collection');

  await waitFor(() => expect(entries).toMatchObject([{ photoKeys: [expect.any(String)] }]));
});

test('a failed photo is sent again under the same key', async () => {
  const { box } = await openNewEntry();
  box.addRoute('post', '/media', () => refuseRequest('service_unavailable'));
  await pressButton('Gallery');
  await pressButton('Photo 1: Not sent');

  box.addRoute('post', '/media', () => ({}));
  await pressButton('Try again');

  await waitFor(() => expect(box.findRequests('post', '/media')).toHaveLength(2));
  const [first, second] = box.findRequests('post', '/media');
  expect(second?.query).toEqual(first?.query);
});

test('a photo that a restart interrupted can be sent, and then leaves the phone', async () => {
  const { box } = createFinanceBox('Treasurer', [
    buildEntry({ photoKeys: ['kept'], pendingPhotoKeys: ['kept'] }),
  ]);
  box.addRoute('post', '/media', () => ({}));
  const services = createFakeServices(box);
  await services.pendingFiles.save('kept', buildLocalFile());
  const removeFile = jest.spyOn(services.pendingFiles, 'remove');
  await renderApp(box, '/finance-entries/entry', { services });

  await pressButton('Photo 1: Not arrived');
  await pressButton('Try again');

  await waitFor(() => expect(removeFile).toHaveBeenCalled());
  expect(await services.pendingFiles.find('kept')).toBeNull();
  expect(box.findRequests('post', '/media')).toMatchObject([{ query: { id: 'kept' } }]);
});

test('a photo that never arrived can be dropped', async () => {
  const entry = buildEntry({ photoKeys: ['arrived', 'lost'], pendingPhotoKeys: ['lost'] });
  const { box, entries } = createFinanceBox('Treasurer', [entry]);
  await renderApp(box, '/finance-entries/entry');

  await pressButton('Photo 2: Not arrived');
  await pressButton('Remove photo');

  await waitFor(() => expect(entries).toMatchObject([{ photoKeys: ['arrived'] }]));
});

test('an entry in a closed month has neither Edit nor Delete', async () => {
  const { box } = createFinanceBox('Treasurer', [buildEntry({ date: `${CLOSED_MONTH}-04` })]);
  await renderApp(box, '/finance-entries/entry');

  await screen.findByText(/^Month closed/);

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('the history names the editor and both amounts', async () => {
  const { box } = createFinanceBox('Treasurer', [buildEntry()]);
  const changes = { amountSen: { before: 5_000, after: 50_000 } };
  const items = [{ action: 'update', userName: 'Rosli', at: '2026-01-03T04:00:00Z', changes }];
  box.addRoute('get', '/finance-entries/{id}/history', () => ({ items, nextCursor: null }));
  await renderApp(box, '/finance-entries/entry');

  expect(await screen.findByText('Changed by Rosli')).toBeOnTheScreen();
  expect(screen.getByText(/^Amount: .RM50.00. → .RM500.00/)).toBeOnTheScreen();
});

test.each([
  ['RM 12,5', { searchAmountSen: 1250 }],
  ['utili', { searchCategories: 'utilities' }],
])('the ledger search %s also asks for %j', async (search, expectedQuery) => {
  const { box } = createFinanceBox('Treasurer', [buildEntry()]);
  await renderApp(box, '/finance-entries');

  await fillField(/^Search/, search);

  await waitFor(() =>
    expect(box.findRequests('get', '/finance-entries').at(-1)?.query).toMatchObject(expectedQuery),
  );
});

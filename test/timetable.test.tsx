import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TimetableImport, TimetableRow } from '@/lib/timetable';
import { moveCorner } from '@/lib/timetable-corners';

import { FakeBox, refuseRequest } from './fakes/box';
import { buildLocalFile, stallUpload } from './fakes/media';
import { createFakeServices, fillField, pressButton, renderApp } from './support/render';

const SCREEN_PATH = '/kuliah/import/first';
const API_PATH = '/kuliah/imports/first';
const IMAGE = { url: `${API_PATH}/pages/0`, aspectRatio: 1.5 };
const EMPTY_RESULT = {
  savedCount: 0,
  leftOutCount: 0,
  duplicateCount: 0,
  replacedCount: 0,
  newSpeakerCount: 0,
  newKitabCount: 0,
};

function buildRow(fields: Partial<TimetableRow> = {}): TimetableRow {
  return {
    id: 'row',
    date: '2027-01-11',
    printedWeekday: null,
    startText: '',
    afterPrayer: 'maghrib',
    startTime: null,
    endTime: null,
    speakerName: 'Ust. Hakim Daud',
    kitabTitle: '',
    topic: '',
    speaker: { id: null, name: 'Ust. Hakim Daud' },
    kitab: null,
    region: { pageIndex: 0, left: 0.1, top: 0.2, width: 0.1, height: 0.1 },
    status: 'valid',
    errors: [],
    warnings: [],
    clashes: [],
    ...fields,
  };
}

const MALFORMED_ROW = buildRow({
  id: 'malformed',
  startText: '7:90',
  afterPrayer: null,
  status: 'invalid',
  errors: ['invalid_time'],
});

function createBox(fields: Partial<TimetableImport> = {}) {
  const box = new FakeBox('Media');
  const timetable: TimetableImport = {
    id: 'first',
    fileName: 'jadual.jpg',
    status: 'ready',
    openedAt: new Date().toISOString(),
    failure: null,
    readPageCount: 1,
    pages: [{ original: IMAGE, rectified: IMAGE }],
    yearMonth: '2027-01',
    suggestedYearMonth: '2027-04',
    defaultPrayer: 'maghrib',
    rows: [buildRow()],
    ...fields,
  };
  const getTimetable = () => timetable;
  box.addRoute('post', '/kuliah/imports', getTimetable);
  box.addRoute('get', '/kuliah/imports/{id}', getTimetable);
  box.addRoute('put', '/kuliah/imports/{id}', getTimetable);
  box.addRoute('put', '/kuliah/imports/{id}/rows/{rowId}', getTimetable);
  box.addRoute('post', '/kuliah/imports/{id}/clash-resolutions', getTimetable);
  box.addRoute('post', '/kuliah/imports/{id}/corners', getTimetable);
  box.addRoute('post', '/kuliah/imports/{id}/save', () => ({
    ...EMPTY_RESULT,
    savedCount: 1,
    leftOutCount: 1,
  }));
  return { box, timetable };
}

function waitForBody(box: FakeBox, method: 'put' | 'post', suffix: string) {
  return waitFor(() => {
    const [request] = box.findRequests(method, API_PATH + suffix);
    if (!request) throw new Error(`The box received no ${method} ${API_PATH}${suffix}.`);
    return request.body;
  });
}

test('a picked picture opens its review', async () => {
  await renderApp(createBox().box, '/kuliah/import');

  await pressButton(/Choose from gallery/);

  expect(await screen.findByText('New speaker')).toBeOnTheScreen();
});

test('a locked PDF gets a message that says what to do', async () => {
  const { box } = createBox();
  box.addRoute('post', '/kuliah/imports', () => refuseRequest('encrypted_pdf'));
  await renderApp(box, '/kuliah/import');

  await pressButton(/Choose a PDF/);

  expect(await screen.findByText(/locked with a password/)).toBeOnTheScreen();
});

test('an oversized file is refused before it is sent', async () => {
  const services = await renderApp(createBox().box, '/kuliah/import');
  services.filePicker.takePhoto.mockResolvedValue(buildLocalFile('large.jpg', 30_000_000));

  await pressButton(/Take a photo/);

  expect(await screen.findByText(/over 25 MB/)).toBeOnTheScreen();
  expect(services.uploader.upload).not.toHaveBeenCalled();
});

test('a cancelled upload shows no error', async () => {
  const { box } = createBox();
  const services = createFakeServices(box);
  services.uploader.upload.mockImplementation(stallUpload);
  await renderApp(box, '/kuliah/import', { services });
  await pressButton(/Take a photo/);

  await pressButton('Cancel');

  expect(await screen.findByText(/No retyping/)).toBeOnTheScreen();
});

test('the review replaces the progress without a socket event', async () => {
  const { box, timetable } = createBox({ status: 'reading' });
  await renderApp(box, SCREEN_PATH);
  await screen.findByText('Reading the timetable');

  timetable.status = 'ready';
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(await screen.findByText('Check timetable')).toBeOnTheScreen();
});

test('a missing month is asked for, with the suggested month selected', async () => {
  const rows = [buildRow({ date: null, status: 'invalid', errors: ['missing_month'] })];
  const { box } = createBox({ yearMonth: null, rows });
  await renderApp(box, SCREEN_PATH);

  await pressButton('Continue');

  expect(await waitForBody(box, 'put', '')).toEqual({ yearMonth: '2027-04' });
});

test('a malformed time is flagged and not counted for saving', async () => {
  await renderApp(createBox({ rows: [buildRow(), MALFORMED_ROW] }).box, SCREEN_PATH);

  expect(await screen.findByText(/7:90.*is not a valid time/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 row' })).toBeEnabled();
});

test('a row with a malformed time cannot be finished without a start', async () => {
  await renderApp(createBox({ rows: [MALFORMED_ROW] }).box, `${SCREEN_PATH}/row?rowId=malformed`);

  await pressButton('Done');

  expect(await screen.findByText('Please choose when it starts.')).toBeOnTheScreen();
});

test('an edited row keeps using the default prayer', async () => {
  const { box } = createBox();
  await renderApp(box, SCREEN_PATH);
  await pressButton(/Ust. Hakim Daud/);

  await fillField('Speaker', 'Ust. Faris Noh');
  await pressButton('Done');

  expect(await waitForBody(box, 'put', '/rows/row')).toMatchObject({
    speakerName: 'Ust. Faris Noh',
    startText: '',
  });
});

test('confirming a similar speaker sends the saved name and an unambiguous time', async () => {
  const row = buildRow({
    speaker: { id: 'saved', name: 'Ustaz Hakiem Daud' },
    afterPrayer: null,
    startTime: '07:40',
    warnings: ['similar_speaker'],
  });
  const { box } = createBox({ rows: [row] });
  await renderApp(box, SCREEN_PATH);

  await pressButton('Yes, correct');

  expect(await waitForBody(box, 'put', '/rows/row')).toMatchObject({
    speakerName: 'Ustaz Hakiem Daud',
    startText: '7:40 am',
  });
});

test('all clashes are replaced at once', async () => {
  const rows = ['a', 'b'].map((id) => buildRow({ id, status: 'invalid', errors: ['clash'] }));
  const { box } = createBox({ rows });
  await renderApp(box, SCREEN_PATH);

  await pressButton('Replace all');

  expect(await waitForBody(box, 'post', '/clash-resolutions')).toEqual({
    rowIds: ['a', 'b'],
    choice: 'replace',
  });
});

test('the default prayer is changed for all rows', async () => {
  const { box } = createBox();
  await renderApp(box, SCREEN_PATH);

  await pressButton(/If no time is printed/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Subuh|Fajr/ }));

  expect(await waitForBody(box, 'put', '')).toEqual({ defaultPrayer: 'subuh' });
});

test('saving unchecked rows needs a confirmation', async () => {
  const { box } = createBox({ rows: [buildRow({ warnings: ['low_confidence'] })] });
  await renderApp(box, SCREEN_PATH);

  await pressButton('Save 1 row');
  await pressButton('Check first');

  expect(box.findRequests('post', `${API_PATH}/save`)).toEqual([]);
});

test('the result says how many rows were saved and left out', async () => {
  await renderApp(createBox().box, SCREEN_PATH);

  await pressButton('Save 1 row');

  expect(await screen.findByText('1 lecture saved')).toBeOnTheScreen();
  expect(screen.getByText('Left out')).toBeOnTheScreen();
});

test('saving is disabled offline', async () => {
  const { box } = createBox();
  await renderApp(box, SCREEN_PATH);
  await screen.findByRole('button', { name: 'Save 1 row', disabled: false });

  await act(async () => box.goOffline());

  expect(
    await screen.findByRole('button', { name: 'Save 1 row', disabled: true }),
  ).toBeOnTheScreen();
});

test('a timetable that was not found is read again from its corners', async () => {
  const { box } = createBox({ status: 'failed', failure: 'not_found', rows: [] });
  await renderApp(box, SCREEN_PATH);

  await pressButton('Mark corners');
  await pressButton('Read again');

  expect((await waitForBody(box, 'post', '/corners')).corners).toHaveLength(4);
});

describe('moveCorner', () => {
  const corners = [
    { x: 0.25, y: 0.25 },
    { x: 0.75, y: 0.25 },
    { x: 0.75, y: 0.75 },
    { x: 0.25, y: 0.75 },
  ];

  test('keeps a corner inside the picture', () => {
    expect(moveCorner(corners, 0, -1, 0)[0]).toEqual({ x: 0, y: 0.25 });
  });

  test('ignores a move across another corner', () => {
    expect(moveCorner(corners, 0, 0.7, 0)).toEqual(corners);
  });
});

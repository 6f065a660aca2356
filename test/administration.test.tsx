import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type Change, describeChange, describeFields } from '@/lib/change-description';

import { FakeBox, refuseRequest } from './fakes/box';
import { fillField, pressButton, renderApp } from './support/render';

const CONTEXT = {
  now: Date.parse('2027-01-10T04:00:00Z'),
  timeZone: 'Asia/Kuala_Lumpur',
  language: 'ms',
  currency: 'MYR',
} as const;

const CHANGE: Change = {
  id: 1,
  at: '2027-01-10T02:00:00Z',
  userId: 'aiman',
  userName: 'Aiman',
  deviceId: 'pixel',
  deviceName: 'Pixel',
  entity: 'Announcement',
  entityId: 'first',
  action: 'update',
  summary: 'Gotong-royong',
  changes: {},
};

function createBox() {
  const box = new FakeBox('Admin');
  const users = box.addCollection('/users', [{ id: 'aiman', displayName: 'Aiman', role: 'Media' }]);
  const device = {
    id: 'pixel',
    userId: 'aiman',
    user: users[0],
    name: 'Pixel',
    lastSeen: CHANGE.at,
    isInactive: true,
  };
  box.addRoute('get', '/devices', () => ({ items: [device], nextCursor: null }));
  box.addRoute('get', '/change-log', () => ({ items: [CHANGE], nextCursor: null }));
  return { box, users };
}

test('a user is given another role', async () => {
  const { box, users } = createBox();
  await renderApp(box, '/users/aiman');

  await fireEvent.press(await screen.findByRole('radio', { name: /Treasurer/ }));
  await pressButton('Save');

  await waitFor(() => expect(users[0]?.role).toBe('Treasurer'));
});

test('the refusal to demote the last Administrator is explained', async () => {
  const { box } = createBox();
  box.addRoute('put', '/users/{id}', () => refuseRequest('last_admin'));
  await renderApp(box, '/users/aiman');

  await pressButton('Save');

  expect(await screen.findByText(/At least one Administrator/)).toBeOnTheScreen();
});

test('a phone is renamed', async () => {
  const { box } = createBox();
  await renderApp(box, '/devices');

  await pressButton(/Pixel/);
  await fillField('Phone name', 'Telefon pejabat');
  await pressButton('Save');

  expect(box.findRequests('put', '/devices/pixel')).toMatchObject([
    { body: { name: 'Telefon pejabat' } },
  ]);
});

test('inactive phones are removed only after a confirmation', async () => {
  const { box } = createBox();
  await renderApp(box, '/devices');

  await pressButton('Remove inactive');
  expect(box.findRequests('post', '/devices/remove-inactive')).toHaveLength(0);
  await pressButton('Remove');

  expect(box.findRequests('post', '/devices/remove-inactive')).toHaveLength(1);
});

test('the change log is filtered by user', async () => {
  const { box } = createBox();
  await renderApp(box, '/change-log');
  await screen.findByText(/Aiman changed/);

  await pressButton('Filter');
  await pressButton(/^User/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Aiman' }));

  await waitFor(() =>
    expect(box.findRequests('get', '/change-log').at(-1)?.query.userId).toBe('aiman'),
  );
});

test("a change is a sentence in the app's language", () => {
  expect(describeChange(CHANGE, CONTEXT)).toBe('Aiman mengubah pengumuman “Gotong-royong”');
});

test.each([
  ['FinanceEntry', '2026-12-25 · Jumaat', '“25 Dis 2026 · Jumaat”'],
  ['KuliahSuspension', '2027-02-08 - 2027-03-09', '“8 Feb 2027 - 9 Mac 2027”'],
  ['MonthClose', '2026-12', '“Disember 2026”'],
  ['Announcement', '2011-12 reunion', '“2011-12 reunion”'],
  ['Announcement', '2027-02-31', '“2027-02-31”'],
])('the %s summary %s is shown as %s', (entity, summary, expected) => {
  expect(describeChange({ ...CHANGE, entity, summary }, CONTEXT)).toContain(expected);
});

test('a join is described as the use of its code', () => {
  const changes = { used: { before: false, after: true } };

  expect(describeChange({ ...CHANGE, entity: 'JoinCode', changes }, CONTEXT)).toBe(
    'Aiman menggunakan kod sertai',
  );
});

test.each([
  ['Device', 'revoked', true, 'Aiman mengeluarkan telefon “Lama”'],
  ['Fund', 'archived', true, 'Aiman mengarkibkan tabung “Lama”'],
  ['Fund', 'archived', false, 'Aiman mengubah tabung “Lama”'],
])('a %s whose %s becomes %s is described as: %s', (entity, flag, after, expected) => {
  const changes = { [flag]: { before: !after, after } };

  expect(describeChange({ ...CHANGE, entity, summary: 'Lama', changes }, CONTEXT)).toBe(expected);
});

test.each([
  ['yearMonth', null, '2026-12', { label: 'Bulan', after: 'Disember 2026' }],
  ['urgent', false, true, { label: 'Segera', before: 'Tidak', after: 'Ya' }],
  ['title', 'Admin', '', { label: 'Tajuk', before: 'Admin', after: '(kosong)' }],
  ['role', 'Media', 'Treasurer', { label: 'Peranan', before: 'Media', after: 'Bendahari' }],
  [
    'endAt',
    null,
    '2027-01-10T08:00:00Z',
    { label: 'Tamat', before: '(kosong)', after: '4:00 petang' },
  ],
])('the field %s shows readable values', (name, before, after, expected) => {
  const change = { ...CHANGE, changes: { [name]: { before, after } } };

  expect(describeFields(change, CONTEXT)).toMatchObject([expected]);
});

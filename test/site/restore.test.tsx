import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@core/api/types';

import { FakeBox, refuseRequest } from '../fakes/box';
import { fillField, pressButton, renderApp } from '../support/render';
import { BACKUP_TIME, JOIN_LINK, RECOVERY_KEY } from './fixtures';

function createRestoreBox(fields?: Partial<Schemas['RestoreResponse']>): FakeBox {
  const box = new FakeBox();
  const restore = fields && {
    id: 'restore',
    state: 'ready',
    errorCode: null,
    snapshotCreatedAt: BACKUP_TIME,
    isTakeover: false,
    devices: [],
    ...fields,
  };
  box.addRoute('get', '/restore', () => ({ restore: restore ?? null }));
  box.addRoute('post', '/restore/snapshots', () => ({
    items: [{ id: 'snapshot', createdAt: BACKUP_TIME, isPreRestore: false }],
  }));
  return box;
}

async function chooseOldBox(): Promise<void> {
  await fireEvent.press(await screen.findByText('Old box'));
}

test('snapshots are listed with their date in the site time zone', async () => {
  await renderApp(createRestoreBox(), '/restore');

  await pressButton('Find backups');

  expect(await screen.findByText('6 Jan 2027 · 2:30 am')).toBeOnTheScreen();
});

test('one scan of the sheet supplies the key and the relay', async () => {
  const box = createRestoreBox();
  await renderApp(box, '/restore');

  await chooseOldBox();
  await pressButton('Scan the recovery sheet');
  const content = `${JOIN_LINK}&relay=tabuh-relay%3Aabc%3D`;
  await fireEvent.changeText(await screen.findByTestId('scanner'), content);
  await pressButton('Find backups');

  await screen.findByText('Choose a backup');
  expect(box.findRequests('post', '/restore/snapshots')[0]?.body).toEqual({
    location: 'relay',
    recoveryKey: RECOVERY_KEY,
    linkCode: 'tabuh-relay:abc=',
  });
});

test('a wrong key is explained and stays in its field', async () => {
  const box = createRestoreBox();
  box.addRoute('post', '/restore/snapshots', () => refuseRequest('recovery_key_wrong'));
  await renderApp(box, '/restore');

  await chooseOldBox();
  await fillField('Recovery key', RECOVERY_KEY);
  await pressButton('Find backups');

  expect(await screen.findByText(/does not open the backup/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(RECOVERY_KEY)).toBeOnTheScreen();
});

test('a damaged backup says that nothing changed', async () => {
  await renderApp(createRestoreBox({ state: 'failed', errorCode: 'backup_damaged' }), '/restore');

  expect(
    await screen.findByText('This backup is damaged. Your data has not changed.'),
  ).toBeOnTheScreen();
});

test('a phone switched off in the review is not kept', async () => {
  const device = { userName: 'Rosli', role: 'Admin', lastSeen: null } as const;
  const box = createRestoreBox({
    isTakeover: true,
    devices: [
      { ...device, id: 'kept', name: 'Samsung' },
      { ...device, id: 'lost', name: 'Redmi' },
    ],
  });
  box.addRoute('post', '/restore/{id}/confirm', () => ({ joinLink: JOIN_LINK }));
  await renderApp(box, '/restore');

  await fireEvent.press(await screen.findByRole('switch', { name: 'Redmi' }));
  await pressButton('Restore now');
  await pressButton('Yes, restore');

  await waitFor(() => expect(box.findRequests('post', '/join')).toHaveLength(1));
  expect(box.findRequests('post', '/restore/restore/confirm')[0]?.body).toEqual({
    keptDeviceIds: ['kept'],
  });
});

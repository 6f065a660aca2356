import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeBox } from '../fakes/box';
import { createFakeServices, pressButton, renderApp } from '../support/render';
import { BACKUP_TIME, buildBackup, createBackupBox, JOIN_LINK, RECOVERY_KEY } from './fixtures';

function addSheetRoutes(box: FakeBox, siteName = 'Surau Al-Ikhlas'): void {
  const sheet = {
    siteName,
    adminName: 'Rosli',
    issuedAt: BACKUP_TIME,
    recoveryKey: RECOVERY_KEY,
    joinLink: JOIN_LINK,
    address: '192.168.1.20:8443',
    certFingerprint: box.fingerprint,
  };
  box.addRoute('post', '/recovery-sheet', () => sheet);
  box.addRoute('post', '/recovery-key/rotate', () => ({ ...sheet, recoveryKey: 'Z'.repeat(24) }));
}

test('Back up now shows progress and then the result', async () => {
  const { box, status } = createBackupBox({ recentBackups: [] });
  box.addRoute('post', '/backups', () => (status.recentBackups = [buildBackup('running')])[0]);
  await renderApp(box, '/backups');

  await pressButton('Back up now');
  await screen.findByText('Backing up…');
  status.recentBackups = [buildBackup('succeeded')];
  await act(() => box.emitEvent('content:changed', { entity: 'Backup', id: 'backup' }));

  expect(await screen.findByText('Backed up')).toBeOnTheScreen();
});

test('a failed location names its cause', async () => {
  const errorCode = 'backup_location_full';
  const { box } = createBackupBox({
    locations: [{ location: 'usb', isAvailable: true, lastSuccessAt: null, errorCode }],
  });
  await renderApp(box, '/backups');

  expect(
    await screen.findByText('This location is full. Free some space, then try again.'),
  ).toBeOnTheScreen();
});

test('Home warns when no recent copy is off the box', async () => {
  await renderApp(createBackupBox({ hasRecentOffBoxCopy: false }).box, '/');

  expect(await screen.findByText('No recent backup outside the TV box')).toBeOnTheScreen();
});

test('restore is disabled with the reason in cloud mode', async () => {
  const { box } = createBackupBox();
  box.session.relayAddress = 'relay.example:9001';
  const services = createFakeServices(box);
  services.pinnedConnection.readFingerprint.mockImplementation(async ({ address }) => {
    if (address !== box.session.relayAddress) throw new Error('Only the relay is reachable.');
    return box.fingerprint;
  });
  await renderApp(box, '/backups', { services });

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeDisabled();
  expect(screen.getByText("This can be done only on the mosque's Wi-Fi.")).toBeOnTheScreen();
});

test('the printed sheet has the key and shows the site name as text', async () => {
  const { box } = createBackupBox();
  addSheetRoutes(box, '<b>Surau</b>');
  const { documents } = await renderApp(box, '/recovery-sheet');

  await pressButton('Show the sheet');
  await pressButton('Print');

  await waitFor(() =>
    expect(documents.printHtml).toHaveBeenCalledWith(expect.stringContaining('K7M4 Q9XD ABCD')),
  );
  expect(documents.printHtml).not.toHaveBeenCalledWith(expect.stringContaining('<b>'));
});

test('changing the key asks first and then shows the new one', async () => {
  const { box } = createBackupBox();
  addSheetRoutes(box);
  await renderApp(box, '/recovery-sheet');

  await pressButton('Show the sheet');
  await pressButton(/Change the key/);
  await pressButton('Yes, change it');

  expect(await screen.findByText(/ZZZZ ZZZZ ZZZZ/)).toBeOnTheScreen();
});

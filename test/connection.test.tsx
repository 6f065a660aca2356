import { act, screen, waitFor } from '@testing-library/react-native';

import { BOX_ADDRESS, BOX_FINGERPRINT, FakeBox, refuseRequest } from './fakes/box';
import { closeApp, createFakeServices, fillField, pressButton, renderApp } from './support/render';

const RELAY_ADDRESS = 'relay.example.org:20001';
const OTHER_FINGERPRINT = 'cd34'.repeat(16);

function createBox() {
  const box = new FakeBox('Admin');
  box.addCollection('/users', [{ displayName: 'Puan Noraini', role: 'Treasurer' }]);
  return box;
}

async function openUsersAndPersist(box: FakeBox) {
  const services = await renderApp(box, '/users');
  await screen.findByText('Puan Noraini');
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  return services;
}

/** Makes only the given addresses answer, each with its fingerprint. */
function createServicesWithHosts(box: FakeBox, fingerprints: Record<string, string>) {
  const services = createFakeServices(box);
  services.pinnedConnection.readFingerprint.mockImplementation(
    async ({ address }) => fingerprints[address] ?? Promise.reject(new Error('Timeout.')),
  );
  return services;
}

test('offline after a restart, cached data is shown and editing is off', async () => {
  const box = createBox();
  const services = await openUsersAndPersist(box);
  await closeApp();
  box.isReachable = false;

  await renderApp(box, '/users', { services, enrolls: false });

  expect(await screen.findByText(/Editing is off/)).toBeOnTheScreen();
  expect(screen.getByText('Puan Noraini')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('Home renders from the cache before any request returns', async () => {
  const box = createBox();
  const services = await openUsersAndPersist(box);
  await closeApp();
  const neverRespond = () => new Promise(() => undefined);
  box.addRoute('get', '/session', neverRespond);
  box.addRoute('get', '/users', neverRespond);

  await renderApp(box, '/', { services, enrolls: false });

  expect(await screen.findByText('Surau Al-Ikhlas')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Users/ })).toHaveTextContent(/1/);
});

test('the stored cache holds no plaintext', async () => {
  const services = await openUsersAndPersist(createBox());

  const content = Buffer.from((await services.cacheStorage.read())!);

  expect(content.length).toBeGreaterThan(100);
  expect(content.includes('Noraini')).toBe(false);
});

test('a revoked phone erases its cache and says why', async () => {
  const box = createBox();
  const services = await openUsersAndPersist(box);
  box.addRoute('get', '/users', () => refuseRequest('device_revoked'));

  await act(async () => box.emitEvent('content:changed', { entity: 'User', id: 'user' }));

  expect(await screen.findByText(/has removed this phone/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(await services.cacheStorage.read()).toBeNull();
});

test('a revoked phone erases the photos that it picked', async () => {
  const box = createBox();
  const { filePicker } = await openUsersAndPersist(box);
  filePicker.removePickedFiles.mockClear();
  box.addRoute('get', '/users', () => refuseRequest('device_revoked'));

  await act(async () => box.emitEvent('content:changed', { entity: 'User', id: 'user' }));

  await waitFor(() => expect(filePicker.removePickedFiles).toHaveBeenCalled());
});

test('a failed read is retried once', async () => {
  const box = createBox();
  box.addRoute('get', '/change-log', () => refuseRequest('forbidden'));
  await renderApp(box, '/change-log');
  await screen.findByText('Could not load');
  box.addRoute('get', '/change-log', () => refuseRequest('service_unavailable'));
  box.requests.length = 0;

  await pressButton('Try again');
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(box.findRequests('get', '/change-log')).toHaveLength(2);
});

test('the phone reconnects by itself when the box returns', async () => {
  const box = createBox();
  await renderApp(box, '/connection');
  await screen.findByText('Connected');
  await act(async () => box.goOffline());
  await screen.findByText('Offline');

  box.isReachable = true;
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test.each([
  ['Connected', { [BOX_ADDRESS]: BOX_FINGERPRINT, [RELAY_ADDRESS]: BOX_FINGERPRINT }],
  ['Via cloud', { [RELAY_ADDRESS]: BOX_FINGERPRINT }],
  ['Via cloud', { [BOX_ADDRESS]: OTHER_FINGERPRINT, [RELAY_ADDRESS]: BOX_FINGERPRINT }],
  ['Box identity changed', { [BOX_ADDRESS]: OTHER_FINGERPRINT }],
])('the status is "%s" when these hosts answer: %j', async (expectedStatus, fingerprints) => {
  const box = createBox();
  box.session.relayAddress = RELAY_ADDRESS;

  await renderApp(box, '/connection', { services: createServicesWithHosts(box, fingerprints) });

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('a working tunnel stays when another address of the box answers sooner', async () => {
  const box = createBox();
  box.session.localAddresses = [BOX_ADDRESS, 'tabuh.local:8443'];
  const { network, pinnedConnection } = await renderApp(box, '/connection');
  await screen.findByText('Connected');
  pinnedConnection.readFingerprint.mockImplementation(async ({ address }) => {
    if (address === BOX_ADDRESS) await new Promise((resolve) => setTimeout(resolve, 100));
    return BOX_FINGERPRINT;
  });
  pinnedConnection.openTunnel.mockClear();

  await act(async () => network.subscribe.mock.calls.forEach(([listener]) => void listener()));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(pinnedConnection.openTunnel.mock.calls).toEqual([
    [{ address: BOX_ADDRESS, isLocal: true }, BOX_FINGERPRINT],
  ]);
});

test('nothing is sent to a box with another identity', async () => {
  const box = createBox();
  box.fingerprint = OTHER_FINGERPRINT;

  await renderApp(box, '/users');
  await screen.findByText('Box identity changed');

  expect(box.requests).toEqual([]);
});

test('a typed address reconnects without a new join', async () => {
  const box = createBox();
  const services = createServicesWithHosts(box, { '192.168.1.77:8443': BOX_FINGERPRINT });
  await renderApp(box, '/connection', { services });

  await fillField('New TV box address', '192.168.1.77');
  await pressButton('Connect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a phone on the relay can type the new local address', async () => {
  const box = createBox();
  box.session.relayAddress = RELAY_ADDRESS;
  const hosts = { [RELAY_ADDRESS]: BOX_FINGERPRINT, '192.168.1.77:8443': BOX_FINGERPRINT };
  await renderApp(box, '/connection', { services: createServicesWithHosts(box, hosts) });

  await pressButton('Change the TV box address');
  await fillField('New TV box address', '192.168.1.77');
  await pressButton('Connect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a role change updates the tabs at once', async () => {
  const box = createBox();
  await renderApp(box, '/more');
  await screen.findByRole('tab', { name: 'Finance' });

  box.session = new FakeBox('Media').session;
  await act(async () => box.emitEvent('content:changed', { entity: 'User', id: 'user' }));

  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Finance' })).toBeNull());
});

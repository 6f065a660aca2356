import { screen, waitFor } from '@testing-library/react-native';

import type { Channel } from '@/hooks/useChannel';

import { FakeBox, refuseRequest } from './fakes/box';
import { fillField, pressButton, renderApp } from './support/render';

function createBox(fields: Partial<Channel> = {}) {
  const box = new FakeBox('Admin');
  const channel = { isConnected: false, clientId: '', failure: null, ...fields };
  const code = { userCode: 'GQVQ-JKEC', verificationUrl: 'https://www.google.com/device' };
  box.addRoute('get', '/channel', () => channel);
  box.addRoute('post', '/channel/authorization', () => Object.assign(channel, code));
  box.addRoute('post', '/channel/authorization/poll', () => channel);
  return box;
}

test('connecting shows the code and polls for consent', async () => {
  const box = createBox();
  await renderApp(box, '/channel');

  await fillField('Client ID', '1234.apps.googleusercontent.com');
  await fillField('Client secret', 'secret');
  await pressButton('Connect the channel');

  expect(await screen.findByText('GQVQ-JKEC')).toBeOnTheScreen();
  await waitFor(() =>
    expect(box.findRequests('post', '/channel/authorization/poll')).not.toEqual([]),
  );
});

test('a client that Google refuses is explained', async () => {
  const box = createBox({ clientId: 'typo' });
  box.addRoute('post', '/channel/authorization', () =>
    refuseRequest('platform_failed', { failure: 'invalidClient' }),
  );
  await renderApp(box, '/channel');

  await pressButton('Connect the channel');

  expect(await screen.findByText(/does not accept this client ID/)).toBeOnTheScreen();
});

test('lapsed consent shows as Not connected, with the reason', async () => {
  await renderApp(createBox({ failure: 'consentExpired' }), '/channel');

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  expect(screen.getByText(/permission has ended/)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBox, refuseRequest } from '../fakes/box';
import { fillField, pressButton, renderApp } from '../support/render';
import { BACKUP_TIME } from './fixtures';

const FOLLOWER = {
  id: 'follower',
  name: 'Serambi',
  isMain: false,
  isPaired: true,
  isOnline: true,
  lastSeen: null,
  soundEnabled: true,
  liveSoundEnabled: true,
};

test('a refused link code is explained and kept', async () => {
  const box = new FakeBox();
  box.addRoute('get', '/cloud-link', () => ({ link: null }));
  box.addRoute('put', '/cloud-link', () => refuseRequest('relay_host_key_changed'));
  await renderApp(box, '/cloud');

  await fillField('Link code', 'tabuh-relay:abc');
  await pressButton('Link');

  expect(await screen.findByText(/The cloud server's identity has changed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('tabuh-relay:abc')).toBeOnTheScreen();
});

test('unlinking asks first and returns to the link form', async () => {
  const box = new FakeBox();
  const link = { address: 'relay.example:9001', status: 'connected', statusChangedAt: BACKUP_TIME };
  let isLinked = true;
  box.addRoute('get', '/cloud-link', () => ({ link: isLinked ? link : null }));
  box.addRoute('delete', '/cloud-link', () => void (isLinked = false));
  await renderApp(box, '/cloud');

  await pressButton('Unlink the cloud');
  await pressButton('Unlink');

  expect(await screen.findByLabelText('Link code')).toBeOnTheScreen();
});

test('the live sound of one TV is saved', async () => {
  const box = new FakeBox();
  const rows = box.addCollection('/tvs', [FOLLOWER]);
  await renderApp(box, '/tvs/follower');

  await fireEvent.press(await screen.findByRole('switch', { name: 'Live sound' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(rows[0]).toMatchObject({ soundEnabled: true, liveSoundEnabled: false }),
  );
});

test('a removed follower leaves the list', async () => {
  const box = new FakeBox();
  box.addCollection('/tvs', [FOLLOWER]);
  await renderApp(box, '/tvs');

  await pressButton(/Serambi/);
  await pressButton('Delete');
  await pressButton('Remove');

  expect(await screen.findByText('No follower TVs yet')).toBeOnTheScreen();
});

test('an incomplete email address is refused beside its field', async () => {
  const box = new FakeBox();
  box.addRoute('get', '/mail-preference', () => ({ version: 1, recipient: '' }));
  await renderApp(box, '/warning-mail');

  await fillField('Email address', 'nazir@surau');
  await pressButton('Save');

  expect(await screen.findByText(/This address is incomplete/)).toBeOnTheScreen();
});

test('only the Administrator has the box settings', async () => {
  await renderApp(new FakeBox('Media'), '/more');

  await screen.findByText('App language');

  expect(screen.queryByText('Box health')).toBeNull();
});

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { showToast } from '@/stores/toasts';

import { FakeBox } from './fakes/box';
import { pressButton, renderApp } from './support/render';

afterEach(() => jest.restoreAllMocks());

/** Opens the TV list with a response that the screen cannot render. */
async function openCrashingScreen(): Promise<FakeBox> {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const box = new FakeBox('Admin');
  box.addCollection('/tvs');
  await renderApp(box, '/tvs');
  await screen.findByText('No follower TVs yet');
  box.addRoute('get', '/tvs', () => ({}));
  await act(async () => box.emitEvent('content:changed', { entity: 'Tv', id: 'main' }));
  await screen.findByText('Something went wrong');
  return box;
}

test('a link to an unknown screen opens Home', async () => {
  await renderApp(new FakeBox(), '/unknown');

  expect(await screen.findByText('On the TV now')).toBeOnTheScreen();
});

test('a retry after a crash opens Home', async () => {
  await openCrashingScreen();

  await pressButton('Try again');

  expect(await screen.findByText('On the TV now')).toBeOnTheScreen();
});

test('the response that caused a crash is fetched again', async () => {
  const box = await openCrashingScreen();
  box.addCollection('/tvs');

  await pressButton('Try again');
  await screen.findByText('On the TV now');
  await act(async () => router.push('/tvs'));

  expect(await screen.findByText('No follower TVs yet')).toBeOnTheScreen();
});

test('an error toast, which covers the header, can be dismissed', async () => {
  await renderApp(new FakeBox(), '/more');
  await screen.findByText('App language');
  await act(async () => showToast({ tone: 'error', message: 'Not sent' }));

  await pressButton('Dismiss');

  expect(screen.queryByText('Not sent')).toBeNull();
});

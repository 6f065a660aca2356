import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { MINUTE_MS } from '@core/time/site-time';

import { updateAppLock } from '@/lib/app-lock';
import type { AppLock } from '@/stores/session';

import { FakeBox } from './fakes/box';
import { closeApp, createFakeServices, pressButton, renderApp, TEST_PIN } from './support/render';

const WRONG_PIN = '000000';
const NEW_PIN = '135790';

async function enterPin(pin: string) {
  for (const digit of pin)
    await fireEvent.press(await screen.findByRole('button', { name: digit }));
}

/** Returns a function that restarts the app with the same stored state. */
async function startWithLock(settings: Partial<AppLock> = {}, path = '/more') {
  const box = new FakeBox('Treasurer');
  const services = await renderApp(box, path, { services: createFakeServices(box) });
  await screen.findByText('App lock');
  await act(() => updateAppLock({ timeoutMinutes: 5, ...settings }));
  const restartApp = async () => {
    await closeApp();
    await renderApp(box, path, { services, enrolls: false });
  };
  return { services, restartApp };
}

async function backgroundApp(durationMs: number) {
  const emitState = (state: AppStateStatus) =>
    act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
    );
  await emitState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitState('active');
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('a restart hides the app until the PIN is entered', async () => {
  await (await startWithLock()).restartApp();
  await screen.findByText('Enter your PIN');
  expect(screen.queryByText('App lock')).toBeNull();

  await enterPin(TEST_PIN);

  expect(await screen.findByText('App lock')).toBeOnTheScreen();
});

test('five failures start a lockout that a restart does not end', async () => {
  const { restartApp } = await startWithLock();
  await restartApp();
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(WRONG_PIN);
  await screen.findByText('Too many attempts. Wait 60 seconds.');

  await restartApp();
  await enterPin(TEST_PIN);

  expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
});

test('the PIN is accepted again after 60 seconds', async () => {
  await (await startWithLock({ lockedOutAt: Date.now() })).restartApp();
  await screen.findByText(/^Too many attempts/);

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS + 1_000));
  await enterPin(TEST_PIN);

  expect(await screen.findByText('App lock')).toBeOnTheScreen();
});

test.each([
  { timeoutMinutes: 5, backgroundMinutes: 4, isLocked: false },
  { timeoutMinutes: 5, backgroundMinutes: 5, isLocked: true },
  { timeoutMinutes: null, backgroundMinutes: 600, isLocked: false },
])(
  'timeout $timeoutMinutes after $backgroundMinutes minutes in the background: locked is $isLocked',
  async ({ timeoutMinutes, backgroundMinutes, isLocked }) => {
    await startWithLock({ timeoutMinutes });

    await backgroundApp(backgroundMinutes * MINUTE_MS);

    expect(screen.queryByText('Enter your PIN') !== null).toBe(isLocked);
  },
);

test('a fingerprint unlocks the app when it is enabled', async () => {
  const { services, restartApp } = await startWithLock({ isBiometricsEnabled: true });
  services.biometrics.authenticate.mockResolvedValue(true);

  await restartApp();

  expect(await screen.findByText('App lock')).toBeOnTheScreen();
  expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

test('a forgotten PIN signs the phone out and leads to Join', async () => {
  const { services, restartApp } = await startWithLock();
  await restartApp();

  await pressButton('Forgot your PIN?');
  await pressButton('Sign out and join again');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  expect(await services.secureStorage.read('enrollment')).toBeNull();
});

test('a changed PIN unlocks the app', async () => {
  const { restartApp } = await startWithLock({}, '/app-lock');
  await pressButton('Change PIN');

  await enterPin(TEST_PIN);
  await screen.findByText('New PIN');
  await enterPin(NEW_PIN);
  await screen.findByText('Repeat the PIN');
  await enterPin(NEW_PIN);
  await screen.findByText('Change PIN');
  await restartApp();
  await enterPin(NEW_PIN);

  expect(await screen.findByText('App lock')).toBeOnTheScreen();
});

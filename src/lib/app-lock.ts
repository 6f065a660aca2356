import { MINUTE_MS } from '@core/time/site-time';

import { getServices } from '@/services';
import { type AppLock, useSessionStore } from '@/stores/session';

import { createSecret, hashText } from './crypto';

export const PIN_LENGTH = 6;
export const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = MINUTE_MS;
const DEFAULT_TIMEOUT_MINUTES = 5;
const STORAGE_KEY = 'appLock';

export async function readAppLock(): Promise<AppLock | null> {
  return JSON.parse((await getServices().secureStorage.read(STORAGE_KEY)) ?? 'null');
}

async function saveAppLock(appLock: AppLock): Promise<void> {
  await getServices().secureStorage.write(STORAGE_KEY, JSON.stringify(appLock));
  useSessionStore.setState({ appLock });
}

export async function updateAppLock(changes: Partial<AppLock>): Promise<void> {
  const { appLock } = useSessionStore.getState();
  if (appLock) await saveAppLock({ ...appLock, ...changes });
}

export async function removeAppLock(): Promise<void> {
  useSessionStore.setState({ appLock: null, isLocked: false });
  await getServices().secureStorage.remove(STORAGE_KEY);
}

export async function savePin(pin: string): Promise<void> {
  const salt = createSecret();
  await saveAppLock({
    timeoutMinutes: DEFAULT_TIMEOUT_MINUTES,
    isBiometricsEnabled: false,
    ...useSessionStore.getState().appLock,
    salt,
    pinHash: await hashText(salt + pin),
    failureCount: 0,
    lockedOutAt: null,
  });
}

/** A clock that was set back ends the lockout, so that it cannot last longer than a minute. */
export function getRemainingLockoutMs({ lockedOutAt }: AppLock, now: number): number {
  if (lockedOutAt === null || now < lockedOutAt) return 0;
  return Math.max(0, lockedOutAt + LOCKOUT_MS - now);
}

/** Counts a failure. Every fifth failure starts a lockout, during which no PIN is accepted. */
export async function verifyPin(pin: string): Promise<boolean> {
  const { appLock } = useSessionStore.getState();
  if (!appLock || getRemainingLockoutMs(appLock, Date.now()) > 0) return false;
  const isCorrect = (await hashText(appLock.salt + pin)) === appLock.pinHash;
  const failureCount = isCorrect ? 0 : appLock.failureCount + 1;
  await updateAppLock(
    failureCount >= MAX_FAILURE_COUNT
      ? { failureCount: 0, lockedOutAt: Date.now() }
      : { failureCount, lockedOutAt: null },
  );
  return isCorrect;
}

export function lockIfTimedOut(backgroundDurationMs: number): void {
  const timeoutMinutes = useSessionStore.getState().appLock?.timeoutMinutes ?? null;
  if (timeoutMinutes === null) return;
  if (backgroundDurationMs < 0 || backgroundDurationMs >= timeoutMinutes * MINUTE_MS) {
    useSessionStore.setState({ isLocked: true });
  }
}

export function unlockApp(): void {
  useSessionStore.setState({ isLocked: false });
}

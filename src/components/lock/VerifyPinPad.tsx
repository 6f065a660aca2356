import { type ComponentProps, useEffect, useState } from 'react';

import { SECOND_MS } from '@core/time/site-time';

import { useTranslation } from '@/hooks/useTranslation';
import { getRemainingLockoutMs, MAX_FAILURE_COUNT, verifyPin } from '@/lib/app-lock';
import { useSessionStore } from '@/stores/session';

import { PinPad } from './PinPad';

type VerifyPinPadProps = Omit<ComponentProps<typeof PinPad>, 'onComplete'> & {
  onVerified: () => void;
};

/** Checks the stored PIN, and shows the remaining attempts or the lockout countdown. */
export function VerifyPinPad({ onVerified, ...props }: VerifyPinPadProps) {
  const { t } = useTranslation();
  const appLock = useSessionStore((session) => session.appLock);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  if (!appLock) return null;

  async function handlePin(pin: string): Promise<boolean> {
    const isCorrect = await verifyPin(pin);
    setNow(Date.now());
    if (isCorrect) onVerified();
    return isCorrect;
  }

  const lockoutSeconds = Math.ceil(getRemainingLockoutMs(appLock, now) / SECOND_MS);
  const remainingAttemptCount = MAX_FAILURE_COUNT - appLock.failureCount;
  const failureText =
    appLock.failureCount > 0 ? t('lock.wrongPin', { count: remainingAttemptCount }) : undefined;
  return (
    <PinPad
      {...props}
      error={lockoutSeconds > 0 ? t('lock.lockedOut', { count: lockoutSeconds }) : failureText}
      isDisabled={lockoutSeconds > 0}
      onComplete={handlePin}
    />
  );
}

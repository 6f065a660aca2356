import { type PropsWithChildren, useState } from 'react';

import { ScreenFrame } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { savePin, updateAppLock } from '@/lib/app-lock';
import { getServices } from '@/services';
import { requestConfirmation } from '@/stores/confirmation';

import { PinPad } from './PinPad';

/** Collects a new PIN twice and stores it. */
export function NewPinPad({ onSaved, children }: PropsWithChildren<{ onSaved: () => void }>) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handlePin(pin: string): Promise<boolean> {
    const isMismatch = firstPin !== undefined && pin !== firstPin;
    setHasMismatch(isMismatch);
    if (pin !== firstPin) {
      setFirstPin(isMismatch ? undefined : pin);
      return !isMismatch;
    }
    await savePin(pin);
    onSaved();
    return true;
  }

  return (
    <PinPad
      title={t(firstPin ? 'lock.repeatTitle' : 'lock.createTitle')}
      subtitle={t(firstPin ? 'lock.repeatMessage' : 'lock.createMessage')}
      error={hasMismatch ? t('lock.mismatch') : undefined}
      onComplete={handlePin}
    >
      {children}
    </PinPad>
  );
}

export function PinSetupScreen() {
  const { t } = useTranslation();

  async function offerBiometrics(): Promise<void> {
    if (!(await getServices().biometrics.isAvailable())) return;
    const isBiometricsEnabled = await requestConfirmation({
      title: t('lock.biometricsOfferTitle'),
      message: t('lock.biometricsOfferMessage'),
      confirmLabel: t('lock.biometricsAccept'),
      cancelLabel: t('lock.biometricsDecline'),
    });
    await updateAppLock({ isBiometricsEnabled });
  }

  return (
    <ScreenFrame>
      <NewPinPad onSaved={offerBiometrics} />
    </ScreenFrame>
  );
}

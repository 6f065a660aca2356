import { type PropsWithChildren, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { savePin } from '@/lib/app-lock';

import { PinPad } from './PinPad';

interface NewPinPadProps extends PropsWithChildren {
  title: string;
  onSaved: () => void;
}

/** Collects a new PIN twice and stores it. */
export function NewPinPad({ title, onSaved, children }: NewPinPadProps) {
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
      title={firstPin ? t('lock.repeatTitle') : title}
      subtitle={t(firstPin ? 'lock.repeatMessage' : 'lock.createMessage')}
      error={hasMismatch ? t('lock.mismatch') : undefined}
      onComplete={handlePin}
    >
      {children}
    </PinPad>
  );
}

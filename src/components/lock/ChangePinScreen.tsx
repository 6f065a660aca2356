import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useBackButton } from '@/hooks/useBackButton';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/stores/toasts';

import { NewPinPad } from './NewPinPad';
import { VerifyPinPad } from './VerifyPinPad';

export function ChangePinScreen({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);
  useBackButton(onClose);

  function finishChange(): void {
    onClose();
    showToast({ message: t('lock.changed') });
  }

  const cancelButton = <Button variant="plain" label={t('common.cancel')} onPress={onClose} />;

  return isVerified ? (
    <NewPinPad title={t('lock.newTitle')} onSaved={finishChange}>
      {cancelButton}
    </NewPinPad>
  ) : (
    <VerifyPinPad
      title={t('lock.currentTitle')}
      subtitle={t('lock.currentMessage')}
      onVerified={() => setIsVerified(true)}
    >
      {cancelButton}
    </VerifyPinPad>
  );
}

import { ScreenFrame } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { updateAppLock } from '@/lib/app-lock';
import { getServices } from '@/services';
import { requestConfirmation } from '@/stores/confirmation';

import { NewPinPad } from './NewPinPad';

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
      <NewPinPad title={t('lock.createTitle')} onSaved={offerBiometrics} />
    </ScreenFrame>
  );
}

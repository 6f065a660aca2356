import { MINUTE_MS } from '@core/time/site-time';

import { Banner } from '@/components/ui/Banner';
import { useClockStatus, useSetBoxClock } from '@/hooks/useBoxClock';
import { useIsOnline } from '@/hooks/useConnection';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toasts';

const MAX_CLOCK_DIFFERENCE_MS = 2 * MINUTE_MS;

export function ClockBanner() {
  const { t } = useTranslation();
  const now = useNow();
  const formatInstant = useInstantFormatter();
  const status = useClockStatus();
  const canSetClock = usePermission('manageBox');
  const isOnline = useIsOnline();
  const setClock = useSetBoxClock();
  if (!isOnline || !status) return null;
  if (status.isTrusted && Math.abs(status.offsetMs) <= MAX_CLOCK_DIFFERENCE_MS) return null;

  async function confirmAndSetClock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('prayer.clock.confirmTitle'),
      message: t('prayer.clock.confirmMessage', { time: formatInstant(Date.now()) }),
      confirmLabel: t('prayer.clock.confirm'),
    });
    const showSuccess = () => showToast({ message: t('prayer.clock.saved'), tone: 'success' });
    if (isConfirmed) setClock.mutate(undefined, { onSuccess: showSuccess });
  }

  const sentences = [
    t('prayer.clock.boxTime', { time: formatInstant(now) }),
    !status.isTrusted && t('prayer.clock.paused'),
    !canSetClock && t('prayer.expiry.tellAdmin'),
  ];
  return (
    <Banner
      tone="danger"
      icon="time"
      title={t(status.isTrusted ? 'prayer.clock.differs' : 'prayer.clock.untrusted')}
      message={sentences.filter(Boolean).join(' ')}
      action={
        canSetClock ? { label: t('prayer.clock.set'), onPress: confirmAndSetClock } : undefined
      }
    />
  );
}

import { router } from 'expo-router';

import { getExpiryDayCount } from '@core/prayer/expiry';

import { Banner } from '@/components/ui/Banner';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { usePermission } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

export function ExpiryBanner() {
  const { t } = useTranslation();
  const today = useToday();
  const canManage = usePermission('managePrayer');
  const schedule = usePrayerSchedule().data;
  if (!schedule) return null;
  const dayCount = getExpiryDayCount(schedule, today);
  if (dayCount === null) return null;

  const createAction = (label: string, href: '/prayer/location' | '/prayer/imports') =>
    canManage ? { label, onPress: () => router.push(href) } : undefined;
  if (schedule.settings.zone === null) {
    return (
      <Banner
        icon="location"
        title={t('prayer.expiry.noLocation')}
        message={t(canManage ? 'prayer.expiry.chooseLocation' : 'prayer.expiry.tellAdmin')}
        action={createAction(t('common.choose'), '/prayer/location')}
      />
    );
  }

  const { isInternational, settings, firstMissingDate } = schedule;
  const awaitsNextYear =
    !isInternational && settings.autoUpdate && firstMissingDate?.endsWith('01-01');
  const adminAdvice = awaitsNextYear
    ? 'prayer.expiry.notPublished'
    : 'prayer.expiry.updateOrImport';
  const titleKey = dayCount === 0 ? 'prayer.expiry.lastDay' : 'prayer.expiry.daysLeft';
  return (
    <Banner
      tone={dayCount < 0 ? 'danger' : 'accent'}
      title={dayCount < 0 ? t('prayer.expiry.noTimes') : t(titleKey, { count: dayCount })}
      message={t(canManage ? adminAdvice : 'prayer.expiry.tellAdmin')}
      action={createAction(t('prayer.expiry.update'), '/prayer/imports')}
    />
  );
}

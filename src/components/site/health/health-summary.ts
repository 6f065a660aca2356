import { formatDate } from '@core/time/format';
import { addDays, getSiteDate } from '@core/time/site-time';

import type { BoxHealth } from '@/hooks/useBoxHealth';
import { formatFileSize } from '@/lib/media-format';
import { formatMoment, type TimeContext } from '@/lib/schedule';
import type { Translate } from '@/lib/translator';

function describePrayerData(health: BoxHealth, t: Translate, context: TimeContext): string {
  const { firstMissingPrayerDate: missingDate, prayerUpdatedAt } = health;
  if (!missingDate) return t('site.health.prayerCalculated');
  if (missingDate <= getSiteDate(context.now, context.timeZone))
    return t('site.health.prayerAbsent');
  const date = formatDate(addDays(missingDate, -1), 'dayMonthYear', context.language);
  const updated =
    prayerUpdatedAt &&
    t('site.health.prayerUpdated', { moment: formatMoment(prayerUpdatedAt, context) });
  return [t('site.health.prayerUntil', { date }), updated].filter(Boolean).join('\n');
}

function describeBackup(health: BoxHealth, t: Translate, context: TimeContext): string {
  if (health.warnings.includes('backupFailed')) return t('site.backups.state.partial');
  if (!health.lastBackupAt) return t('site.backups.never');
  return t('site.backups.last', { moment: formatMoment(health.lastBackupAt, context) });
}

/** One text per subject, for the settings rows and the health screen. */
export function summarizeHealth(health: BoxHealth, t: Translate, context: TimeContext) {
  const { warnings, tunnelStatus } = health;
  return {
    overall: warnings.length
      ? t('site.health.warningCount', { count: warnings.length })
      : t('site.health.allWell'),
    disk: t('site.health.diskFree', {
      free: formatFileSize(health.diskFreeBytes),
      total: formatFileSize(health.diskTotalBytes),
    }),
    clock: t(
      warnings.includes('clockUntrusted')
        ? 'site.health.clockUntrusted'
        : 'site.health.clockTrusted',
      { moment: formatMoment(context.now, context) },
    ),
    tvs: t('site.health.tvsOnline', { online: health.onlineTvCount, total: health.tvCount }),
    prayer: describePrayerData(health, t, context),
    backup: describeBackup(health, t, context),
    cloud: t(tunnelStatus ? `site.cloud.status.${tunnelStatus}` : 'connection.notLinked'),
  };
}

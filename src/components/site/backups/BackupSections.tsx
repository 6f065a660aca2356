import { router } from 'expo-router';

import type { Schemas } from '@core/api/types';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Backup, BackupStatus } from '@/hooks/useBackups';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { formatFileSize } from '@/lib/media-format';
import { formatMoment } from '@/lib/schedule';

import { describeErrorCode } from '../error-text';

export const LOCATION_ICONS = { box: 'tv', usb: 'save', relay: 'cloud' } as const;

export const BACKUP_STATE_STYLES = {
  running: { icon: 'sync', tone: 'primary' },
  succeeded: { icon: 'shield-checkmark', tone: 'success' },
  partial: { icon: 'warning', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

function LocationRow({ status }: { status: Schemas['BackupLocationStatus'] }) {
  const { t } = useTranslation();
  const timeContext = useTimeContext();
  const { location, isAvailable, lastSuccessAt, errorCode } = status;
  const lastCopy =
    lastSuccessAt && t('site.backups.last', { moment: formatMoment(lastSuccessAt, timeContext) });

  function describeLocation() {
    if (location !== 'box' && !isAvailable) {
      return { tone: 'neutral', problem: t(`site.backups.unavailable.${location}`) } as const;
    }
    if (errorCode) return { tone: 'danger', problem: describeErrorCode(errorCode) } as const;
    if (!lastSuccessAt) return { tone: 'primary', problem: t('site.backups.noCopy') } as const;
    return { tone: 'success', problem: null } as const;
  }

  const { tone, problem } = describeLocation();
  return (
    <ListRow
      icon={LOCATION_ICONS[location]}
      tone={tone}
      title={t(`site.backups.location.${location}`)}
      subtitle={[problem, lastCopy].filter(Boolean).join('\n')}
      onPress={location === 'relay' ? () => router.navigate('/cloud') : undefined}
    />
  );
}

export function BackupLocations({ status }: { status: BackupStatus }) {
  const { t } = useTranslation();
  return (
    <>
      {!status.hasRecentOffBoxCopy && <Banner message={t('site.backups.noOffBoxWarning')} />}
      <Section title={t('site.backups.locations')} hint={t('site.backups.contents')}>
        {status.locations.map((location) => (
          <LocationRow key={location.location} status={location} />
        ))}
      </Section>
    </>
  );
}

export function BackupHistory({ backups }: { backups: Backup[] }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  if (backups.length === 0) return null;
  return (
    <Section title={t('site.backups.history')}>
      {backups.map(({ id, state, kind, createdAt, sizeBytes }) => (
        <ListRow
          key={id}
          {...BACKUP_STATE_STYLES[state]}
          title={formatInstant(createdAt)}
          subtitle={joinDetails(
            t(`site.values.${kind}`),
            t(`site.backups.result.${state}`),
            sizeBytes > 0 && formatFileSize(sizeBytes),
          )}
        />
      ))}
    </Section>
  );
}

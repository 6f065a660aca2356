import { type Href, router } from 'expo-router';

import type { Schemas } from '@core/api/types';
import { formatFingerprint } from '@core/text/codes';
import { isolateLeftToRight } from '@core/text/direction';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { type BoxHealth, useBoxHealth } from '@/hooks/useBoxHealth';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';

import { StatusCard } from '../StatusCard';
import { summarizeHealth } from './health-summary';

interface Check {
  warning: Schemas['HealthWarning'];
  icon: IconName;
  title: string;
  subtitle: string;
  href?: Href;
}

function useChecks(health: BoxHealth): { overall: string; checks: Check[] } {
  const { t } = useTranslation();
  const summary = summarizeHealth(health, t, useTimeContext());
  const isOffBoxMissing = health.warnings.includes('noOffBoxBackup');
  const isSheetOutdated = health.warnings.includes('recoverySheetOutdated');
  const checks: Check[] = [
    {
      warning: 'diskLow',
      icon: 'server',
      title: t('site.health.disk'),
      subtitle: summary.disk,
      href: '/recordings',
    },
    {
      warning: 'clockUntrusted',
      icon: 'time',
      title: t('site.health.clock'),
      subtitle: summary.clock,
    },
    {
      warning: 'tvOffline',
      icon: 'tv',
      title: t('site.tvs.title'),
      subtitle: summary.tvs,
      href: '/tvs',
    },
    {
      warning: 'prayerDataEnding',
      icon: 'moon',
      title: t('site.health.prayer'),
      subtitle: summary.prayer,
      href: '/prayer',
    },
    {
      warning: 'backupFailed',
      icon: 'archive',
      title: t('site.backups.title'),
      subtitle: summary.backup,
      href: '/backups',
    },
    {
      warning: 'noOffBoxBackup',
      icon: 'save',
      title: t('site.health.offBox'),
      subtitle: t(isOffBoxMissing ? 'site.health.offBoxMissing' : 'site.health.offBoxRecent'),
      href: '/backups',
    },
    {
      warning: 'recoverySheetOutdated',
      icon: 'key',
      title: t('site.recovery.title'),
      subtitle: t(isSheetOutdated ? 'site.recovery.outdated' : 'site.recovery.current'),
      href: '/recovery-sheet',
    },
    {
      warning: 'cloudDisconnected',
      icon: 'cloud',
      title: t('connection.cloudLink'),
      subtitle: summary.cloud,
      href: '/cloud',
    },
  ];
  return { overall: summary.overall, checks };
}

function CheckSection(props: { title: string; tone: 'accent' | 'success'; checks: Check[] }) {
  if (props.checks.length === 0) return null;
  return (
    <Section title={props.title}>
      {props.checks.map(({ warning, href, ...row }) => (
        <ListRow
          key={warning}
          {...row}
          tone={props.tone}
          onPress={href ? () => router.navigate(href) : undefined}
        />
      ))}
    </Section>
  );
}

function HealthReport({ health }: { health: BoxHealth }) {
  const { t } = useTranslation();
  const { overall, checks } = useChecks(health);
  const failedChecks = checks.filter(({ warning }) => health.warnings.includes(warning));
  // Before the first backup that check has nothing to report, and noOffBoxBackup applies.
  const passedChecks = checks.filter(
    (check) =>
      !failedChecks.includes(check) && (check.warning !== 'backupFailed' || health.lastBackupAt),
  );
  const isHealthy = failedChecks.length === 0;
  return (
    <>
      <StatusCard
        icon={isHealthy ? 'checkmark' : 'warning'}
        tone={isHealthy ? 'success' : 'accent'}
        title={overall}
      />
      <CheckSection title={t('site.health.needsAttention')} tone="accent" checks={failedChecks} />
      <CheckSection title={t('site.health.fine')} tone="success" checks={passedChecks} />
      <Section>
        <ListRow
          icon="mail"
          title={t('site.mail.title')}
          subtitle={t('site.mail.subtitle')}
          onPress={() => router.navigate('/warning-mail')}
        />
      </Section>
      <Section title={t('site.health.about')}>
        <ListRow title={t('join.address')} subtitle={isolateLeftToRight(health.localAddress)} />
        <ListRow
          title={t('join.identity')}
          subtitle={isolateLeftToRight(formatFingerprint(health.certFingerprint))}
        />
        {health.versions.map(({ name, version }) => (
          <ListRow key={name} title={name} value={version} />
        ))}
      </Section>
    </>
  );
}

export function BoxHealthScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('site.health.title')} isRefreshable>
      <QueryView query={useBoxHealth()}>{(health) => <HealthReport health={health} />}</QueryView>
    </Screen>
  );
}

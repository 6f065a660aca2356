import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useBoxHealth } from '@/hooks/useBoxHealth';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';

import { summarizeHealth } from './health/health-summary';

export function SiteSettingsSection() {
  const { t } = useTranslation();
  const timeContext = useTimeContext();
  const health = useBoxHealth().data;
  const summary = health && summarizeHealth(health, t, timeContext);
  return (
    <Section title={t('site.section')}>
      <ListRow
        icon="pulse"
        tone={health?.warnings.length ? 'accent' : 'success'}
        title={t('site.health.title')}
        subtitle={summary?.overall}
        onPress={() => router.navigate('/box-health')}
      />
      <ListRow
        icon="tv"
        title={t('site.tvs.title')}
        subtitle={summary?.tvs}
        onPress={() => router.navigate('/tvs')}
      />
      <ListRow
        icon="archive"
        title={t('site.backups.title')}
        subtitle={summary?.backup}
        onPress={() => router.navigate('/backups')}
      />
      <ListRow
        icon="cloud"
        title={t('connection.cloudLink')}
        subtitle={summary?.cloud}
        onPress={() => router.navigate('/cloud')}
      />
    </Section>
  );
}

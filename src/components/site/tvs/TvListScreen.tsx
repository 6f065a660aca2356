import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { type Tv, useTvs } from '@/hooks/useTvs';

import { describeTvPresence, getTvName, getTvTone } from './tv-text';

function TvSection({ title, hint, tvs }: { title: string; hint?: string; tvs: Tv[] }) {
  const { t } = useTranslation();
  const timeContext = useTimeContext();
  return (
    <Section title={title} hint={hint}>
      {tvs.map((tv) => (
        <ListRow
          key={tv.id}
          icon={tv.isMain ? 'tv' : 'tv-outline'}
          tone={getTvTone(tv)}
          title={getTvName(tv, t)}
          subtitle={describeTvPresence(tv, t, timeContext)}
          onPress={() => router.navigate(`/tvs/${tv.id}`)}
        />
      ))}
    </Section>
  );
}

export function TvListScreen() {
  const { t } = useTranslation();
  const addButtonProps = {
    icon: 'add',
    onPress: () => router.navigate('/tvs/new'),
  } as const;

  function renderTvs({ items }: { items: Tv[] }) {
    const followers = items.filter((tv) => !tv.isMain);
    return (
      <>
        <TvSection title={t('site.tvs.mainBox')} tvs={items.filter((tv) => tv.isMain)} />
        {followers.length > 0 ? (
          <TvSection title={t('site.tvs.followers')} hint={t('site.tvs.hint')} tvs={followers} />
        ) : (
          <EmptyState icon="copy" title={t('site.tvs.emptyTitle')} message={t('site.tvs.hint')}>
            <OnlineButton {...addButtonProps} label={t('site.tvs.addFirst')} />
          </EmptyState>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('site.tvs.title')}
      action={<OnlineButton {...addButtonProps} isCompact label={t('common.add')} />}
      isRefreshable
    >
      <QueryView query={useTvs()}>{renderTvs}</QueryView>
    </Screen>
  );
}

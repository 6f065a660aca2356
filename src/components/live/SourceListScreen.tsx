import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteLiveSource, useLiveSources } from '@/hooks/useLiveSources';
import { useTranslation } from '@/hooks/useTranslation';
import { SOURCE_KINDS } from '@/lib/live';

import { SOURCE_ICONS } from './SourceSheets';

export function SourceListScreen() {
  const { t } = useTranslation();
  const query = useLiveSources();
  return (
    <RecordListScreen
      title={t('live.sources.title')}
      query={query}
      permission="broadcast"
      addHref="/live-sources/new"
      onDelete={useDeleteLiveSource()}
      sections={SOURCE_KINDS.map((kind) => ({
        title: t(`live.sources.kinds.${kind}`),
        items: query.data?.filter((source) => source.kind === kind) ?? [],
      }))}
      renderRow={({ id, kind, name, origin }) => (
        <ListRow
          icon={SOURCE_ICONS[kind]}
          title={name}
          subtitle={origin}
          onPress={() => router.push(`/live-sources/${id}`)}
        />
      )}
      empty={{
        icon: 'videocam',
        title: t('live.sources.emptyTitle'),
        message: t('live.sources.emptyMessage'),
        actionLabel: t('live.sources.addFirst'),
      }}
    />
  );
}

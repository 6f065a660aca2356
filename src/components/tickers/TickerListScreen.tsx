import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { useVisibilitySections } from '@/components/records/useVisibilitySections';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteTicker, useTickers } from '@/hooks/useTickers';
import { useTranslation } from '@/hooks/useTranslation';

export function TickerListScreen() {
  const { t } = useTranslation();
  const tickers = useTickers();
  return (
    <RecordListScreen
      title={t('content.tickers.title')}
      query={tickers}
      sections={useVisibilitySections(tickers.data)}
      renderRow={({ id, text, active }) => (
        <ListRow
          isSentence
          title={text}
          icon={active ? 'tv' : 'eye-off'}
          tone={active ? 'success' : 'neutral'}
          onPress={() => router.push(`/tickers/${id}`)}
        />
      )}
      permission="editContent"
      addHref="/tickers/new"
      onDelete={useDeleteTicker()}
      empty={{
        icon: 'text',
        title: t('content.tickers.emptyTitle'),
        message: t('content.tickers.emptyMessage'),
        actionLabel: t('content.tickers.addFirst'),
      }}
    />
  );
}

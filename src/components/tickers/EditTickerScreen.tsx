import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/records/RecordLoader';
import { useTicker } from '@/hooks/useTickers';
import { useTranslation } from '@/hooks/useTranslation';

import { TickerForm } from './TickerForm';

export function EditTickerScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('content.tickers.edit')} query={useTicker(id)}>
      {(ticker) => <TickerForm ticker={ticker} />}
    </RecordLoader>
  );
}

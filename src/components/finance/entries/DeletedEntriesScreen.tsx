import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getEntryLabel } from '@core/finance/labels';
import { formatDate } from '@core/time/format';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { type Entry, useLedger, useRestoreEntry } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/stores/toasts';

import { useAmountFormatter } from '../Amount';
import { EntryHistory } from './EntryHistory';
import { EntryRow } from './EntryRow';

export function DeletedEntriesScreen() {
  const { t, language } = useTranslation();
  const { fundId, yearMonth } = useLocalSearchParams<{ fundId?: string; yearMonth?: string }>();
  const formatAmountText = useAmountFormatter();
  const query = useLedger({ fundId, yearMonth, deleted: true });
  const { mutate: restoreEntry } = useRestoreEntry();
  const [selected, setSelected] = useState<Entry>();

  function restoreSelected({ id }: Entry): void {
    setSelected(undefined);
    restoreEntry(id, { onSuccess: () => showToast({ message: t('finance.deleted.restored') }) });
  }

  return (
    <>
      <RecordListScreen
        title={t('finance.deleted.title')}
        query={query}
        permission="editFinance"
        header={Boolean(query.data?.length) && <Hint>{t('finance.deleted.message')}</Hint>}
        sections={[{ items: query.data ?? [] }]}
        renderRow={(entry) => (
          <EntryRow entry={entry} fundId={fundId} showsDate onPress={() => setSelected(entry)} />
        )}
        empty={{
          icon: 'trash',
          title: t('finance.deleted.emptyTitle'),
          message: t('finance.deleted.message'),
        }}
      />
      {selected && (
        <Sheet
          title={getEntryLabel(selected, language)}
          subtitle={`${formatAmountText(selected.amountSen)} · ${formatDate(selected.date, 'dayMonthYear', language)}`}
          onClose={() => setSelected(undefined)}
        >
          <OnlineButton
            icon="arrow-undo"
            label={t('finance.deleted.restore')}
            onPress={() => restoreSelected(selected)}
          />
          <EntryHistory entry={selected} />
        </Sheet>
      )}
    </>
  );
}

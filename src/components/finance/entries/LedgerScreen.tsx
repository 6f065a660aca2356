import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { groupByDate } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { Button } from '@/components/ui/Button';
import { PickerRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCurrency, useLedger } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { buildSearchQuery } from '@/lib/finance/search';

import { FundFilterRow, useMonthChoices } from '../pickers';
import { EntryRow } from './EntryRow';

const MAX_SEARCH_LENGTH = 100;

export function LedgerScreen() {
  const { t, language } = useTranslation();
  const parameters = useLocalSearchParams<{ fundId?: string; yearMonth?: string }>();
  const [fundId, setFundId] = useState(parameters.fundId);
  const [yearMonth, setYearMonth] = useState(parameters.yearMonth);
  const [searchText, setSearchText] = useState('');
  const search = buildSearchQuery(useDebouncedValue(searchText), language, useCurrency());
  const query = useLedger({ fundId, yearMonth, ...search });
  const monthChoices = useMonthChoices(yearMonth);
  const sections = [...groupByDate(query.data ?? [])].map(([date, items]) => ({
    title: formatDate(date, 'full', language),
    items,
  }));

  const header = (
    <>
      <TextField
        isLabelHidden
        label={t('finance.ledger.search')}
        placeholder={t('finance.ledger.searchPlaceholder')}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Section>
        <FundFilterRow value={fundId} onChange={setFundId} />
        <PickerRow<string | undefined>
          icon="calendar"
          title={t('finance.fields.yearMonth')}
          choices={[{ value: undefined, label: t('finance.months.all') }, ...monthChoices]}
          value={yearMonth}
          onChange={setYearMonth}
        />
      </Section>
    </>
  );

  return (
    <RecordListScreen
      title={t('finance.ledger.title')}
      query={query}
      permission="editFinance"
      addHref={{ pathname: '/finance-entries/new', params: { fundId } }}
      header={header}
      sections={sections}
      renderRow={(entry) => (
        <EntryRow
          entry={entry}
          fundId={fundId}
          onPress={() => router.push(`/finance-entries/${entry.id}`)}
        />
      )}
      empty={
        search.search || yearMonth
          ? {
              icon: 'search',
              title: t('finance.ledger.noMatchTitle'),
              message: t('finance.ledger.noMatchMessage'),
            }
          : {
              icon: 'book',
              title: t('finance.ledger.emptyTitle'),
              message: t('finance.ledger.emptyMessage'),
              actionLabel: t('finance.ledger.addFirst'),
            }
      }
      footer={
        <Button
          variant="plain"
          icon="trash-outline"
          label={t('finance.deleted.title')}
          onPress={() =>
            router.push({ pathname: '/finance-entries/deleted', params: { fundId, yearMonth } })
          }
        />
      }
    />
  );
}

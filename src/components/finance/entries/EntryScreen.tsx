import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ENTRY_TYPE_LABELS, getEntryLabel, PAYMENT_METHOD_LABELS } from '@core/finance/labels';
import { isMonthClosed } from '@core/finance/months';
import { getYearMonth } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import { createEditScreen } from '@/components/records/createEditScreen';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { type Entry, useDeleteEntry, useEntry, useFundName, useOverview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { navigateBack } from '@/lib/navigation';

import { useAmountFormatter } from '../Amount';
import { AmountRow } from '../AmountRow';
import { LargeAmount } from '../LargeAmount';
import { EntryPhotos } from '../photos/EntryPhotos';
import { ENTRY_STYLES } from './entry-style';
import { EntryHistory } from './EntryHistory';

export const EntryScreen = createEditScreen('finance.entry.title', useEntry, (entry) => (
  <EntryDetails entry={entry} />
));

function EntryDetails({ entry }: { entry: Entry }) {
  const { t, language } = useTranslation();
  const deleteEntry = useDeleteEntry();
  const formatAmountText = useAmountFormatter();
  const lastClosedMonth = useOverview().data?.lastClosedMonth ?? null;
  const isClosed = isMonthClosed(getYearMonth(entry.date), lastClosedMonth);

  const editButton = !isClosed && (
    <OnlineButton
      isCompact
      variant="secondary"
      icon="create-outline"
      label={t('finance.entry.editAction')}
      onPress={() => router.push(`/finance-entries/${entry.id}/edit`)}
    />
  );
  return (
    <Screen isRefreshable title={getEntryLabel(entry, language)} action={editButton}>
      {isClosed && (
        <Banner tone="primary" icon="lock-closed" message={t('finance.errors.month_closed')} />
      )}
      <Card style={styles.summary}>
        <Badge {...ENTRY_STYLES[entry.type]} label={ENTRY_TYPE_LABELS[language][entry.type]} />
        <LargeAmount amountSen={entry.amountSen} />
        <Text color="textSecondary">{formatDate(entry.date, 'full', language)}</Text>
        {entry.note !== '' && <Text isCentered>{entry.note}</Text>}
      </Card>
      <EntryFields entry={entry} />
      {entry.photoKeys.length > 0 && <EntryPhotos entry={entry} />}
      {entry.denominations.length > 0 && (
        <Section title={t('finance.fields.denominations')}>
          {entry.denominations.map(({ valueSen, count }) => (
            <AmountRow
              key={valueSen}
              title={`${formatAmountText(valueSen, 'denomination')} × ${count}`}
              amountSen={valueSen * count}
              format="plain"
            />
          ))}
        </Section>
      )}
      <EntryHistory entry={entry} />
      {!isClosed && (
        <OnlineButton
          variant="plainDestructive"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={async () => (await deleteEntry(entry)) && navigateBack()}
        />
      )}
    </Screen>
  );
}

function EntryFields({ entry }: { entry: Entry }) {
  const { t, language } = useTranslation();
  const getFundName = useFundName();
  const { type, paymentMethod } = entry;
  const fields = [
    {
      icon: 'wallet',
      title: t(type === 'transfer' ? 'finance.entry.sourceFund' : 'finance.fields.fundId'),
      subtitle: getFundName(entry.fundId),
    },
    {
      icon: 'arrow-forward',
      title: t('finance.fields.destinationFundId'),
      subtitle: getFundName(entry.destinationFundId),
    },
    {
      icon: 'cash',
      title: t('finance.fields.paymentMethod'),
      subtitle: paymentMethod ? PAYMENT_METHOD_LABELS[language][paymentMethod] : '',
    },
    { icon: 'receipt', title: t('finance.fields.voucherNumber'), subtitle: entry.voucherNumber },
    { icon: 'people', title: t('finance.fields.witnesses'), subtitle: entry.witnesses.join(' · ') },
  ] as const;
  return (
    <Section>
      {fields.map(
        (field) => field.subtitle !== '' && <ListRow key={field.icon} isField {...field} />,
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});

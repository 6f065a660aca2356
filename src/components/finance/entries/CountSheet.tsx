import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { fieldLimits } from '@core/api/generated/limits';
import { sumDenominations } from '@core/finance/entries';
import { formatPlainAmount } from '@core/finance/money';
import { normalizeDigits } from '@core/text/digits';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useCurrency } from '@/hooks/useFinance';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';
import { ENTRY_LIMITS, type EntryFormApi } from '@/lib/finance/entry-form';

import { Amount, useAmountFormatter } from '../Amount';
import { AmountRow } from '../AmountRow';

const MAX_WITNESS_NAME_LENGTH = 60;
const WITNESS_INDEXES = Array.from(
  { length: ENTRY_LIMITS.witnesses.maxItems },
  (_, index) => index,
);

/** Writes straight to the form, so dismissing the sheet loses nothing. */
export function CountSheet({ form, onClose }: { form: EntryFormApi; onClose: () => void }) {
  const { t } = useTranslation();
  const currency = useCurrency();
  const [denominations, witnesses] = useWatch({
    control: form.control,
    name: ['denominations', 'witnesses'],
  });

  function setCount(valueSen: number, count: number): void {
    const counts = [
      ...denominations.filter((item) => item.valueSen !== valueSen),
      { valueSen, count },
    ]
      .filter((item) => item.count > 0)
      .sort((first, second) => second.valueSen - first.valueSen);
    const amount = counts.length > 0 ? formatPlainAmount(sumDenominations(counts), currency) : '';
    form.setValue('denominations', counts, { shouldDirty: true });
    form.setValue('amount', amount, { shouldDirty: true, shouldValidate: counts.length > 0 });
  }

  function setWitness(changedIndex: number, name: string): void {
    const names = WITNESS_INDEXES.map((index) =>
      index === changedIndex ? name : (witnesses[index] ?? ''),
    );
    form.setValue('witnesses', names, { shouldDirty: true });
  }

  return (
    <Sheet title={t('finance.count.title')} onClose={onClose}>
      <Section>
        {currency.denominationsSen.map((valueSen) => (
          <DenominationRow
            key={valueSen}
            valueSen={valueSen}
            count={denominations.find((item) => item.valueSen === valueSen)?.count ?? 0}
            onChange={(count) => setCount(valueSen, count)}
          />
        ))}
        <AmountRow title={t('finance.count.total')} amountSen={sumDenominations(denominations)} />
      </Section>
      {WITNESS_INDEXES.map((index) => (
        <TextField
          key={index}
          label={t('finance.count.witness', { number: index + 1 })}
          autoCapitalize="words"
          maxLength={MAX_WITNESS_NAME_LENGTH}
          value={witnesses[index] ?? ''}
          onChangeText={(name) => setWitness(index, name)}
        />
      ))}
      <Button icon="checkmark" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

interface DenominationRowProps {
  valueSen: number;
  count: number;
  onChange: (count: number) => void;
}

function DenominationRow({ valueSen, count, onChange }: DenominationRowProps) {
  const { t } = useTranslation();
  const formatAmountText = useAmountFormatter();
  const showsSubtotal = !useIsSingleColumn();

  function changeText(input: string): void {
    const digits = normalizeDigits(input);
    if (!/^\d*$/.test(digits) || Number(digits) > fieldLimits.DenominationCount.count.maximum)
      return;
    onChange(Number(digits));
  }

  return (
    <Row style={styles.row}>
      <Column grows align="flex-start">
        <Amount amountSen={valueSen} format="denomination" />
      </Column>
      <Text color="textSecondary">×</Text>
      <TextField
        isLabelHidden
        label={t('finance.count.quantity', { amount: formatAmountText(valueSen) })}
        inputMode="numeric"
        placeholder="0"
        selectTextOnFocus
        value={count ? String(count) : ''}
        onChangeText={changeText}
        style={styles.count}
      />
      {showsSubtotal && (
        <Column grows align="flex-end">
          <Amount
            amountSen={valueSen * count}
            format="plain"
            variant="body"
            color={count ? 'text' : 'textSecondary'}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },

  count: {
    width: 84,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    textAlign: 'center',
  },
});

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { getBalanceEffect } from '@core/finance/entries';
import { formatPlainAmount } from '@core/finance/money';
import { parseAmount } from '@core/finance/parse-amount';

import { useFormField } from '@/components/form/fields';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { fonts, radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { type Entry, type Fund, useCurrency } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { ENTRY_LIMITS, type EntryFormApi } from '@/lib/finance/entry-form';

import { useAmountFormatter } from '../Amount';
import { getLargeAmountStyle } from '../LargeAmount';

interface AmountFieldProps {
  form: EntryFormApi;
  funds: Fund[];
  /** The stored entry, whose effect the funds' balances already include. */
  entry?: Entry;
}

export function AmountField({ form: { control }, funds, entry }: AmountFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const currency = useCurrency();
  const [isFocused, setIsFocused] = useState(false);
  const { onChange, registerInput, error } = useFormField({ control, name: 'amount' });
  const [value, type, denominations] = useWatch({
    control,
    name: ['amount', 'type', 'denominations'],
  });
  const isCounted = type === 'collection' && denominations.length > 0;
  const label = `${t(`finance.entry.amountLabel.${type}`)} (${currency.symbol})`;
  const idleBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <Field error={error} hint={isCounted ? t('finance.count.lockedHint') : undefined}>
      <Column
        gap="xs"
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : idleBorderColor },
        ]}
      >
        <Text aria-hidden variant="eyebrow" color="textSecondary" isCentered>
          {label}
        </Text>
        <TextInput
          ref={registerInput}
          aria-label={label}
          inputMode="decimal"
          autoFocus={!entry}
          readOnly={isCounted}
          allowFontScaling={false}
          placeholder={formatPlainAmount(0, currency)}
          placeholderTextColor={colors.border}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, getLargeAmountStyle(value), { color: colors.text }]}
        />
        <BalancePreview control={control} funds={funds} entry={entry} />
      </Column>
    </Field>
  );
}

type BalancePreviewProps = Pick<EntryFormApi, 'control'> & Omit<AmountFieldProps, 'form'>;

/** Shows the fund's balance after the save, which also shows how the typed amount was read. */
function BalancePreview({ control, funds, entry }: BalancePreviewProps) {
  const { t } = useTranslation();
  const formatAmountText = useAmountFormatter();
  const [type, fundId, amount] = useWatch({ control, name: ['type', 'fundId', 'amount'] });
  const parsed = parseAmount(amount, useCurrency());
  const fund = funds.find(({ id }) => id === fundId);
  if (!fund) return null;

  const isValid = 'amountSen' in parsed && parsed.amountSen <= ENTRY_LIMITS.amountSen.maximum;
  const storedEffectSen = entry ? getBalanceEffect(entry, fundId) : 0;
  const balanceSen = isValid
    ? fund.balanceSen - storedEffectSen + getBalanceEffect({ type, fundId, ...parsed }, fundId)
    : fund.balanceSen;
  return (
    <Text variant="subhead" color="textSecondary" isCentered>
      {t(isValid ? 'finance.entry.balanceAfter' : 'finance.entry.balanceNow', { fund: fund.name })}{' '}
      <Text variant="label" color={balanceSen < 0 ? 'danger' : 'success'}>
        {formatAmountText(balanceSen)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.md, borderWidth: 2 },
  input: {
    minHeight: 60,
    padding: 0,
    fontFamily: fonts.display,
    textAlign: 'center',
    writingDirection: 'ltr',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

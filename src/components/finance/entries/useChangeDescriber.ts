import type { Schemas } from '@core/api/types';
import { CATEGORY_LABELS, ENTRY_TYPE_LABELS, PAYMENT_METHOD_LABELS } from '@core/finance/labels';
import { formatDate } from '@core/time/format';

import { useFundName } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { useAmountFormatter } from '../Amount';

type Changes = Schemas['ChangeLogResponse']['changes'];

/** Returns a function that words each changed field of an entry, with its old and new value. */
export function useChangeDescriber(): (changes: Changes) => string[] {
  const { t, language } = useTranslation();
  const formatAmountText = useAmountFormatter();
  const getFundName = useFundName();
  const createLookup = (labels: Record<string, string>) => (value: unknown) =>
    labels[String(value)];
  const formatters = {
    type: createLookup(ENTRY_TYPE_LABELS[language]),
    amountSen: (value: unknown) => formatAmountText(Number(value)),
    date: (value: unknown) => formatDate(String(value), 'dayMonthYear', language),
    fundId: getFundName,
    destinationFundId: getFundName,
    category: createLookup(CATEGORY_LABELS[language]),
    note: String,
    paymentMethod: createLookup(PAYMENT_METHOD_LABELS[language]),
    voucherNumber: String,
    witnesses: (value: unknown) => [value].flat().join(', '),
    photoKeys: (value: unknown) => String([value].flat().length),
  };

  return (changes) => {
    const names = Object.keys(formatters) as (keyof typeof formatters)[];
    const descriptions = names.flatMap((name) => {
      const change = changes[name];
      if (!change) return [];
      const [before, after] = [change.before, change.after].map(
        (value) => (value !== null && formatters[name](value)) || t('finance.entry.emptyValue'),
      );
      return t('finance.entry.change', { field: t(`finance.fields.${name}`), before, after });
    });
    return changes.denominations ? [...descriptions, t('finance.count.changed')] : descriptions;
  };
}

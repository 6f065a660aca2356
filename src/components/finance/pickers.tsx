/** The fund and month filters that the ledger, the month screen and the report share. */
import { listMonths } from '@core/finance/months';
import { STATEMENT_LABELS } from '@core/finance/statement-labels';
import { getYearMonth } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import type { Choice } from '@/components/ui/ChoiceChips';
import { PickerRow } from '@/components/ui/PickerRow';
import { useOverview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { useToday } from '@/hooks/useToday';

interface FundFilterRowProps {
  /** undefined selects all funds. */
  value: string | undefined;
  onChange: (fundId: string | undefined) => void;
}

export function FundFilterRow({ value, onChange }: FundFilterRowProps) {
  const labels = STATEMENT_LABELS[useTranslation().language];
  const funds = useOverview().data?.funds ?? [];
  const choices: Choice<string | undefined>[] = [
    { value: undefined, label: labels.allFunds },
    ...funds.map((fund) => ({ value: fund.id, label: fund.name })),
  ];
  return (
    <PickerRow
      icon="wallet"
      title={labels.fund}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}

/** Returns the months since the books began, latest first, extended to include earliestMonth. */
export function useMonthChoices(earliestMonth?: string): Choice<string>[] {
  const { language } = useTranslation();
  const currentMonth = getYearMonth(useToday());
  const candidates = [useOverview().data?.firstMonth, earliestMonth];
  const [firstMonth = currentMonth] = candidates.flatMap((month) => month ?? []).sort();
  return listMonths(firstMonth, currentMonth)
    .reverse()
    .map((month) => ({ value: month, label: formatDate(month, 'monthYear', language) }));
}

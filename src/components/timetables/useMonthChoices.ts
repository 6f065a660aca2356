import { getYearMonth, shiftMonth } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import type { Choice } from '@/components/ui/ChoiceChips';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { TimetableImport } from '@/lib/timetable';

const MONTH_OFFSETS = [-1, 0, 1, 2, 3, 4, 5];

/** The months around today, with the import's own and its suggested month. */
export function useMonthChoices({
  yearMonth,
  suggestedYearMonth,
}: TimetableImport): Choice<string>[] {
  const { language } = useTranslation();
  const currentMonth = getYearMonth(useToday());
  const months = new Set([
    ...MONTH_OFFSETS.map((offset) => shiftMonth(currentMonth, offset)),
    suggestedYearMonth,
    yearMonth ?? suggestedYearMonth,
  ]);
  return [...months]
    .sort()
    .map((value) => ({ value, label: formatDate(value, 'monthYear', language) }));
}

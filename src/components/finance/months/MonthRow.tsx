import { router } from 'expo-router';

import type { Schemas } from '@core/api/types';
import { formatDate } from '@core/time/format';

import { Badge } from '@/components/ui/Badge';
import { useTranslation } from '@/hooks/useTranslation';

import { AmountRow } from '../AmountRow';

export function MonthRow({ month }: { month: Schemas['MonthTotals'] }) {
  const { t, language } = useTranslation();
  return (
    <AmountRow
      title={formatDate(month.yearMonth, 'shortMonthYear', language)}
      badge={
        month.closed ? (
          <Badge icon="lock-closed" label={t('finance.months.closed')} />
        ) : (
          <Badge tone="success" label={t('finance.months.open')} />
        )
      }
      amountSen={month.collectionsSen - month.expensesSen}
      format="signed"
      onPress={() => router.push(`/months/${month.yearMonth}`)}
    />
  );
}

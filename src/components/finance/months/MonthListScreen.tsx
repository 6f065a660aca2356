import { RecordListScreen } from '@/components/records/RecordListScreen';
import { useMonths } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { MonthRow } from './MonthRow';

const getYear = ({ yearMonth }: { yearMonth: string }) => yearMonth.slice(0, 4);

export function MonthListScreen() {
  const { t } = useTranslation();
  const query = useMonths();
  const months = (query.data?.items ?? []).map((month) => ({ ...month, id: month.yearMonth }));
  const sections = [...new Set(months.map(getYear))].map((year) => ({
    title: year,
    items: months.filter((month) => getYear(month) === year),
  }));
  return (
    <RecordListScreen
      title={t('finance.months.all')}
      query={query}
      permission="editFinance"
      sections={sections}
      renderRow={(month) => <MonthRow month={month} />}
      empty={{
        icon: 'book',
        title: t('finance.ledger.emptyTitle'),
        message: t('finance.ledger.emptyMessage'),
      }}
    />
  );
}

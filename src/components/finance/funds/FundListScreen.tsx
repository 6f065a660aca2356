import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { useOverview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { CurrencySection } from './CurrencySection';
import { FundRow } from './FundRow';

export function FundListScreen() {
  const { t } = useTranslation();
  const query = useOverview();
  const funds = query.data?.funds ?? [];
  return (
    <RecordListScreen
      title={t('finance.funds.title')}
      query={query}
      permission="editFinance"
      addHref="/funds/new"
      sections={[
        { items: funds.filter((fund) => !fund.archived) },
        { title: t('finance.fields.archived'), items: funds.filter((fund) => fund.archived) },
      ]}
      renderRow={(fund) => (
        <FundRow
          fund={fund}
          subtitle={fund.displayOnTv && !fund.archived && t('finance.funds.onTv')}
          onPress={() => router.push(`/funds/${fund.id}`)}
        />
      )}
      empty={{
        icon: 'wallet',
        title: t('finance.funds.emptyTitle'),
        message: t('finance.funds.emptyMessage'),
        actionLabel: t('finance.funds.addFirst'),
      }}
      footer={query.data && <CurrencySection isLocked={query.data.isCurrencyLocked} />}
    />
  );
}

import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Hint, Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { type Overview, useCurrency, useOverview } from '@/hooks/useFinance';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { FinanceHero } from './FinanceHero';
import { CurrencySection } from './funds/CurrencySection';
import { FundRow } from './funds/FundRow';
import { MonthRow } from './months/MonthRow';

export function FinanceScreen() {
  const query = useOverview();
  return (
    <Screen isRefreshable hero={<FinanceHero overview={query.data} />}>
      <QueryView query={query}>
        {(overview) =>
          overview.funds.length > 0 ? (
            <OverviewSections overview={overview} />
          ) : (
            <FirstFundPrompt isCurrencyLocked={overview.isCurrencyLocked} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function FirstFundPrompt({ isCurrencyLocked }: { isCurrencyLocked: boolean }) {
  const { t } = useTranslation();
  const canEdit = usePermission('editFinance');
  return (
    <>
      <EmptyState
        icon="wallet"
        title={t('finance.funds.emptyTitle')}
        message={t(canEdit ? 'finance.funds.emptyMessage' : 'finance.funds.emptyReadOnly')}
      >
        {canEdit && (
          <OnlineButton
            icon="add"
            label={t('finance.funds.addFirst')}
            onPress={() => router.push('/funds/new')}
          />
        )}
      </EmptyState>
      {canEdit && <CurrencySection isLocked={isCurrencyLocked} />}
    </>
  );
}

function OverviewSections({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const canEdit = usePermission('editFinance');
  const { symbol } = useCurrency();
  const currentMonth = overview.months[0]?.yearMonth ?? '';
  const firstMonth = overview.firstMonth ?? currentMonth;
  const months = overview.months.filter(({ yearMonth }) => yearMonth >= firstMonth);
  // An archived fund with money left stays listed, so that the rows add up to the total.
  const funds = overview.funds.filter((fund) => !fund.archived || fund.balanceSen !== 0);
  const openFund = (fundId: string) =>
    router.push(
      canEdit ? `/finance-entries?fundId=${fundId}` : `/months/${currentMonth}?fundId=${fundId}`,
    );

  return (
    <>
      {canEdit && (
        <OnlineButton
          icon="add-circle"
          label={t('finance.entry.new')}
          onPress={() => router.push('/finance-entries/new')}
        />
      )}
      {funds.length > 0 && (
        <Section title={t('finance.funds.title')}>
          {funds.map((fund) => (
            <FundRow key={fund.id} fund={fund} onPress={() => openFund(fund.id)} />
          ))}
        </Section>
      )}
      {canEdit && (
        <Section>
          <ListRow
            icon="book"
            tone="accent"
            title={t('finance.ledger.title')}
            subtitle={t('finance.ledger.hint')}
            onPress={() => router.push('/finance-entries')}
          />
          <ListRow
            icon="options"
            tone="accent"
            title={t('finance.funds.manage')}
            subtitle={t('finance.funds.manageHint')}
            onPress={() => router.push('/funds')}
          />
        </Section>
      )}
      <Section
        title={t('finance.months.title')}
        trailing={
          <Text variant="eyebrow" color="textSecondary">
            {t('finance.months.net', { symbol })}
          </Text>
        }
      >
        {months.map((month) => (
          <MonthRow key={month.yearMonth} month={month} />
        ))}
        {months.every(({ yearMonth }) => yearMonth !== firstMonth) && (
          <ListRow title={t('finance.months.all')} onPress={() => router.push('/months')} />
        )}
      </Section>
      <Hint>{t(canEdit ? 'finance.recordsOnly' : 'finance.summaryOnly')}</Hint>
    </>
  );
}

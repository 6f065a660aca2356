import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { STATEMENT_LABELS } from '@core/finance/statement-labels';
import { getYearMonth } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { type Statement, useOverview, useStatement } from '@/hooks/useFinance';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { AmountRow } from '../AmountRow';
import { FundFilterRow } from '../pickers';
import { useToday } from '@/hooks/useToday';
import { ReopeningSection } from './ReopeningSection';
import { ReopenSheet } from './ReopenSheet';
import { StatementCard } from './StatementCard';

export function MonthScreen() {
  const { t, language } = useTranslation();
  const parameters = useLocalSearchParams<{ yearMonth: string; fundId?: string }>();
  const { yearMonth } = parameters;
  const [fundId, setFundId] = useState(parameters.fundId);
  const [isReopening, setIsReopening] = useState(false);
  const [canEdit, canClose] = [usePermission('editFinance'), usePermission('closeMonth')];
  const query = useStatement({ firstMonth: yearMonth, lastMonth: yearMonth, fundId });
  const isLatestClosed = useOverview().data?.lastClosedMonth === yearMonth;
  const hasEnded = yearMonth < getYearMonth(useToday());
  const params = { yearMonth, fundId };

  const closeButton = canClose && hasEnded && query.data?.close === null && (
    <OnlineButton
      icon="lock-closed"
      label={t('finance.close.title')}
      onPress={() => router.push(`/months/${yearMonth}/close`)}
    />
  );
  const reportButton = canEdit && (
    <Button
      isCompact
      variant="secondary"
      icon="document-text-outline"
      label={t('finance.report.title')}
      onPress={() => router.push({ pathname: '/finance-report', params })}
    />
  );

  return (
    <Screen
      isRefreshable
      title={formatDate(yearMonth, 'monthYear', language)}
      action={reportButton}
      footer={closeButton}
    >
      {query.data && <StatusBanner close={query.data.close} hasEnded={hasEnded} />}
      <Section>
        <FundFilterRow value={fundId} onChange={setFundId} />
        {canEdit && (
          <ListRow
            icon="book"
            tone="accent"
            title={t('finance.ledger.title')}
            subtitle={query.data && t('finance.entryCount', { count: query.data.entryCount })}
            onPress={() => router.push({ pathname: '/finance-entries', params })}
          />
        )}
      </Section>
      <QueryView query={query}>
        {(statement) => (
          <>
            <StatementCard statement={statement} />
            {statement.funds.length > 1 && (
              <Section
                title={`${STATEMENT_LABELS[language].closingBalance} · ${STATEMENT_LABELS[language].byFund}`}
              >
                {statement.funds.map((fund) => (
                  <AmountRow
                    key={fund.id}
                    title={fund.name}
                    amountSen={fund.closingBalanceSen}
                    onPress={() => setFundId(fund.id)}
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
      {canEdit && <ReopeningSection yearMonth={yearMonth} />}
      {canClose && isLatestClosed && (
        <OnlineButton
          variant="plain"
          icon="lock-open"
          label={t('finance.reopen.title')}
          onPress={() => setIsReopening(true)}
        />
      )}
      {isReopening && <ReopenSheet yearMonth={yearMonth} onClose={() => setIsReopening(false)} />}
    </Screen>
  );
}

function StatusBanner({ close, hasEnded }: { close: Statement['close']; hasEnded: boolean }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  if (close) {
    const message = `${close.closedByName}\n${formatInstant(close.closedAt)}`;
    return (
      <Banner
        tone="primary"
        icon="lock-closed"
        title={t('finance.months.closed')}
        message={message}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="lock-open"
      title={t('finance.months.open')}
      message={t(hasEnded ? 'finance.months.awaitingClose' : 'finance.months.inProgress')}
    />
  );
}

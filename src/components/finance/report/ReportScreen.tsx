import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getYearMonth, shiftMonth } from '@core/schedule/calendar';
import { RecordLoader } from '@/components/records/RecordLoader';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/ListRow';
import { PickerRow } from '@/components/ui/PickerRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Banner } from '@/components/ui/Banner';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { type Overview, useOverview, useStatement } from '@/hooks/useFinance';
import { type ReportFormat, useShareReport } from '@/hooks/useShareReport';
import { useTranslation } from '@/hooks/useTranslation';

import { StatementCard } from '../months/StatementCard';
import { FundFilterRow, useMonthChoices } from '../pickers';
import { useToday } from '@/hooks/useToday';

function listPresets(currentMonth: string) {
  const previousMonth = shiftMonth(currentMonth, -1);
  const year = Number(currentMonth.slice(0, 4));
  return [
    { name: 'previousMonth', firstMonth: previousMonth, lastMonth: previousMonth },
    { name: 'currentYear', firstMonth: `${year}-01`, lastMonth: currentMonth },
    { name: 'previousYear', firstMonth: `${year - 1}-01`, lastMonth: `${year - 1}-12` },
  ] as const;
}

function ReportForm({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ yearMonth?: string; fundId?: string }>();
  const currentMonth = getYearMonth(useToday());
  const hasEarlierMonths = (overview.firstMonth ?? currentMonth) < currentMonth;
  const initialMonth = parameters.yearMonth ?? shiftMonth(currentMonth, hasEarlierMonths ? -1 : 0);
  const [{ firstMonth, lastMonth }, setRange] = useState({
    firstMonth: initialMonth,
    lastMonth: initialMonth,
  });
  const [fundId, setFundId] = useState(parameters.fundId);
  const [includesLedger, setIncludesLedger] = useState(true);
  const monthChoices = useMonthChoices(firstMonth);
  const statementQuery = useStatement({ firstMonth, lastMonth, fundId });
  const share = useShareReport({ firstMonth, lastMonth, fundId }, includesLedger);
  const presets = listPresets(currentMonth);

  const getShareProps = (format: ReportFormat) => ({
    label: t(`finance.report.${format}`),
    isLoading: share.isPending && share.variables === format,
    isDisabled: share.isPending && share.variables !== format,
    onPress: () => share.mutate(format),
  });

  return (
    <Screen
      title={t('finance.report.title')}
      footer={<OnlineButton icon="share-outline" {...getShareProps('pdf')} />}
    >
      <ChoiceChips
        label={t('finance.report.period')}
        choices={presets.map((preset) => ({
          value: preset,
          label: t(`finance.report.${preset.name}`),
        }))}
        value={presets.find(
          (preset) => preset.firstMonth === firstMonth && preset.lastMonth === lastMonth,
        )}
        onChange={setRange}
      />
      <Section>
        <PickerRow
          icon="calendar"
          title={t('finance.report.firstMonth')}
          choices={monthChoices}
          value={firstMonth}
          onChange={(month) =>
            setRange({ firstMonth: month, lastMonth: month > lastMonth ? month : lastMonth })
          }
        />
        <PickerRow
          icon="calendar"
          title={t('finance.report.lastMonth')}
          choices={monthChoices}
          value={lastMonth}
          onChange={(month) =>
            setRange({ firstMonth: month < firstMonth ? month : firstMonth, lastMonth: month })
          }
        />
        <FundFilterRow value={fundId} onChange={setFundId} />
        <SwitchRow
          icon="book"
          tone="accent"
          title={t('finance.report.includeLedger')}
          subtitle={t('finance.report.includeLedgerHint')}
          value={includesLedger}
          onChange={setIncludesLedger}
        />
      </Section>
      <OnlineButton variant="secondary" icon="grid-outline" {...getShareProps('csv')} />
      <QueryView query={statementQuery}>
        {(statement) => (
          <>
            {!statement.close && <Banner message={t('finance.report.draft')} />}
            <StatementCard statement={statement} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.report.title')} query={useOverview()}>
      {(overview) => <ReportForm overview={overview} />}
    </RecordLoader>
  );
}

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Currency } from '@core/finance/currencies';
import { formatPlainAmount } from '@core/finance/money';
import { isMonthClosed } from '@core/finance/months';
import { getYearMonth } from '@core/schedule/calendar';

import { FormDateTimeRow, FormSwitchRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/records/RecordLoader';
import { useListedRecord } from '@/components/records/useListedRecord';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Section } from '@/components/ui/Section';
import {
  type Fund,
  type Overview,
  useCurrency,
  useDeleteFund,
  useOverview,
  useSaveFund,
} from '@/hooks/useFinance';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createAmountSchema } from '@/lib/finance/amount-schema';
import { createTextSchema } from '@/lib/validation';

const COMMON_FUNDS = ['general', 'friday', 'building', 'orphans', 'funeral'] as const;

function createFundSchema(currency: Currency) {
  return z.object({
    name: createTextSchema(fieldLimits.FundCreate.name),
    openingBalanceSen: createAmountSchema(currency, fieldLimits.FundCreate.openingBalanceSen),
    openingDate: z.string(),
    displayOnTv: z.boolean(),
    archived: z.boolean(),
  });
}

export function NewFundScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.funds.title')} query={useOverview()}>
      {(overview) => <FundForm overview={overview} />}
    </RecordLoader>
  );
}

export function EditFundScreen() {
  const { t } = useTranslation();
  const overview = useOverview();
  const query = useListedRecord(overview, ({ funds }) => funds);
  return (
    <RecordLoader title={t('finance.funds.title')} query={query}>
      {(fund) => overview.data && <FundForm overview={overview.data} fund={fund} />}
    </RecordLoader>
  );
}

function FundForm({ overview, fund }: { overview: Overview; fund?: Fund }) {
  const { t } = useTranslation();
  const currency = useCurrency();
  const today = useToday();
  const saveFund = useSaveFund(fund);
  const deleteFund = useDeleteFund();
  const form = useZodForm(createFundSchema(currency), {
    name: fund?.name ?? '',
    openingBalanceSen: fund?.openingDate ? formatPlainAmount(fund.openingBalanceSen, currency) : '',
    openingDate: fund?.openingDate ?? `${getYearMonth(today)}-01`,
    displayOnTv: fund?.displayOnTv ?? false,
    archived: fund?.archived ?? false,
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const isOpeningLocked = Boolean(
    fund?.openingDate && isMonthClosed(getYearMonth(fund.openingDate), overview.lastClosedMonth),
  );
  const suggestions = COMMON_FUNDS.map((key) => t(`finance.funds.common.${key}`))
    .filter((label) => overview.funds.every((other) => other.name !== label))
    .map((label) => ({ value: label, label }));

  return (
    <FormScreen
      title={t(fund ? 'finance.funds.edit' : 'finance.funds.new')}
      form={form}
      permission="editFinance"
      onSubmit={saveFund}
      onDelete={fund && (() => deleteFund(fund))}
    >
      <FormTextField control={control} name="name" label={t('finance.funds.name')} />
      {!fund && (
        <ChoiceChips
          label={t('finance.funds.suggestions')}
          choices={suggestions}
          value={name}
          onChange={(value) =>
            form.setValue('name', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="openingBalanceSen"
        label={`${t('finance.fields.openingBalanceSen')} (${currency.symbol})`}
        hint={t(isOpeningLocked ? 'finance.funds.openingLocked' : 'finance.funds.openingHint')}
        placeholder={formatPlainAmount(0, currency)}
        inputMode="decimal"
        readOnly={isOpeningLocked}
      />
      <Section>
        <FormDateTimeRow
          control={control}
          name="openingDate"
          mode="date"
          title={t('finance.fields.openingDate')}
          isDisabled={isOpeningLocked}
        />
      </Section>
      <Section>
        <FormSwitchRow
          control={control}
          name="displayOnTv"
          icon="tv"
          tone="success"
          title={t('finance.fields.displayOnTv')}
          subtitle={t('finance.funds.displayHint')}
        />
        {fund && (
          <FormSwitchRow
            control={control}
            name="archived"
            icon="archive"
            tone="neutral"
            title={t('finance.funds.archive')}
            subtitle={t('finance.funds.archiveHint')}
          />
        )}
      </Section>
    </FormScreen>
  );
}

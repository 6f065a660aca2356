import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import {
  CATEGORIES_BY_TYPE,
  ENTRY_TYPES,
  type EntryCategory,
  type EntryType,
  sumDenominations,
} from '@core/finance/entries';
import { CATEGORY_LABELS, ENTRY_TYPE_LABELS, PAYMENT_METHOD_LABELS } from '@core/finance/labels';
import { formatPlainAmount } from '@core/finance/money';
import { isMonthClosed } from '@core/finance/months';
import { getYearMonth } from '@core/schedule/calendar';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { DateTimeRow, PickerRow } from '@/components/ui/PickerRow';
import { Hint, Section } from '@/components/ui/Section';
import { type Entry, type Overview, useCurrency, useSaveEntry } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import {
  buildEntryInput,
  buildNewEntryInput,
  createEntrySchema,
  type EntryOutput,
  getDefaultDate,
} from '@/lib/finance/entry-form';
import type { TranslationKey } from '@/lib/translator';
import { showToast } from '@/stores/toasts';

import { useAmountFormatter } from '../Amount';
import { PhotoField } from '../photos/PhotoField';
import { useToday } from '@/hooks/useToday';
import { AmountField } from './AmountField';
import { CountRow } from './CountRow';
import { ENTRY_STYLES } from './entry-style';

interface EntryFormProps {
  title: string;
  overview: Overview;
  entry?: Entry;
  /** The fund that a new entry starts with. */
  fundId?: string;
}

export function EntryForm({ title, overview, entry, fundId: initialFundId }: EntryFormProps) {
  const { t, language } = useTranslation();
  const currency = useCurrency();
  const today = useToday();
  const formatAmountText = useAmountFormatter();
  const saveEntry = useSaveEntry(entry);
  const form = useZodForm(
    createEntrySchema(currency),
    entry ? buildEntryInput(entry, currency) : buildNewEntryInput(overview, today, initialFundId),
  );
  const { control, formState } = form;
  const [type, fundId, destinationFundId, category, date] = useWatch({
    control,
    name: ['type', 'fundId', 'destinationFundId', 'category', 'date'],
  });
  // Until the user picks a date, it follows the category and the fund.
  const isDatePicked = useRef(entry !== undefined);
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function updateDefaultDate(): void {
    if (!isDatePicked.current)
      form.setValue('date', getDefaultDate(form.getValues(), today, overview));
  }

  function changeCategory(value: EntryCategory | null): void {
    form.setValue('category', value, changeOptions);
    updateDefaultDate();
  }

  function changeFund(value: string): void {
    form.setValue('fundId', value, changeOptions);
    updateDefaultDate();
  }

  function changeType(value: EntryType): void {
    if (value === type) return;
    form.setValue('type', value, changeOptions);
    const denominations = form.getValues('denominations');
    if (value === 'collection' && denominations.length > 0) {
      form.setValue('amount', formatPlainAmount(sumDenominations(denominations), currency));
    }
    changeCategory(value === 'collection' ? overview.defaultCategory : null);
  }

  function changeDate(value: string): void {
    isDatePicked.current = true;
    form.setValue('date', value, changeOptions);
  }

  async function saveValues(values: EntryOutput): Promise<void> {
    await saveEntry(values);
    showToast({
      message: t('finance.entry.saved', { amount: formatAmountText(values.amountSen) }),
    });
  }

  const fundChoices = overview.funds
    .filter(({ id, archived }) => !archived || id === fundId || id === destinationFundId)
    .map((fund) => ({
      value: fund.id,
      label: fund.name,
      description: formatAmountText(fund.balanceSen),
    }));
  const { errors } = formState;
  const pickerError =
    errors.fundId ?? errors[type === 'transfer' ? 'destinationFundId' : 'category'];

  return (
    <FormScreen
      title={title}
      form={form}
      permission="editFinance"
      submitLabel={t(`finance.entry.save.${type}`)}
      onSubmit={saveValues}
    >
      <ChoiceChips
        variant="segmented"
        label={t('finance.fields.type')}
        choices={ENTRY_TYPES.map((value) => ({
          value,
          label: ENTRY_TYPE_LABELS[language][value],
          icon: ENTRY_STYLES[value].icon,
        }))}
        value={type}
        onChange={changeType}
      />
      <AmountField form={form} funds={overview.funds} entry={entry} />
      <Field error={pickerError && t(pickerError.message as TranslationKey)}>
        <Section>
          <PickerRow
            icon="wallet"
            title={t(type === 'transfer' ? 'finance.entry.sourceFund' : 'finance.fields.fundId')}
            choices={fundChoices}
            value={fundId}
            onChange={changeFund}
          />
          {type === 'transfer' && (
            <PickerRow
              icon="arrow-forward"
              title={t('finance.fields.destinationFundId')}
              choices={fundChoices.filter(({ value }) => value !== fundId)}
              value={destinationFundId ?? undefined}
              onChange={(value) => form.setValue('destinationFundId', value, changeOptions)}
            />
          )}
          <DateTimeRow
            mode="date"
            title={t('finance.fields.date')}
            value={date}
            onChange={changeDate}
          />
          {type !== 'transfer' && (
            <PickerRow
              icon="pricetag"
              title={t('finance.fields.category')}
              choices={CATEGORIES_BY_TYPE[type].map((value) => ({
                value,
                label: CATEGORY_LABELS[language][value],
              }))}
              value={category ?? undefined}
              onChange={changeCategory}
            />
          )}
          {type === 'collection' && <CountRow form={form} />}
        </Section>
      </Field>
      {isMonthClosed(getYearMonth(date), overview.lastClosedMonth) && (
        <Banner icon="lock-closed" message={t('finance.entry.dateClosed')} />
      )}
      <PhotoField control={control} pendingKeys={entry?.pendingPhotoKeys ?? []} />
      <FormTextField control={control} name="note" label={t('finance.fields.note')} />
      <FormTextField
        control={control}
        name="voucherNumber"
        label={t('finance.fields.voucherNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormChoiceChips
        control={control}
        name="paymentMethod"
        label={t('finance.fields.paymentMethod')}
        choices={Object.entries(PAYMENT_METHOD_LABELS[language]).map(([value, label]) => ({
          value,
          label,
        }))}
      />
      <Hint>{t('finance.recordsOnly')}</Hint>
    </FormScreen>
  );
}

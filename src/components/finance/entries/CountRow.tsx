import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { sumDenominations } from '@core/finance/entries';

import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { type EntryFormApi } from '@/lib/finance/entry-form';

import { useAmountFormatter } from '../Amount';
import { CountSheet } from './CountSheet';

export function CountRow({ form }: { form: EntryFormApi }) {
  const { t } = useTranslation();
  const formatAmountText = useAmountFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [denominations, witnesses] = useWatch({
    control: form.control,
    name: ['denominations', 'witnesses'],
  });
  const total = denominations.length > 0 ? formatAmountText(sumDenominations(denominations)) : '';
  return (
    <>
      <ListRow
        icon="calculator"
        tone="accent"
        title={t('finance.count.title')}
        subtitle={joinDetails(total, ...witnesses) || t('finance.count.hint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CountSheet form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}

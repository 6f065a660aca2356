import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { VisibilityRow } from '@/components/form/VisibilityRow';
import { Section } from '@/components/ui/Section';
import { type Ticker, useDeleteTicker, useSaveTicker } from '@/hooks/useTickers';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/validation';

import { TickerPreview } from './TickerPreview';

const limits = fieldLimits.TickerCreate.text;
const schema = z.object({ text: createTextSchema(limits), active: z.boolean() });

export function TickerForm({ ticker }: { ticker?: Ticker }) {
  const { t } = useTranslation();
  const deleteTicker = useDeleteTicker();
  const form = useZodForm(schema, { text: ticker?.text ?? '', active: ticker?.active ?? true });
  const { control } = form;
  const text = useWatch({ control, name: 'text' });
  return (
    <FormScreen
      title={t(ticker ? 'content.tickers.edit' : 'content.tickers.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveTicker(ticker)}
      onDelete={ticker && (() => deleteTicker(ticker))}
    >
      <TickerPreview text={text.replace(/\s+/g, ' ').trim() || t('content.tickers.example')} />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('content.fields.text')}
        hint={t('content.characterCount', { length: text.length, maxLength: limits.maxLength })}
      />
      <Section>
        <VisibilityRow control={control} name="active" />
      </Section>
    </FormScreen>
  );
}

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { VisibilityRow } from '@/components/form/VisibilityRow';
import { Section } from '@/components/ui/Section';
import { type Card, useDeleteCard, useSaveCard } from '@/hooks/useCards';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema, withMessage } from '@/lib/validation';

import { arabicTextStyle } from './ArabicText';
import { CardPreview } from './CardPreview';

const KINDS = ['hadith', 'zikir', 'quran'] as const;
const limits = fieldLimits.CardCreate;

const schema = z
  .object({
    kind: z.enum(KINDS),
    arabicText: createTextSchema(limits.arabicText),
    text: createTextSchema(limits.text),
    reference: createTextSchema(limits.reference),
    active: z.boolean(),
  })
  .refine(({ arabicText, text }) => arabicText !== '' || text !== '', {
    path: ['text'],
    ...withMessage('content.cards.textRequired'),
  });

export function CardForm({ card }: { card?: Card }) {
  const { t } = useTranslation();
  const deleteCard = useDeleteCard();
  const form = useZodForm(schema, {
    kind: card?.kind ?? 'hadith',
    arabicText: card?.arabicText ?? '',
    text: card?.text ?? '',
    reference: card?.reference ?? '',
    active: card?.active ?? true,
  });
  const { control } = form;
  const [kind, arabicText, text, reference] = useWatch({
    control,
    name: ['kind', 'arabicText', 'text', 'reference'],
  });
  return (
    <FormScreen
      title={t(card ? 'content.cards.edit' : 'content.cards.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveCard(card)}
      onDelete={card && (() => deleteCard(card))}
    >
      <CardPreview kind={kind} arabicText={arabicText} text={text} reference={reference} />
      <FormChoiceChips
        control={control}
        name="kind"
        variant="segmented"
        label={t('announcements.fields.kind')}
        choices={KINDS.map((value) => ({ value, label: t(`content.values.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="arabicText"
        multiline
        autoCorrect={false}
        label={t('content.fields.arabicText')}
        hint={t('content.cards.arabicHint')}
        style={arabicTextStyle}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('content.cards.translation')}
      />
      <FormTextField
        control={control}
        name="reference"
        label={t('content.fields.reference')}
        hint={t(`content.cards.referenceHint.${kind}`)}
      />
      <Section>
        <VisibilityRow control={control} name="active" />
      </Section>
    </FormScreen>
  );
}

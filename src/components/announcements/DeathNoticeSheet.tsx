import { z } from 'zod';

import type { Language } from '@core/api/types';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTranslator } from '@/lib/translator';
import { createTextSchema } from '@/lib/validation';

const GENDERS = ['male', 'female'] as const;

const schema = z.object({
  name: createTextSchema({ minLength: 1, maxLength: 100 }),
  gender: z.enum(GENDERS),
  funeralPrayer: createTextSchema({ maxLength: 200 }),
});

interface DeathNoticeSheetProps {
  /** The language of the notice, which may differ from the app's. */
  language: Language;
  onApply: (text: { title: string; body: string }) => void;
  onClose: () => void;
}

export function DeathNoticeSheet({ language, onApply, onClose }: DeathNoticeSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(schema, {
    name: '',
    gender: 'male',
    funeralPrayer: '',
  });

  function applyTemplate({ name, gender, funeralPrayer }: z.output<typeof schema>): void {
    const translateNotice = createTranslator(language);
    const lines = [
      translateNotice(`announcements.death.${gender}.notice`),
      funeralPrayer &&
        translateNotice('announcements.death.funeralLine', { details: funeralPrayer }),
      translateNotice(`announcements.death.${gender}.prayer`),
    ];
    onApply({ title: name, body: lines.filter(Boolean).join('\n') });
    onClose();
  }

  return (
    <Sheet title={t('announcements.values.death')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('announcements.death.name')}
        autoCapitalize="words"
      />
      <FormChoiceChips
        control={control}
        name="gender"
        variant="segmented"
        label={t('announcements.death.gender')}
        choices={GENDERS.map((value) => ({
          value,
          label: t(`announcements.death.${value}.label`),
        }))}
      />
      <FormTextField
        control={control}
        name="funeralPrayer"
        label={t('announcements.death.funeralPrayer')}
        placeholder={t('announcements.death.funeralPlaceholder')}
      />
      <Button label={t('announcements.death.apply')} onPress={handleSubmit(applyTemplate)} />
    </Sheet>
  );
}

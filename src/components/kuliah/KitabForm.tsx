import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Kitab } from '@core/schedule/types';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useDeleteKitab, useSaveKitab } from '@/hooks/useKitabs';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  title: createTextSchema(fieldLimits.KitabCreate.title),
  author: createTextSchema(fieldLimits.KitabCreate.author),
});
const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;

export function KitabForm({ kitab }: { kitab?: Kitab }) {
  const { t } = useTranslation();
  const deleteKitab = useDeleteKitab();
  const form = useZodForm(schema, { title: kitab?.title ?? '', author: kitab?.author ?? '' });
  const { control } = form;
  return (
    <FormScreen
      title={t(kitab ? 'kuliah.kitabs.edit' : 'kuliah.kitabs.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveKitab(kitab)}
      onDelete={kitab && (() => deleteKitab(kitab))}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('kuliah.kitabs.name')}
        {...NAME_INPUT}
      />
      <FormTextField
        control={control}
        name="author"
        label={t('kuliah.kitabs.author')}
        {...NAME_INPUT}
      />
    </FormScreen>
  );
}

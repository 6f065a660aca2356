import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { BroadcastDetails } from '@/hooks/useLive';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  title: createTextSchema(fieldLimits.LiveSessionCreate.title),
  speakerName: createTextSchema(fieldLimits.LiveSessionCreate.speakerName),
});

interface DetailsSheetProps {
  details: BroadcastDetails;
  onSave: (details: BroadcastDetails) => void;
  onClose: () => void;
}

export function DetailsSheet({ details, onSave, onClose }: DetailsSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(schema, details);
  const saveDetails = handleSubmit((values) => {
    onSave(values);
    onClose();
  });
  return (
    <Sheet title={t('live.details.title')} onClose={onClose}>
      <FormTextField control={control} name="title" label={t('live.details.titleField')} />
      <FormTextField control={control} name="speakerName" label={t('live.fields.speakerName')} />
      <Button icon="checkmark" label={t('common.done')} onPress={saveDetails} />
    </Sheet>
  );
}

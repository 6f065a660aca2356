import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Hint } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useReopenMonth } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeError } from '@/lib/i18n';
import { createTextSchema } from '@/lib/validation';
import { showToast } from '@/stores/toasts';

const schema = z.object({ reason: createTextSchema(fieldLimits.ReopenRequest.reason) });

export function ReopenSheet({ yearMonth, onClose }: { yearMonth: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate: reopenMonth, isPending, error } = useReopenMonth(yearMonth);
  const { control, handleSubmit } = useZodForm(schema, { reason: '' });
  const finishReopening = () => {
    showToast({ message: t('finance.reopen.done') });
    onClose();
  };
  return (
    <Sheet title={t('finance.reopen.title')} onClose={onClose}>
      <Hint>{t('finance.reopen.message')}</Hint>
      <FormTextField
        control={control}
        name="reason"
        label={t('finance.fields.reopenReason')}
        multiline
      />
      {error !== null && <Banner tone="danger" message={describeError(error)} />}
      <OnlineButton
        icon="lock-open"
        label={t('finance.reopen.confirm')}
        isLoading={isPending}
        onPress={handleSubmit(({ reason }) => reopenMonth(reason, { onSuccess: finishReopening }))}
      />
    </Sheet>
  );
}

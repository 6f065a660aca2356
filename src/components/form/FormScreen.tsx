import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { usePreventRemove } from 'expo-router';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Permission } from '@core/api/types';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';
import { requestConfirmation } from '@/stores/confirmation';

import { IsFormReadOnly } from './fields';

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Without this permission the form is read-only. */
  permission: Permission;
  /** If it rejects, the error is shown and the form keeps its values. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?: () => void;
  /** Resolves to false if nothing was deleted. */
  onDelete?: () => Promise<boolean>;
  submitLabel?: string;
  submitIcon?: IconName;
}

export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
) {
  const { title, form, onSubmit, onSaved = navigateBack, onDelete, children } = props;
  const { t } = useTranslation();
  const canEdit = usePermission(props.permission);
  const [errorText, setErrorText] = useState<string>();
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | 'discarded'>();
  const { isDirty, isSubmitting, errors } = form.formState;
  const bannerText = Object.keys(errors).length > 0 ? t('common.checkFields') : errorText;

  usePreventRemove(isDirty && !outcome, async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) setOutcome('discarded');
  });

  // Navigation waits for the render that lifts the guard above.
  const leaveScreen = useEffectEvent(() => (outcome === 'saved' ? onSaved() : navigateBack()));
  useEffect(() => {
    if (outcome) leaveScreen();
  }, [outcome]);

  async function saveValues(values: Output): Promise<void> {
    setErrorText(undefined);
    try {
      await onSubmit(values);
      void notificationAsync(NotificationFeedbackType.Success);
      setOutcome('saved');
    } catch (error) {
      setErrorText(describeError(error));
    }
  }

  const footer = (
    <>
      {bannerText && <Banner tone="danger" message={bannerText} />}
      <OnlineButton
        label={props.submitLabel ?? t('common.save')}
        icon={props.submitIcon ?? 'checkmark'}
        isLoading={isSubmitting || outcome === 'saved'}
        onPress={form.handleSubmit(saveValues)}
      />
    </>
  );

  return (
    <Screen title={title} variant={canEdit ? 'form' : 'list'} footer={canEdit && footer}>
      {!canEdit && <Banner tone="primary" icon="eye" message={t('common.readOnly')} />}
      <IsFormReadOnly value={!canEdit}>{children}</IsFormReadOnly>
      {canEdit && onDelete && (
        <OnlineButton
          variant="plainDestructive"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={async () => (await onDelete()) && setOutcome('deleted')}
        />
      )}
    </Screen>
  );
}

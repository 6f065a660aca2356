import { useWatch } from 'react-hook-form';

import { SESSION_STATUS_LABELS } from '@core/schedule/labels';
import type { KuliahSession } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { FormDateTimeRow, FormSwitchRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ActivityPreview } from '@/components/schedule/ActivityPreview';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useKitabs } from '@/hooks/useKitabs';
import {
  useCreateSeries,
  useDeleteFollowingSessions,
  useDeleteKuliahSession,
  useSaveFollowingSessions,
  useSaveKuliahSession,
  useSuspensions,
} from '@/hooks/useKuliah';
import { usePermission, useSession } from '@/hooks/useSession';
import { useSpeakers } from '@/hooks/useSpeakers';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { joinDetails } from '@/lib/activities';
import { sessionFormSchema, type SessionFormValues, toKuliahDetails } from '@/lib/kuliah-form';
import type { TranslationKey } from '@/lib/translator';
import { showToast } from '@/stores/toasts';

import { ReferenceFields } from './ReferenceFields';
import { RepeatField } from './RepeatField';
import { ScopeChips } from './ScopeChips';
import { SessionTimeField } from './SessionTimeField';

interface SessionFormProps {
  title: TranslationKey;
  initialValues: SessionFormValues;
  /** The session to update. Without it the form creates a session or a series. */
  session?: KuliahSession;
}

export function SessionForm({ title, initialValues, session }: SessionFormProps) {
  const { t } = useTranslation();
  const { tvLang } = useSession().box;
  const tvLabels = useActivityLabels(tvLang);
  const canEdit = usePermission('editContent');
  const saveSession = useSaveKuliahSession(session);
  const saveFollowing = useSaveFollowingSessions(session);
  const createSeries = useCreateSeries();
  const deleteSession = useDeleteKuliahSession();
  const deleteFollowing = useDeleteFollowingSessions();
  const form = useZodForm(sessionFormSchema, initialValues);
  const { control } = form;
  const [date, start, topic, speakerId, kitabId, status, scope] = useWatch({
    control,
    name: ['date', 'start', 'topic', 'speakerId', 'kitabId', 'status', 'scope'],
  });
  // The session's own copy covers a speaker or kitab that has been deleted since.
  const speaker = [...(useSpeakers().data ?? []), session?.speaker].find(
    (item) => item?.id === speakerId,
  );
  const kitab = [...(useKitabs().data ?? []), session?.kitab].find((item) => item?.id === kitabId);
  const isInSuspension = useSuspensions().data?.some(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  const isFollowing = scope === 'following';

  async function saveValues(values: SessionFormValues): Promise<void> {
    const details = toKuliahDetails(values);
    if (values.repeat === 'none') {
      await (isFollowing ? saveFollowing : saveSession)({ ...details, status });
    } else {
      await createSeries({ ...details, repeat: values.repeat, until: values.until });
    }
    showToast({ message: t('kuliah.saved') });
  }

  return (
    <FormScreen
      title={t(title)}
      form={form}
      permission="editContent"
      onSubmit={saveValues}
      onDelete={session && (() => (isFollowing ? deleteFollowing : deleteSession)(session))}
    >
      <ActivityPreview
        eyebrow={formatDate(date, 'weekdayDayMonth', tvLang)}
        title={tvLabels.getSessionTitle({
          topic,
          kitab: kitab ?? null,
          afterPrayer: start.afterPrayer,
        })}
        details={joinDetails(speaker?.name, topic && kitab?.title)}
        highlight={
          status === 'scheduled'
            ? tvLabels.formatStart(start.afterPrayer, start.time)
            : SESSION_STATUS_LABELS[tvLang][status]
        }
      />
      {session?.series && canEdit && (
        <Field
          label={t('kuliah.scope.label')}
          hint={isFollowing ? t('kuliah.scope.followingHint') : undefined}
        >
          <ScopeChips value={scope} onChange={(newScope) => form.setValue('scope', newScope)} />
        </Field>
      )}
      <Section>
        <FormDateTimeRow
          control={control}
          name="date"
          mode="date"
          title={t('schedule.fields.date')}
        />
        {isInSuspension && (
          <FormSwitchRow
            control={control}
            name="ignoresSuspension"
            icon="play"
            tone="accent"
            title={t('kuliah.fields.ignoresSuspension')}
            subtitle={t('kuliah.inSuspensionHint')}
          />
        )}
      </Section>
      <SessionTimeField control={control} startName="start" endName="endTime" />
      <ReferenceFields control={control} speaker={speaker} kitab={kitab} />
      <FormTextField control={control} name="topic" label={t('kuliah.optionalTopic')} />
      {!session && <RepeatField control={control} firstDate={date} />}
    </FormScreen>
  );
}

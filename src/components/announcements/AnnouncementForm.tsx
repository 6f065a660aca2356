import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import { getScheduleStatus } from '@core/time/schedule';

import { FormChoiceChips, FormSwitchRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ScheduleField } from '@/components/form/ScheduleField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Section } from '@/components/ui/Section';
import {
  type Announcement,
  useDeleteAnnouncement,
  useSaveAnnouncement,
} from '@/hooks/useAnnouncements';
import { useTimeContext } from '@/hooks/useNow';
import { usePermission, useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { LANGUAGE_CHOICES, LANGUAGES } from '@/lib/language';
import { createSchedule, scheduleSchema } from '@/lib/schedule';
import { createTextSchema } from '@/lib/validation';
import { showToast } from '@/stores/toasts';

import { AnnouncementPreview } from './AnnouncementPreview';
import { DeathNoticeSheet } from './DeathNoticeSheet';

const KINDS = ['general', 'death'] as const;

const schema = z.object({
  title: createTextSchema(fieldLimits.AnnouncementCreate.title),
  body: createTextSchema(fieldLimits.AnnouncementCreate.body),
  urgent: z.boolean(),
  kind: z.enum(KINDS),
  lang: z.enum(LANGUAGES),
  schedule: scheduleSchema,
});

export function AnnouncementForm({ announcement }: { announcement?: Announcement }) {
  const { t } = useTranslation();
  const { box } = useSession();
  const canEdit = usePermission('editContent');
  const context = useTimeContext();
  const saveAnnouncement = useSaveAnnouncement(announcement);
  const deleteAnnouncement = useDeleteAnnouncement();
  const [isTemplateOpen, setIsTemplateOpen] = useState(false);
  const form = useZodForm(schema, {
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
    urgent: announcement?.urgent ?? false,
    kind: announcement?.kind ?? 'general',
    lang: announcement?.lang ?? box.tvLang,
    schedule: announcement
      ? { startAt: announcement.startAt, endAt: announcement.endAt }
      : createSchedule(1, context),
  });
  const { control } = form;
  const [title, body, urgent, kind, lang] = useWatch({
    control,
    name: ['title', 'body', 'urgent', 'kind', 'lang'],
  });

  async function saveValues({ schedule, ...fields }: z.output<typeof schema>): Promise<void> {
    await saveAnnouncement({ ...fields, ...schedule });
    showToast({ message: t(`announcements.saved.${getScheduleStatus(schedule, context.now)}`) });
  }

  function selectKind(newKind: Announcement['kind']): void {
    // The template replaces the text, so it is offered only while there is none.
    if (newKind === 'death' && title === '' && body === '') setIsTemplateOpen(true);
    else form.setValue('kind', newKind, { shouldDirty: true });
  }

  function applyDeathNotice(text: { title: string; body: string }): void {
    form.reset(
      { ...form.getValues(), ...text, kind: 'death', urgent: true },
      { keepDefaultValues: true },
    );
  }

  return (
    <FormScreen
      title={t(announcement ? 'announcements.edit' : 'announcements.new')}
      form={form}
      permission="editContent"
      submitLabel={announcement ? undefined : t('announcements.publish')}
      submitIcon={announcement ? undefined : 'tv'}
      onSubmit={saveValues}
      onDelete={announcement && (() => deleteAnnouncement(announcement))}
    >
      <AnnouncementPreview title={title} body={body} urgent={urgent} kind={kind} lang={lang} />
      {canEdit && (
        <ChoiceChips
          variant="segmented"
          label={t('announcements.fields.kind')}
          choices={KINDS.map((value) => ({ value, label: t(`announcements.values.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
      )}
      <FormTextField control={control} name="title" label={t('announcements.fields.title')} />
      <FormTextField
        control={control}
        name="body"
        label={t('announcements.fields.body')}
        multiline
      />
      <Section>
        <FormSwitchRow
          control={control}
          name="urgent"
          icon="alert-circle"
          tone="danger"
          title={t('announcements.fields.urgent')}
          subtitle={t('announcements.urgentHint')}
        />
      </Section>
      <ScheduleField control={control} name="schedule" />
      <FormChoiceChips
        control={control}
        name="lang"
        variant="segmented"
        label={t('announcements.fields.lang')}
        choices={LANGUAGE_CHOICES}
      />
      {isTemplateOpen && (
        <DeathNoticeSheet
          language={lang}
          onApply={applyDeathNotice}
          onClose={() => setIsTemplateOpen(false)}
        />
      )}
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { PrayerSchedule, PrayerSettings } from '@core/prayer/types';

import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/records/RecordLoader';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useSavePrayerSettings } from '@/hooks/usePrayerSettings';

export interface SettingsDraft {
  schedule: PrayerSchedule;
  /** The settings with the unsaved changes. */
  settings: PrayerSettings;
  changeSettings: (changes: Partial<PrayerSettings>) => void;
}

interface SettingsFormProps {
  title: string;
  children: (draft: SettingsDraft) => ReactNode;
}

/** A form for some of the prayer settings. Its controls offer only valid values. */
export function SettingsForm({ title, children }: SettingsFormProps) {
  const query = usePrayerSchedule();
  const form = useForm<{ changes: Partial<PrayerSettings> }>({ defaultValues: { changes: {} } });
  const changes = useWatch({ control: form.control, name: 'changes' });
  const { mutateAsync: saveSettings } = useSavePrayerSettings({ handlesErrors: true });
  return (
    <RecordLoader title={title} query={query}>
      {(schedule) => (
        <FormScreen
          title={title}
          form={form}
          permission="managePrayer"
          onSubmit={(values) => saveSettings(values.changes)}
        >
          {children({
            schedule,
            settings: { ...schedule.settings, ...changes },
            changeSettings: (newChanges) =>
              form.setValue('changes', { ...changes, ...newChanges }, { shouldDirty: true }),
          })}
        </FormScreen>
      )}
    </RecordLoader>
  );
}

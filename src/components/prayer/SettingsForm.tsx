import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { PrayerSchedule, PrayerSettings } from '@core/prayer/types';

import { FormScreen } from '@/components/form/FormScreen';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useSavePrayerSettings } from '@/hooks/usePrayerSettings';

export interface SettingsDraft {
  schedule: PrayerSchedule;
  /** The settings with the unsaved changes. */
  settings: PrayerSettings;
  change: (changes: Partial<PrayerSettings>) => void;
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
  const save = useSavePrayerSettings({ handlesErrors: true });
  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      permission="managePrayer"
      onSubmit={(values) => save.mutateAsync(values.changes)}
    >
      {children({
        schedule: query.data,
        settings: { ...query.data.settings, ...changes },
        change: (more) => form.setValue('changes', { ...changes, ...more }, { shouldDirty: true }),
      })}
    </FormScreen>
  );
}

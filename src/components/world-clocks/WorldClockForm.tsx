import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { CitySearch } from '@/components/cities/CitySearch';
import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { useTvTranslator } from '@/hooks/useTvTranslator';
import { useDeleteWorldClock, useSaveWorldClock, type WorldClock } from '@/hooks/useWorldClocks';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/validation';

import { WorldClockPreview } from './WorldClockPreview';
import { WorldClockRow } from './WorldClockRow';

const SUGGESTED_TIME_ZONES = [
  ['makkah', 'Asia/Riyadh'],
  ['madinah', 'Asia/Riyadh'],
  ['jerusalem', 'Asia/Hebron'],
  ['cairo', 'Africa/Cairo'],
  ['istanbul', 'Europe/Istanbul'],
  ['jakarta', 'Asia/Jakarta'],
] as const;

const schema = z.object({
  label: createTextSchema(fieldLimits.WorldClockCreate.label),
  tz: z.string(),
});

export function WorldClockForm({ worldClock }: { worldClock?: WorldClock }) {
  const { t } = useTranslation();
  const translateForTv = useTvTranslator();
  const canEdit = usePermission('editContent');
  const saveWorldClock = useSaveWorldClock(worldClock);
  const deleteWorldClock = useDeleteWorldClock();
  const [isChoosingCity, setIsChoosingCity] = useState(!worldClock);
  const form = useZodForm(schema, { label: worldClock?.label ?? '', tz: worldClock?.tz ?? '' });
  const { control } = form;
  const [label, tz] = useWatch({ control, name: ['label', 'tz'] });
  const title = t(worldClock ? 'content.worldClocks.edit' : 'content.worldClocks.new');

  function selectCity(cityName: string, timeZone: string): void {
    form.reset({ label: cityName, tz: timeZone }, { keepDefaultValues: true });
    setIsChoosingCity(false);
  }

  if (isChoosingCity) {
    const suggestions = (
      <Section title={t('content.worldClocks.suggestions')}>
        {SUGGESTED_TIME_ZONES.map(([city, timeZone]) => (
          <WorldClockRow
            key={city}
            label={t(`content.cities.names.${city}`)}
            tz={timeZone}
            onPress={() => selectCity(translateForTv(`content.cities.names.${city}`), timeZone)}
          />
        ))}
      </Section>
    );
    return (
      <Screen title={title} variant="form" onBack={tz ? () => setIsChoosingCity(false) : undefined}>
        <CitySearch
          suggestions={suggestions}
          onSelect={(city) => selectCity(city.name, city.timeZone)}
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      permission="editContent"
      onSubmit={saveWorldClock}
      onDelete={worldClock && (() => deleteWorldClock(worldClock))}
    >
      <WorldClockPreview label={label} tz={tz} />
      <FormTextField control={control} name="label" label={t('content.fields.label')} />
      {canEdit && (
        <Button
          variant="secondary"
          icon="search"
          label={t('content.worldClocks.changeCity')}
          onPress={() => setIsChoosingCity(true)}
        />
      )}
    </FormScreen>
  );
}

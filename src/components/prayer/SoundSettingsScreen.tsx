import { useState } from 'react';

import { fieldLimits } from '@core/api/generated/limits';
import type { AlarmEvent } from '@core/prayer/types';

import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';

import { type SettingsDraft, SettingsForm } from './SettingsForm';
import { SoundSheet, useSoundChoices } from './SoundSheet';
import { StepperRow } from './StepperRow';

const EVENTS: AlarmEvent[] = ['azan', 'iqamah', 'syuruk', 'isyraq', 'dhuha'];
const LIMITS = fieldLimits.PrayerSettingsUpdate;
const DEFAULT_DHUHA_OFFSET_MIN = 25;

function SoundFields({ settings, changeSettings }: SettingsDraft) {
  const { t } = useTranslation();
  const { getName } = usePrayerFormat();
  const choices = useSoundChoices();
  const [openEvent, setOpenEvent] = useState<AlarmEvent>();
  const { alarms, dhuhaOffsetMin } = settings;
  const getEventName = (event: AlarmEvent) =>
    event === 'azan' || event === 'iqamah' ? t(`prayer.${event}`) : getName(event);
  return (
    <>
      <Section title={t('prayer.fields.alarms')}>
        {EVENTS.map((event) => (
          <ListRow
            key={event}
            icon={alarms[event] === 'none' ? 'notifications-off' : 'notifications'}
            tone={alarms[event] === 'none' ? 'neutral' : 'accent'}
            title={getEventName(event)}
            value={choices.find(({ id }) => id === alarms[event])?.name}
            onPress={() => setOpenEvent(event)}
          />
        ))}
      </Section>
      <Section title={t('prayer.sounds.afterSunrise')} hint={t('prayer.sounds.afterSunriseHint')}>
        <StepperRow
          title={getName('isyraq')}
          value={settings.isyraqOffsetMin}
          limits={LIMITS.isyraqOffsetMin}
          onChange={(isyraqOffsetMin) => changeSettings({ isyraqOffsetMin })}
        />
        <SwitchRow
          title={t('prayer.sounds.publishedDhuha')}
          value={dhuhaOffsetMin === null}
          onChange={(isPublished) =>
            changeSettings({ dhuhaOffsetMin: isPublished ? null : DEFAULT_DHUHA_OFFSET_MIN })
          }
        />
        {dhuhaOffsetMin !== null && (
          <StepperRow
            title={getName('dhuha')}
            value={dhuhaOffsetMin}
            limits={LIMITS.dhuhaOffsetMin}
            onChange={(minutes) => changeSettings({ dhuhaOffsetMin: minutes })}
          />
        )}
      </Section>
      {openEvent && (
        <SoundSheet
          title={getEventName(openEvent)}
          selectedId={alarms[openEvent]}
          usedIds={Object.values(alarms)}
          onSelect={(soundId) => changeSettings({ alarms: { ...alarms, [openEvent]: soundId } })}
          onClose={() => setOpenEvent(undefined)}
        />
      )}
    </>
  );
}

export function SoundSettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('prayer.sounds.title')}>
      {(draft) => <SoundFields {...draft} />}
    </SettingsForm>
  );
}

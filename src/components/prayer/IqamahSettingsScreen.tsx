import { fieldLimits } from '@core/api/generated/limits';
import { getDayEntries } from '@core/prayer/days';
import { type Prayer, PRAYERS } from '@core/prayer/types';

import { SwitchRow } from '@/components/ui/ListRow';
import { DateTimeRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

import { type SettingsDraft, SettingsForm } from './SettingsForm';
import { StepperRow } from './StepperRow';

const DEFAULT_FIXED_TIME = '12:00';

function IqamahFields({ schedule, settings, changeSettings }: SettingsDraft) {
  const { t } = useTranslation();
  const { getName, formatTime } = usePrayerFormat();
  // Friday would hide Zohor's iqamah behind the khutbah.
  const draftSchedule = { ...schedule, settings: { ...settings, jumaatEnabled: false } };
  const today = getDayEntries(draftSchedule, useToday());
  const { iqamahMin, iqamahFixedTimes } = settings;

  const describeToday = (prayer: Prayer) => {
    const iqamah = today?.[prayer].iqamah;
    return iqamah ? t('prayer.iqamahSettings.today', { time: formatTime(iqamah.time) }) : undefined;
  };
  const setFixedTime = (prayer: Prayer, time: string | null) =>
    changeSettings({ iqamahFixedTimes: { ...iqamahFixedTimes, [prayer]: time } });

  return (
    <>
      <Section title={t('prayer.iqamahSettings.offsets')}>
        {PRAYERS.map((prayer) => (
          <StepperRow
            key={prayer}
            title={getName(prayer)}
            subtitle={describeToday(prayer)}
            value={iqamahMin[prayer]}
            limits={fieldLimits.IqamahOffsets[prayer]}
            onChange={(minutes) =>
              changeSettings({ iqamahMin: { ...iqamahMin, [prayer]: minutes } })
            }
          />
        ))}
      </Section>
      <Section title={t('prayer.iqamahSettings.fixed')} hint={t('prayer.iqamahSettings.fixedHint')}>
        {PRAYERS.flatMap((prayer) => {
          const fixedTime = iqamahFixedTimes[prayer];
          const initialTime = today?.[prayer].iqamah?.time ?? DEFAULT_FIXED_TIME;
          return [
            <SwitchRow
              key={prayer}
              title={getName(prayer)}
              value={Boolean(fixedTime)}
              onChange={(isFixed) => setFixedTime(prayer, isFixed ? initialTime : null)}
            />,
            fixedTime && (
              <DateTimeRow
                key={`${prayer}Time`}
                mode="time"
                title={t('prayer.iqamahOf', { prayer: getName(prayer) })}
                value={fixedTime}
                onChange={(time) => setFixedTime(prayer, time)}
              />
            ),
          ];
        })}
      </Section>
    </>
  );
}

export function IqamahSettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('prayer.iqamah')}>{(draft) => <IqamahFields {...draft} />}</SettingsForm>
  );
}

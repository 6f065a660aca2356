import { fieldLimits } from '@core/api/generated/limits';
import { isolateLeftToRight } from '@core/text/direction';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { Section, SectionTitle } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';

import { type SettingsDraft, SettingsForm } from './SettingsForm';
import { StepperRow } from './StepperRow';

const LIMITS = fieldLimits.PrayerSettingsUpdate;

type DurationName = 'preAzanMin' | 'azanMin' | 'prayerMin' | 'khutbahMin' | 'tarawihMin';

function DisplayFields({ settings, changeSettings }: SettingsDraft) {
  const { t } = useTranslation();
  const renderDuration = (name: DurationName, step = 1) => (
    <StepperRow
      title={t(`prayer.fields.${name}`)}
      value={settings[name]}
      limits={LIMITS[name]}
      step={step}
      onChange={(minutes) => changeSettings({ [name]: minutes })}
    />
  );
  return (
    <>
      <Section title={t('prayer.display.sequence')} hint={t('prayer.display.sequenceHint')}>
        {renderDuration('preAzanMin')}
        {renderDuration('azanMin')}
        {renderDuration('prayerMin')}
      </Section>
      <Section title={t('prayer.display.friday')}>
        <SwitchRow
          title={t('prayer.fields.jumaatEnabled')}
          value={settings.jumaatEnabled}
          onChange={(jumaatEnabled) => changeSettings({ jumaatEnabled })}
        />
        {settings.jumaatEnabled && renderDuration('khutbahMin', 5)}
      </Section>
      <Section title={t('prayer.display.ramadan')} hint={t('prayer.display.tarawihHint')}>
        {renderDuration('tarawihMin', 15)}
      </Section>
      <Section title={t('prayer.display.hijri')} hint={t('prayer.display.hijriHint')}>
        <SwitchRow
          title={t('prayer.fields.hijriChangesAtMaghrib')}
          value={settings.hijriChangesAtMaghrib}
          onChange={(hijriChangesAtMaghrib) => changeSettings({ hijriChangesAtMaghrib })}
        />
        <StepperRow
          title={t('prayer.fields.hijriAdjustmentDays')}
          value={settings.hijriAdjustmentDays}
          limits={LIMITS.hijriAdjustmentDays}
          formatValue={(days) => isolateLeftToRight(days > 0 ? `+${days}` : String(days))}
          onChange={(hijriAdjustmentDays) => changeSettings({ hijriAdjustmentDays })}
        />
      </Section>
      <Column gap="sm">
        <SectionTitle title={t('prayer.display.hourFormat')} />
        <ChoiceChips
          variant="segmented"
          label={t('prayer.display.hourFormat')}
          choices={[
            { value: false, label: t('prayer.display.hours12') },
            { value: true, label: t('prayer.display.hours24') },
          ]}
          value={settings.uses24HourClock}
          onChange={(uses24HourClock) => changeSettings({ uses24HourClock })}
        />
      </Column>
    </>
  );
}

export function DisplaySettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('prayer.display.title')}>
      {(draft) => <DisplayFields {...draft} />}
    </SettingsForm>
  );
}

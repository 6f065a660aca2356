import { ChoiceList } from '@/components/ui/ChoiceList';
import { Column } from '@/components/ui/Layout';
import { Hint, SectionTitle } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';

import { type SettingsDraft, SettingsForm } from './SettingsForm';

const CHOICES = {
  asrSchool: ['shafi', 'hanafi'],
  calculationMethod: [
    'muslimWorldLeague',
    'moonsightingCommittee',
    'northAmerica',
    'ummAlQura',
    'egyptian',
    'karachi',
    'singapore',
    'dubai',
    'kuwait',
    'qatar',
    'uoif',
  ],
  highLatitudeRule: ['middleOfTheNight', 'seventhOfTheNight', 'twilightAngle'],
} as const;

function CalculationFields({ settings, changeSettings }: SettingsDraft) {
  const { t } = useTranslation();
  const renderChoices = (name: keyof typeof CHOICES, hint?: string) => (
    <Column gap="sm">
      <SectionTitle title={t(`prayer.fields.${name}`)} />
      <ChoiceList
        choices={CHOICES[name].map((value) => ({ value, label: t(`prayer.values.${value}`) }))}
        value={settings[name]}
        onChange={(value) => changeSettings({ [name]: value })}
      />
      {hint && <Hint>{hint}</Hint>}
    </Column>
  );
  return (
    <>
      <Hint>{t('prayer.calculation.hint')}</Hint>
      {renderChoices('asrSchool')}
      {renderChoices('calculationMethod')}
      {renderChoices('highLatitudeRule', t('prayer.calculation.highLatitudeHint'))}
    </>
  );
}

export function CalculationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('prayer.calculation.title')}>
      {(draft) => <CalculationFields {...draft} />}
    </SettingsForm>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Schemas } from '@core/api/types';
import { FONT_FAMILIES } from '@core/theme/definitions';
import { resolvePalette } from '@core/theme/palette';

import { FormChoiceChips } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { FormImageField } from '@/components/media/FormImageField';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Layout';
import { type Theme, useApplyTheme } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/stores/toasts';

import { ColourField } from './ColourField';
import { COLOUR_ROLES } from './swatches';
import { themeSchema, type ThemeValues, toThemeChoice, toThemeValues } from './theme-form';
import { ThemePreview } from './ThemePreview';

// One group of controls shows at a time, so that the preview stays on screen.
const TABS = [...COLOUR_ROLES, 'font'] as const;
const FONTS = Object.keys(FONT_FAMILIES) as Schemas['ThemeFont'][];

export function ThemeForm({ theme }: { theme: Theme }) {
  const { t } = useTranslation();
  const applyTheme = useApplyTheme(theme);
  const form = useZodForm(themeSchema, toThemeValues(theme));
  const { control } = form;
  const draft = toThemeChoice(theme.base, useWatch({ control }) as ThemeValues);
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>('background');
  const tab = TABS.find((name) => form.formState.errors[name]) ?? chosenTab;

  const name = t(`themes.values.${theme.base}`);
  const { text } = draft.colours;
  const isTextCorrected = text && resolvePalette(draft.base, draft.colours).text !== text;
  const fontChoices = [
    { value: null, label: t('themes.ownFont') },
    ...FONTS.map((font) => ({ value: font, label: t(`themes.values.${font}`) })),
  ];

  async function saveValues(values: ThemeValues): Promise<void> {
    await applyTheme(toThemeChoice(theme.base, values));
    showToast({ message: t('themes.applied', { name }) });
  }

  return (
    <FormScreen
      title={name}
      form={form}
      permission="editContent"
      submitLabel={t('themes.apply')}
      submitIcon="tv"
      onSubmit={saveValues}
    >
      <ThemePreview draft={draft} />
      <ChoiceChips
        variant="segmented"
        label={t('themes.customise')}
        choices={TABS.map((value) => ({ value, label: t(`themes.tabs.${value}`) }))}
        value={tab}
        onChange={setChosenTab}
      />
      {isTextCorrected && <Banner tone="primary" icon="contrast" message={t('themes.corrected')} />}
      {tab === 'font' ? (
        <FormChoiceChips
          control={control}
          name="font"
          label={t('themes.fields.font')}
          hint={t('themes.fontHint')}
          choices={fontChoices}
        />
      ) : (
        <ColourField
          key={tab}
          control={control}
          name={tab}
          ownColour={resolvePalette(draft.base, { ...draft.colours, [tab]: null })[tab]}
        />
      )}
      {/* It stays mounted, so that an upload survives a change of tab. */}
      <Column style={tab !== 'background' && { display: 'none' }}>
        <FormImageField
          control={control}
          name="backgroundKey"
          purpose="themeBackground"
          label={t('themes.fields.backgroundKey')}
          hint={t('themes.photoHint')}
        />
      </Column>
    </FormScreen>
  );
}

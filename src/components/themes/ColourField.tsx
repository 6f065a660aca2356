import Ionicons from '@expo/vector-icons/Ionicons';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getOppositeExtreme } from '@core/theme/colour';

import { FormTextField, useFormField } from '@/components/form/fields';
import { Field } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

import { type ColourRole, SWATCHES } from './swatches';
import { parseColour, type ThemeValues } from './theme-form';

interface ColourFieldProps {
  control: Control<ThemeValues, unknown, ThemeValues>;
  name: ColourRole;
  /** What the theme uses when no colour is chosen. */
  ownColour: string;
}

/** Swatches, led by the theme's own colour, and a field for any other colour. */
export function ColourField({ control, name, ownColour }: ColourFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange, isReadOnly } = useFormField({ control, name });
  const colourText = value ?? '';
  const label = t(`themes.colourLabels.${name}`);
  const swatches = [['own', null], ...SWATCHES[name]] as const;
  return (
    <>
      <Field label={label}>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {swatches.map(([colourName, colour]) => {
            const isSelected = colour
              ? colour === parseColour(colourText)
              : colourText.trim() === '';
            const fill = colour ?? ownColour;
            const icon = isSelected ? 'checkmark' : colour === null && 'refresh';
            return (
              <Touchable
                key={colourName}
                role="radio"
                aria-label={t(`themes.colourNames.${colourName}`)}
                aria-checked={isSelected}
                disabled={isReadOnly}
                onPress={() => onChange(colour ?? '')}
                style={[
                  styles.ring,
                  { borderColor: isSelected ? colors.primary : colors.transparent },
                ]}
              >
                <View
                  style={[styles.swatch, { backgroundColor: fill, borderColor: colors.border }]}
                >
                  {icon && (
                    <Ionicons name={icon} size={sizes.icon} color={getOppositeExtreme(fill)} />
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Field>
      <FormTextField
        control={control}
        name={name}
        label={t('themes.colourCode')}
        placeholder={ownColour}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  ring: {
    width: `${100 / 6}%`,
    height: sizes.button,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md - spacing.xs,
  },
});

import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from '@/constants/colors';
import { usePreferences } from '@/stores/preferences';

type ColorSchemeName = 'light' | 'dark';

/** Forces a colour scheme on a subtree, such as a camera screen. */
export const ColorSchemeOverride = createContext<ColorSchemeName | null>(null);

export function useColorSchemeName(): ColorSchemeName {
  const override = use(ColorSchemeOverride);
  const preference = usePreferences((preferences) => preferences.colorScheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return override ?? (preference === 'system' ? systemScheme : preference);
}

export function useColors(): Colors {
  return useColorSchemeName() === 'dark' ? darkColors : lightColors;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@core/api/types';

export const LANGUAGE_NAMES: Record<Language, string> = {
  ms: 'Melayu',
  en: 'English',
  ar: 'العربية',
};

interface Preferences {
  language: Language;
  colorScheme: 'system' | 'light' | 'dark';
}

/** Many phones in Malaysia are set to English, so only the region tells Malay apart. */
function detectLanguage(): Language {
  const [{ languageCode, regionCode }] = getLocales();
  if (languageCode === 'ar') return 'ar';
  return languageCode === 'ms' || regionCode === 'MY' ? 'ms' : 'en';
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: detectLanguage(), colorScheme: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

import { useMemo } from 'react';

import { getLanguageDirection } from '@core/text/direction';

import { createTranslator } from '@/lib/translator';
import { usePreferences } from '@/stores/preferences';

export function useTranslation() {
  const language = usePreferences((preferences) => preferences.language);
  return useMemo(
    () => ({ t: createTranslator(language), language, direction: getLanguageDirection(language) }),
    [language],
  );
}

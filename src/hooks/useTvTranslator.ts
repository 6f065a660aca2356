import { createTranslator, type Translate } from '@/lib/translator';

import { useSession } from './useSession';

/** Translates text that will be shown on the TV, whose language may differ from the app's. */
export function useTvTranslator(): Translate {
  return createTranslator(useSession().box.tvLang);
}

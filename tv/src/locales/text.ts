import type { Language } from '@core/api/types';

import { ar } from './ar';
import { en } from './en';
import { ms, type TvText } from './ms';

export const TV_TEXT: Record<Language, TvText> = { ms, en, ar };

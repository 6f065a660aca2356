import type { themes as source } from '../ms/themes';
import type { Translation } from '../types';

export const themes: Translation<typeof source> = {};

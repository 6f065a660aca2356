import type { settings as source } from '../ms/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof source> = {
  thisPhone: 'This phone',
  committee: 'Committee',
  language: 'App language',
  appearance: 'Appearance',
  colorSchemes: {
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
};

import type { settings as source } from '../ms/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof source> = {
  thisPhone: 'هذا الهاتف',
  committee: 'اللجنة',
  language: 'لغة التطبيق',
  appearance: 'المظهر',
  colorSchemes: {
    system: 'حسب الهاتف',
    light: 'فاتح',
    dark: 'داكن',
  },
};

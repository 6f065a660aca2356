import type { EntryType } from '@core/finance/entries';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';

export const ENTRY_STYLES: Record<EntryType, { icon: IconName; tone: Tone }> = {
  collection: { icon: 'arrow-down', tone: 'success' },
  expense: { icon: 'arrow-up', tone: 'danger' },
  transfer: { icon: 'swap-horizontal', tone: 'primary' },
};

import type { TimeKey } from '@core/prayer/types';

import { Hint } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';

export function DerivedTimesHint({ fields }: { fields: TimeKey[] }) {
  const { t } = useTranslation();
  return (
    <>
      {fields.includes('imsak') && <Hint>{t('prayer.imports.derivedImsak')}</Hint>}
      {fields.includes('dhuha') && <Hint>{t('prayer.imports.derivedDhuha')}</Hint>}
    </>
  );
}

import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { navigateBack } from '@/lib/navigation';

import { LocationPicker } from './LocationPicker';

export function LocationScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('prayer.location.title')}>
      <LocationPicker onSaved={navigateBack} />
    </Screen>
  );
}

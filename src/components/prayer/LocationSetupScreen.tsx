import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';

import { LocationPicker } from './LocationPicker';

/** The last step of first-time set-up. If it is skipped, Home asks for the location. */
export function LocationSetupScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      variant="root"
      title={t('prayer.location.title')}
      action={
        <Button isCompact variant="plain" label={t('prayer.location.later')} onPress={onDone} />
      }
    >
      <Hint>{t('prayer.expiry.chooseLocation')}</Hint>
      <LocationPicker onSaved={onDone} />
    </Screen>
  );
}

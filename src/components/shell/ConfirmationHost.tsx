import { usePathname } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ColorSchemeOverride } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { useConfirmation } from '@/stores/confirmation';

export function ConfirmationHost() {
  const { t } = useTranslation();
  const request = useConfirmation((confirmation) => confirmation.request);
  // The Live tab is always dark, and so is a question that it asks.
  const colorScheme = usePathname() === '/live' ? 'dark' : null;
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = request;
  return (
    <ColorSchemeOverride value={colorScheme}>
      <Sheet key={title} title={title} onClose={() => answer(false)}>
        {message && <Text color="textSecondary">{message}</Text>}
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </Column>
      </Sheet>
    </ColorSchemeOverride>
  );
}

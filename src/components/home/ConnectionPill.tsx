import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useConnectionStatus, useIsOnline } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';

export const CONNECTION_ICONS = {
  connecting: 'sync',
  local: 'wifi',
  cloud: 'cloud',
  offline: 'cloud-offline',
  identityChanged: 'shield',
} as const;

export function ConnectionPill() {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const { heroOverlay, heroControl } = useColors();
  return (
    <Touchable onPress={() => router.navigate('/connection')} style={styles.target}>
      <Row
        gap="xs"
        style={[styles.pill, { backgroundColor: heroOverlay, borderColor: heroControl }]}
      >
        <Icon
          name={CONNECTION_ICONS[status]}
          size={16}
          color={useIsOnline() ? 'heroSuccess' : 'heroAccent'}
        />
        <Text variant="caption" color="onHero">
          {t(`connection.status.${status === 'identityChanged' ? 'offline' : status}`)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -spacing.sm },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});

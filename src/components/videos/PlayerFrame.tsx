import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** A dark, TV-shaped area for a player or a PlayerNotice. */
export function PlayerFrame({ children }: { children: ReactNode }) {
  const { screenBackground, divider } = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: screenBackground, borderColor: divider }]}>
      {children}
    </View>
  );
}

export function PlayerNotice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Column grows gap="sm" align="center" style={styles.notice}>
      <Icon name={icon} color="heroAccent" size={40} />
      <Text color="onHeroSecondary" isCentered maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  notice: { justifyContent: 'center', padding: spacing.lg },
});

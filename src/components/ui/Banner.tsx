import { StyleSheet } from 'react-native';

import { tones } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  primary: 'information-circle',
  accent: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
  inverse: 'information-circle',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'accent', icon, action }: BannerProps) {
  const { foreground, background } = tones[tone];
  const isInverse = tone === 'inverse';
  const textColor = isInverse ? foreground : 'text';
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Column grows role="alert" aria-live="polite" style={styles.text}>
        {title && (
          <Text variant="label" color={textColor}>
            {title}
          </Text>
        )}
        <Text variant="subhead" color={textColor}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={isInverse ? 'inverseAction' : foreground} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.row, paddingHorizontal: spacing.lg, borderRadius: radius.md },
  text: { paddingVertical: spacing.md },
  action: { maxWidth: '35%' },
});

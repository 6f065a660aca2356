import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type Tone, tones } from '@/constants/colors';
import { radius, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED_ICON = /^(chevron|arrow)-(back|forward|undo)|^log-out/;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = sizes.icon }: IconProps) {
  const colors = useColors();
  const isMirrored = useTranslation().direction === 'rtl' && MIRRORED_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

export function IconBox({ name, tone = 'primary' }: { name: IconName; tone?: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={name} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  box: {
    width: sizes.iconBox,
    height: sizes.iconBox,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

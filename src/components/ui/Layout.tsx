import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  grows?: boolean;
}

export function Column({ gap, align, grows, style, ...props }: LayoutProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align };
  return <View style={[layout, grows && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { fonts } from '@/constants/theme';

/** Vowelled Arabic needs its own font, and lines tall enough for stacked marks. */
export const arabicTextStyle = StyleSheet.flatten({
  fontFamily: fonts.quran,
  fontSize: 22,
  lineHeight: 48,
  letterSpacing: 0,
  writingDirection: 'rtl' as const,
});

export function ArabicText({ style, ...props }: TextProps) {
  return <Text {...props} style={[arabicTextStyle, style]} />;
}

import type { TextStyle } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { fonts } from '@/constants/theme';

/** Vowelled Arabic needs its own font, and lines tall enough for stacked marks. */
export const arabicTextStyle: TextStyle = {
  fontFamily: fonts.quran,
  fontSize: 26,
  lineHeight: 56,
  letterSpacing: 0,
  writingDirection: 'rtl',
};

export function ArabicText({ style, ...props }: TextProps) {
  return <Text {...props} style={[arabicTextStyle, style]} />;
}

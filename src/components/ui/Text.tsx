import { use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type StyleProp,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/constants/colors';
import { arabicTypography, type TextVariant, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { FontScaleOverride } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';
import { appendDirectionMark } from '@/lib/direction-mark';

const MAX_FONT_SCALE = 1.6;
// Titles start large, so they grow less, as the system's own do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  titleLarge: 1.15,
  title: 1.3,
  numeral: 1.3,
};

/** Returns the props that size a text or an input by the system's font scale or its override. */
export function useFontScaling(style: StyleProp<TextStyle>, maxFontScale = MAX_FONT_SCALE) {
  const override = use(FontScaleOverride);
  if (override === null) return { style, maxFontSizeMultiplier: maxFontScale };
  const scale = Math.min(override, maxFontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const size = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { style: [style, size], allowFontScaling: false };
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  const { language, direction } = useTranslation();
  const scaling = useFontScaling(
    [
      (language === 'ar' ? arabicTypography : typography)[variant],
      { color: colors[color], writingDirection: direction },
      isCentered && { textAlign: 'center' },
      style,
    ],
    props.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant],
  );
  const { children } = props;
  return (
    <NativeText {...props} {...scaling}>
      {typeof children === 'string' ? appendDirectionMark(children, direction) : children}
    </NativeText>
  );
}

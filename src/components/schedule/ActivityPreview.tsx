import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '@core/text/direction';

import { TvMockup } from '@/components/display/TvMockup';
import { Text, type TextProps } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ActivityPreviewProps {
  eyebrow: string;
  title: string;
  details: string;
  highlight: string;
}

function PreviewLine({ text, ...props }: TextProps & { text: string }) {
  if (text === '') return null;
  return (
    <Text
      isCentered
      color="onHero"
      numberOfLines={3}
      maxFontSizeMultiplier={1}
      style={{ writingDirection: getTextDirection(text) }}
      {...props}
    >
      {text}
    </Text>
  );
}

/** A sketch of the slide of a kuliah or a programme. */
export function ActivityPreview({ eyebrow, title, details, highlight }: ActivityPreviewProps) {
  return (
    <TvMockup>
      <View style={[styles.slide, { backgroundColor: useColors().heroOverlay }]}>
        <PreviewLine text={eyebrow} variant="eyebrow" color="onHeroSecondary" />
        <PreviewLine text={title} variant="title" />
        <PreviewLine text={details} variant="caption" />
        <PreviewLine text={highlight} variant="label" color="heroAccent" />
      </View>
    </TvMockup>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.sm,
  },
});

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BoxImage } from '@/components/media/MediaImage';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { RowPicture } from '@/lib/timetable';

// A table's row is much wider than a grid's cell.
const MIN_STRIP_ASPECT_RATIO = 4;

export function isStrip(picture: RowPicture): boolean {
  return picture.aspectRatio >= MIN_STRIP_ASPECT_RATIO;
}

/** The part of the page that a row was read from. style sets its width or its height. */
export function RowCrop({ picture, style }: { picture: RowPicture; style?: StyleProp<ViewStyle> }) {
  const { image, region, aspectRatio } = picture;
  const placement: ViewStyle = {
    left: `${(-100 * region.left) / region.width}%`,
    top: `${(-100 * region.top) / region.height}%`,
    width: `${100 / region.width}%`,
    height: `${100 / region.height}%`,
  };
  return (
    <View
      aria-hidden
      style={[styles.frame, { aspectRatio, borderColor: useColors().divider }, style]}
    >
      <View style={[StyleSheet.absoluteFill, { direction: 'ltr' }]}>
        <BoxImage path={image.url} contentFit="fill" style={[styles.page, placement]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.sm / 2, borderWidth: 1 },
  page: { position: 'absolute' },
});

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';

import { MediaImage } from './MediaImage';

/** The picture at the start of a list row, or icon if there is none. */
export function MediaThumbnail({
  mediaKey,
  icon = 'image',
}: {
  mediaKey?: string | null;
  icon?: IconName;
}) {
  const backgroundColor = useColors().brand;
  const style = [styles.thumbnail, useIsSingleColumn() && styles.narrow];
  if (mediaKey) return <MediaImage mediaKey={mediaKey} style={style} />;
  return (
    <View style={[style, { backgroundColor }]}>
      <Icon name={icon} color="onHero" size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 96,
    height: 64,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrow: { width: 56, height: 56 },
});

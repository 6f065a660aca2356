import { StyleSheet, View } from 'react-native';

import { BoxImage } from '@/components/media/MediaImage';
import { IconBox } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { TimetableImport } from '@/lib/timetable';

import { openPicture } from './routes';

const PREVIEW_HEIGHT = 170;

/** The first page that holds a timetable. Pressing it opens the zoomable picture. */
export function SourcePreview({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const pageIndex = Math.max(
    0,
    timetable.pages.findIndex((page) => page.rectified),
  );
  const image = timetable.pages[pageIndex]?.original;
  if (!image) return null;
  return (
    <Touchable
      aria-label={t('timetable.picture.open')}
      onPress={() => openPicture(timetable.id, pageIndex)}
    >
      <BoxImage path={image.url} contentFit="contain" style={styles.image} />
      <View style={styles.icon}>
        <IconBox name="expand" tone="inverse" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { height: PREVIEW_HEIGHT, borderRadius: radius.md },
  icon: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});

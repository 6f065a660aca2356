import { StyleSheet } from 'react-native';

import { BoxImage } from '@/components/media/MediaImage';
import { ZoomView } from '@/components/media/ZoomView';
import { useTranslation } from '@/hooks/useTranslation';

import { PageFrame } from './PageFrame';

export function PictureScreen() {
  const { t } = useTranslation();
  const title = t('timetable.picture.title');
  return (
    <PageFrame title={title}>
      {({ image }) => (
        <ZoomView key={image.url}>
          <BoxImage
            path={image.url}
            label={title}
            contentFit="contain"
            isZoomable
            style={styles.image}
          />
        </ZoomView>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });

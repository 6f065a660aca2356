import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame, useBottomPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ColorSchemeOverride } from '@/hooks/useColors';
import { usePreviewFrame } from '@/hooks/usePreviewFrame';
import { usePreviewStatus } from '@/hooks/usePreviewStatus';
import { useTranslation } from '@/hooks/useTranslation';

import { PreviewImage } from './PreviewImage';

export function PreviewScreen() {
  const { t } = useTranslation();
  const frame = usePreviewFrame();
  const status = usePreviewStatus(frame);
  const paddingBottom = useBottomPadding();
  const [isRotated, setIsRotated] = useState(false);
  const [area, setArea] = useState<LayoutRectangle>();

  const aspectRatio = frame ? frame.width / frame.height : 16 / 9;
  const { width = 0, height = 0 } = area ?? {};
  const [maxWidth, maxHeight] = isRotated ? [height, width] : [width, height];
  const imageStyle = {
    aspectRatio,
    width: Math.min(maxWidth, maxHeight * aspectRatio),
    transform: [{ rotate: isRotated ? '90deg' : '0deg' }],
  };
  const rotateButton = (
    <Button
      isCompact
      variant="secondary"
      icon="expand"
      label={t('home.rotate')}
      onPress={() => setIsRotated(!isRotated)}
    />
  );

  return (
    <ColorSchemeOverride value="dark">
      <ScreenFrame title={t('home.onTvNow')} action={frame && aspectRatio > 1 && rotateButton}>
        <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
          <PreviewImage frame={frame} status={status} style={imageStyle} />
        </View>
        <Column gap="xs" style={[styles.caption, { paddingBottom }]}>
          <Text variant="headline" isCentered>
            {status === 'live' ? frame?.title : t(`home.preview.${status}`)}
          </Text>
          <Text variant="subhead" color="textSecondary" isCentered>
            {t(status === 'unavailable' ? 'home.previewUnavailableHint' : 'home.previewHint')}
          </Text>
        </Column>
      </ScreenFrame>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, margin: spacing.sm, alignItems: 'center', justifyContent: 'center' },
  caption: { paddingHorizontal: spacing.lg },
});

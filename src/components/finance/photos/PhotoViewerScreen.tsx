import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ZoomView } from '@/components/media/ZoomView';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ScreenFrame, useBottomPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ColorSchemeOverride } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { navigateBack } from '@/lib/navigation';

import { PhotoImage } from './PhotoImage';

/** A route, not a modal, so that the app lock covers it. */
export function PhotoViewerScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ keys?: string; index?: string }>();
  const photoKeys = parameters.keys?.split(',') ?? [];
  const [index, setIndex] = useState(Number(parameters.index ?? 0));
  const paddingBottom = useBottomPadding();
  const photoKey = photoKeys[index];
  return (
    <ColorSchemeOverride value="dark">
      <ScreenFrame>
        <Row style={styles.bar}>
          <Text role="heading" variant="headline" style={styles.title}>
            {t('finance.photos.position', { number: index + 1, total: photoKeys.length })}
          </Text>
          <Button
            isCompact
            variant="secondary"
            icon="close"
            label={t('common.close')}
            onPress={navigateBack}
          />
        </Row>
        <ZoomView key={photoKey}>
          {photoKey && <PhotoImage isFullSize photoKey={photoKey} />}
        </ZoomView>
        <Row style={[styles.bar, { paddingBottom }]}>
          {photoKeys.length > 1 && (
            <>
              <Button
                isCompact
                variant="secondary"
                icon="chevron-back"
                label={t('finance.photos.previous')}
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Button
                isCompact
                variant="secondary"
                icon="chevron-forward"
                label={t('finance.photos.next')}
                isDisabled={index === photoKeys.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )}
        </Row>
      </ScreenFrame>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  bar: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

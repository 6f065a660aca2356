import { Image } from 'expo-image';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { lightColors } from '@/constants/colors';
import { radius } from '@/constants/theme';
import type { PreviewFrame } from '@/hooks/usePreviewFrame';
import type { PreviewStatus } from '@/hooks/usePreviewStatus';
import { useTranslation } from '@/hooks/useTranslation';

interface PreviewImageProps {
  frame: PreviewFrame | null;
  status: PreviewStatus;
  style?: StyleProp<ViewStyle>;
}

export function PreviewImage({ frame, status, style }: PreviewImageProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.screen, style]}>
      {frame && (
        <Image
          source={{ uri: frame.image }}
          accessibilityLabel={t('home.previewImage', { title: frame.title })}
          contentFit="contain"
          cachePolicy="none"
          style={[StyleSheet.absoluteFill, status === 'unavailable' && styles.stale]}
        />
      )}
      {status === 'waiting' && <ActivityIndicator color={lightColors.heroAccent} />}
      {status === 'unavailable' && <Icon name="tv-outline" color="onHeroSecondary" size={36} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: lightColors.heroControl,
    backgroundColor: lightColors.screenBackground,
  },
  stale: { opacity: 0.35 },
});

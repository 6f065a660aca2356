import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SECOND_MS } from '@core/time/site-time';

import { Icon } from '@/components/ui/Icon';
import { lightColors } from '@/constants/colors';
import { radius } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { useNow } from '@/hooks/useNow';
import type { PreviewFrame } from '@/hooks/usePreviewFrame';
import { useTranslation } from '@/hooks/useTranslation';

const STALE_AFTER_MS = 15 * SECOND_MS;

export type PreviewStatus = 'live' | 'waiting' | 'unavailable';

/** A TV that has sent no frame for STALE_AFTER_MS is off, or is showing a join code. */
export function usePreviewStatus(frame: PreviewFrame | null): PreviewStatus {
  const now = useNow(5 * SECOND_MS);
  const isOnline = useIsOnline();
  const [mountedAt] = useState(now);
  if (!isOnline || now - Math.max(frame?.receivedAt ?? 0, mountedAt) > STALE_AFTER_MS)
    return 'unavailable';
  return frame ? 'live' : 'waiting';
}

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
    backgroundColor: lightColors.screenBackground,
  },
  stale: { opacity: 0.35 },
});

import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useBoxSource } from '@/hooks/useBoxSource';
import { useColors } from '@/hooks/useColors';
import type { Recording } from '@/hooks/useRecordings';

interface RecordingFrameProps {
  recording: Recording;
  /** Where in the recording the frame is, from 0 to 1. */
  position: number;
  style: StyleProp<ViewStyle>;
}

export function RecordingFrame({ recording, position, style }: RecordingFrameProps) {
  const positionSec = Math.floor(recording.durationSec * position);
  const path = `/recordings/${recording.id}/frame?positionSec=${positionSec}`;
  const source = useBoxSource(path);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().surfaceMuted }, style]}>
      <Icon name="film-outline" color="textSecondary" />
      {recording.status === 'ready' && source && (
        <Image
          source={{ ...source, cacheKey: path }}
          recyclingKey={path}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

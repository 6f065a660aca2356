import { StyleSheet, View } from 'react-native';

import type { Speaker } from '@core/schedule/types';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const AVATAR_SIZE = 44;

export function SpeakerAvatar({ speaker }: { speaker: Speaker | null | undefined }) {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useColors().primaryContainer }]}>
      {speaker?.photoKey ? (
        <MediaImage mediaKey={speaker.photoKey} contentFit="cover" style={styles.avatar} />
      ) : (
        <Icon name="person" color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});

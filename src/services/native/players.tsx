import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { VideoPlayerProps, WebFrameProps } from '../media';

export function NativeVideoPlayer({ source, seekSec }: VideoPlayerProps) {
  const player = useVideoPlayer(source);
  useEffect(() => {
    if (seekSec !== undefined) player.seekBy(seekSec - player.currentTime);
  }, [player, seekSec]);
  // The default SurfaceView on Android ignores the rounded corners of its parent.
  return <VideoView player={player} surfaceType="textureView" style={styles.player} />;
}

export function NativeWebFrame({ uri, headers }: WebFrameProps) {
  return (
    <WebView
      source={{ uri, headers }}
      allowsInlineMediaPlayback
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({ player: { flex: 1, backgroundColor: 'transparent' } });

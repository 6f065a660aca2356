import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { VideoPlayerProps, WebFrameProps } from '@/services/media';

/** A video element cannot send headers, so the whole file is fetched first. */
export function PreviewVideoPlayer({ source, seekSec }: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    void fetch(source.uri, { headers: source.headers })
      .then((response) => response.blob())
      .then((blob) => setObjectUrl(URL.createObjectURL(blob)));
  }, [source]);
  useEffect(() => {
    if (videoRef.current && seekSec !== undefined) videoRef.current.currentTime = seekSec;
  }, [seekSec, objectUrl]);
  return (
    <video ref={videoRef} src={objectUrl} controls style={{ width: '100%', height: '100%' }} />
  );
}

/** The preview contacts no outside host, so only a page from the box is loaded. */
export function PreviewWebFrame({ uri }: WebFrameProps) {
  if (!uri.startsWith('https://')) return <iframe src={uri} style={{ flex: 1, border: 0 }} />;
  return (
    <View style={styles.player}>
      <Icon name="logo-youtube" color="dangerFill" size={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import { useLayoutEffect, useRef } from 'react';

import { getMediaUrl, getThumbnailUrl } from '../../api/media';
import { useTurn } from '../../rotation/turn';
import styles from '../parts/media.module.css';
import { useStallTimeout } from './useStallTimeout';

export function FilePlayer({ mediaKey, isMuted }: { mediaKey: string; isMuted: boolean }) {
  const { finish, fail } = useTurn();
  const reportPosition = useStallTimeout();
  const videoRef = useRef<HTMLVideoElement>(null);
  useLayoutEffect(() => {
    const video = videoRef.current!;
    video.src = getMediaUrl(mediaKey);
    return () => {
      // A removed element keeps its decoder and its connection until its source is unloaded.
      video.removeAttribute('src');
      video.load();
    };
  }, [mediaKey]);
  return (
    <video
      ref={videoRef}
      className={styles.picture}
      poster={getThumbnailUrl(mediaKey)}
      autoPlay
      muted={isMuted}
      onTimeUpdate={({ currentTarget }) => reportPosition(currentTarget.currentTime)}
      onEnded={finish}
      onError={fail}
    />
  );
}

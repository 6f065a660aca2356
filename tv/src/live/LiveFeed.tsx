import { useEffect, useRef } from 'react';

import { useTv } from '../hooks/display-queries';
import { useSite } from '../site';
import styles from './LiveFeed.module.css';
import type { Feed } from './useLiveFeed';

/** Fills its parent with the whole picture, uncropped. */
export function LiveFeed({ feed }: { feed: Feed }) {
  const { text } = useSite();
  const isSoundEnabled = useTv()?.liveSoundEnabled;
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = feed.stream;
  }, [feed.stream]);

  return (
    <div className={styles.feed}>
      <video ref={videoRef} aria-label={feed.title} muted={!isSoundEnabled} autoPlay playsInline />
      {feed.isInterrupted && <p className={styles.interruption}>{text.liveInterrupted}</p>}
      <div className={styles.caption}>
        <span className={styles.badge}>{text.live}</span>
        <span className={styles.names}>
          <strong dir="auto">{feed.title}</strong>
          {feed.speakerName && <span dir="auto">{feed.speakerName}</span>}
        </span>
      </div>
    </div>
  );
}

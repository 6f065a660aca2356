import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useTurn } from '../../rotation/turn';
import styles from '../parts/media.module.css';
import { useStallTimeout } from './useStallTimeout';

const PLAYER_ORIGIN = 'https://www.youtube-nocookie.com';
const HANDSHAKE_INTERVAL_MS = 250;
const STATE_ENDED = 0;
const HANDSHAKE = { event: 'listening' };
const SUBSCRIBE_TO_ERRORS = { event: 'command', func: 'addEventListener', args: ['onError'] };

interface PlayerMessage {
  event: string;
  info?: { playerState?: number; currentTime?: number } | null;
}

function buildEmbedUrl(youtubeId: string, isMuted: boolean): string {
  const query = new URLSearchParams({
    autoplay: '1',
    controls: '0',
    rel: '0',
    enablejsapi: '1',
    mute: isMuted ? '1' : '0',
    origin: location.origin,
  });
  return `${PLAYER_ORIGIN}/embed/${youtubeId}?${query}`;
}

function sendMessage(frame: HTMLIFrameElement | null, message: object): void {
  const data = JSON.stringify({ ...message, id: 1, channel: 'widget' });
  frame?.contentWindow?.postMessage(data, PLAYER_ORIGIN);
}

/**
 * Exchanges messages with the embedded player directly. YouTube's API script would do the same,
 * but it would run in this page, where it could read the display token.
 */
export function YouTubePlayer({ youtubeId, isMuted }: { youtubeId: string; isMuted: boolean }) {
  const { finish, fail } = useTurn();
  const reportPosition = useStallTimeout();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [hasReplied, setHasReplied] = useState(false);

  const handleMessage = useEffectEvent(({ origin, source, data }: MessageEvent<string>) => {
    if (origin !== PLAYER_ORIGIN || source !== frameRef.current?.contentWindow) return;
    const { event, info }: PlayerMessage = JSON.parse(data);
    if (!hasReplied) sendMessage(frameRef.current, SUBSCRIBE_TO_ERRORS);
    setHasReplied(true);
    if (event === 'onError') fail();
    else if (info?.playerState === STATE_ENDED) finish();
    else if (info?.currentTime) reportPosition(info.currentTime);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);
  useEffect(() => {
    if (hasReplied) return;
    const timer = setInterval(
      () => sendMessage(frameRef.current, HANDSHAKE),
      HANDSHAKE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasReplied]);

  return (
    <iframe
      ref={frameRef}
      className={styles.picture}
      // Without the internet, the frame holds the browser's error page.
      style={{ opacity: hasReplied ? 1 : 0 }}
      title="YouTube"
      src={buildEmbedUrl(youtubeId, isMuted)}
      allow="autoplay; encrypted-media"
      referrerPolicy="strict-origin-when-cross-origin"
    />
  );
}

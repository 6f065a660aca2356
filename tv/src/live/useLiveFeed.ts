import { useEffect, useState } from 'react';

import type { Schemas } from '@core/api/types';
import { startViewing } from '@core/live/viewer';

import { requestJson } from '../api/client';
import { useTv } from '../hooks/display-queries';
import { useDisplayData } from '../hooks/useDisplayData';

const INTERRUPTED_AFTER_MS = 2500;
// After this long without a picture, the slides are more useful than a frozen frame.
const HIDDEN_AFTER_MS = 30_000;

export type Feed = Schemas['DisplayBroadcast'] & { stream: MediaStream; isInterrupted: boolean };

type Signal = 'none' | 'playing' | 'interrupted';

async function exchangeSdp(sessionId: string, sdp: string): Promise<string> {
  const path = `/live-sessions/${sessionId}/whep`;
  const answer = await requestJson<Schemas['SessionDescription']>('POST', path, { sdp });
  return answer.sdp;
}

/**
 * Returns the broadcast while it has a picture. With isEnabled false, as during a prayer, the TV
 * disconnects, which is how the phone learns that the screen is not showing it.
 */
export function useLiveFeed(isEnabled: boolean): Feed | undefined {
  const broadcast = useDisplayData('/display/live', ['LiveSession'])?.broadcast;
  const sessionId = isEnabled ? broadcast?.id : undefined;
  const isSoundEnabled = useTv()?.liveSoundEnabled ?? false;
  const [stream, setStream] = useState<MediaStream>();
  const [signal, setSignal] = useState<Signal>('none');

  useEffect(() => {
    if (!sessionId) return undefined;
    let newestStream: MediaStream | undefined;
    let timers: number[] = [];
    const stopViewing = startViewing({
      createPeer: () => new RTCPeerConnection(),
      // The browser delays video to match audio, which a muted TV need not wait for.
      kinds: isSoundEnabled ? ['video', 'audio'] : ['video'],
      exchangeSdp: (sdp) => exchangeSdp(sessionId, sdp),
      onStream: (receivedStream) => (newestStream = receivedStream),
      onFrames() {
        setStream(newestStream);
        setSignal('playing');
        timers.forEach(clearTimeout);
        timers = [
          window.setTimeout(() => setSignal('interrupted'), INTERRUPTED_AFTER_MS),
          window.setTimeout(() => setSignal('none'), HIDDEN_AFTER_MS),
        ];
      },
    });
    return () => {
      stopViewing();
      timers.forEach(clearTimeout);
      setSignal('none');
    };
  }, [sessionId, isSoundEnabled]);

  if (!sessionId || !broadcast || !stream || signal === 'none') return undefined;
  return { ...broadcast, stream, isInterrupted: signal === 'interrupted' };
}

/** The phone's WebRTC connections: sending to the box, and watching what it broadcasts. */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type ConnectionQuality, startPublishing } from '@core/live/publisher';
import { startViewing } from '@core/live/viewer';

import { api } from '@/lib/api';
import { getServices } from '@/services';

import type { Capture } from './useCapture';

async function exchangeSdp(id: string, protocol: 'whip' | 'whep', sdp: string): Promise<string> {
  return (await api.post(`/live-sessions/{id}/${protocol}`, { path: { id }, body: { sdp } })).sdp;
}

/** Sends capture to the session while sessionId is set. */
export function usePublisher(sessionId: string | undefined, { stream, reopen }: Capture) {
  const [quality, setQuality] = useState<ConnectionQuality>('disconnected');
  useEffect(() => {
    if (!sessionId || !stream) return undefined;
    const { webRtc } = getServices();
    const stopPublishing = startPublishing({
      createPeer: webRtc.createPeer,
      videoCodecs: webRtc.getVideoCodecs(),
      stream,
      exchangeSdp: (sdp) => exchangeSdp(sessionId, 'whip', sdp),
      onQuality: setQuality,
      // A call or another app took the camera, which only an app in front can take back.
      onCameraStall: () => AppState.currentState === 'active' && reopen(),
    });
    return () => {
      stopPublishing();
      setQuality('disconnected');
    };
  }, [sessionId, stream, reopen]);
  return quality;
}

/** Returns the session's picture, without sound, while sessionId is set. */
export function useProgramStream(sessionId: string | undefined): MediaStream | undefined {
  const [stream, setStream] = useState<MediaStream>();
  useEffect(() => {
    if (!sessionId) return undefined;
    const stopViewing = startViewing({
      createPeer: getServices().webRtc.createPeer,
      kinds: ['video'],
      exchangeSdp: (sdp) => exchangeSdp(sessionId, 'whep', sdp),
      onStream: setStream,
    });
    return () => {
      stopViewing();
      setStream(undefined);
    };
  }, [sessionId]);
  return stream;
}

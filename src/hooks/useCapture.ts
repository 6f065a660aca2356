import { useCallback, useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/services';
import type { CaptureDevice } from '@/services/broadcast';
import { useLiveSetup } from '@/stores/live-setup';

const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
// Voice-call processing treats a distant speaker and a hall's echo as noise.
const AUDIO_CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

type CaptureState =
  | { status: 'closed' | 'denied' | 'failed'; stream?: undefined }
  | { status: 'open'; stream: MediaStream };

export type Capture = CaptureState & {
  isMuted: boolean;
  toggleMute: () => void;
  reopen: () => void;
};

function setTracksEnabled(tracks: MediaStreamTrack[], isEnabled: boolean): void {
  for (const track of tracks) track.enabled = isEnabled;
}

/** Holds the phone's microphone, and its camera if hasVideo is set, while isEnabled is set. */
export function useCapture(isEnabled: boolean, hasVideo: boolean): Capture {
  const [state, setState] = useState<CaptureState>({ status: 'closed' });
  const [isMuted, setIsMuted] = useState(false);
  const [attemptCount, reopen] = useReducer((count: number) => count + 1, 0);
  const promptedDevices = useRef(new Set<CaptureDevice>());
  const { stream, status } = state;

  // On Android a prompt itself resumes the app, so prompting on each resume would never end.
  const ensurePermission = useCallback(async (device: CaptureDevice) => {
    const { webRtc } = getServices();
    if (promptedDevices.current.has(device)) return webRtc.hasPermission(device);
    promptedDevices.current.add(device);
    return webRtc.requestPermission(device);
  }, []);
  const applyMute = useEffectEvent((opened: MediaStream) =>
    setTracksEnabled(opened.getAudioTracks(), !isMuted),
  );

  useEffect(() => {
    if (!isEnabled) return undefined;
    const { webRtc } = getServices();
    let isCurrent = true;
    let openedStream: MediaStream | undefined;

    async function openCapture(): Promise<CaptureState> {
      const hasCamera = !hasVideo || (await ensurePermission('camera'));
      if (!(await ensurePermission('microphone')) || !hasCamera) return { status: 'denied' };
      const { facingMode } = useLiveSetup.getState();
      const video = hasVideo && { ...VIDEO_CONSTRAINTS, facingMode };
      openedStream = await webRtc.openStream({ video, audio: AUDIO_CONSTRAINTS });
      applyMute(openedStream);
      if (!isCurrent) webRtc.closeStream(openedStream);
      return { status: 'open', stream: openedStream };
    }

    openCapture().then(
      (result) => isCurrent && setState(result),
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      if (openedStream) webRtc.closeStream(openedStream);
      setState({ status: 'closed' });
    };
  }, [isEnabled, hasVideo, attemptCount, ensurePermission]);

  // The user may have granted the permission in Settings, or closed the app that had the camera.
  useEffect(() => {
    if (status !== 'denied' && status !== 'failed') return undefined;
    const subscription = AppState.addEventListener(
      'change',
      (next) => next === 'active' && reopen(),
    );
    return () => subscription.remove();
  }, [status]);

  function toggleMute(): void {
    setTracksEnabled(stream?.getAudioTracks() ?? [], isMuted);
    setIsMuted(!isMuted);
  }

  return { ...state, isMuted, toggleMute, reopen };
}

/** Switches between the front and the back camera. The track, and so the broadcast, stays. */
export async function switchCamera(stream: MediaStream): Promise<void> {
  const facingMode = useLiveSetup.getState().facingMode === 'user' ? 'environment' : 'user';
  await stream.getVideoTracks()[0]?.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode });
  useLiveSetup.setState({ facingMode });
}

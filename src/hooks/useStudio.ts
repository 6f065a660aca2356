import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { findOpenSession, resolveSetup, usesPhone } from '@/lib/live';
import { getServices } from '@/services';
import { type BroadcastSetup, useLiveSetup } from '@/stores/live-setup';

import { useCapture } from './useCapture';
import { useConnectionStatus, useIsOnline } from './useConnection';
import { useLiveOverview } from './useLive';
import { useLiveSources } from './useLiveSources';
import { useProgramStream, usePublisher } from './useLiveStreams';
import { useAudioInput } from './useMicrophone';
import { useSession } from './useSession';

export type Studio = ReturnType<typeof useStudio>;

function useScreenControl(isInUse: boolean, hasCamera: boolean): void {
  const orientation = useLiveSetup((setup) => setup.orientation);
  const isLandscape = isInUse && hasCamera && orientation === 'landscape';
  useEffect(() => (isInUse ? getServices().keepScreenAwake() : undefined), [isInUse]);
  useEffect(() => {
    if (!isLandscape) return undefined;
    void getServices().lockOrientation('landscape');
    return () => void getServices().lockOrientation('portrait');
  }, [isLandscape]);
}

/** Everything that the Live tab shows, and the camera and connections behind it. */
export function useStudio() {
  const { deviceId } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isLocal = useConnectionStatus() === 'local';
  const overviewQuery = useLiveOverview();
  const overview = overviewQuery.data;
  const sources = useLiveSources().data;
  const storedSetup = useLiveSetup();

  const session = findOpenSession(overview);
  const setup: BroadcastSetup = session ?? resolveSetup(storedSetup, sources, overview);
  const isOwner = !session || session.deviceId === deviceId;
  const isSending = usesPhone(setup) && isOwner;
  const hasCamera = isSending && setup.cameraId === null;
  const runningId = session?.status === 'stopping' ? undefined : session?.id;
  const publishedId = isSending ? runningId : undefined;
  // A broadcast goes on while the user looks at another tab.
  const isInUse = isFocused || publishedId !== undefined;

  const capture = useCapture(isSending && isInUse, hasCamera);
  const quality = usePublisher(publishedId, capture);
  const isWatching = !hasCamera && isFocused && isLocal && session?.hasSignal;
  const programStream = useProgramStream(isWatching ? runningId : undefined);
  const audioInput = useAudioInput(isSending && isInUse);
  useScreenControl(isInUse, hasCamera);

  return {
    overviewQuery,
    overview,
    session,
    setup,
    sources: sources ?? [],
    isOnline,
    isLocal,
    isOwner,
    isSending,
    hasCamera,
    capture,
    quality,
    programStream,
    audioInput,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@core/api/types';

import type { Orientation } from '@/services/broadcast';

export type BroadcastSetup = Pick<
  Schemas['LiveSessionResponse'],
  'destinations' | 'privacy' | 'cameraId' | 'extraAudio' | 'audioSourceId' | 'extraAudioVolume'
>;

interface LiveSetup extends BroadcastSetup {
  orientation: Orientation;
  facingMode: 'environment' | 'user';
}

/** This phone's choices for the next broadcast. Most weeks they are the same. */
export const useLiveSetup = create<LiveSetup>()(
  persist(
    (): LiveSetup => ({
      destinations: ['screen', 'record'],
      privacy: 'unlisted',
      cameraId: null,
      extraAudio: 'none',
      audioSourceId: null,
      extraAudioVolume: 1,
      orientation: 'portrait',
      facingMode: 'environment',
    }),
    { name: 'live-setup', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

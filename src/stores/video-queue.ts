import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ErrorCode } from '@core/api/client';

export interface QueuedVideo {
  /** Also the id of the pending file, the media file and the video, so every step can repeat. */
  id: string;
  title: string;
  soundEnabled: boolean;
  active: boolean;
  sizeBytes: number;
  isFileUploaded: boolean;
  /** Set once the upload has failed. It then waits for the user's retry. */
  errorCode: ErrorCode | 'file_unreadable' | null;
}

export const useVideoQueue = create<{ videos: QueuedVideo[] }>()(
  persist(() => ({ videos: [] as QueuedVideo[] }), {
    name: 'video-queue',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Separate from the queue, so that progress causes no write to storage. */
export const useActiveUpload = create<{ id: string | null; fraction: number }>(() => ({
  id: null,
  fraction: 0,
}));

export function updateQueuedVideo(id: string, changes: Partial<QueuedVideo>): void {
  useVideoQueue.setState(({ videos }) => ({
    videos: videos.map((video) => (video.id === id ? { ...video, ...changes } : video)),
  }));
}

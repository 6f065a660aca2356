/** Uploads queued videos one at a time, and only on the site's Wi-Fi. */
import { randomUUID } from 'expo-crypto';

import { ApiError, hasErrorCode } from '@core/api/client';
import { invalidateEntities } from '@core/api/invalidation';

import { getServices } from '@/services';
import type { LocalFile } from '@/services/media';
import { useSessionStore } from '@/stores/session';
import {
  type QueuedVideo,
  updateQueuedVideo,
  useActiveUpload,
  useVideoQueue,
} from '@/stores/video-queue';

import { api } from './api';
import { queryClient } from './query-client';
import { watchSiteWifi } from './site-wifi';
import { uploadMedia } from './upload';

// A transfer can break a moment before the phone reports that Wi-Fi has dropped.
export const RETRY_DELAY_MS = 5_000;
export const MAX_ATTEMPT_COUNT = 3;

type VideoSettings = Pick<QueuedVideo, 'title' | 'soundEnabled' | 'active'>;

class MissingFileError extends Error {
  readonly code = 'file_unreadable';
}

export async function enqueueVideo(file: LocalFile, settings: VideoSettings): Promise<void> {
  const id = randomUUID();
  await getServices().pendingFiles.save(id, file);
  const video = {
    id,
    ...settings,
    sizeBytes: file.sizeBytes,
    isFileUploaded: false,
    errorCode: null,
  };
  useVideoQueue.setState(({ videos }) => ({ videos: [...videos, video] }));
}

export function retryQueuedVideo(id: string): void {
  updateQueuedVideo(id, { errorCode: null });
}

/** Also cancels the video's transfer. */
export async function removeQueuedVideo(id: string): Promise<void> {
  useVideoQueue.setState(({ videos }) => ({ videos: videos.filter((video) => video.id !== id) }));
  await getServices().pendingFiles.remove(id);
}

async function uploadVideoFile({ id, sizeBytes }: QueuedVideo, signal: AbortSignal): Promise<void> {
  const file = await getServices().pendingFiles.find(id);
  if (!file) throw new MissingFileError(`The pending file ${id} does not exist.`);
  // The box holds the original and the converted file until the conversion ends.
  const { availableBytes } = await api.get('/media-capacity');
  if (availableBytes < 2 * sizeBytes) {
    throw new ApiError('disk_full', `The box accepts only ${availableBytes} more bytes.`);
  }
  const onProgress = (fraction: number) => useActiveUpload.setState({ fraction });
  await uploadMedia(file, 'video', { id, signal, onProgress });
  updateQueuedVideo(id, { isFileUploaded: true });
}

async function publishVideo(video: QueuedVideo, signal: AbortSignal): Promise<void> {
  const { id, title, soundEnabled, active } = video;
  if (!video.isFileUploaded) await uploadVideoFile(video, signal);
  if (signal.aborted) return;
  await api.post('/videos', {
    body: { id, title, soundEnabled, active, source: 'upload', mediaKey: id },
  });
  await removeQueuedVideo(id);
  void invalidateEntities(queryClient, ['Video']);
}

function markFailed(id: string, error: unknown): void {
  updateQueuedVideo(id, {
    errorCode:
      error instanceof ApiError || error instanceof MissingFileError
        ? error.code
        : 'internal_error',
    // The box removes an upload that no video has referenced for a day.
    ...(hasErrorCode(error, 'media_missing') && { isFileUploaded: false }),
  });
}

/** Runs the queue until the returned function is called. */
export function startVideoQueue(): () => void {
  let isOnSiteWifi = false;
  let transfer: { id: string; controller: AbortController } | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failedAttemptCount = 0;

  async function attemptUpload(video: QueuedVideo): Promise<void> {
    const controller = new AbortController();
    transfer = { id: video.id, controller };
    useActiveUpload.setState({ id: video.id, fraction: 0 });
    try {
      await publishVideo(video, controller.signal);
      failedAttemptCount = 0;
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(video, error);
    }
    transfer = undefined;
    useActiveUpload.setState({ id: null });
    advanceQueue();
  }

  function handleFailure(video: QueuedVideo, error: unknown): void {
    if (hasErrorCode(error, 'unreachable') && ++failedAttemptCount < MAX_ATTEMPT_COUNT) {
      retryTimer = setTimeout(() => {
        retryTimer = undefined;
        advanceQueue();
      }, RETRY_DELAY_MS);
    } else {
      failedAttemptCount = 0;
      markFailed(video.id, error);
    }
  }

  function advanceQueue(): void {
    const { videos } = useVideoQueue.getState();
    if (transfer) {
      const isQueued = videos.some((video) => video.id === transfer?.id);
      if (!isOnSiteWifi || !isQueued) transfer.controller.abort();
      return;
    }
    const nextVideo = videos.find((video) => video.errorCode === null);
    if (nextVideo && isOnSiteWifi && !retryTimer) void attemptUpload(nextVideo);
  }

  const subscriptions = [
    useVideoQueue.subscribe(advanceQueue),
    watchSiteWifi((isOnWifi) => {
      isOnSiteWifi = isOnWifi;
      if (!isOnWifi) failedAttemptCount = 0;
      advanceQueue();
    }),
    // No file that was pending for one site may stay on the phone or reach the next site.
    useSessionStore.subscribe(({ enrollment }) => {
      if (enrollment) return;
      useVideoQueue.setState({ videos: [] });
      void getServices().pendingFiles.removeAll();
    }),
  ];
  void useVideoQueue.persist.rehydrate();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    isOnSiteWifi = false;
    clearTimeout(retryTimer);
    transfer?.controller.abort();
  };
}

import { useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '@core/time/site-time';

import { buildPlaylist } from './playlist';
import type { Turn } from './turn';
import type { Slide } from './types';

const DEFAULT_DURATION_MS = 12 * SECOND_MS;
const RETRY_DELAY_MS = 10 * MINUTE_MS;

interface Position {
  key?: string;
  /** Where to continue if the slide with key leaves the playlist. */
  playlistIndex: number;
  cycleIndex: number;
  turnIndex: number;
}

/** Returns the slide to show. A new or edited urgent slide interrupts the rotation. */
export function useRotation(slides: Slide[], fallback: Slide, now: number): [Slide, Turn] {
  // Rotation restarts after each prayer. Starting at cycle 0 would starve the end of a long group.
  const [position, setPosition] = useState<Position>({
    playlistIndex: 0,
    cycleIndex: Math.floor(now / MINUTE_MS),
    turnIndex: 0,
  });
  const [seenUrgentKeys, setSeenUrgentKeys] = useState<string[]>([]);
  const [retryTimes, setRetryTimes] = useState<Record<string, number>>({});

  const availableSlides = slides.filter(({ key }) => now >= (retryTimes[key] ?? 0));
  const playlist = buildPlaylist(availableSlides, position.cycleIndex, fallback);
  const urgentKeys = slides.filter((slide) => slide.isUrgent).map((slide) => slide.key);
  const unseenUrgentKey = urgentKeys.find((key) => !seenUrgentKeys.includes(key));
  if (unseenUrgentKey) {
    setSeenUrgentKeys(urgentKeys);
    setPosition({ ...position, key: unseenUrgentKey, playlistIndex: 0 });
  }

  const foundIndex = playlist.findIndex(({ key }) => key === (unseenUrgentKey ?? position.key));
  const index = foundIndex >= 0 ? foundIndex : position.playlistIndex % playlist.length;
  const slide = playlist[index]!;

  function finish(): void {
    const playlistIndex = (index + 1) % playlist.length;
    const cycleIndex = position.cycleIndex + (playlistIndex === 0 ? 1 : 0);
    const key = buildPlaylist(availableSlides, cycleIndex, fallback)[playlistIndex]?.key;
    setPosition({ key, playlistIndex, cycleIndex, turnIndex: position.turnIndex + 1 });
  }

  function fail(): void {
    setRetryTimes({ ...retryTimes, [slide.key]: now + RETRY_DELAY_MS });
    finish();
  }

  const durationMs = slide.durationMs ?? DEFAULT_DURATION_MS;
  return [slide, { index: position.turnIndex, durationMs, finish, fail }];
}

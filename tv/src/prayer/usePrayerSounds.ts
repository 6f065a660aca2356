import { useEffect, useRef } from 'react';

import { findDueAlarm } from '@core/prayer/alarms';
import { BUILT_IN_SOUNDS, isBuiltInSound } from '@core/prayer/sounds';
import type { PrayerSchedule } from '@core/prayer/types';
import { MINUTE_MS } from '@core/time/site-time';

import { getMediaUrl } from '../api/media';
import { useTv } from '../hooks/display-queries';
import type { TvPrayerState } from './usePrayerState';

/** A smaller step backwards is a clock correction, after which an alarm must not repeat. */
const MAX_CLOCK_CORRECTION_MS = MINUTE_MS;

function getSoundUrl({ sounds }: PrayerSchedule, soundId: string): string {
  if (isBuiltInSound(soundId)) return BUILT_IN_SOUNDS[soundId];
  const sound = sounds.find(({ id }) => id === soundId);
  return sound ? getMediaUrl(sound.mediaKey) : BUILT_IN_SOUNDS.chime;
}

async function playSound(player: HTMLAudioElement, url: string): Promise<void> {
  player.src = url;
  try {
    await player.play();
  } catch (error) {
    console.warn(`Playing ${url} failed.`, error);
    // An uploaded sound is unavailable while the server is down.
    const isUnavailable = error instanceof DOMException && error.name === 'NotSupportedError';
    if (isUnavailable && url !== BUILT_IN_SOUNDS.chime) {
      await playSound(player, BUILT_IN_SOUNDS.chime);
    }
  }
}

/** Plays each alarm as its time passes. An alarm from before the page loaded stays silent. */
export function usePrayerSounds(state: TvPrayerState, now: number): void {
  const isSoundEnabled = useTv()?.soundEnabled;
  const checkedUntil = useRef(now);
  const player = useRef<HTMLAudioElement>(null);
  const schedule = isSoundEnabled && state.isClockTrusted ? state.schedule : undefined;

  useEffect(() => {
    const previousNow = checkedUntil.current;
    if (now < previousNow && previousNow - now < MAX_CLOCK_CORRECTION_MS) return;
    checkedUntil.current = now;
    const alarm = schedule && findDueAlarm(schedule, previousNow, now);
    if (!schedule || !alarm) return;
    player.current ??= new Audio();
    void playSound(player.current, getSoundUrl(schedule, alarm.soundId));
  }, [schedule, now]);
}

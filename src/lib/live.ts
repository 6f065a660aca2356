/** The rules behind the Live tab. */
import { ApiError } from '@core/api/client';
import type { Schemas } from '@core/api/types';

import type { BroadcastSetup } from '@/stores/live-setup';

import { describeError, translate } from './i18n';
import type { Translate } from './translator';

export type LiveSession = Schemas['LiveSessionResponse'];
export type LiveOverview = Schemas['LiveOverview'];
export type LiveSource = Schemas['LiveSourceResponse'];
export type Destination = Schemas['Destination'];
export type ChipState = Schemas['DestinationState'] | 'ready' | 'notConnected' | 'unknown';

export const DESTINATIONS = ['screen', 'platform', 'record'] as const satisfies Destination[];
export const PRIVACIES = ['unlisted', 'public', 'private'] as const satisfies Schemas['Privacy'][];
export const SOURCE_KINDS = ['camera', 'audio'] as const satisfies Schemas['SourceKind'][];

/** Returns the session that is starting, live or stopping. */
export function findOpenSession(overview: LiveOverview | undefined): LiveSession | undefined {
  return overview?.session && overview.session.endedAt === null ? overview.session : undefined;
}

export function usesPhone({ cameraId, extraAudio }: BroadcastSetup): boolean {
  return cameraId === null || extraAudio === 'phone';
}

/** Drops the stored choices that no longer apply, such as a camera that was deleted. */
export function resolveSetup(
  stored: BroadcastSetup,
  sources: LiveSource[] | undefined,
  overview: LiveOverview | undefined,
): BroadcastSetup {
  const findId = (id: string | null) =>
    !sources || sources.some((source) => source.id === id) ? id : null;
  const cameraId = findId(stored.cameraId);
  const audioSourceId = stored.extraAudio === 'stream' ? findId(stored.audioSourceId) : null;
  const hasExtraAudio = (stored.extraAudio === 'phone' ? cameraId : audioSourceId) !== null;
  return {
    destinations: stored.destinations.filter(
      (destination) => destination !== 'platform' || overview?.channel.isConnected,
    ),
    privacy: stored.privacy,
    cameraId,
    extraAudio: hasExtraAudio ? stored.extraAudio : 'none',
    audioSourceId,
    extraAudioVolume: stored.extraAudioVolume,
  };
}

export function getChipState(
  destination: Destination,
  destinations: Destination[],
  overview: LiveOverview | undefined,
): ChipState {
  if (!overview) return 'unknown';
  const sessionState = findOpenSession(overview)?.[`${destination}State`];
  const isConnected = overview.channel.isConnected || sessionState === 'active';
  if (destination === 'platform' && !isConnected) return 'notConnected';
  if (!destinations.includes(destination)) return 'off';
  // The box reports off until it has acted on a destination that was just added.
  if (sessionState) return sessionState === 'off' ? 'waiting' : sessionState;
  return destination === 'record' && overview.recordingSecondsLeft === 0 ? 'failed' : 'ready';
}

export function toggleDestination(destinations: Destination[], toggled: Destination) {
  return DESTINATIONS.filter((name) => destinations.includes(name) !== (name === toggled));
}

export function listPrivacyChoices(t: Translate) {
  return PRIVACIES.map((value) => ({
    value,
    label: t(`live.values.${value}`),
    description: t(`live.privacyHints.${value}`),
  }));
}

export function getShareText({ title, speakerName }: Schemas['LiveSummary'], site: string): string {
  return [translate('live.share.text', { site }), title, speakerName].filter(Boolean).join('\n');
}

/** The link is added after editing, so that it cannot be deleted by accident. */
export function appendLink(text: string, url: string | null): string {
  return [text.trim(), url].filter(Boolean).join('\n\n');
}

/** Like describeError, but names the cause that a camera or YouTube gave. */
export function describeLiveError(error: unknown): string {
  if (error instanceof ApiError && error.code === 'source_failed') {
    return translate(`live.sources.failures.${error.details.failure as Schemas['SourceFailure']}`);
  }
  if (error instanceof ApiError && error.code === 'platform_failed') {
    const failure = error.details.failure as Schemas['PlatformFailure'];
    return translate(`live.channel.failures.${failure}`);
  }
  return describeError(error);
}

/** Rounds down to whole hours from two hours up, and to minutes below. */
export function formatTimeLeft(seconds: number): string {
  const minuteCount = Math.floor(seconds / 60);
  return minuteCount >= 120
    ? translate('live.hours', { count: Math.floor(minuteCount / 60) })
    : translate('live.minutes', { count: minuteCount });
}

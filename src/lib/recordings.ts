import type { Schemas } from '@core/api/types';

import type { Translate } from './translator';

export type ClipRange = Pick<Schemas['RecordingClipCreate'], 'clipStart' | 'clipEnd'>;
export type ClipEdge = keyof ClipRange;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Moves one edge. If it passes the other, that one moves too and the clip keeps its length. */
export function moveClipEdge(
  { clipStart, clipEnd }: ClipRange,
  edge: ClipEdge,
  positionSec: number,
  durationSec: number,
): ClipRange {
  const length = clipEnd - clipStart;
  if (edge === 'clipStart') {
    const start = clamp(Math.round(positionSec), 0, durationSec - 1);
    const end = start < clipEnd ? clipEnd : Math.min(start + length, durationSec);
    return { clipStart: start, clipEnd: end };
  }
  const end = clamp(Math.round(positionSec), 1, durationSec);
  return { clipStart: end > clipStart ? clipStart : Math.max(end - length, 0), clipEnd: end };
}

/** Returns '' for a finished recording that nobody has asked to upload. */
export function describeRecordingState(recording: Schemas['RecordingResponse'], t: Translate) {
  const { status, uploadStatus, uploadedBytes, sizeBytes } = recording;
  if (status !== 'ready') return t(`live.recordings.status.${status}`);
  if (uploadStatus === 'none') return '';
  if (recording.isWaitingForWifi) return t('live.uploads.status.waitingForWifi');
  const percent = Math.floor((100 * uploadedBytes) / sizeBytes);
  return t(`live.uploads.status.${uploadStatus}`, { percent });
}

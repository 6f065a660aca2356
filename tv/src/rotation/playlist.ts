import type { Schemas } from '@core/api/types';
import { SECOND_MS } from '@core/time/site-time';

import type { Slide, SlideKind } from './types';

/** Urgent slides lead, whatever the settings say. Then come seasonal ones and the enabled kinds. */
export function orderSlides(
  slidesByKind: Record<SlideKind, Slide[]>,
  settings: Schemas['DisplaySettingsResponse']['slides'],
  seasonalSlides: Slide[] = [],
): Slide[] {
  const slides = settings.flatMap(({ kind, enabled, durationSec }) =>
    slidesByKind[kind]
      .filter((slide) => enabled || slide.isUrgent)
      .map((slide) => ({ durationMs: durationSec * SECOND_MS, ...slide })),
  );
  return [
    ...slides.filter(({ isUrgent }) => isUrgent),
    ...seasonalSlides,
    ...slides.filter(({ isUrgent }) => !isUrgent),
  ];
}

/** Returns the slides of one cycle. It always has one that leaves the prayer times visible. */
export function buildPlaylist(slides: Slide[], cycleIndex: number, fallback: Slide): Slide[] {
  const groups = Map.groupBy(slides, (slide) => slide.group ?? slide.key);
  const playlist = [...groups.values()].map((group) => group[cycleIndex % group.length]!);
  return playlist.some((slide) => !slide.coverage) ? playlist : [...playlist, fallback];
}

import { useEffect } from 'react';

import { getScheduleStatus } from '@core/time/schedule';
import { SECOND_MS } from '@core/time/site-time';

import { getMediaUrl, getThumbnailUrl } from '../../api/media';
import { useBoardState } from '../../board/board-state';
import { useDisplayData } from '../../hooks/useDisplayData';
import { useFixedDuration, useTurn } from '../../rotation/turn';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import styles from '../parts/media.module.css';

function PosterSlide({ imageKey, title }: { imageKey: string; title: string }) {
  const { fail } = useTurn();
  useFixedDuration();
  return (
    <>
      <img className={styles.blurredFill} src={getThumbnailUrl(imageKey)} alt="" />
      <img className={styles.picture} src={getMediaUrl(imageKey)} alt={title} onError={fail} />
    </>
  );
}

export function usePosterSlides(): Slide[] {
  const { text } = useSite();
  const { now } = useBoardState();
  const posters = useDisplayData('/display/posters', ['Poster'])?.items;
  // A poster that is not in the HTTP cache would start as a black screen.
  useEffect(() => {
    for (const { imageKey } of posters ?? []) new Image().src = getMediaUrl(imageKey);
  }, [posters]);
  return (posters ?? [])
    .filter((poster) => getScheduleStatus(poster, now) === 'showing')
    .map((poster) => {
      const title = poster.title || text.poster;
      return {
        key: `${poster.id}:${poster.version}`,
        title,
        coverage: 'full',
        durationMs: poster.durationSec * SECOND_MS,
        content: <PosterSlide imageKey={poster.imageKey} title={title} />,
      };
    });
}

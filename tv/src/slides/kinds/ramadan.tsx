import { getDayEntries } from '@core/prayer/days';
import { formatHijriDate } from '@core/prayer/hijri';
import type { TimeEntry } from '@core/prayer/types';
import { SECOND_MS } from '@core/time/site-time';

import { useBoardState } from '../../board/board-state';
import { usePrayerName } from '../../board/usePrayerName';
import { TimeText } from '../../components/TimeText';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { PagedSlide } from '../parts/PagedSlide';
import { Text } from '../parts/Text';
import styles from './ramadan.module.css';

/** Formats a duration as 'HH:mm:ss', rounded up. */
function formatDuration(durationMs: number): string {
  return new Date(Math.ceil(durationMs / SECOND_MS) * SECOND_MS).toISOString().slice(11, 19);
}

function RamadanSlide({ boundary, title }: { boundary: TimeEntry; title: string }) {
  const { language, text, formatTime } = useSite();
  const { now, prayer } = useBoardState();
  const getName = usePrayerName();
  const { imsak, maghrib } = getDayEntries(prayer.schedule, boundary.date)!;
  const header = (
    <>
      <Text variant="eyebrow">
        {prayer.hijriDate && formatHijriDate(prayer.hijriDate, language)}
      </Text>
      <h1 className={styles.title}>{title}</h1>
    </>
  );
  return (
    <PagedSlide header={header}>
      <p className={styles.countdown}>
        <TimeText value={formatDuration(boundary.at - now)} />
      </p>
      <Text variant="badge">
        {`${getName('imsak')} ${formatTime(imsak.time)} · ${text.iftar} ${formatTime(maghrib.time)}`}
      </Text>
    </PagedSlide>
  );
}

/** The countdown to imsak or to berbuka. It has no setting, and shows only in Ramadan. */
export function useRamadanSlides(): Slide[] {
  const { text } = useSite();
  const boundary = useBoardState().prayer.fastBoundary;
  if (!boundary) return [];
  const title = boundary.key === 'imsak' ? text.imsakIn : text.iftarIn;
  const content = <RamadanSlide boundary={boundary} title={title} />;
  return [{ key: `ramadan:${boundary.key}`, title, content }];
}

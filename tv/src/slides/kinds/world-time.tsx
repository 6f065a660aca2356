import type { Schemas } from '@core/api/types';
import { formatDate, formatTimeOfDay } from '@core/time/format';
import { getSiteDate, getSiteTime } from '@core/time/site-time';

import { useBoardState } from '../../board/board-state';
import { TimeText } from '../../components/TimeText';
import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { ListHeading } from '../parts/ListHeading';
import { PagedSlide } from '../parts/PagedSlide';
import styles from './world-time.module.css';

type WorldClock = Schemas['WorldClockResponse'];

const DAYTIME_HOURS = { first: 6, last: 18 };

function Dial({ time }: { time: string }) {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const isDaytime = hour >= DAYTIME_HOURS.first && hour <= DAYTIME_HOURS.last;
  return (
    <svg className={styles.dial} viewBox="-50 -50 100 100" data-daytime={isDaytime} aria-hidden>
      <circle className={styles.face} r={48} />
      <circle className={styles.ticks} r={40} pathLength={12} />
      <path d="M0,4V-22" strokeWidth={5} transform={`rotate(${hour * 30 + minute / 2})`} />
      <path d="M0,5V-33" strokeWidth={3} transform={`rotate(${minute * 6})`} />
    </svg>
  );
}

function CityTime({ clock }: { clock: WorldClock }) {
  const { language, is24Hour, formatTime } = useSite();
  const { now } = useBoardState();
  const time = getSiteTime(now, clock.tz);
  const weekday = formatDate(getSiteDate(now, clock.tz), 'weekday', language);
  const dayPeriod = formatTimeOfDay(time, language).replace(/^\S+ /, '');
  return (
    <div className={styles.city}>
      <Dial time={time} />
      <TimeText value={formatTime(time)} />
      <b dir="auto">{clock.label}</b>
      <small>{is24Hour ? weekday : `${weekday} ${dayPeriod}`}</small>
    </div>
  );
}

export function useWorldTimeSlides(): Slide[] {
  const { text } = useSite();
  const clocks = useDisplayData('/display/world-clocks', ['WorldClock'])?.items ?? [];
  if (clocks.length === 0) return [];
  const content = (
    <PagedSlide
      header={<ListHeading title={text.worldTime} />}
      contentKey={clocks.map(({ label }) => label).join()}
    >
      <div className={styles.cities}>
        {clocks.map((clock) => (
          <CityTime key={clock.id} clock={clock} />
        ))}
      </div>
    </PagedSlide>
  );
  return [{ key: 'worldTime', title: text.worldTime, content }];
}

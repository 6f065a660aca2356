import { DAYS_PER_WEEK } from '@core/schedule/calendar';
import { getSessionTitle, SESSION_STATUS_LABELS } from '@core/schedule/labels';
import { getSessionInterval, listRemainingSessions } from '@core/schedule/session-time';
import { KULIAH_ENTITIES, type KuliahSession, type KuliahSuspension } from '@core/schedule/types';
import { addDays, getSiteTime } from '@core/time/site-time';

import { getThumbnailUrl } from '../../api/media';
import { useBoardState } from '../../board/board-state';
import { usePrayerName } from '../../board/usePrayerName';
import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { HeroSlide } from '../parts/HeroSlide';
import { TableSlide } from '../parts/TableSlide';
import { Text } from '../parts/Text';
import { useDateText } from '../useDateText';
import styles from './kuliah.module.css';

const EVENING_START_TIME = '19:00';

function SessionSlide({ session, title }: { session: KuliahSession; title: string }) {
  const { language, timeZone, text } = useSite();
  const { today, prayer } = useBoardState();
  const { formatStart } = useDateText();
  const { speaker, kitab, status, afterPrayer, startTime } = session;
  const { startAt } = getSessionInterval(session, prayer.schedule);
  const isEvening =
    afterPrayer === 'maghrib' || getSiteTime(startAt, timeZone) >= EVENING_START_TIME;
  const todayLabel = isEvening ? text.kuliahTonight : text.kuliahToday;
  return (
    <HeroSlide
      eyebrow={session.date === today ? todayLabel : text.kuliahTomorrow}
      title={title}
      contentKey={`${speaker?.version} ${kitab?.version}`}
    >
      <div className={styles.speaker} data-has-photo={Boolean(speaker?.photoKey)}>
        {speaker?.photoKey && <img src={getThumbnailUrl(speaker.photoKey)} alt="" />}
        <div>
          <Text variant="lead">{speaker?.name}</Text>
          <Text variant="detail">{kitab?.title === title ? kitab.author : kitab?.title}</Text>
        </div>
      </div>
      {status === 'scheduled' ? (
        <Text variant="badge">{formatStart(afterPrayer, startTime)}</Text>
      ) : (
        <Text variant="alertBadge">{SESSION_STATUS_LABELS[language][status]}</Text>
      )}
    </HeroSlide>
  );
}

function WeekSlide({ sessions }: { sessions: KuliahSession[] }) {
  const { language, text } = useSite();
  const { today, prayer } = useBoardState();
  const { formatDay, formatRange, formatStart } = useDateText();
  const getPrayerName = usePrayerName();
  const columns = [
    { label: text.day, detailLabel: text.time },
    { label: text.speaker, detailLabel: text.topic },
  ];
  const rows = sessions.map((session) => {
    const { date, afterPrayer, startTime, speaker, status } = session;
    const title = getSessionTitle(session, language, prayer.schedule.isInternational);
    const start = afterPrayer ? getPrayerName(afterPrayer) : formatStart(null, startTime);
    const alert = status === 'scheduled' ? undefined : SESSION_STATUS_LABELS[language][status];
    return {
      isCurrent: date === today,
      cells: [
        { text: formatDay(date, 'weekday'), detail: start },
        { text: speaker?.name ?? title, detail: speaker ? title : undefined, alert },
      ],
    };
  });
  const range = formatRange(today, addDays(today, DAYS_PER_WEEK - 1));
  return <TableSlide title={text.kuliahWeek} subtitle={range} table={{ columns, rows }} />;
}

function SuspensionSlide({ suspension }: { suspension: KuliahSuspension }) {
  const { text } = useSite();
  const { formatRange } = useDateText();
  return (
    <HeroSlide eyebrow={text.notice} title={text.kuliahSuspended}>
      <Text variant="body">{suspension.reason}</Text>
      <Text variant="badge">{formatRange(suspension.startDate, suspension.endDate)}</Text>
    </HeroSlide>
  );
}

export function useKuliahSlides(): { kuliahToday: Slide[]; kuliahWeek: Slide[] } {
  const { language, text } = useSite();
  const { now, today, prayer } = useBoardState();
  const kuliah = useDisplayData('/display/kuliah', KULIAH_ENTITIES);
  const tomorrow = addDays(today, 1);
  const lastDate = addDays(today, DAYS_PER_WEEK - 1);
  const sessions = listRemainingSessions(
    kuliah?.sessions.filter(({ date }) => date <= lastDate) ?? [],
    prayer.schedule,
    now,
  );

  // The evening is the last chance to announce a session after the next Subuh.
  const isFeatured = ({ date, afterPrayer }: KuliahSession) =>
    date === today || (date === tomorrow && afterPrayer === 'subuh');
  const kuliahToday = sessions.filter(isFeatured).map((session) => {
    const title = getSessionTitle(session, language, prayer.schedule.isInternational);
    const content = <SessionSlide session={session} title={title} />;
    return { key: `${session.id}:${session.version}`, title, content };
  });

  const kuliahWeek = (kuliah?.suspensions ?? [])
    .filter(({ startDate, endDate }) => startDate <= lastDate && endDate >= today)
    .map((suspension) => ({
      key: `${suspension.id}:${suspension.version}`,
      title: text.kuliahSuspended,
      content: <SuspensionSlide suspension={suspension} />,
    }));
  if (sessions.length > 0) {
    const content = <WeekSlide sessions={sessions} />;
    kuliahWeek.unshift({ key: 'kuliahWeek', title: text.kuliahWeek, content });
  }
  return { kuliahToday, kuliahWeek };
}

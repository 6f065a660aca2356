import { findNextSession } from '@core/schedule/session-time';
import { formatDaysRemaining } from '@core/schedule/labels';
import { formatDate } from '@core/time/format';
import { countDaysBetween } from '@core/time/site-time';

import { Tile } from '@/components/ui/Tile';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useWeekSessions } from '@/hooks/useKuliah';
import { useNow } from '@/hooks/useNow';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

/** Home's tile: the day and the start of the next kuliah within a week. */
export function KuliahTile() {
  const { t, language } = useTranslation();
  const { formatStart } = useActivityLabels();
  const now = useNow();
  const today = useToday();
  const sessions = useWeekSessions().data;
  const schedule = usePrayerSchedule().data;
  const tile = { href: '/kuliah', icon: 'book', tone: 'accent', label: t('kuliah.title') } as const;

  if (!sessions || !schedule) return <Tile {...tile} />;
  const session = findNextSession(sessions, schedule, now);
  if (!session) return <Tile {...tile} caption={t('kuliah.noneThisWeek')} />;
  const dayCount = countDaysBetween(today, session.date);
  return (
    <Tile
      {...tile}
      value={
        dayCount <= 1
          ? formatDaysRemaining(dayCount, language)
          : formatDate(session.date, 'weekday', language)
      }
      caption={formatStart(session.afterPrayer, session.startTime)}
    />
  );
}

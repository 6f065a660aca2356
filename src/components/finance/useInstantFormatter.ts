import { formatDate, formatTimeOfDay } from '@core/time/format';
import { getSiteDate, getSiteTime } from '@core/time/site-time';

import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

/** Returns a formatter for an audit trail, which always states the year and the time. */
export function useInstantFormatter(): (instant: string) => string {
  const { language } = useTranslation();
  const { timeZone } = useSession().box;
  return (instant) => {
    const date = formatDate(getSiteDate(instant, timeZone), 'dayMonthYear', language);
    return `${date} · ${formatTimeOfDay(getSiteTime(instant, timeZone), language)}`;
  };
}

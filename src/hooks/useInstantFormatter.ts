import { type DateStyle, formatDate, formatTimeOfDay } from '@core/time/format';
import { getSiteDate, getSiteTime, type Instant } from '@core/time/site-time';

import { useSession } from './useSession';
import { useTranslation } from './useTranslation';

/** Returns a formatter that always states the date, the year and the time, as for an audit trail. */
export function useInstantFormatter(style: DateStyle = 'dayMonthYear') {
  const { language } = useTranslation();
  const { timeZone } = useSession().box;
  return (instant: Instant): string => {
    const date = formatDate(getSiteDate(instant, timeZone), style, language);
    return `${date} · ${formatTimeOfDay(getSiteTime(instant, timeZone), language)}`;
  };
}

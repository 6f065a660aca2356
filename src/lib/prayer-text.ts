import type { Language } from '@core/api/types';
import { joinWithCommas } from '@core/text/list';
import { formatDate } from '@core/time/format';

const MAX_LISTED_DATE_COUNT = 10;

export function formatDateList(dates: string[], language: Language): string {
  const texts = dates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map((date) => formatDate(date, 'dayMonth', language));
  if (dates.length > texts.length) texts.push('…');
  return joinWithCommas(texts, language);
}

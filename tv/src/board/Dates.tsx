import { memo } from 'react';

import { formatHijriDate } from '@core/prayer/hijri';
import { formatDate } from '@core/time/format';

import { FittedBox } from '../components/FittedBox';
import { useSite } from '../site';
import { useBoardState } from './board-state';
import styles from './Header.module.css';

/** The Gregorian and Hijri dates, on two lines or on one. */
export const Dates = memo(function Dates({ isInline = false }: { isInline?: boolean }) {
  const { language } = useSite();
  const { today, prayer } = useBoardState();
  const date = formatDate(today, 'full', language);
  const hijriDate = prayer.hijriDate && formatHijriDate(prayer.hijriDate, language);
  return (
    <FittedBox
      className={isInline ? styles.inlineDates : styles.dates}
      contentKey={`${date} ${hijriDate}`}
    >
      <p>{date}</p>
      {hijriDate && <p>{hijriDate}</p>}
    </FittedBox>
  );
});

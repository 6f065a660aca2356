import { StyleSheet } from 'react-native';

import { isFriday } from '@core/prayer/days';
import { parseHijriDate, RAMADAN } from '@core/prayer/hijri';
import type { PrayerDay, TimeKey } from '@core/prayer/types';
import { getDayOfMonth } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';

// Seven columns leave no room for larger text. The sheet that a row opens scales fully.
const FITTED_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  isCentered: true,
  maxFontSizeMultiplier: 1.1,
} as const;

/** Imsak takes the place of syuruk in a month with days of Ramadan. */
export function selectColumns(days: PrayerDay[]): TimeKey[] {
  const hasFast = days.some(
    ({ hijriDate }) => hijriDate && parseHijriDate(hijriDate).month === RAMADAN,
  );
  const morningKeys: TimeKey[] = hasFast ? ['imsak', 'subuh'] : ['subuh', 'syuruk'];
  return [...morningKeys, 'zohor', 'asar', 'maghrib', 'isyak'];
}

/** Arabic has no short names for days and months, but its prayer names need less width. */
function useColumnStyles() {
  return useTranslation().language === 'ar' ? arabicColumnStyles : columnStyles;
}

export function TableHeader({ columns }: { columns: TimeKey[] }) {
  const { date, name } = useColumnStyles();
  const { getName } = usePrayerFormat();
  return (
    <Row aria-hidden style={[styles.row, styles.header]}>
      <Column style={date} />
      {columns.map((key) => (
        <Text
          key={key}
          variant="caption"
          color="textSecondary"
          {...FITTED_TEXT}
          maxFontSizeMultiplier={1}
          style={[styles.name, name]}
        >
          {getName(key)}
        </Text>
      ))}
    </Row>
  );
}

interface TableRowProps {
  day: PrayerDay;
  columns: TimeKey[];
  /** The second line of the date cell. */
  caption: 'shortWeekday' | 'shortMonth';
  isToday?: boolean;
}

export function TableRow({ day, columns, caption, isToday }: TableRowProps) {
  const { language } = useTranslation();
  const { getName, formatTime, formatSpokenTime } = usePrayerFormat();
  const colors = useColors();
  const marksFriday = caption === 'shortWeekday' && isFriday(day.date);
  const idleColor = marksFriday ? colors.primaryContainer : undefined;
  const label = [
    formatDate(day.date, 'weekdayDayMonth', language),
    ...columns.map((key) => `${getName(key)} ${formatSpokenTime(day[key])}`),
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={label.join(', ')}
      style={[styles.row, { backgroundColor: isToday ? colors.accentContainer : idleColor }]}
    >
      <Column style={useColumnStyles().date}>
        <Text variant="numeralSmall" {...FITTED_TEXT}>
          {getDayOfMonth(day.date)}
        </Text>
        <Text variant="caption" color="textSecondary" {...FITTED_TEXT}>
          {formatDate(day.date, caption, language)}
        </Text>
      </Column>
      {columns.map((key) => (
        <Text
          key={key}
          variant={isToday ? 'label' : 'subhead'}
          {...FITTED_TEXT}
          style={styles.time}
        >
          {formatTime(day[key])}
        </Text>
      ))}
    </Row>
  );
}

const columnStyles = StyleSheet.create({ date: { width: 44 }, name: { letterSpacing: -0.4 } });
const arabicColumnStyles = StyleSheet.create({ date: { width: 52 }, name: { letterSpacing: 0 } });
const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: 0, paddingVertical: spacing.xs, paddingHorizontal: 2 },
  header: { minHeight: 36 },
  name: { flex: 1, fontSize: 12 },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});

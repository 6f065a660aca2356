import { StyleSheet } from 'react-native';

import { type PrayerEntry, PRAYERS, type DayEntries, type TimeKey } from '@core/prayer/types';
import { formatDaysRemaining } from '@core/schedule/labels';

import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';

const SECONDARY_KEYS = ['imsak', 'syuruk', 'isyraq', 'dhuha'] as const;

interface PrayerRowProps {
  prayer: PrayerEntry;
  isNext: boolean;
  /** After Isyak, the table shows tomorrow's Subuh among today's times. */
  isTomorrow: boolean;
}

function PrayerRow({ prayer, isNext, isTomorrow }: PrayerRowProps) {
  const { t, language } = useTranslation();
  const { getName, formatTime, formatSpokenTime } = usePrayerFormat();
  const { accentContainer } = useColors();
  const dayName = isTomorrow && formatDaysRemaining(1, language);
  const label = [
    dayName,
    `${getName(prayer.label)} ${formatSpokenTime(prayer.time)}`,
    prayer.iqamah && `${t('prayer.iqamah')} ${formatSpokenTime(prayer.iqamah.time)}`,
    isNext && t('prayer.next'),
  ];
  return (
    <Row
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isNext && { backgroundColor: accentContainer }]}
    >
      <Column style={styles.name}>
        <Text variant={isNext ? 'headline' : 'body'}>{getName(prayer.label)}</Text>
        {dayName && (
          <Text variant="caption" color="accentText">
            {dayName}
          </Text>
        )}
      </Column>
      <Text variant="numeral" isCentered style={styles.cell}>
        {formatTime(prayer.time)}
      </Text>
      <Text
        variant={prayer.iqamah ? 'numeralSmall' : 'subhead'}
        color={isNext ? 'accentText' : 'textSecondary'}
        isCentered
        style={styles.cell}
      >
        {prayer.iqamah ? formatTime(prayer.iqamah.time) : t('prayer.khutbah')}
      </Text>
    </Row>
  );
}

interface DayTimetableProps {
  times: DayEntries;
  title?: string;
  hint?: string;
  nextKey?: TimeKey;
}

export function DayTimetable({ times, title, hint, nextKey }: DayTimetableProps) {
  const { t } = useTranslation();
  const { getName, formatTime } = usePrayerFormat();
  return (
    <Section title={title} hint={hint}>
      <Row aria-hidden style={styles.header}>
        <Column style={styles.name} />
        {[t('prayer.azan'), t('prayer.iqamah')].map((label) => (
          <Text key={label} variant="caption" color="textSecondary" isCentered style={styles.cell}>
            {label}
          </Text>
        ))}
      </Row>
      {PRAYERS.map((key) => (
        <PrayerRow
          key={key}
          prayer={times[key]}
          isNext={key === nextKey}
          isTomorrow={times[key].date > times.zohor.date}
        />
      ))}
      <Row style={styles.row}>
        {SECONDARY_KEYS.map((key) => (
          <Column key={key} accessible grows align="center">
            <Text variant="caption" color="textSecondary">
              {getName(key)}
            </Text>
            <Text variant="numeralSmall">{formatTime(times[key].time)}</Text>
          </Column>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { minHeight: sizes.input, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  name: { flex: 1.2 },
  cell: { flex: 1 },
});

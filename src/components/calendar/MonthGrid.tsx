import { StyleSheet, View } from 'react-native';

import { formatHijriDate, parseHijriDate } from '@core/prayer/hijri';
import { getDayOfMonth, groupByDate, listMonthWeeks } from '@core/schedule/calendar';
import type { CalendarEntry } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

// Seven columns leave no room for larger text. The list below the grid scales fully.
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  date: string;
  hijriDate: string | undefined;
  entries: CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, hijriDate, entries, isToday, isSelected, onPress }: DayCellProps) {
  const { language } = useTranslation();
  const colors = useColors();
  const hijri = hijriDate ? parseHijriDate(hijriDate) : undefined;
  const isHoliday = entries.some(({ source }) => source === 'holiday');
  const hasEvent = entries.some(({ source }) => source === 'manual');
  const label = [
    formatDate(date, 'full', language),
    hijri && formatHijriDate(hijri, language),
    ...entries.map(({ title }) => title),
  ];
  const dayColor = isHoliday ? 'danger' : 'text';
  const hijriColor = hijri?.day === 1 ? 'accentText' : 'textSecondary';
  const dotColor = isSelected ? colors.onPrimary : colors.primary;
  const textProps = { isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isHoliday && { backgroundColor: colors.dangerContainer },
        isSelected && { backgroundColor: colors.primary },
        { borderColor: isToday ? colors.accent : colors.transparent },
      ]}
    >
      <Text {...textProps} variant="numeralSmall" color={isSelected ? 'onPrimary' : dayColor}>
        {getDayOfMonth(date)}
      </Text>
      <Text {...textProps} variant="caption" color={isSelected ? 'onPrimary' : hijriColor}>
        {hijri?.day ?? ' '}
      </Text>
      <View style={[styles.dot, hasEvent && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

interface MonthGridProps {
  yearMonth: string;
  today: string;
  selectedDate: string;
  hijriDates: Record<string, string>;
  entries: CalendarEntry[];
  onSelect: (date: string) => void;
}

export function MonthGrid(props: MonthGridProps) {
  const { language } = useTranslation();
  const weeks = listMonthWeeks(props.yearMonth);
  const entriesByDate = groupByDate(props.entries);

  const renderCell = (date: string) =>
    date.startsWith(props.yearMonth) ? (
      <DayCell
        key={date}
        date={date}
        hijriDate={props.hijriDates[date]}
        entries={entriesByDate.get(date) ?? []}
        isToday={date === props.today}
        isSelected={date === props.selectedDate}
        onPress={() => props.onSelect(date)}
      />
    ) : (
      <View key={date} style={[styles.cell, styles.blankCell]} />
    );

  return (
    <Card
      role="radiogroup"
      aria-label={formatDate(props.yearMonth, 'monthYear', language)}
      style={styles.card}
    >
      <Row aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            isCentered
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.weekday}
          >
            {formatDate(date, 'shortWeekday', language)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} align="stretch" style={styles.week}>
          {week.map(renderCell)}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: 2 },
  week: { gap: 2 },
  weekdays: { paddingVertical: spacing.xs },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.sm,
    borderWidth: 2,
  },
  blankCell: { borderColor: 'transparent' },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});

import { StyleSheet, View } from 'react-native';

import { getDayOfMonth } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import { Text } from '@/components/ui/Text';
import { type Tone, tones } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

interface DateBadgeProps {
  date: string;
  /** What is written above the day number. */
  heading?: 'shortWeekday' | 'shortMonth';
  tone?: Tone;
}

export function DateBadge({ date, heading = 'shortWeekday', tone = 'primary' }: DateBadgeProps) {
  const { language } = useTranslation();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Text variant="eyebrow" color={foreground} isCentered>
        {formatDate(date, heading, language)}
      </Text>
      <Text variant="numeralSmall" color={foreground} isCentered>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.input,
    minHeight: sizes.input,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.sm,
  },
});

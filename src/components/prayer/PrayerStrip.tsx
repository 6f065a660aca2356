import { StyleSheet, View } from 'react-native';

import type { DayEntries, TimeKey } from '@core/prayer/types';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';

const KEYS = ['subuh', 'syuruk', 'zohor', 'asar', 'maghrib', 'isyak'] as const;

export function PrayerStrip({ times, nextKey }: { times: DayEntries; nextKey?: TimeKey }) {
  const colors = useColors();
  const isTwoLines = useIsSingleColumn();
  const { getName, formatTime } = usePrayerFormat();
  return (
    <View style={[styles.strip, { backgroundColor: colors.heroOverlay }]}>
      {KEYS.map((key) => {
        const isNext = key === nextKey;
        return (
          <Column
            key={key}
            align="center"
            style={[
              styles.cell,
              isTwoLines && styles.thirdWidth,
              isNext && { backgroundColor: colors.heroAccent },
            ]}
          >
            <Text variant="caption" color={isNext ? 'onHeroAccent' : 'onHeroSecondary'}>
              {getName(times[key].label)}
            </Text>
            <Text variant="numeralSmall" color={isNext ? 'onHeroAccent' : 'onHero'}>
              {formatTime(times[key].time)}
            </Text>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  thirdWidth: { flexBasis: '30%' },
  cell: { flexGrow: 1, paddingVertical: spacing.sm, paddingHorizontal: 2, borderRadius: radius.md },
});

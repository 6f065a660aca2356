import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@core/api/types';
import { getChartScale } from '@core/finance/chart-scale';
import { formatDate } from '@core/time/format';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useCurrency } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { useAmountFormatter } from './Amount';

const PLOT_HEIGHT = 84;
const AXIS_WIDTH = 34;
const AXIS_LINE_HEIGHT = 18;
const MIN_BAR_HEIGHT = 3;
const TICK_FRACTIONS = [1, 0.5, 0];

const SERIES = [
  { key: 'collectionsSen', color: 'heroAccent', label: 'finance.collections' },
  { key: 'expensesSen', color: 'chartSecondary', label: 'finance.expenses' },
] as const;

/** Collections and expenses as paired bars, for a Hero. months is latest first. */
export function MonthChart({ months }: { months: Schemas['MonthTotals'][] }) {
  const { t, language } = useTranslation();
  const colors = useColors();
  const currency = useCurrency();
  const formatAmountText = useAmountFormatter();
  const amounts = months.flatMap((month) => SERIES.map(({ key }) => month[key]));
  const scale = getChartScale(Math.max(...amounts), currency);
  const getBarHeight = (amountSen: number) =>
    amountSen && Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * amountSen) / scale.topSen);
  const describeMonth = (month: Schemas['MonthTotals']) =>
    [
      formatDate(month.yearMonth, 'monthYear', language),
      ...SERIES.map(({ key, label }) => `${t(label)} ${formatAmountText(month[key])}`),
    ].join(', ');

  return (
    <Column gap="lg">
      <Row aria-hidden gap="md" style={styles.legend}>
        {SERIES.map(({ key, color, label }) => (
          <Row key={key} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="onHeroSecondary">
              {t(label)}
            </Text>
          </Row>
        ))}
        <Column grows align="flex-end">
          <Text variant="caption" color="onHeroSecondary">
            {t(`finance.chartUnit.${scale.unit}`, { symbol: currency.symbol })}
          </Text>
        </Column>
      </Row>
      <View>
        {TICK_FRACTIONS.map((fraction) => (
          <Row
            aria-hidden
            key={fraction}
            gap="xs"
            style={[styles.tick, { top: PLOT_HEIGHT * (1 - fraction) }]}
          >
            <View style={[styles.gridLine, { backgroundColor: colors.heroControl }]} />
            <Text
              variant="caption"
              color="onHeroSecondary"
              isCentered
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {scale.topValue * fraction}
            </Text>
          </Row>
        ))}
        <Row gap="xs" align="flex-start" style={styles.plot}>
          {[...months].reverse().map((month) => (
            <Column
              key={month.yearMonth}
              grows
              gap="xs"
              accessible
              role="img"
              aria-label={describeMonth(month)}
            >
              <Row align="flex-end" style={styles.bars}>
                {SERIES.map(({ key, color }) => (
                  <View
                    key={key}
                    style={[
                      styles.bar,
                      { height: getBarHeight(month[key]), backgroundColor: colors[color] },
                    ]}
                  />
                ))}
              </Row>
              <Text
                variant="caption"
                color={month === months[0] ? 'heroAccent' : 'onHeroSecondary'}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDate(month.yearMonth, 'shortMonth', language)}
              </Text>
            </Column>
          ))}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap' },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
  tick: { position: 'absolute', start: 0, end: 0, marginTop: -AXIS_LINE_HEIGHT / 2 },
  gridLine: { flex: 1, height: 1 },
  tickLabel: { width: AXIS_WIDTH - spacing.xs, lineHeight: AXIS_LINE_HEIGHT },
  plot: { marginEnd: AXIS_WIDTH },
  bars: { height: PLOT_HEIGHT, justifyContent: 'center', gap: 3 },
  bar: { width: 15, borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
});

import type { Currency } from './currencies';

const UNITS = ['ones', 'thousands', 'millions', 'billions'] as const;
// Each has a round half, which labels the middle grid line.
const TOP_VALUES = [
  2, 3, 4, 6, 8, 10, 12, 16, 20, 30, 40, 60, 80, 100, 120, 160, 200, 300, 400, 600, 800, 1000,
];

export interface ChartScale {
  unit: (typeof UNITS)[number];
  /** The top of the axis, in unit. */
  topValue: number;
  topSen: number;
}

/** Returns the smallest round axis that holds maxSen. */
export function getChartScale(maxSen: number, { fractionDigits }: Currency): ChartScale {
  const scales = UNITS.flatMap((unit, index) =>
    TOP_VALUES.map((topValue) => ({
      unit,
      topValue,
      topSen: topValue * 1000 ** index * 10 ** fractionDigits,
    })),
  );
  return scales.reduceRight((larger, scale) => (scale.topSen >= maxSen ? scale : larger));
}

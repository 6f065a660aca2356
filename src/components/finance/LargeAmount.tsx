import { StyleSheet, type TextStyle } from 'react-native';

import { formatAmount } from '@core/finance/money';
import { isolateLeftToRight } from '@core/text/direction';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { typography } from '@/constants/theme';
import { useCurrency } from '@/hooks/useFinance';
import { FontScaleOverride } from '@/hooks/useFontScale';

// The characters that fit on a narrow phone at the display size.
const FULL_SIZE_LENGTH = 9;

/** Shrinks the display size so that a long amount stays on one line. */
export function getLargeAmountStyle(text: string): TextStyle {
  const scale = Math.min(1, FULL_SIZE_LENGTH / Math.max(1, text.length));
  return { fontSize: Math.round(typography.display.fontSize * scale) };
}

interface LargeAmountProps {
  amountSen: number;
  color?: ColorName;
  symbolColor?: ColorName;
}

export function LargeAmount({ amountSen, color, symbolColor = 'textSecondary' }: LargeAmountProps) {
  const currency = useCurrency();
  const text = formatAmount(amountSen, currency);
  // The size already fills a narrow screen, so the system's font scale would cut the amount.
  return (
    <FontScaleOverride value={1}>
      <Text
        variant="display"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.amount, getLargeAmountStyle(text)]}
      >
        <Text variant="numeral" color={symbolColor} style={styles.symbol}>
          {currency.symbol}{' '}
        </Text>
        {isolateLeftToRight(text)}
      </Text>
    </FontScaleOverride>
  );
}

const styles = StyleSheet.create({
  amount: { writingDirection: 'ltr', maxWidth: '100%' },
  symbol: { lineHeight: typography.display.lineHeight, writingDirection: 'ltr' },
});

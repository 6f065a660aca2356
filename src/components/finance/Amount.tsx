import {
  formatAmount,
  formatDenomination,
  formatMoney,
  formatSignedAmount,
} from '@core/finance/money';
import { isolateLeftToRight } from '@core/text/direction';

import { Text, type TextProps } from '@/components/ui/Text';
import { useCurrency } from '@/hooks/useFinance';

const FORMATTERS = {
  money: formatMoney,
  plain: formatAmount,
  signed: formatSignedAmount,
  denomination: formatDenomination,
};

export type AmountFormat = keyof typeof FORMATTERS;

/** Returns a formatter whose result can stand inside a sentence of either direction. */
export function useAmountFormatter(): (amountSen: number, format?: AmountFormat) => string {
  const currency = useCurrency();
  return (amountSen, format = 'money') =>
    isolateLeftToRight(FORMATTERS[format](amountSen, currency));
}

interface AmountProps extends TextProps {
  amountSen: number;
  /** signed is also coloured by its sign. */
  format?: AmountFormat;
}

export function Amount({ amountSen, format = 'money', ...props }: AmountProps) {
  const formatAmountText = useAmountFormatter();
  const positiveColor = format === 'signed' && amountSen > 0 ? 'success' : 'text';
  return (
    <Text variant="numeralSmall" color={amountSen < 0 ? 'danger' : positiveColor} {...props}>
      {formatAmountText(amountSen, format)}
    </Text>
  );
}

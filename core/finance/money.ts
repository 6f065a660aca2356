/** Amount formatting. It uses no Intl, so that the phone, the TV and a report print the same text. */
import type { Currency } from './currencies';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** `-1234.50`: the form that a spreadsheet or an input field takes. */
export function formatPlainAmount(amountSen: number, { fractionDigits }: Currency): string {
  const digits = String(Math.abs(amountSen)).padStart(fractionDigits + 1, '0');
  const integerPart = digits.slice(0, digits.length - fractionDigits);
  const fractionPart = fractionDigits > 0 ? `.${digits.slice(-fractionDigits)}` : '';
  return `${amountSen < 0 ? '-' : ''}${integerPart}${fractionPart}`;
}

/** `57,113.25`, or `−440.00`. */
export function formatAmount(amountSen: number, currency: Currency): string {
  const magnitude = formatPlainAmount(Math.abs(amountSen), currency).replace(/^\d+/, (digits) =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return `${amountSen < 0 ? MINUS_SIGN : ''}${magnitude}`;
}

/** `+2,055.00`, `−440.00`, or `0.00`. */
export function formatSignedAmount(amountSen: number, currency: Currency): string {
  return `${amountSen > 0 ? '+' : ''}${formatAmount(amountSen, currency)}`;
}

/** A note or coin as it is printed: `RM50`, or `RM0.50`. */
export function formatDenomination(valueSen: number, currency: Currency): string {
  return formatMoney(valueSen, currency).replace(/\.0+$/, '');
}

/** `RM57,113.25`, `−RM440.00`, or `SAR 12.00` when the symbol is the ISO code. */
export function formatMoney(amountSen: number, currency: Currency): string {
  const sign = amountSen < 0 ? MINUS_SIGN : '';
  const gap = currency.symbol === currency.code ? NO_BREAK_SPACE : '';
  return `${sign}${currency.symbol}${gap}${formatAmount(Math.abs(amountSen), currency)}`;
}

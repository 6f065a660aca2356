import { normalizeDigits } from '../text/digits';
import type { Currency } from './currencies';

export type AmountError = 'empty' | 'negative' | 'malformed' | 'ambiguous' | 'tooPrecise';

export type ParsedAmount = { amountSen: number } | { error: AmountError };

const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
// Digits with one consistent group separator, or with none. U+066C is the Arabic separator.
const INTEGER_PART = /^(?:\d*|[1-9]\d{0,2}([,. \u066c])\d{3}(?:\1\d{3})*)$/;
// `1,234` and `1.234`: the separator could mark either thousands or a fraction.
const LONE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}([,.])\d{3}$/;

function removeCurrencyLabel(text: string, { code, symbol }: Currency): string {
  for (const label of [code, symbol.toUpperCase()]) {
    if (text.startsWith(label)) return text.slice(label.length).trim();
    if (text.endsWith(label)) return text.slice(0, -label.length).trim();
  }
  return text;
}

function normalizeAmountText(input: string, currency: Currency): string {
  const text = normalizeDigits(input)
    .replace(BIDI_CONTROLS, '')
    .replace(/\u060c/g, ',')
    .replace(/\s+/g, ' ');
  return removeCurrencyLabel(text.trim().toUpperCase(), currency);
}

/** The decimal separator is the last comma or point, unless that character also occurs earlier. */
function splitAtDecimalSeparator(text: string): [integerPart: string, fractionPart: string] {
  const separators = [',', '.', ARABIC_DECIMAL_SEPARATOR];
  const index = Math.max(...separators.map((separator) => text.lastIndexOf(separator)));
  const isDecimalSeparator = index >= 0 && text.indexOf(text.charAt(index)) === index;
  return isDecimalSeparator ? [text.slice(0, index), text.slice(index + 1)] : [text, ''];
}

/** Reads a typed or pasted amount as an integer count of the minor unit. It never rounds. */
export function parseAmount(input: string, currency: Currency): ParsedAmount {
  const text = normalizeAmountText(input, currency);
  if (text === '') return { error: 'empty' };
  if (/^[-\u2212]/.test(text)) return { error: 'negative' };

  const loneSeparator = LONE_SEPARATOR_BEFORE_THREE_DIGITS.exec(text)?.[1];
  const isThreeDigitFraction = loneSeparator === '.' && currency.fractionDigits === 3;
  if (loneSeparator !== undefined && !isThreeDigitFraction) return { error: 'ambiguous' };

  const [integerPart, fractionPart] = splitAtDecimalSeparator(text);
  if (!/\d/.test(text) || !INTEGER_PART.test(integerPart) || !/^\d*$/.test(fractionPart)) {
    return { error: 'malformed' };
  }
  if (fractionPart.length > currency.fractionDigits) return { error: 'tooPrecise' };
  const digits = integerPart.replace(/\D/g, '') + fractionPart.padEnd(currency.fractionDigits, '0');
  return { amountSen: Number(digits) };
}

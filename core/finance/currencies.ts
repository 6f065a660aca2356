export interface Currency {
  /** ISO 4217 code. */
  code: string;
  symbol: string;
  /** Digits of the minor unit. Every amount named `...Sen` is an integer count of that unit. */
  fractionDigits: number;
  /** Notes and coins in the minor unit, largest first. */
  denominationsSen: readonly number[];
}

type CurrencyRow = [symbol: string, fractionDigits: number, denominations: number[]];

const CURRENCY_ROWS: Record<string, CurrencyRow> = {
  MYR: ['RM', 2, [100, 50, 20, 10, 5, 1, 0.5, 0.2, 0.1, 0.05]],
  SGD: ['S$', 2, [100, 50, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05]],
  BND: ['B$', 2, [500, 100, 50, 20, 10, 5, 1, 0.5, 0.2, 0.1, 0.05, 0.01]],
  IDR: ['Rp', 2, [100000, 50000, 20000, 10000, 5000, 2000, 1000, 500, 200, 100]],
  THB: ['฿', 2, [1000, 500, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.25]],
  PHP: ['₱', 2, [1000, 500, 200, 100, 50, 20, 10, 5, 1, 0.25]],
  AED: ['AED', 2, [1000, 500, 200, 100, 50, 20, 10, 5, 1, 0.5, 0.25]],
  AUD: ['A$', 2, [100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05]],
  BDT: ['BDT', 2, [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1]],
  BHD: ['BHD', 3, [20, 10, 5, 1, 0.5, 0.1, 0.05, 0.025, 0.01, 0.005]],
  CAD: ['C$', 2, [100, 50, 20, 10, 5, 2, 1, 0.25, 0.1, 0.05]],
  EGP: ['EGP', 2, [200, 100, 50, 20, 10, 5, 1, 0.5, 0.25]],
  EUR: ['€', 2, [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01]],
  GBP: ['£', 2, [50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01]],
  INR: ['₹', 2, [500, 200, 100, 50, 20, 10, 5, 2, 1]],
  JOD: ['JOD', 3, [50, 20, 10, 5, 1, 0.5, 0.25, 0.1, 0.05, 0.01]],
  JPY: ['¥', 0, [10000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1]],
  KRW: ['₩', 0, [50000, 10000, 5000, 1000, 500, 100, 50, 10]],
  KWD: ['KWD', 3, [20, 10, 5, 1, 0.5, 0.25, 0.1, 0.05, 0.02, 0.01, 0.005]],
  MAD: ['MAD', 2, [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1]],
  NGN: ['₦', 2, [1000, 500, 200, 100, 50, 20, 10, 5]],
  NZD: ['NZ$', 2, [100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1]],
  OMR: ['OMR', 3, [50, 20, 10, 5, 1, 0.5, 0.1, 0.05, 0.025, 0.01, 0.005]],
  PKR: ['Rs', 2, [5000, 1000, 500, 100, 75, 50, 20, 10, 5, 2, 1]],
  QAR: ['QAR', 2, [500, 200, 100, 50, 10, 5, 1, 0.5, 0.25]],
  SAR: ['SAR', 2, [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.25]],
  TRY: ['₺', 2, [200, 100, 50, 20, 10, 5, 1, 0.5, 0.25]],
  USD: ['$', 2, [100, 50, 20, 10, 5, 2, 1, 0.25, 0.1, 0.05, 0.01]],
  ZAR: ['R', 2, [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1]],
};

const GENERIC_DENOMINATIONS = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];

function buildCurrency(code: string, [symbol, fractionDigits, values]: CurrencyRow): Currency {
  const denominationsSen = values.map((value) => Math.round(value * 10 ** fractionDigits));
  return { code, symbol, fractionDigits, denominationsSen };
}

export const CURRENCIES: readonly Currency[] = Object.entries(CURRENCY_ROWS).map(([code, row]) =>
  buildCurrency(code, row),
);

/** A code outside the table is its own symbol and has two fraction digits. */
export function getCurrency(code: string): Currency {
  return (
    CURRENCIES.find((currency) => currency.code === code) ??
    buildCurrency(code, [code, 2, GENERIC_DENOMINATIONS])
  );
}

import Big, { type BigSource } from 'big.js';
import { getNumberSeparators } from './separators';

const MINUS_SIGN = '\u2212';
const SIGNIFICANT_DIGIT_COUNT = 5;
const CURRENCY_DECIMALS: Record<string, number> = { BTC: 8, ETH: 6 };
const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];

/** No method returns exponent notation. */
export type NumberFormatter = {
  /** Rounds to `decimals` digits. For computed values, such as an axis tick. */
  formatFixed(value: BigSource, decimals: number): string;
  /** Never rounds, and pads to `minDecimals`. For an exchange's price, a target or a quantity. */
  formatExact(value: BigSource, minDecimals?: number): string;
  /** Five significant digits and at least two decimals. For a converted price. */
  formatSignificant(value: BigSource): string;
  /** A total in `currency`, without the currency's code. */
  formatMoney(value: BigSource, currency: string): string;
  /** Like `formatFixed`, with `+` before a positive value. */
  formatSigned(value: BigSource, decimals: number): string;
  /** `2.14` gives `+2.14%`. */
  formatPercentChange(percent: number): string;
  /** `1920000000` gives `1.92B`. */
  formatCompact(value: number): string;
  /** Ungrouped text for a form field, which `parseDecimalInput` reads back unchanged. */
  formatInput(value: BigSource): string;
};

export function getCurrencyDecimals(currency: string): number {
  return CURRENCY_DECIMALS[currency] ?? 2;
}

export function createNumberFormatter(locale: string): NumberFormatter {
  const { group, decimal } = getNumberSeparators(locale);

  function formatWithSign(value: BigSource, decimals: number, positiveSign: string): string {
    const text = new Big(value).toFixed(decimals);
    const [integerPart = '', fractionPart] = text.replace('-', '').split('.');
    const groupedInteger = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
    const digits = fractionPart ? groupedInteger + decimal + fractionPart : groupedInteger;
    if (Number(text) === 0) {
      return digits;
    }
    return (text.startsWith('-') ? MINUS_SIGN : positiveSign) + digits;
  }

  function formatFixed(value: BigSource, decimals: number): string {
    return formatWithSign(value, decimals, '');
  }

  function formatSigned(value: BigSource, decimals: number): string {
    return formatWithSign(value, decimals, '+');
  }

  function formatExact(value: BigSource, minDecimals = 0): string {
    const { c: digits, e: exponent } = new Big(value);
    return formatFixed(value, Math.max(minDecimals, digits.length - exponent - 1));
  }

  function formatCompact(value: number): string {
    const roundedValue = new Big(value).prec(3);
    const unit = COMPACT_UNITS.find(({ divisor }) => roundedValue.abs().gte(divisor));
    return unit
      ? formatExact(roundedValue.div(unit.divisor)) + unit.suffix
      : formatExact(roundedValue);
  }

  return {
    formatFixed,
    formatSigned,
    formatExact,
    formatCompact,
    formatSignificant: value =>
      formatFixed(value, Math.max(2, SIGNIFICANT_DIGIT_COUNT - 1 - new Big(value).e)),
    formatMoney: (value, currency) => formatFixed(value, getCurrencyDecimals(currency)),
    formatPercentChange: percent => `${formatSigned(percent, Math.abs(percent) < 100 ? 2 : 0)}%`,
    formatInput: value => new Big(value).toFixed().replace('.', decimal),
  };
}

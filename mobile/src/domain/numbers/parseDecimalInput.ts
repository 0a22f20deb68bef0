import { FIAT_CURRENCIES } from '@goldwick/market-data';
import Big from 'big.js';
import { BASE_CURRENCIES } from '../baseCurrency';
import { getNumberSeparators } from './separators';

export const MAX_DECIMAL_INPUT_LENGTH = 48;

const CURRENCY_CODES = [...BASE_CURRENCIES, ...FIAT_CURRENCIES, 'TL'].join('|');
const CURRENCY = `(?:${CURRENCY_CODES}|(?:US|R)?\\$|[€£¥₩₺₽₹₿円元원])`;
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'gi');
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const EXPONENT_NOTATION = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
// Inner groups of two digits are Indian grouping, as in 1,00,000.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;
const DIGITS = /^\d*$/;

function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/。/g, '.')
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .trim();
}

/** Returns -1 when every `.` and `,` in `text` is a group separator. */
function findDecimalSeparatorIndex(text: string, locale: string): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) {
    return -1;
  }
  const separator = text.charAt(lastIndex);
  const isRepeated = text.indexOf(separator) !== lastIndex;
  const isLocaleGrouping =
    GROUPED_INTEGER.test(text) && separator === getNumberSeparators(locale).group;
  return isRepeated || isLocaleGrouping ? -1 : lastIndex;
}

/** Parses a non-negative number in any supported locale's notation. Returns null for other text. */
export function parseDecimalInput(text: string, locale: string): Big | null {
  if (text.trim().length > MAX_DECIMAL_INPUT_LENGTH) {
    return null;
  }
  const input = normalizeInput(text);
  if (EXPONENT_NOTATION.test(input)) {
    return new Big(input.replace(',', '.'));
  }
  const decimalIndex = findDecimalSeparatorIndex(input, locale);
  const integerPart = decimalIndex === -1 ? input : input.slice(0, decimalIndex);
  const fractionPart = decimalIndex === -1 ? '' : input.slice(decimalIndex + 1);
  const isIntegerValid = DIGITS.test(integerPart) || GROUPED_INTEGER.test(integerPart);
  if (!isIntegerValid || !DIGITS.test(fractionPart) || integerPart + fractionPart === '') {
    return null;
  }
  return new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
}

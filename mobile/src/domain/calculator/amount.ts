import type Big from 'big.js';
import { getNumberSeparators } from '../numbers/separators';
import { convertAmount, requiresReferenceTicker, type ConversionRate } from '../prices/conversion';

export const MAX_AMOUNT = 1e12;
export const MAX_AMOUNT_DECIMALS = 8;
export const MIN_RESULT_DECIMALS = 2;

const COIN_SIGNIFICANT_DIGIT_COUNT = 10;
const FRACTION_SIGNIFICANT_DIGIT_COUNT = 5;
/** Either a grouped integer or a number with three decimals, such as `1.500`. */
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** True unless `text` is plain digits in the notation of `locale` and has only one reading. */
export function isAmbiguousAmount(text: string, locale: string): boolean {
  const digits = text.replace(getNumberSeparators(locale).decimal, '');
  return /\D/.test(digits) || THOUSANDS_OR_DECIMALS.test(text);
}

/** big.js divides to 20 decimals, which would round the smallest results to zero. */
export function convertPrecisely(amount: Big, rate: ConversionRate): Big {
  return convertAmount(amount.times('1e20'), rate).times('1e-20');
}

function getResultDecimals(result: Big, asset: string): number {
  const integerDigitCount = result.e + 1;
  const coinDecimals = requiresReferenceTicker(asset)
    ? Math.min(MAX_AMOUNT_DECIMALS, COIN_SIGNIFICANT_DIGIT_COUNT - integerDigitCount)
    : 0;
  const fractionDecimals = result.lt(1) ? FRACTION_SIGNIFICANT_DIGIT_COUNT - integerDigitCount : 0;
  return Math.max(MIN_RESULT_DECIMALS, coinDecimals, fractionDecimals);
}

/** Converts `amount` and rounds it for display. A positive amount never gives zero. */
export function computeResult(amount: Big, rate: ConversionRate, toAsset: string): Big {
  const result = convertPrecisely(amount, rate);
  return result.round(getResultDecimals(result, toAsset));
}

import type Big from 'big.js';
import { computeResult, MIN_RESULT_DECIMALS } from '../../domain/calculator/amount';
import type { ConversionRate } from '../../domain/prices/conversion';
import type { Formatter } from '../../i18n/localization';

/** Returns a dash for a null `amount`, so that invalid input never shows a number. */
export function formatResult(
  formatter: Formatter,
  amount: Big | null,
  rate: ConversionRate,
  toAsset: string,
): string {
  return amount
    ? formatter.formatExact(computeResult(amount, rate, toAsset), MIN_RESULT_DECIMALS)
    : '–';
}

import type Big from 'big.js';
import { convertAmount, type ConversionRate } from './conversion';

/** big.js divides to 20 decimals, which would round the smallest results to zero. */
export function convertPrecisely(amount: Big, rate: ConversionRate): Big {
  return convertAmount(amount.times('1e20'), rate).times('1e-20');
}

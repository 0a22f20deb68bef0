import type { Candle } from '@goldwick/market-data';
import type { ChartLayout } from './chartLayout';
import { clampValue } from './viewport';

export type Crosshair = {
  /** The position of the selected candle. */
  position: number;
  /** Null follows the candle's close, for input without a pointer. */
  y: number | null;
};

/** Returns a price that the pair can trade at: positive, and rounded to `priceDecimals`. */
export function getCrosshairPrice(
  { y }: Crosshair,
  candle: Candle,
  { priceScale, pricePaneHeight, priceDecimals }: ChartLayout,
): number {
  if (y === null) {
    return candle.close;
  }
  const price = priceScale.getPrice(clampValue(y, 0, pricePaneHeight));
  return Number(Math.max(price, 10 ** -priceDecimals).toFixed(priceDecimals));
}

import type { ChartLayout } from './chartLayout';
import { clampValue } from './viewport';

/** The candle position and the y coordinate under a finger. */
export type ChartPointer = { position: number; y: number };

export type Crosshair = {
  position: number;
  /** A refit or rotation keeps this price. Null follows the close, for input without a pointer. */
  price: number | null;
};

/** The price is one that the pair can trade at: positive, and rounded to `priceDecimals`. */
export function createCrosshair(
  { position, y }: ChartPointer,
  { priceScale, pricePaneHeight, priceDecimals }: ChartLayout,
): Crosshair {
  const price = priceScale.getPrice(clampValue(y, 0, pricePaneHeight));
  return { position, price: Number(Math.max(price, 10 ** -priceDecimals).toFixed(priceDecimals)) };
}

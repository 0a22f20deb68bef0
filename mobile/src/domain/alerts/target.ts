import Big, { type BigSource } from 'big.js';
import { isPriceStale, type PriceState } from '../prices/staleness';
import type { AlertCondition, PriceAlert } from './priceAlert';

const HALF_PROXIMITY_DISTANCE_PCT = 5;
const SHORTCUT_SIGNIFICANT_DIGIT_COUNT = 5;

export type AlertTarget = Pick<PriceAlert, 'condition' | 'target'>;

/** Compares as decimals. A price equal to the target reaches it. */
export function isTargetReached({ condition, target }: AlertTarget, price: number): boolean {
  // Rounding to a double preserves order, so only a tie needs the slower decimal comparison.
  const roundedTarget = Number(target);
  const difference = price === roundedTarget ? new Big(price).cmp(target) : price - roundedTarget;
  return condition === 'above' ? difference >= 0 : difference <= 0;
}

/** Returns null unless the price is current enough to derive a condition from. */
export function getLivePrice(priceState: PriceState, now: number): number | null {
  const { ticker, isUnavailable } = priceState;
  return ticker && !isUnavailable && !isPriceStale(priceState, now) ? ticker.lastPrice : null;
}

/** Returns null when `target` equals `price`. */
export function deriveCondition(target: BigSource, price: number): AlertCondition | null {
  const order = new Big(target).cmp(price);
  if (order === 0) {
    return null;
  }
  return order > 0 ? 'above' : 'below';
}

/** The unsigned move from `price` to `target`, in percent of `price`. */
export function computeDistancePct(target: BigSource, price: number): number {
  return (Math.abs(Number(target) - price) / price) * 100;
}

/** Maps a distance to 0..1 for the progress bar: 1 at the target, 0.5 at 5% from it. */
export function computeProximity(distancePct: number): number {
  return HALF_PROXIMITY_DISTANCE_PCT / (HALF_PROXIMITY_DISTANCE_PCT + distancePct);
}

/** Rounds away from `price`, so that a coarse tick size never yields `price` itself. */
export function computeShortcutTarget(
  price: number,
  changePct: number,
  priceDecimals: number,
): Big {
  const target = new Big(price).times(100 + changePct).times('0.01');
  const roundedTarget = target
    .prec(SHORTCUT_SIGNIFICANT_DIGIT_COUNT)
    .round(priceDecimals, changePct > 0 ? Big.roundUp : Big.roundDown);
  return roundedTarget.gt(0) ? roundedTarget : target;
}

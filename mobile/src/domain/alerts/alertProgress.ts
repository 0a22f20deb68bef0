import { z } from 'zod';
import type { PriceAlert } from './priceAlert';

/** The HTTP `Date` header drops milliseconds, so `armedAt` can be early by this much. */
const MAX_CLOCK_ERROR_MS = 999;

/** What is known about one arming, on the exchange clock. */
export const alertProgressSchema = z.object({
  /** The target was not reached between arming and this time. */
  lastEvaluatedAt: z.number(),
  /**
   * The high and low of a candle count only when it opens at or after this time. It starts just
   * after arming, and moves back over time in which the target is known not to have been reached.
   */
  minCandleOpenTime: z.number(),
});
export type AlertProgress = z.infer<typeof alertProgressSchema>;

export type TrackedAlert = { alert: PriceAlert; progress: AlertProgress };

export function getInitialProgress({ armedAt }: PriceAlert): AlertProgress {
  return { lastEvaluatedAt: armedAt, minCandleOpenTime: armedAt + MAX_CLOCK_ERROR_MS };
}

/** Returns `first` itself when `second` adds nothing, so that an idle poll changes no state. */
export function mergeProgress(first: AlertProgress, second: AlertProgress): AlertProgress {
  if (
    first.lastEvaluatedAt >= second.lastEvaluatedAt &&
    first.minCandleOpenTime <= second.minCandleOpenTime
  ) {
    return first;
  }
  return {
    lastEvaluatedAt: Math.max(first.lastEvaluatedAt, second.lastEvaluatedAt),
    minCandleOpenTime: Math.min(first.minCandleOpenTime, second.minCandleOpenTime),
  };
}

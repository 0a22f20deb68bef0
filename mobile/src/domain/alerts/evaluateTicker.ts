import { DAY_MS, getCandleOpenTime, MINUTE_MS, type Pair } from '@goldwick/market-data';
import { mergeProgress, type AlertProgress, type TrackedAlert } from './alertProgress';
import type { Crossing } from './priceAlert';
import { isTargetReached } from './target';

/** Allows for a 24h range that trails the last price. */
const RANGE_DELAY_MS = MINUTE_MS;

/** How far `lastEvaluatedAt` can trail the ticker during continuous polling. */
const MAX_POLLING_GAP_MS = 3 * MINUTE_MS;

type TickerEvaluation =
  | { kind: 'reached'; crossing: Crossing }
  | { kind: 'outsideRange'; progress: AlertProgress }
  | { kind: 'needsCandles' };

/** Evaluates the last price and the 24h range of a ticker that was produced after arming. */
export function evaluateTicker({ alert, progress }: TrackedAlert, ticker: Pair): TickerEvaluation {
  const { lastPrice, exchangeTime } = ticker;
  const gapMs = exchangeTime - progress.lastEvaluatedAt;
  if (isTargetReached(alert, lastPrice)) {
    const earliestTime = gapMs > MAX_POLLING_GAP_MS ? progress.lastEvaluatedAt : exchangeTime;
    return {
      kind: 'reached',
      crossing: { price: lastPrice, earliestTime, latestTime: exchangeTime },
    };
  }
  const extreme = alert.condition === 'above' ? ticker.high24h : ticker.low24h;
  const coversGap = extreme !== null && !ticker.isRangeApproximate && gapMs < DAY_MS;
  if (!coversGap || isTargetReached(alert, extreme)) {
    return { kind: 'needsCandles' };
  }
  return {
    kind: 'outsideRange',
    progress: mergeProgress(progress, {
      // Rounded down, so that the cached value changes once a minute and not on every poll.
      lastEvaluatedAt: getCandleOpenTime(exchangeTime - RANGE_DELAY_MS, '1m'),
      minCandleOpenTime: exchangeTime - DAY_MS,
    }),
  };
}

import { getCandleCloseTime, type Candle, type Timeframe } from '@goldwick/market-data';
import { mergeProgress, type AlertProgress, type TrackedAlert } from './alertProgress';
import { getFinerWindow, getGapWindow, type CandleWindow } from './candleWindow';
import type { Crossing } from './priceAlert';
import { isTargetReached, type AlertTarget } from './target';

/** Resolves to the window's candles, oldest first, or to null when the request fails. */
type CandleFetcher = (candleWindow: CandleWindow) => Promise<Candle[] | null>;

function getExtreme({ condition }: AlertTarget, candle: Candle): number {
  return condition === 'above' ? candle.high : candle.low;
}

/**
 * Searches one pair's history from `startTime` to `exchangeTime`. One request covers the whole gap;
 * finer candles are requested only inside a candle that reaches a target. Alerts share responses.
 */
export class CandleSearch {
  /** No further request is sent after a failed one. */
  hasRequestFailed = false;
  private readonly gapWindow: CandleWindow;
  private readonly candlesByWindow = new Map<string, Candle[]>();

  constructor(
    private readonly fetchCandles: CandleFetcher,
    startTime: number,
    private readonly exchangeTime: number,
  ) {
    this.gapWindow = getGapWindow(Math.min(startTime, exchangeTime), exchangeTime);
  }

  /** Resolves to the first crossing after `lastEvaluatedAt`. The open candle counts too. */
  async findCrossing(
    trackedAlert: TrackedAlert,
    candleWindow = this.gapWindow,
  ): Promise<Crossing | null> {
    const { alert, progress } = trackedAlert;
    const { timeframe } = candleWindow;
    const candidates = (await this.loadCandles(candleWindow)).filter(
      candle =>
        isTargetReached(alert, getExtreme(alert, candle)) &&
        getCandleCloseTime(candle.openTime, timeframe) > progress.lastEvaluatedAt,
    );
    for (const candle of candidates) {
      const finerWindow = getFinerWindow(candle.openTime, timeframe);
      const refinedCrossing = finerWindow && (await this.findCrossing(trackedAlert, finerWindow));
      const crossing = refinedCrossing ?? this.getCandleCrossing(trackedAlert, candle, timeframe);
      if (crossing) {
        return crossing;
      }
    }
    return null;
  }

  /** Resolves to the progress of an alert for which `findCrossing` resolved to null. */
  async getProgress({ alert, progress }: TrackedAlert): Promise<AlertProgress> {
    const candles = await this.loadCandles(this.gapWindow);
    const newestCandle = candles[candles.length - 1];
    if (!newestCandle || this.hasRequestFailed) {
      return progress;
    }
    // An exchange can publish the open candle late, and an older candle says nothing about it.
    const isUnreachedAtArming =
      getCandleCloseTime(newestCandle.openTime, this.gapWindow.timeframe) > alert.armedAt &&
      !isTargetReached(alert, getExtreme(alert, newestCandle));
    return mergeProgress(progress, {
      // Only a candle with a successor is known to be closed and completely published.
      lastEvaluatedAt: newestCandle.openTime,
      minCandleOpenTime: isUnreachedAtArming ? newestCandle.openTime : progress.minCandleOpenTime,
    });
  }

  private getCandleCrossing(
    { alert, progress }: TrackedAlert,
    candle: Candle,
    timeframe: Timeframe,
  ): Crossing | null {
    const closeTime = getCandleCloseTime(candle.openTime, timeframe);
    // The extreme of the arming candle may precede arming, but its close does not.
    const price =
      candle.openTime >= progress.minCandleOpenTime ? getExtreme(alert, candle) : candle.close;
    if (closeTime < progress.minCandleOpenTime || !isTargetReached(alert, price)) {
      return null;
    }
    const earliestTime = Math.max(candle.openTime, progress.lastEvaluatedAt);
    const endTime = Math.max(earliestTime, Math.min(closeTime, this.exchangeTime));
    return { price, earliestTime, latestTime: timeframe === '1m' ? earliestTime : endTime };
  }

  private async loadCandles(candleWindow: CandleWindow): Promise<Candle[]> {
    const { timeframe, startTime } = candleWindow;
    const key = `${timeframe}:${startTime}`;
    if (!this.candlesByWindow.has(key) && !this.hasRequestFailed) {
      const candles = await this.fetchCandles(candleWindow);
      this.hasRequestFailed = candles === null;
      this.candlesByWindow.set(key, candles ?? []);
    }
    return this.candlesByWindow.get(key) ?? [];
  }
}

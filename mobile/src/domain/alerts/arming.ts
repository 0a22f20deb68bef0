import { extractPairRef, hasElapsed, SECOND_MS, type Pair } from '@goldwick/market-data';
import type { ExchangeStatus } from '../prices/exchangeStatus';
import type { AlertDraft, PriceAlert } from './priceAlert';

const CLOCK_OFFSET_MAX_AGE_MS = 30 * SECOND_MS;

type ArmingContext = {
  exchangeStatus: ExchangeStatus;
  cachedTicker: Pair | null;
  /** The `armedAt` that this arming replaces. */
  previousArmedAt?: number;
  now: number;
};

/** Only a response with a price updates the offset, so `lastSuccessAt` does not date it. */
function isClockOffsetCurrent(status: ExchangeStatus, ticker: Pair | null, now: number): boolean {
  return (
    status.clockOffsetMs !== null &&
    status.failure === null &&
    !hasElapsed(ticker?.updatedAt ?? null, CLOCK_OFFSET_MAX_AGE_MS, now)
  );
}

/** Returns `draft` as an active alert that was armed at `now`, converted to the exchange clock. */
export function buildArmedAlert(
  { id, pair, condition, target, notify }: AlertDraft,
  { exchangeStatus, cachedTicker, previousArmedAt, now }: ArmingContext,
): PriceAlert {
  const minTime = cachedTicker ? cachedTicker.exchangeTime + 1 : 0;
  const armedAt = Math.max(now + (exchangeStatus.clockOffsetMs ?? 0), minTime);
  const alert: PriceAlert = {
    id,
    pair: extractPairRef(pair),
    condition,
    target,
    notify,
    state: 'active',
    // Consecutive armings need different arming keys.
    armedAt: armedAt === previousArmedAt ? armedAt + 1 : armedAt,
  };
  return isClockOffsetCurrent(exchangeStatus, cachedTicker, now)
    ? alert
    : { ...alert, armingEstimate: { localTime: now, minTime } };
}

/**
 * Corrects an estimated `armedAt` with the clock offset of `ticker`. Returns null when `armedAt` is
 * not an estimate, or when `ticker` was already cached at arming.
 */
export function resolveArmedAt(
  { armedAt, armingEstimate }: PriceAlert,
  ticker: Pair,
): number | null {
  if (!armingEstimate || ticker.exchangeTime < armingEstimate.minTime) {
    return null;
  }
  const { localTime, minTime } = armingEstimate;
  const clockOffsetMs = ticker.exchangeTime - ticker.updatedAt;
  const correctedTime = localTime === null ? armedAt : localTime + clockOffsetMs;
  return Math.min(Math.max(correctedTime, minTime), ticker.exchangeTime);
}

export function isTickerAfterArming(alert: PriceAlert, ticker: Pair): boolean {
  return !alert.armingEstimate && ticker.exchangeTime >= alert.armedAt;
}

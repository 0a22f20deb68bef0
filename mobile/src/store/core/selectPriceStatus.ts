import {
  EXCHANGE_NAMES,
  type ExchangeId,
  type MarketSourceErrorKind,
  type PairRef,
} from '@goldwick/market-data';
import { isRateLimited } from '../../domain/prices/exchangeStatus';
import { isPriceStale } from '../../domain/prices/staleness';
import type { RootState } from '../types';
import { selectPausedUntil, selectPriceState } from './selectors';

type PriceStatus =
  | { kind: 'live' }
  | { kind: 'paused'; pausedUntil: number }
  | { kind: 'stale'; exchangeNames: string; staleSince: number }
  | { kind: 'failed'; exchange: ExchangeId; errorKind: MarketSourceErrorKind };

/** Returns the one most relevant reason why the prices of `pairs` are not live. */
export function selectPriceStatus(state: RootState, pairs: PairRef[], now: number): PriceStatus {
  const staleTickers = [];
  const failures = [];
  for (const pair of pairs) {
    const priceState = selectPriceState(state, pair);
    const status = state.exchangeStatus[pair.exchange];
    const errorKind = isRateLimited(status, now) ? 'rateLimited' : status.failure?.kind;
    const hasNoPrice = !priceState.ticker && !priceState.isUnavailable;
    if (errorKind && (errorKind === 'regionBlocked' || hasNoPrice)) {
      failures.push({ exchange: pair.exchange, errorKind });
    }
    if (priceState.ticker && isPriceStale(priceState, now)) {
      staleTickers.push(priceState.ticker);
    }
  }
  // The age of the displayed prices matters more than a missing one, unless the user must act.
  const failure = failures.find(
    ({ errorKind }) => errorKind === 'regionBlocked' || staleTickers.length === 0,
  );
  if (failure) {
    return { kind: 'failed', ...failure };
  }
  const pausedUntil = selectPausedUntil(state, now);
  if (pausedUntil !== null) {
    return { kind: 'paused', pausedUntil };
  }
  if (staleTickers.length === 0) {
    return { kind: 'live' };
  }
  return {
    kind: 'stale',
    exchangeNames: [...new Set(staleTickers.map(ticker => EXCHANGE_NAMES[ticker.exchange]))].join(
      ', ',
    ),
    staleSince: Math.min(...staleTickers.map(ticker => ticker.updatedAt)),
  };
}

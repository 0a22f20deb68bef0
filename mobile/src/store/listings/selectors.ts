import { EXCHANGE_IDS, type ExchangeId, type MarketSourceErrorKind } from '@goldwick/market-data';
import { createSelector } from '@reduxjs/toolkit';
import { isExpired } from '../../domain/prices/staleness';
import { selectPausedUntil } from '../core/selectors';
import type { RootState } from '../types';

export type WatchStatus =
  | { kind: 'off' | 'starting' }
  | { kind: 'checked'; checkedAt: number }
  | { kind: 'failed'; errorKind: MarketSourceErrorKind };

/** `failed` means that no request has succeeded yet. */
export type FeedStatus =
  | { kind: 'loading' | 'live' | 'failed' }
  | { kind: 'stale'; updatedAt: number; hasFailed: boolean };

export const selectWatchedExchanges = createSelector(
  [(state: RootState) => state.listings.watches],
  watches => EXCHANGE_IDS.filter(exchange => watches[exchange].enabledAt !== null),
);

export function selectIsCoveredByBackend(state: RootState, exchange: ExchangeId): boolean {
  const { succeededAt, failureCount } = state.listingChecks.feed;
  const isReachable = succeededAt !== null && failureCount === 0;
  return isReachable && state.listings.coveredExchanges.includes(exchange);
}

/** Returns a new object on each call. */
export function selectWatchStatus(state: RootState, exchange: ExchangeId): WatchStatus {
  if (state.listings.watches[exchange].enabledAt === null) {
    return { kind: 'off' };
  }
  const { succeededAt, errorKind } = state.listingChecks.symbols[exchange];
  if (selectIsCoveredByBackend(state, exchange)) {
    const checkedAt = Math.max(state.listingChecks.feed.succeededAt ?? 0, succeededAt ?? 0);
    return { kind: 'checked', checkedAt };
  }
  if (errorKind !== null) {
    return { kind: 'failed', errorKind };
  }
  return succeededAt === null ? { kind: 'starting' } : { kind: 'checked', checkedAt: succeededAt };
}

/** Returns a new object on each call. */
export function selectBackendFeedStatus(state: RootState, now: number): FeedStatus {
  const { succeededAt, failureCount } = state.listingChecks.feed;
  const hasFailed = failureCount > 0;
  if (succeededAt === null) {
    return { kind: hasFailed ? 'failed' : 'loading' };
  }
  const isOverdue = isExpired(succeededAt, now) && selectPausedUntil(state, now) === null;
  return hasFailed || isOverdue
    ? { kind: 'stale', updatedAt: succeededAt, hasFailed }
    : { kind: 'live' };
}

/** The status of a feed that only the on-device diff fills. Returns a new object on each call. */
export function selectDeviceFeedStatus(state: RootState): FeedStatus {
  const failedCheck = selectWatchedExchanges(state)
    .map(exchange => state.listingChecks.symbols[exchange])
    .find(check => check.failureCount > 0);
  if (!failedCheck) {
    return { kind: 'live' };
  }
  const { succeededAt } = failedCheck;
  return succeededAt === null
    ? { kind: 'failed' }
    : { kind: 'stale', updatedAt: succeededAt, hasFailed: true };
}

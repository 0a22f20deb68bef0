import { EXCHANGE_IDS, getPairId, type ExchangeId, type PairRef } from '@goldwick/market-data';
import { createSelector } from '@reduxjs/toolkit';
import type { ConversionData } from '../../domain/prices/conversion';
import type { PriceState } from '../../domain/prices/staleness';
import { findQuietInterval } from '../../domain/quietHours';
import { createLocalization } from '../../i18n/localization';
import type { NotificationChannel } from '../../platform/Notifier';
import type { RootState } from '../types';

export const selectLocalization = createSelector(
  [(state: RootState) => state.settings.language, (state: RootState) => state.session.deviceLocale],
  createLocalization,
);

export function selectDefaultExchange(state: RootState): ExchangeId {
  return state.settings.defaultExchange ?? EXCHANGE_IDS[0];
}

/** Returns a new object on each call; components use `usePriceState`. */
export function selectPriceState(state: RootState, pair: PairRef): PriceState {
  const pairId = getPairId(pair);
  const { tickersById, unavailablePairIds, failedPairIds } = state.prices;
  const { failure } = state.exchangeStatus[pair.exchange];
  return {
    ticker: tickersById[pairId] ?? null,
    isUnavailable: unavailablePairIds.includes(pairId),
    hasFetchFailed: failure !== null || failedPairIds.includes(pairId),
  };
}

export const selectConversionData = createSelector(
  [
    (state: RootState) => state.conversion.fx,
    (state: RootState) => state.conversion.referencePairs,
    (state: RootState) => state.prices,
  ],
  (fx, referencePairs, { tickersById, unavailablePairIds }): ConversionData => {
    const tickers = Object.values(referencePairs)
      .flatMap(pair => tickersById[getPairId(pair)] ?? [])
      .filter(ticker => !unavailablePairIds.includes(ticker.id));
    return {
      fx,
      referenceTickers: Object.fromEntries(tickers.map(ticker => [ticker.base, ticker])),
    };
  },
);

/** Returns the end of the current quiet hours, or null when timers may poll. */
export function selectPausedUntil(state: RootState, now: number): number | null {
  if (state.session.isQuietHoursOverridden) {
    return null;
  }
  return findQuietInterval(state.settings.quietHours, now)?.endTime ?? null;
}

export function selectIsChannelBlocked(state: RootState, channel: NotificationChannel): boolean {
  const status = state.session.notificationStatus;
  return status !== null && (!status.isPermitted || status.blockedChannels.includes(channel));
}

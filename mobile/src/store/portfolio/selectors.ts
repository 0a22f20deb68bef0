import { getPairId, listDollarQuotes, type Pair } from '@goldwick/market-data';
import { createSelector } from '@reduxjs/toolkit';
import { BASE_CURRENCIES, type BaseCurrency } from '../../domain/baseCurrency';
import { listHoldingPairs, type Asset, type Holding } from '../../domain/portfolio/holding';
import { SNAPSHOT_MAX_PRICE_AGE_MS } from '../../domain/portfolio/refreshIntervals';
import {
  buildSnapshot,
  formatSnapshotDate,
  mergeSnapshots,
  SNAPSHOT_CURRENCY,
  type Snapshot,
} from '../../domain/portfolio/snapshot';
import { findSnapshot } from '../../domain/portfolio/snapshotRows';
import type { PortfolioPrices } from '../../domain/portfolio/valueHolding';
import { valuePortfolio } from '../../domain/portfolio/valuePortfolio';
import {
  getConversionRate,
  requiresReferenceTicker,
  type ConversionData,
} from '../../domain/prices/conversion';
import { isPriceStale } from '../../domain/prices/staleness';
import { selectConversionData, selectPriceState } from '../core/selectors';
import type { RootState } from '../types';

const BASE_COINS: string[] = BASE_CURRENCIES.filter(requiresReferenceTicker);

/**
 * A held BTC or ETH pair replaces that coin's reference pair. Otherwise the spread between two
 * exchanges would show 1 BTC as 1.0003 BTC in the history.
 */
export function buildPortfolioPrices(
  holdings: readonly Holding[],
  { tickersById, unavailablePairIds }: RootState['prices'],
  { fx, referenceTickers }: ConversionData,
): PortfolioPrices {
  const unavailableIds = new Set(unavailablePairIds);
  const tickers = listHoldingPairs(holdings)
    .flatMap(pair => tickersById[getPairId(pair)] ?? [])
    .filter(ticker => !unavailableIds.has(ticker.id));
  const heldReferences = tickers
    .filter(({ base }) => BASE_COINS.includes(base))
    .filter(({ exchange, quote }) => listDollarQuotes(exchange).includes(quote))
    .map((ticker): [string, Pair] => [ticker.base, ticker]);
  return {
    tickersById: new Map(tickers.map(ticker => [ticker.id, ticker])),
    conversionData: {
      fx,
      referenceTickers: { ...referenceTickers, ...Object.fromEntries(heldReferences) },
    },
  };
}

export function selectHoldings(state: RootState): Holding[] {
  return state.holdings;
}

export const selectPortfolioPrices = createSelector(
  [selectHoldings, (state: RootState) => state.prices, selectConversionData],
  buildPortfolioPrices,
);

/** Without `currency`, it values the portfolio in the base currency of the settings. */
export const selectValuation = createSelector(
  [
    selectHoldings,
    (state: RootState) => selectPortfolioPrices(state),
    (state: RootState, currency?: BaseCurrency | null) => currency ?? state.settings.baseCurrency,
  ],
  valuePortfolio,
);

/** The state of an asset's market price. `unavailable` is a pair that has stopped trading. */
export function selectAssetStatus(
  state: RootState,
  asset: Asset,
): 'priced' | 'loading' | 'unavailable' | 'unpriced' {
  if (asset.kind === 'custom') {
    return 'unpriced';
  }
  if (asset.kind === 'currency') {
    return selectHasUsdRate(state, asset.coin) ? 'priced' : 'unpriced';
  }
  const { ticker, isUnavailable, hasFetchFailed } = selectPriceState(state, asset.pair);
  if (isUnavailable) {
    return 'unavailable';
  }
  if (ticker) {
    return 'priced';
  }
  return hasFetchFailed ? 'unpriced' : 'loading';
}

export function selectHasUsdRate(state: RootState, currency: string): boolean {
  return getConversionRate(currency, 'USD', selectPortfolioPrices(state).conversionData) !== null;
}

/** Returns the snapshot that the cached prices give at `now`, whether or not it is saved. */
function selectLiveSnapshot(state: RootState, now: number): Snapshot | null {
  const isStale = (ticker: Pair): boolean =>
    isPriceStale(selectPriceState(state, ticker), now, SNAPSHOT_MAX_PRICE_AGE_MS);
  const { conversionData } = selectPortfolioPrices(state);
  return buildSnapshot(selectValuation(state, SNAPSHOT_CURRENCY), conversionData, { now, isStale });
}

export const selectSavedSnapshot = createSelector(
  [(state: RootState) => state.snapshots.rows, (_state: RootState, date: string) => date],
  findSnapshot,
);

/** Returns the live figures, unless today's saved ones are more complete. */
export function selectTodaySnapshot(state: RootState, now: number): Snapshot | null {
  const saved = selectSavedSnapshot(state, formatSnapshotDate(now));
  const live = selectLiveSnapshot(state, now);
  return saved && live ? mergeSnapshots(saved, live) : (live ?? saved);
}

import type { PairRef } from '@goldwick/market-data';
import { BASE_CURRENCIES } from '../../domain/baseCurrency';
import {
  listHoldingCurrencies,
  listHoldingPairs,
  type Holding,
} from '../../domain/portfolio/holding';
import { selectValuation } from '../../store/portfolio/selectors';
import type { AppThunk, RootState } from '../../store/types';
import { runIsolated } from '../core/runIsolated';
import type { PriceRequest, RefreshOptions } from '../refresh/PriceRequest';
import { runRefreshCycle } from '../refresh/runRefreshCycle';
import { recordSnapshot } from './recordSnapshot';

/** Kraken's ticker has only the change since 00:00 UTC; the rolling change needs its statistics. */
function requiresStatistics({ exchange }: PairRef): boolean {
  return exchange === 'kraken';
}

export function selectHoldingsByValue(state: RootState): Holding[] {
  return selectValuation(state).holdings.map(({ holding }) => holding);
}

/** Returns the request that values `holdings`, given largest first, in each of `currencies`. */
export function buildHoldingsRequest(
  holdings: readonly Holding[],
  currencies: readonly string[],
): PriceRequest {
  if (holdings.length === 0) {
    return {};
  }
  const pairs = listHoldingPairs(holdings);
  const exchangesByQuote = new Map(pairs.map(pair => [pair.quote, pair.exchange]));
  return {
    pairs: pairs.filter(requiresStatistics),
    priceOnlyPairs: pairs.filter(pair => !requiresStatistics(pair)),
    conversionAssets: [...listHoldingCurrencies(holdings), ...currencies].map(asset => ({
      asset,
      exchange: exchangesByQuote.get(asset),
    })),
  };
}

/** Fetches the prices of all holdings and the six base rates, then takes the snapshot. Never rejects. */
export function refreshPortfolio(options: RefreshOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = buildHoldingsRequest(selectHoldingsByValue(getState()), BASE_CURRENCIES);
    await dispatch(runRefreshCycle(request, options));
    await dispatch(runIsolated([recordSnapshot()]));
  };
}

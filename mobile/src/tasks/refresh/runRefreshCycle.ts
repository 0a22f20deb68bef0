import { requiresReferenceTicker } from '../../domain/prices/conversion';
import type { AppThunk } from '../../store/types';
import { runIsolated } from '../core/runIsolated';
import type { PriceRequest, RefreshOptions } from './PriceRequest';
import { ensureReferencePair } from './referencePairs';
import { refreshFxRates } from './refreshFxRates';
import { refreshPairs } from './refreshPairs';

/**
 * Fetches and stores the prices and rates of a request, and evaluates the alerts of its pairs.
 * Never rejects: a failed fetch is recorded in `state.exchangeStatus` or `state.conversion`.
 */
export function runRefreshCycle(
  { pairs = [], priceOnlyPairs = [], conversionAssets = [] }: PriceRequest,
  options: RefreshOptions = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const distinctAssets = [...new Map(conversionAssets.map(item => [item.asset, item])).values()];
    const coins = distinctAssets.filter(({ asset }) => requiresReferenceTicker(asset));
    const { referencePairs } = getState().conversion;
    const coinPairs = coins.flatMap(({ asset }) => referencePairs[asset] ?? []);
    return dispatch(
      runIsolated([
        refreshPairs([...coinPairs, ...priceOnlyPairs, ...pairs], {
          ...options,
          displayedPairs: pairs,
        }),
        distinctAssets.length > 0 ? refreshFxRates(options) : undefined,
        ...coins.map(coin => ensureReferencePair(coin, options)),
      ]),
    );
  };
}

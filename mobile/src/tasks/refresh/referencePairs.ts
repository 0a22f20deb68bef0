import { extractPairRef, findDollarSymbol, type PairRef } from '@goldwick/market-data';
import { storeReferencePair } from '../../store/core/conversionSlice';
import { selectDefaultExchange, selectPriceState } from '../../store/core/selectors';
import type { AppThunk, RootState } from '../../store/types';
import type { ConversionAsset, RefreshOptions } from './PriceRequest';
import { refreshPairs } from './refreshPairs';
import { loadSymbolsOrCached } from './symbolLists';

function selectIsPairUsable(state: RootState, pair: PairRef): boolean {
  const isRegionBlocked = state.exchangeStatus[pair.exchange].failure?.kind === 'regionBlocked';
  return !isRegionBlocked && !selectPriceState(state, pair).isUnavailable;
}

/** Chooses and fetches a dollar-quoted pair for `asset`, unless it already has a usable one. */
export function ensureReferencePair(
  { asset, exchange: preferredExchange }: ConversionAsset,
  options: RefreshOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const currentPair = getState().conversion.referencePairs[asset];
    if (currentPair && selectIsPairUsable(getState(), currentPair)) {
      return;
    }
    const defaultExchange = selectDefaultExchange(getState());
    for (const exchange of new Set([preferredExchange ?? defaultExchange, defaultExchange])) {
      const symbols = await dispatch(loadSymbolsOrCached(exchange));
      const symbolInfo = findDollarSymbol(exchange, symbols, asset);
      const pair = symbolInfo && extractPairRef({ ...symbolInfo, exchange });
      if (pair && selectIsPairUsable(getState(), pair)) {
        dispatch(storeReferencePair(pair));
        return dispatch(refreshPairs([pair], options));
      }
    }
  };
}

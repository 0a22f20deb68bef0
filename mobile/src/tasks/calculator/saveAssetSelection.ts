import { POPULAR_COINS } from '../../config/coins';
import type { AssetSelection } from '../../domain/calculator/selection';
import { setAssetSelection } from '../../store/calculator/calculatorSlice';
import { removeReferencePair } from '../../store/core/conversionSlice';
import { writeCaches } from '../../store/persistence/writeCaches';
import type { AppThunk } from '../../store/types';

/** Applies `selection` at once, and writes it without waiting for the next cache write. */
export function saveAssetSelection(selection: AssetSelection): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    for (const { asset, exchange } of [selection.from, selection.to]) {
      const referencePair = getState().conversion.referencePairs[asset];
      const isOnOtherExchange = exchange && referencePair && referencePair.exchange !== exchange;
      // Two exchanges can list different small coins under one code.
      if (isOnOtherExchange && !POPULAR_COINS.includes(asset)) {
        dispatch(removeReferencePair(asset));
      }
    }
    dispatch(setAssetSelection(selection));
    return dispatch(writeCaches({ isThrottled: false }));
  };
}

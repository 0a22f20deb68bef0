import type { Asset, Holding } from '../../domain/portfolio/holding';
import { canBeSameCoin } from '../../domain/portfolio/mergeHoldings';
import { convertAmount, getConversionRate } from '../../domain/prices/conversion';
import { selectPriceState } from '../core/selectors';
import type { RootState } from '../types';
import { selectPortfolioPrices } from './selectors';

function selectUsdPrice(state: RootState, asset: Asset): number | null {
  const ticker = asset.kind === 'market' ? selectPriceState(state, asset.pair).ticker : null;
  const { conversionData } = selectPortfolioPrices(state);
  const rate = ticker && getConversionRate(ticker.quote, 'USD', conversionData);
  return rate && convertAmount(ticker.lastPrice, rate).toNumber();
}

/** Omits the holdings that only share the symbol of `asset`. Returns a new array on each call. */
export function selectMergeCandidates(state: RootState, asset: Asset | null): Holding[] {
  return state.holdings.filter(
    holding =>
      holding.asset.coin !== asset?.coin ||
      canBeSameCoin(selectUsdPrice(state, holding.asset), selectUsdPrice(state, asset)),
  );
}

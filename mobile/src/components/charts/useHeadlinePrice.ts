import type { Pair, PairRef } from '@goldwick/market-data';
import { getChangeColor, type ColorToken } from '../../theme';
import { useFormatter } from '../hooks/storeHooks';
import { usePriceState } from '../hooks/usePriceState';

export const MISSING_FIGURE = '–';

type HeadlinePrice = {
  /** Null before the first price, and for an unavailable pair. */
  ticker: Pair | null;
  isLoading: boolean;
  isStale: boolean;
  text: string;
  color: ColorToken;
};

export function useHeadlinePrice(pair: PairRef): HeadlinePrice {
  const formatter = useFormatter();
  const { ticker, isUnavailable, hasFetchFailed, isStale } = usePriceState(pair);
  if (!ticker || isUnavailable) {
    const isLoading = !isUnavailable && !hasFetchFailed;
    return { ticker: null, isLoading, isStale, text: MISSING_FIGURE, color: 'textSecondary' };
  }
  const liveColor =
    ticker.change24hPct === null ? 'textPrimary' : getChangeColor(ticker.change24hPct);
  return {
    ticker,
    isLoading: false,
    isStale,
    text: formatter.formatExact(ticker.lastPrice, pair.priceDecimals),
    color: isStale ? 'textSecondary' : liveColor,
  };
}

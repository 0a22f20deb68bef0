import type { ExchangeId, Pair, TickerResult } from '@goldwick/market-data';
import { selectPriceState } from '../../store/core/selectors';
import type { AppThunk, RootState } from '../../store/types';
import { loadSymbolsOrCached } from './symbolLists';

/** On these exchanges a halted pair keeps returning its last price, with no status beside it. */
const EXCHANGES_WITHOUT_TICKER_STATUS: ExchangeId[] = ['kraken', 'okx', 'kucoin'];

function selectIsPossiblyHalted(state: RootState, ticker: Pair): boolean {
  const { isUnavailable, ticker: cachedTicker } = selectPriceState(state, ticker);
  const isUnchangedSinceHalt = isUnavailable && ticker.lastPrice === cachedTicker?.lastPrice;
  return isUnchangedSinceHalt || ticker.quoteVolume24h === 0;
}

/**
 * Reports a ticker without a sign of trading as unavailable when the stored symbol list lacks it.
 * A market source knows of a halt only in the process that downloaded the list.
 */
export function excludeHaltedPairs(
  exchange: ExchangeId,
  result: TickerResult,
): AppThunk<Promise<TickerResult>> {
  return async (dispatch, getState) => {
    if (!EXCHANGES_WITHOUT_TICKER_STATUS.includes(exchange)) {
      return result;
    }
    const candidates = result.pairs.filter(ticker => selectIsPossiblyHalted(getState(), ticker));
    const symbolList = candidates.length > 0 ? await dispatch(loadSymbolsOrCached(exchange)) : [];
    if (symbolList.length === 0) {
      return result;
    }
    const tradingSymbols = new Set(symbolList.map(({ symbol }) => symbol));
    const haltedSymbols = candidates
      .map(({ symbol }) => symbol)
      .filter(symbol => !tradingSymbols.has(symbol));
    return {
      pairs: result.pairs.filter(({ symbol }) => !haltedSymbols.includes(symbol)),
      unavailableSymbols: [...result.unavailableSymbols, ...haltedSymbols],
    };
  };
}

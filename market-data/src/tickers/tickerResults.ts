import type { ExchangeId } from '../exchange';
import { parseDecimal, parsePrice } from '../http/wireValues';
import type { TickerResult } from '../MarketSource';
import { hasErrorKind } from '../MarketSourceError';
import { getPairId, type Pair, type SymbolInfo } from '../pair';
import type { TickerResponse, WireTicker } from './tickerResponse';

/** Returns null when `ticker` has no usable price. */
function buildPair(
  exchange: ExchangeId,
  { symbol, base, quote, priceDecimals, isAlias }: SymbolInfo,
  ticker: WireTicker,
  { updatedAt, exchangeTime }: TickerResponse,
): Pair | null {
  const lastPrice = parsePrice(ticker.lastPrice);
  if (lastPrice === null) {
    return null;
  }
  const pair: Pair = {
    id: getPairId({ exchange, symbol }),
    exchange,
    symbol,
    base,
    quote,
    priceDecimals,
    lastPrice,
    change24hPct: ticker.change24hPct,
    changeBasis: ticker.changeBasis ?? 'rolling24h',
    high24h: parsePrice(ticker.high24h),
    low24h: parsePrice(ticker.low24h),
    quoteVolume24h: parseDecimal(ticker.quoteVolume24h),
    updatedAt,
    exchangeTime,
  };
  return isAlias ? { ...pair, isAlias } : pair;
}

/** `absentSymbols` have no row in `response`; `result` counts them as unavailable. */
export function readTickerResponse(
  exchange: ExchangeId,
  response: TickerResponse,
  symbols: SymbolInfo[],
): { result: TickerResult; absentSymbols: SymbolInfo[] } {
  const result: TickerResult = { pairs: [], unavailableSymbols: [] };
  const absentSymbols: SymbolInfo[] = [];
  for (const symbolInfo of symbols) {
    const ticker = response.findTicker(symbolInfo);
    if (ticker === 'absent') {
      absentSymbols.push(symbolInfo);
    }
    if (ticker === 'absent' || ticker === 'notTrading') {
      result.unavailableSymbols.push(symbolInfo.symbol);
    } else if (ticker !== 'malformed') {
      const pair = buildPair(exchange, symbolInfo, ticker, response);
      if (pair) {
        result.pairs.push(pair);
      }
    }
  }
  return { result, absentSymbols };
}

export function buildUnavailableResult(symbols: SymbolInfo[]): TickerResult {
  return { pairs: [], unavailableSymbols: symbols.map(({ symbol }) => symbol) };
}

export function mergeResults(results: TickerResult[]): TickerResult {
  return {
    pairs: results.flatMap(result => result.pairs),
    unavailableSymbols: results.flatMap(result => result.unavailableSymbols),
  };
}

/**
 * Merges the requests that succeeded. A failure rejects only when no price arrived, or when it is
 * a rate limit, whose `retryAt` the caller must receive.
 */
export async function mergeRequests(requests: Promise<TickerResult>[]): Promise<TickerResult> {
  const outcomes = await Promise.allSettled(requests);
  const errors: unknown[] = outcomes.flatMap(outcome =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  const result = mergeResults(
    outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? [outcome.value] : [])),
  );
  const rateLimitError = errors.find(error => hasErrorKind(error, 'rateLimited'));
  if (rateLimitError) {
    throw rateLimitError;
  }
  if (errors.length > 0 && result.pairs.length === 0) {
    throw errors[0];
  }
  return result;
}

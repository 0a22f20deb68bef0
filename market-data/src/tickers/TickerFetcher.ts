import type { ExchangeId } from '../exchange';
import type { TickerEndpoints } from '../exchanges/ExchangeApi';
import type { TickerResult } from '../MarketSource';
import { hasErrorKind } from '../MarketSourceError';
import type { SymbolInfo } from '../pair';
import { hasElapsed, MINUTE_MS } from '../time';
import { FullListCache } from './FullListCache';
import {
  buildUnavailableResult,
  mergeRequests,
  mergeResults,
  readTickerResponse,
} from './tickerResults';

const UNKNOWN_SYMBOL_RECHECK_MS = MINUTE_MS;

/** Selects the ticker endpoint, and keeps an unknown symbol from failing the others. */
export class TickerFetcher {
  private readonly fullListCache: FullListCache;
  /** The local time at which the exchange last rejected or omitted each unknown symbol. */
  private readonly unknownSymbolTimes = new Map<string, number>();

  constructor(
    private readonly exchange: ExchangeId,
    private readonly endpoints: TickerEndpoints,
  ) {
    this.fullListCache = new FullListCache(endpoints.fetchAll);
  }

  requiresFullList(symbolCount: number): boolean {
    const { maxBatchSize, maxSingleRequestCount } = this.endpoints;
    return symbolCount > Math.max(maxBatchSize, maxSingleRequestCount);
  }

  fetchTickers(symbols: SymbolInfo[], maxFullListAgeMs: number): Promise<TickerResult> {
    const fitsBatch = symbols.length > 1 && symbols.length <= this.endpoints.maxBatchSize;
    return fitsBatch
      ? this.fetchBatchOfKnownSymbols(symbols, maxFullListAgeMs)
      : this.fetchUnbatched(symbols, maxFullListAgeMs);
  }

  /** Leaves unknown symbols out of the batch, and rechecks the longest-unchecked one separately. */
  private async fetchBatchOfKnownSymbols(
    symbols: SymbolInfo[],
    maxFullListAgeMs: number,
  ): Promise<TickerResult> {
    const getCheckTime = ({ symbol }: SymbolInfo): number =>
      this.unknownSymbolTimes.get(symbol) ?? 0;
    const knownSymbols = symbols.filter(({ symbol }) => !this.unknownSymbolTimes.has(symbol));
    const unknownSymbols = symbols.filter(({ symbol }) => this.unknownSymbolTimes.has(symbol));
    const [recheckedSymbol] = unknownSymbols
      .filter(symbolInfo => this.isCheckDue(symbolInfo))
      .sort((first, second) => getCheckTime(first) - getCheckTime(second));

    const result = await mergeRequests([
      this.fetchBatch(knownSymbols, maxFullListAgeMs),
      this.fetchIndividually(recheckedSymbol ? [recheckedSymbol] : []),
    ]);
    const skippedSymbols = unknownSymbols.filter(symbolInfo => symbolInfo !== recheckedSymbol);
    return mergeResults([result, buildUnavailableResult(skippedSymbols)]);
  }

  private async fetchBatch(symbols: SymbolInfo[], maxFullListAgeMs: number): Promise<TickerResult> {
    if (symbols.length <= 1) {
      return this.fetchIndividually(symbols);
    }
    try {
      const response = await this.endpoints.fetchSelected(symbols.map(({ symbol }) => symbol));
      return readTickerResponse(this.exchange, response, symbols).result;
    } catch (error) {
      // The error does not name the unknown symbol; the other endpoints identify it.
      if (hasErrorKind(error, 'unknownSymbol')) {
        return this.fetchUnbatched(symbols, maxFullListAgeMs);
      }
      throw error;
    }
  }

  private fetchUnbatched(symbols: SymbolInfo[], maxFullListAgeMs: number): Promise<TickerResult> {
    return symbols.length <= this.endpoints.maxSingleRequestCount
      ? this.fetchIndividually(symbols)
      : this.fetchFromFullList(symbols, maxFullListAgeMs);
  }

  private fetchIndividually(symbols: SymbolInfo[]): Promise<TickerResult> {
    return mergeRequests(symbols.map(symbolInfo => this.fetchSingle(symbolInfo)));
  }

  private async fetchSingle(symbolInfo: SymbolInfo): Promise<TickerResult> {
    try {
      const response = await this.endpoints.fetchSelected([symbolInfo.symbol]);
      this.unknownSymbolTimes.delete(symbolInfo.symbol);
      return readTickerResponse(this.exchange, response, [symbolInfo]).result;
    } catch (error) {
      if (hasErrorKind(error, 'unknownSymbol')) {
        this.unknownSymbolTimes.set(symbolInfo.symbol, Date.now());
        return buildUnavailableResult([symbolInfo]);
      }
      throw error;
    }
  }

  private async fetchFromFullList(symbols: SymbolInfo[], maxAgeMs: number): Promise<TickerResult> {
    const { response, isReused } = await this.fullListCache.loadList(maxAgeMs);
    const { result, absentSymbols } = readTickerResponse(this.exchange, response, symbols);
    if (!isReused) {
      result.pairs.forEach(({ symbol }) => this.unknownSymbolTimes.delete(symbol));
      absentSymbols.forEach(({ symbol }) => this.unknownSymbolTimes.set(symbol, Date.now()));
      return result;
    }

    // These may have been listed after the reused response, so only their own request decides.
    const unconfirmedSymbols = absentSymbols.filter(symbolInfo => this.isCheckDue(symbolInfo));
    const unconfirmedIds = new Set(unconfirmedSymbols.map(({ symbol }) => symbol));
    const unavailableSymbols = result.unavailableSymbols.filter(id => !unconfirmedIds.has(id));
    return mergeRequests([
      Promise.resolve({ pairs: result.pairs, unavailableSymbols }),
      this.fetchIndividually(unconfirmedSymbols.slice(0, this.endpoints.maxSingleRequestCount)),
    ]);
  }

  private isCheckDue({ symbol }: SymbolInfo): boolean {
    const checkTime = this.unknownSymbolTimes.get(symbol) ?? null;
    return hasElapsed(checkTime, UNKNOWN_SYMBOL_RECHECK_MS, Date.now());
  }
}

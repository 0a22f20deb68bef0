import type { Candle } from '../candle';
import { sortDistinctCandles } from '../candles/candleSeries';
import type { StatisticsFallback } from '../exchanges/ExchangeApi';
import type { MarketSource } from '../MarketSource';
import { MarketSourceError } from '../MarketSourceError';
import type { Pair } from '../pair';
import { DAY_MS, hasElapsed, MINUTE_MS, TIMEFRAME_DURATIONS_MS } from '../time';

const CANDLE_DURATION_MS = TIMEFRAME_DURATIONS_MS['15m'];
/** One day, the open candle, and one more in case a candle closes during the request. */
const MAX_CANDLE_COUNT = DAY_MS / CANDLE_DURATION_MS + 2;
const MIN_RETRY_DELAY_MS = MINUTE_MS;

type CacheEntry = {
  candles: Candle[];
  requestedAt: number;
  maxAgeMs: number;
  request?: Promise<void>;
};

/** Applies a `StatisticsFallback`, and caches the candles that it reads. */
export class StatisticsCompleter {
  private readonly entries = new Map<string, CacheEntry>();

  constructor(
    private readonly fallback: StatisticsFallback,
    private readonly fetchCandles: MarketSource['fetchCandles'],
  ) {}

  /** Requests candles only for `displayedSymbols`, but completes every pair that has some cached. */
  async completePairs(pairs: Pair[], displayedSymbols: string[]): Promise<Pair[]> {
    const displayedSymbolSet = new Set(displayedSymbols);
    const displayedPairs = pairs.filter(
      pair => displayedSymbolSet.has(pair.symbol) && this.fallback.isIncomplete(pair),
    );
    displayedPairs
      .filter(pair => this.isExpired(pair))
      .sort((first, second) => this.getRequestTime(first) - this.getRequestTime(second))
      .slice(0, this.fallback.maxRequestsPerCall)
      .forEach(pair => this.startRefresh(pair));
    await Promise.all(displayedPairs.map(({ symbol }) => this.entries.get(symbol)?.request));
    return pairs.map(pair => this.completePair(pair));
  }

  private completePair(pair: Pair): Pair {
    const entry = this.entries.get(pair.symbol);
    if (!entry || !this.fallback.isIncomplete(pair)) {
      return pair;
    }
    const windowStartTime = pair.exchangeTime - DAY_MS;
    const candles = entry.candles.filter(
      ({ openTime }) => openTime + CANDLE_DURATION_MS > windowStartTime,
    );
    return candles.length > 0 ? this.fallback.completePair(pair, candles) : pair;
  }

  private getRequestTime({ symbol }: Pair): number {
    return this.entries.get(symbol)?.requestedAt ?? 0;
  }

  private isExpired({ symbol }: Pair): boolean {
    const entry = this.entries.get(symbol);
    return !entry || hasElapsed(entry.requestedAt, entry.maxAgeMs, Date.now());
  }

  private startRefresh(pair: Pair): void {
    const entry: CacheEntry = {
      candles: this.entries.get(pair.symbol)?.candles ?? [],
      requestedAt: Date.now(),
      maxAgeMs: this.fallback.maxCandleAgeMs,
    };
    entry.request = this.appendCandles(pair, entry);
    this.entries.set(pair.symbol, entry);
  }

  /** Never rejects: a failure keeps the cached candles and sets the time of the next attempt. */
  private async appendCandles({ symbol, exchangeTime }: Pair, entry: CacheEntry): Promise<void> {
    const newestOpenTime = entry.candles[entry.candles.length - 1]?.openTime ?? 0;
    const elapsedCount = Math.max(
      Math.ceil((exchangeTime - newestOpenTime) / CANDLE_DURATION_MS),
      0,
    );
    const limit = Math.min(elapsedCount + 1, MAX_CANDLE_COUNT);
    try {
      const newCandles = await this.fetchCandles(symbol, '15m', { limit });
      entry.candles = sortDistinctCandles([...entry.candles, ...newCandles]).slice(
        -MAX_CANDLE_COUNT,
      );
    } catch (error) {
      const retryAt = error instanceof MarketSourceError ? error.retryAt : null;
      entry.maxAgeMs = Math.max((retryAt ?? 0) - entry.requestedAt, MIN_RETRY_DELAY_MS);
    }
  }
}

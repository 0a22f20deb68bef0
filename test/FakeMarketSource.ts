import {
  MarketSourceError,
  symbolInfoSchema,
  type Candle,
  type ExchangeId,
  type MarketSource,
  type Pair,
  type Timeframe,
} from '@goldwick/market-data';
import { buildPair } from './fixtures/pairs';

const DEFAULT_PRICES = { BTC: 69_900, ETH: 3000, SOL: 170, XRP: 0.52, DOGE: 0.17 };

/** Serves canned records. Every exchange lists BTCUSDT, ETHUSDT, SOLUSDT, XRPUSDT and DOGEUSDT. */
export class FakeMarketSource implements MarketSource {
  /** Trading pairs by symbol. Deleting one delists it. */
  tickers = new Map<string, Pair>();
  /** Exchange clock minus local clock. */
  clockOffsetMs = 0;
  /** Rejects every request while set. */
  error: MarketSourceError | null = null;
  /** Every response waits for this promise. */
  responseDelay: Promise<unknown> = Promise.resolve();
  private candles = new Map<string, Candle[]>();

  constructor(readonly exchange: ExchangeId) {
    Object.entries(DEFAULT_PRICES).forEach(([base, lastPrice]) =>
      this.setTicker({ base, lastPrice }),
    );
  }

  /** Lists or replaces a pair; BTC/USDT by default. */
  setTicker(overrides: Partial<Pair>) {
    const ticker = buildPair({ exchange: this.exchange, ...overrides });
    this.tickers.set(ticker.symbol, ticker);
  }

  setCandles(symbol: string, timeframe: Timeframe, candles: Candle[]) {
    this.candles.set(`${symbol}:${timeframe}`, candles);
  }

  failRequests(kind = 'network', retryAt = null) {
    this.error = new MarketSourceError(kind, `Simulated ${kind} failure`, retryAt);
  }

  fetchSymbols = jest.fn(async () => {
    await this.waitForResponse();
    return [...this.tickers.values()].map(ticker => symbolInfoSchema.parse(ticker));
  });

  fetchTickers = jest.fn(async symbols => {
    await this.waitForResponse();
    const times = { updatedAt: Date.now(), exchangeTime: Date.now() + this.clockOffsetMs };
    const symbolIds = symbols.map(({ symbol }) => symbol);
    return {
      pairs: symbolIds
        .flatMap(id => this.tickers.get(id) ?? [])
        .map(ticker => ({ ...ticker, ...times })),
      unavailableSymbols: symbolIds.filter(id => !this.tickers.has(id)),
    };
  });

  fetchCandles = jest.fn(async (symbol, timeframe, { limit, endTime = Infinity }) => {
    await this.waitForResponse();
    const candles = this.candles.get(`${symbol}:${timeframe}`) ?? [];
    return candles.filter(candle => candle.openTime < endTime).slice(-limit);
  });

  requiresFullList(symbolCount: number) {
    return symbolCount > 100;
  }

  private async waitForResponse() {
    await this.responseDelay;
    if (this.error) {
      throw this.error;
    }
  }
}

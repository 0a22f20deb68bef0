import type { ExchangeId, SentimentResponse } from '@goldwick/market-data';
import { describeError } from '../describeError';
import { computeFearGreedIndex, getFearGreedLabel, INDEX_WINDOW_DAYS } from './fearGreedIndex';
import type { Upstreams } from './Upstreams';

const BITCOIN_SYMBOLS: Record<ExchangeId, string> = {
  binance: 'BTCUSDT',
  coinbase: 'BTC-USD',
  kraken: 'XBTUSD',
  okx: 'BTC-USDT',
  bybit: 'BTCUSDT',
  kucoin: 'BTC-USDT',
};

/** Uses the first of `exchanges` that responds. Today's open candle supplies the live price. */
export async function fetchSentiment(
  { marketSources }: Upstreams,
  exchanges: readonly ExchangeId[],
  now: number,
): Promise<SentimentResponse> {
  const failures: string[] = [];
  for (const exchange of exchanges) {
    try {
      const candles = await marketSources[exchange].fetchCandles(BITCOIN_SYMBOLS[exchange], '1d', {
        limit: INDEX_WINDOW_DAYS,
      });
      const fearGreed = computeFearGreedIndex(candles.map(candle => candle.close));
      const updatedAt = new Date(now).toISOString();
      return { fearGreed, label: getFearGreedLabel(fearGreed), updatedAt };
    } catch (error) {
      failures.push(`${exchange}: ${describeError(error)}`);
    }
  }
  throw new Error(`No exchange supplied daily BTC candles (${failures.join('; ')})`);
}

import { pairSchema, type Pair } from '@goldwick/market-data';
import { z } from 'zod';

const RANKED_PAIR_COUNT = 20;

export const RANKING_NAMES = ['topVolume', 'gainers', 'losers'] as const;

export const marketSummarySchema = z.object({
  totalQuoteVolume: z.number(),
  /** The share of rising pairs among those that rose or fell; null when none did. */
  risingPct: z.number().nullable(),
  changeBasis: pairSchema.shape.changeBasis,
  rankings: z.record(z.enum(RANKING_NAMES), z.array(pairSchema)),
  updatedAt: z.number(),
});
export type MarketSummary = z.infer<typeof marketSummarySchema>;

function getVolume(ticker: Pair): number {
  return ticker.quoteVolume24h ?? 0;
}

function getChange(ticker: Pair): number {
  return ticker.change24hPct ?? 0;
}

/** Ranks each coin once, by its most traded pair. `tickers` is in descending order of volume. */
function rankByMove(tickers: Pair[]): Pair[] {
  const tickersByCoin = new Map([...tickers].reverse().map(ticker => [ticker.base, ticker]));
  return [...tickersByCoin.values()]
    .sort((first, second) => Math.abs(getChange(second)) - Math.abs(getChange(first)))
    .slice(0, RANKED_PAIR_COUNT);
}

/** `dollarTickers` are the dollar-quoted pairs of one exchange, without alias rows. */
export function summarizeMarket(dollarTickers: Pair[], updatedAt: number): MarketSummary {
  const tickers = [...dollarTickers].sort((first, second) => getVolume(second) - getVolume(first));
  const risingTickers = tickers.filter(ticker => getChange(ticker) > 0);
  const fallingTickers = tickers.filter(ticker => getChange(ticker) < 0);
  const movedCount = risingTickers.length + fallingTickers.length;
  return {
    totalQuoteVolume: tickers.reduce((total, ticker) => total + getVolume(ticker), 0),
    risingPct: movedCount === 0 ? null : Math.round((100 * risingTickers.length) / movedCount),
    changeBasis: tickers.some(ticker => ticker.changeBasis === 'utcDay') ? 'utcDay' : 'rolling24h',
    rankings: {
      topVolume: tickers.slice(0, RANKED_PAIR_COUNT),
      gainers: rankByMove(risingTickers),
      losers: rankByMove(fallingTickers),
    },
    updatedAt,
  };
}

import { z } from 'zod';
import { exchangeIdSchema, type ExchangeId } from './exchange';

export const symbolInfoSchema = z.object({
  /** The id that the exchange accepts in requests. */
  symbol: z.string().min(1),
  base: z.string().min(1),
  quote: z.string().min(1),
  priceDecimals: z.number().int().min(0).max(20),
  /** True for a row that repeats another symbol's order book, such as Coinbase's BTC-USDC. */
  isAlias: z.boolean().optional(),
});
export type SymbolInfo = z.infer<typeof symbolInfoSchema>;

/** Identifies a pair and keeps its names, so that stored data stays readable after a delisting. */
export const pairRefSchema = symbolInfoSchema.extend({ exchange: exchangeIdSchema });
export type PairRef = z.infer<typeof pairRefSchema>;

/** A statistic is null when the exchange did not supply it. */
export const pairSchema = pairRefSchema.extend({
  id: z.string(),
  lastPrice: z.number().positive(),
  change24hPct: z.number().nullable(),
  /** `utcDay` means that `change24hPct` is measured from 00:00 UTC. */
  changeBasis: z.enum(['rolling24h', 'utcDay']),
  high24h: z.number().nullable(),
  low24h: z.number().nullable(),
  /** True when `high24h` and `low24h` come from cached candles, and so may omit a recent extreme. */
  isRangeApproximate: z.boolean().optional(),
  quoteVolume24h: z.number().nullable(),
  /** Local clock when the response arrived. */
  updatedAt: z.number(),
  /** Exchange clock when the response was produced. */
  exchangeTime: z.number(),
});
export type Pair = z.infer<typeof pairSchema>;

export function getPairId(pair: { exchange: ExchangeId; symbol: string }): string {
  return `${pair.exchange}:${pair.symbol}`;
}

/** Copies only the identifying fields, so that a `Pair` is never stored with its prices. */
export function extractPairRef({ exchange, symbol, base, quote, priceDecimals }: PairRef): PairRef {
  return { exchange, symbol, base, quote, priceDecimals };
}

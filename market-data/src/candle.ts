import { z } from 'zod';

export const TIMEFRAMES = ['1m', '15m', '30m', '1h', '4h', '1d', '1w', '1M'] as const;
export const timeframeSchema = z.enum(TIMEFRAMES);
export type Timeframe = z.infer<typeof timeframeSchema>;

export const candleSchema = z.object({
  openTime: z.number(),
  open: z.number(),
  high: z.number(),
  low: z.number(),
  close: z.number(),
  /** In units of the base asset. */
  volume: z.number(),
});
export type Candle = z.infer<typeof candleSchema>;

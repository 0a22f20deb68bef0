import { pairRefSchema, timeframeSchema } from '@goldwick/market-data';
import { z } from 'zod';

const chartOptionsSchema = z.object({
  chartType: z.enum(['candle', 'line']),
  hasVolume: z.boolean(),
  hasMovingAverages: z.boolean(),
  isLogarithmic: z.boolean(),
});
export type ChartOptions = z.infer<typeof chartOptionsSchema>;

export const chartSettingsSchema = z.object({
  /** Null until a pair has been opened. */
  pair: pairRefSchema.nullable(),
  timeframe: timeframeSchema,
  options: chartOptionsSchema,
  isSideMenuCollapsed: z.boolean(),
});
export type ChartSettings = z.infer<typeof chartSettingsSchema>;

export const DEFAULT_CHART_SETTINGS: ChartSettings = {
  pair: null,
  timeframe: '1h',
  options: { chartType: 'candle', hasVolume: true, hasMovingAverages: true, isLogarithmic: false },
  isSideMenuCollapsed: false,
};

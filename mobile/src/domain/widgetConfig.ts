import { exchangeIdSchema, pairRefSchema, timeframeSchema } from '@goldwick/market-data';
import { z } from 'zod';
import { baseCurrencySchema } from './baseCurrency';

export const WIDGET_STYLES = [
  'standard',
  'compact',
  'large',
  'glass',
  'multiCoin',
  'topVolume',
  'wallet',
  'portfolioPro',
] as const;
export const widgetStyleSchema = z.enum(WIDGET_STYLES);
export type WidgetStyle = z.infer<typeof widgetStyleSchema>;

export const MIN_MULTI_COIN_PAIR_COUNT = 2;
export const MAX_MULTI_COIN_PAIR_COUNT = 6;
export const OPAQUE_PERCENT = 100;
export const MAX_BORDER_WIDTH = 8;
export const MAX_CORNER_RADIUS = 32;
export const MAX_TITLE_CODE_POINTS = 24;

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const widgetAppearanceSchema = z.object({
  bgColor: hexColorSchema,
  opacity: z.number().int().min(0).max(OPAQUE_PERCENT),
  photoFileName: z.string().nullable(),
  borderColor: hexColorSchema,
  borderWidth: z.number().int().min(0).max(MAX_BORDER_WIDTH),
  cornerRadius: z.number().int().min(0).max(MAX_CORNER_RADIUS),
  neonGlow: z.boolean(),
  showName: z.boolean(),
  showUpdateTime: z.boolean(),
});
export type WidgetAppearance = z.infer<typeof widgetAppearanceSchema>;

export const widgetConfigSchema = z.object({
  widgetId: z.number().int(),
  style: widgetStyleSchema,
  exchange: exchangeIdSchema,
  /** Empty for topVolume, wallet and portfolioPro. */
  pairs: z.array(pairRefSchema).max(MAX_MULTI_COIN_PAIR_COUNT),
  chartType: z.enum(['candle', 'line']),
  timeframe: timeframeSchema,
  page: z.literal([0, 1]),
  /** Null shows each pair's own quote; in the portfolio styles, the base currency of the settings. */
  baseCurrency: baseCurrencySchema.nullable(),
  title: z.string().refine(title => [...title].length <= MAX_TITLE_CODE_POINTS, {
    error: `title must have at most ${MAX_TITLE_CODE_POINTS} code points`,
  }),
  appearance: widgetAppearanceSchema,
});
export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

import { exchangeIdSchema, MINUTE_MS, pairRefSchema, SECOND_MS } from '@goldwick/market-data';
import { z } from 'zod';
import { baseCurrencySchema } from './baseCurrency';
import { quietHoursSchema } from './quietHours';

export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt', 'tr', 'ru', 'ja', 'ko', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CLASSIC_INTERVALS_MIN = [15, 30, 60, 120, 180, 300] as const;
export const AGGRESSIVE_INTERVAL_MS = 30 * SECOND_MS;

export const settingsSchema = z.object({
  refreshMode: z.enum(['classic', 'aggressive']),
  classicIntervalMin: z.literal(CLASSIC_INTERVALS_MIN),
  quietHours: quietHoursSchema.nullable(),
  privacyMode: z.boolean(),
  haptics: z.boolean(),
  /** Null follows the device language. */
  language: z.enum(LANGUAGES).nullable(),
  baseCurrency: baseCurrencySchema,
  /** Null until an exchange has responded on first run. */
  defaultExchange: exchangeIdSchema.nullable(),
  bubbleEnabled: z.boolean(),
  bubblePair: pairRefSchema.nullable(),
  adFree: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type RefreshMode = Settings['refreshMode'];
export type RefreshSettings = Pick<Settings, 'refreshMode' | 'classicIntervalMin'>;

export const DEFAULT_SETTINGS: Settings = {
  refreshMode: 'classic',
  classicIntervalMin: 15,
  quietHours: null,
  privacyMode: false,
  haptics: true,
  language: null,
  baseCurrency: 'USDT',
  defaultExchange: null,
  bubbleEnabled: false,
  bubblePair: null,
  adFree: false,
};

export function getRefreshIntervalMs({ refreshMode, classicIntervalMin }: RefreshSettings): number {
  return refreshMode === 'aggressive' ? AGGRESSIVE_INTERVAL_MS : classicIntervalMin * MINUTE_MS;
}

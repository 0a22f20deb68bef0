import { z } from 'zod';

export const BASE_CURRENCIES = ['USDT', 'USDC', 'USD', 'BTC', 'ETH', 'EUR'] as const;
export const baseCurrencySchema = z.enum(BASE_CURRENCIES);
export type BaseCurrency = z.infer<typeof baseCurrencySchema>;

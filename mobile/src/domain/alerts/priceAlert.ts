import { pairRefSchema } from '@goldwick/market-data';
import { z } from 'zod';
import { positiveDecimalStringSchema } from '../numbers/decimalString';

export const MAX_ALERT_COUNT = 500;

export const priceAlertSchema = z.object({
  id: z.string(),
  pair: pairRefSchema,
  condition: z.enum(['above', 'below']),
  target: positiveDecimalStringSchema,
  notify: z.enum(['sound', 'vibrate', 'both']),
  state: z.enum(['active', 'triggered', 'disabled']),
  /** Exchange clock. */
  armedAt: z.number(),
});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

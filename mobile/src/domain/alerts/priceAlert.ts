import { pairRefSchema } from '@goldwick/market-data';
import { z } from 'zod';
import { positiveDecimalStringSchema } from '../numbers/decimalString';

export const MAX_ALERT_COUNT = 500;

export const ALERT_CONDITIONS = ['above', 'below'] as const;
export type AlertCondition = (typeof ALERT_CONDITIONS)[number];

export const NOTIFY_MODES = ['sound', 'vibrate', 'both'] as const;
export type NotifyMode = (typeof NOTIFY_MODES)[number];

/** Times are on the exchange clock, and equal when the minute of the crossing is known. */
const crossingSchema = z.object({
  /** The fetched price, or the candle's extreme, that reached the target. */
  price: z.number(),
  earliestTime: z.number(),
  latestTime: z.number(),
});
export type Crossing = z.infer<typeof crossingSchema>;

const triggerSchema = z.object({
  crossing: crossingSchema,
  /** The pair's price when the crossing was detected. */
  lastPrice: z.number(),
  isNotificationPending: z.boolean(),
});
export type AlertTrigger = z.infer<typeof triggerSchema>;

const armingEstimateSchema = z.object({
  /** The phone clock at arming; null once that clock has been set. */
  localTime: z.number().nullable(),
  /** Exchange clock: later than every price of the pair that was cached at arming. */
  minTime: z.number(),
});

export const priceAlertSchema = z.object({
  id: z.string(),
  pair: pairRefSchema,
  condition: z.enum(ALERT_CONDITIONS),
  target: positiveDecimalStringSchema,
  notify: z.enum(NOTIFY_MODES),
  state: z.enum(['active', 'triggered', 'disabled']),
  /** Exchange clock. */
  armedAt: z.number(),
  /** Present while `armedAt` rests on a clock offset that no recent response has confirmed. */
  armingEstimate: armingEstimateSchema.optional(),
  /** Present only in the `triggered` state. */
  trigger: triggerSchema.optional(),
});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

/** The fields that the user chooses. */
export type AlertDraft = Pick<PriceAlert, 'id' | 'pair' | 'condition' | 'target' | 'notify'>;

/** Identifies one arming, so that a result computed before an edit or re-arm matches no alert. */
export function getArmingKey({ id, armedAt }: PriceAlert): string {
  return `${id}:${armedAt}`;
}

export function hasExactTime({ earliestTime, latestTime }: Crossing): boolean {
  return earliestTime === latestTime;
}

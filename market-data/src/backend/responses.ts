import { z } from 'zod';
import { exchangeIdSchema } from '../exchange';
import { pairRefSchema } from '../pair';

const httpUrlSchema = z.string().regex(/^https?:\/\/\S+$/i);

export const sentimentResponseSchema = z.object({
  fearGreed: z.number().int().min(0).max(100),
  label: z.enum(['Extreme Fear', 'Fear', 'Neutral', 'Greed', 'Extreme Greed']),
  updatedAt: z.iso.datetime(),
});
export type SentimentResponse = z.infer<typeof sentimentResponseSchema>;

export const fxResponseSchema = z.object({
  base: z.string(),
  /** Units of each fiat currency, USDT and USDC per one unit of `base`. */
  rates: z.record(z.string(), z.number().positive()),
  updatedAt: z.iso.datetime(),
});
export type FxResponse = z.infer<typeof fxResponseSchema>;

const newsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  source: z.string(),
  url: httpUrlSchema,
  imageUrl: httpUrlSchema.optional(),
  language: z.string(),
  publishedAt: z.iso.datetime(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsResponseSchema = z.object({
  /** The language of `items`: `en` when the requested language has none. */
  language: z.string(),
  items: z.array(newsItemSchema),
  updatedAt: z.iso.datetime(),
});
export type NewsResponse = z.infer<typeof newsResponseSchema>;

/** A new token, with the pair that its chart opens on. */
export const listingSchema = pairRefSchema.extend({ listedAt: z.iso.datetime() });
export type Listing = z.infer<typeof listingSchema>;

export const listingsResponseSchema = z.object({
  /** The last 30 days, newest first. */
  listings: z.array(listingSchema),
  coveredExchanges: z.array(exchangeIdSchema),
});
export type ListingsResponse = z.infer<typeof listingsResponseSchema>;

/** The push payload: the tokens that one check of one exchange found. */
export const listingPushSchema = z.object({ listings: z.array(listingSchema).min(1) });
export type ListingPush = z.infer<typeof listingPushSchema>;

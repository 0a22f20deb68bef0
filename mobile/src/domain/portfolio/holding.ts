import { FIAT_CURRENCIES, pairRefSchema, type PairRef } from '@goldwick/market-data';
import { z } from 'zod';
import { BASE_CURRENCIES } from '../baseCurrency';
import { decimalStringSchema, positiveDecimalStringSchema } from '../numbers/decimalString';

export const MAX_HOLDING_COUNT = 500;

export const PRICE_CURRENCIES = [...new Set([...BASE_CURRENCIES, ...FIAT_CURRENCIES])];
export const priceCurrencySchema = z.enum(PRICE_CURRENCIES);
export type PriceCurrency = z.infer<typeof priceCurrencySchema>;

const unitPriceSchema = z.object({ price: decimalStringSchema, currency: priceCurrencySchema });
export type UnitPrice = z.infer<typeof unitPriceSchema>;

const coinSchema = z.string().min(1).max(64);

const assetSchema = z.discriminatedUnion('kind', [
  /** Priced by one pair of one exchange, because exchanges reuse symbols for different coins. */
  z.object({ kind: z.literal('market'), coin: coinSchema, pair: pairRefSchema }),
  /** USDT, USDC or a fiat currency, priced by the conversion rates. */
  z.object({ kind: z.literal('currency'), coin: priceCurrencySchema }),
  /** Priced only by the holding's `manualPrice`. */
  z.object({ kind: z.literal('custom'), coin: coinSchema }),
]);
export type Asset = z.infer<typeof assetSchema>;

export const holdingSchema = z.object({
  id: z.string().min(1).max(64),
  asset: assetSchema,
  amount: positiveDecimalStringSchema,
  buyPrice: unitPriceSchema.nullable(),
  /** Applies while the asset has no market price. */
  manualPrice: unitPriceSchema.nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Holding = z.infer<typeof holdingSchema>;

export function listAssetPairs(assets: readonly Asset[]): PairRef[] {
  return assets.flatMap(asset => (asset.kind === 'market' ? asset.pair : []));
}

export function listHoldingPairs(holdings: readonly Holding[]): PairRef[] {
  return listAssetPairs(holdings.map(({ asset }) => asset));
}

/** Returns the currencies whose conversion rates the valuation of `holdings` reads. */
export function listHoldingCurrencies(holdings: readonly Holding[]): string[] {
  const currencies = holdings.flatMap(({ asset, buyPrice, manualPrice }) => [
    asset.kind === 'market' ? asset.pair.quote : undefined,
    asset.kind === 'currency' ? asset.coin : undefined,
    buyPrice?.currency,
    manualPrice?.currency,
  ]);
  return [...new Set(currencies)].filter(currency => currency !== undefined);
}

import type { ExchangeId, PairRef } from '@goldwick/market-data';

/** An asset to convert from or to. A coin's reference pair is looked up on `exchange` first. */
export type ConversionAsset = { asset: string; exchange?: ExchangeId };

/** The market data that one caller of `runRefreshCycle` needs. */
export type PriceRequest = {
  /** Pairs whose 24h statistics are displayed. */
  pairs?: PairRef[];
  /** Pairs that must not cost an extra request for their 24h statistics. */
  priceOnlyPairs?: PairRef[];
  conversionAssets?: ConversionAsset[];
};

/** A manual refresh ignores quiet hours, backoff and cached responses, but never a rate limit. */
export type RefreshOptions = { isManual?: boolean };

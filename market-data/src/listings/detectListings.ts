import type { Listing } from '../backend/responses';
import { findDollarSymbol } from '../dollarPairs';
import type { ExchangeId } from '../exchange';
import { isFiatCurrency } from '../fiatCurrencies';
import { MarketSourceError } from '../MarketSourceError';
import { extractPairRef, type SymbolInfo } from '../pair';
import { DAY_MS } from '../time';

/** How long a listing stays in the feed. */
export const LISTING_RETENTION_MS = 30 * DAY_MS;

/** More new tokens than this in one check means that the seed was incomplete. */
const MAX_LISTINGS_PER_CHECK = 100;

type ListingCheck = {
  exchange: ExchangeId;
  /** The `knownAssets` of the previous detection; empty before the first one. */
  knownAssets: string[];
  /** The symbols that are trading at `now`. */
  symbols: SymbolInfo[];
  now: number;
};

type ListingDetection = {
  /** Every base asset ever seen trading. It only grows, so a resumed pair is not a listing. */
  knownAssets: string[];
  listings: Listing[];
};

/** The same token has the same id whether it arrives by push, backend feed or on-device diff. */
export function getListingId({ exchange, base }: Pick<Listing, 'exchange' | 'base'>): string {
  return `${exchange}:${base}`;
}

/**
 * Returns one listing per new base asset, on its dollar pair if it has one. The first check only
 * seeds. Throws `MarketSourceError` when `symbols` is empty, which counts as a failed fetch.
 */
export function detectListings(check: ListingCheck): ListingDetection {
  const { exchange, knownAssets, symbols, now } = check;
  if (symbols.length === 0) {
    throw new MarketSourceError('invalidResponse', `${exchange} returned an empty symbol list`);
  }

  const knownAssetSet = new Set(knownAssets);
  const newSymbols = symbols.filter(
    ({ base, isAlias }) => !knownAssetSet.has(base) && !isAlias && !isFiatCurrency(base),
  );
  const newSymbolsByAsset = new Map(newSymbols.map(symbolInfo => [symbolInfo.base, symbolInfo]));
  const updatedKnownAssets = [...knownAssets, ...newSymbolsByAsset.keys()];
  if (knownAssets.length === 0 || newSymbolsByAsset.size > MAX_LISTINGS_PER_CHECK) {
    return { knownAssets: updatedKnownAssets, listings: [] };
  }

  const listedAt = new Date(now).toISOString();
  const listings = [...newSymbolsByAsset.values()].map(symbolInfo => {
    const chartSymbol = findDollarSymbol(exchange, newSymbols, symbolInfo.base) ?? symbolInfo;
    return { ...extractPairRef({ exchange, ...chartSymbol }), listedAt };
  });
  return { knownAssets: updatedKnownAssets, listings };
}

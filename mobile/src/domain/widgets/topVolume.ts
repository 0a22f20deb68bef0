import { extractPairRef, type Pair, type PairRef, type SymbolInfo } from '@goldwick/market-data';

export const TOP_VOLUME_QUOTE = 'USDT';
const TOP_VOLUME_PAIR_COUNT = 5;

export function listTopVolumeCandidates(symbols: SymbolInfo[]): SymbolInfo[] {
  return symbols.filter(({ quote, isAlias }) => quote === TOP_VOLUME_QUOTE && !isAlias);
}

/** Returns the pairs with the highest 24h quote volume, highest first. */
export function rankTopVolumePairs(tickers: Pair[]): PairRef[] {
  return tickers
    .filter(ticker => ticker.quoteVolume24h !== null)
    .sort((first, second) => (second.quoteVolume24h ?? 0) - (first.quoteVolume24h ?? 0))
    .slice(0, TOP_VOLUME_PAIR_COUNT)
    .map(extractPairRef);
}

import { normalizeSearchText, type SymbolSearchIndex } from './searchSymbols';

/** Returns each asset once: `popularCoins` in their order, then the others alphabetically. */
export function sortAssets(assets: Iterable<string>, popularCoins: readonly string[]): string[] {
  const distinctAssets = new Set(assets);
  const popularAssets = popularCoins.filter(coin => distinctAssets.has(coin));
  return [...new Set([...popularAssets, ...[...distinctAssets].sort()])];
}

/** Indexes `assets` by code and name, for `searchSymbols`. */
export function buildAssetSearchIndex(
  assets: readonly string[],
  findName: (asset: string) => string | undefined,
): SymbolSearchIndex<string> {
  return assets.map(asset => {
    const code = normalizeSearchText(asset);
    return {
      item: asset,
      base: code,
      pairName: code,
      coinName: normalizeSearchText(findName(asset) ?? ''),
    };
  });
}

import type { SymbolInfo } from '@goldwick/market-data';

type SearchEntry<Item> = { item: Item; base: string; pairName: string; coinName: string };

/** Entries in their order for an empty query, which also orders matches of equal rank. */
export type SymbolSearchIndex<Item> = SearchEntry<Item>[];

type IndexOptions = {
  /** Listed first, in this order; other coins follow alphabetically. */
  popularCoins: readonly string[];
  preferredQuotes: readonly string[];
  findCoinName: (coin: string) => string | undefined;
};

const MATCHERS_BY_RANK: ((entry: SearchEntry<unknown>, query: string) => boolean)[] = [
  (entry, query) => entry.pairName === query,
  (entry, query) => entry.base === query,
  (entry, query) => entry.coinName === query,
  (entry, query) => entry.base.startsWith(query),
  (entry, query) => entry.coinName.startsWith(query),
  (entry, query) => entry.pairName.startsWith(query),
  (entry, query) => entry.pairName.includes(query) || entry.coinName.includes(query),
];

/** Removes case, diacritics (a Turkish keyboard types İ), full-width forms and separators. */
export function normalizeSearchText(text: string): string {
  return removeSeparators(text.normalize('NFKD').replace(/[\u0300-\u036F]/g, ''));
}

function removeSeparators(text: string): string {
  return text.toUpperCase().replace(/[\s/_:.$–-]/g, '');
}

/** A stable sort in linear time, by the index of each item's key in `orderedKeys`. Others go last. */
function orderByKeys<Item>(
  items: readonly Item[],
  orderedKeys: readonly string[],
  getKey: (item: Item) => string,
): Item[] {
  const groups = new Map(orderedKeys.map((key): [string, Item[]] => [key, []]));
  const otherItems: Item[] = [];
  for (const item of items) {
    (groups.get(getKey(item)) ?? otherItems).push(item);
  }
  return [...groups.values(), otherItems].flat();
}

export function buildSymbolSearchIndex<Item extends SymbolInfo>(
  items: readonly Item[],
  { popularCoins, preferredQuotes, findCoinName }: IndexOptions,
): SymbolSearchIndex<Item> {
  const alphabeticalCoins = [...new Set(items.map(item => item.base))].sort();
  const itemsByCoin = orderByKeys(
    items,
    [...popularCoins, ...alphabeticalCoins],
    item => item.base,
  );
  return orderByKeys(itemsByCoin, preferredQuotes, item => item.quote).map(item => ({
    item,
    base: removeSeparators(item.base),
    pairName: removeSeparators(item.base + item.quote),
    coinName: removeSeparators(findCoinName(item.base) ?? ''),
  }));
}

export function searchSymbols<Item>(index: SymbolSearchIndex<Item>, queryText: string): Item[] {
  const query = normalizeSearchText(queryText);
  if (query === '') {
    return index.map(entry => entry.item);
  }
  const matchesByRank = MATCHERS_BY_RANK.map((): Item[] => []);
  for (const entry of index) {
    const rank = MATCHERS_BY_RANK.findIndex(isMatch => isMatch(entry, query));
    matchesByRank[rank]?.push(entry.item);
  }
  return matchesByRank.flat();
}

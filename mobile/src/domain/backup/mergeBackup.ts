// The preview and the reducers call the same functions, so an import does what its preview says.
import { getPairId, type PairRef } from '@goldwick/market-data';
import { MAX_ALERT_COUNT, type PriceAlert } from '../alerts/priceAlert';
import { holdingSchema, MAX_HOLDING_COUNT, type Holding } from '../portfolio/holding';
import { getRowDate, MAX_SNAPSHOT_COUNT } from '../portfolio/snapshotRows';
import { settingsSchema, type Settings } from '../settings';
import { BACKUP_SETTING_NAMES, type BackupData } from './backupFile';

export type MergeCounts = {
  addedCount: number;
  replacedCount: number;
  /** New items that are left out, because the list has reached `maxCount`. */
  overLimitCount: number;
  maxCount: number;
};

type MergeResult<Item> = MergeCounts & { items: Item[] };

type MergeRules<Item> = {
  getKey: (item: Item) => string;
  maxCount: number;
  /** Default: the current item stays. */
  shouldReplace?: (currentItem: Item, importedItem: Item) => boolean;
};

function mergeItems<Item>(
  currentItems: readonly Item[],
  importedItems: readonly Item[],
  { getKey, maxCount, shouldReplace }: MergeRules<Item>,
): MergeResult<Item> {
  const indexItems = (items: readonly Item[]): Map<string, Item> =>
    new Map(items.map(item => [getKey(item), item]));
  const itemsByKey = indexItems(currentItems);
  const counts = { addedCount: 0, replacedCount: 0, overLimitCount: 0, maxCount };
  for (const [key, importedItem] of indexItems(importedItems)) {
    const currentItem = itemsByKey.get(key);
    if (currentItem === undefined && itemsByKey.size >= maxCount) {
      counts.overLimitCount += 1;
    } else if (currentItem === undefined) {
      itemsByKey.set(key, importedItem);
      counts.addedCount += 1;
    } else if (shouldReplace?.(currentItem, importedItem)) {
      itemsByKey.set(key, importedItem);
      counts.replacedCount += 1;
    }
  }
  return { ...counts, items: [...itemsByKey.values()] };
}

/** Parsing puts the keys in the schema's order. */
function serializeHoldingContent(holding: Holding): string {
  return JSON.stringify(holdingSchema.parse({ ...holding, updatedAt: 0 }));
}

export function mergeHoldingLists(current: Holding[], imported: Holding[]): MergeResult<Holding> {
  return mergeItems(current, imported, {
    getKey: holding => holding.id,
    maxCount: MAX_HOLDING_COUNT,
    shouldReplace: (first, second) =>
      serializeHoldingContent(first) !== serializeHoldingContent(second),
  });
}

export function mergeSnapshotRows(current: string[], imported: string[]): MergeResult<string> {
  const newestFirst = [...imported].sort().reverse();
  const result = mergeItems(current, newestFirst, {
    getKey: getRowDate,
    maxCount: MAX_SNAPSHOT_COUNT,
  });
  return { ...result, items: result.items.sort() };
}

/** An alert on the device stays as it is, so that one which has fired since is not armed again. */
export function mergeAlerts(
  current: PriceAlert[],
  imported: PriceAlert[],
): MergeResult<PriceAlert> {
  return mergeItems(current, imported, { getKey: alert => alert.id, maxCount: MAX_ALERT_COUNT });
}

export function mergeWatchlists(
  current: PairRef[],
  imported: PairRef[],
  maxCount: number,
): MergeResult<PairRef> {
  return mergeItems<PairRef>(current, imported, { getKey: getPairId, maxCount });
}

export function countReplacedSettings(current: Settings, imported: BackupData['settings']): number {
  // Parsing puts the keys of nested values in the same order as those of `imported`.
  const settings = settingsSchema.parse(current);
  return BACKUP_SETTING_NAMES.filter(
    name => JSON.stringify(settings[name]) !== JSON.stringify(imported[name]),
  ).length;
}

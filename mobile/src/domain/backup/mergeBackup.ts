// The preview and the reducers call the same functions, so an import does what its preview says.
import { getPairId, type PairRef } from '@goldwick/market-data';
import { MAX_ALERT_COUNT, type PriceAlert } from '../alerts/priceAlert';
import { MAX_HOLDING_COUNT, type Holding } from '../portfolio/holding';
import { getRowDate, MAX_SNAPSHOT_COUNT } from '../portfolio/snapshotRows';
import { settingsSchema, type Settings } from '../settings';
import { BACKUP_SETTING_NAMES, type BackupData } from './backupFile';

type BackupSettings = BackupData['settings'];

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

/** The later edit of a holding stays, so that an old backup cannot undo a newer change. */
export function mergeHoldingLists(current: Holding[], imported: Holding[]): MergeResult<Holding> {
  return mergeItems(current, imported, {
    getKey: holding => holding.id,
    maxCount: MAX_HOLDING_COUNT,
    shouldReplace: (currentItem, importedItem) => importedItem.updatedAt > currentItem.updatedAt,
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

/** Privacy mode stays on, so that an import cannot reveal the balance on a widget. */
export function mergeSettings(current: Settings, imported: BackupSettings): BackupSettings {
  return { ...imported, privacyMode: current.privacyMode || imported.privacyMode };
}

export function countReplacedSettings(current: Settings, imported: BackupSettings): number {
  // Parsing puts the keys of nested values in the same order as those of `imported`.
  const settings = settingsSchema.parse(current);
  const mergedSettings = mergeSettings(current, imported);
  return BACKUP_SETTING_NAMES.filter(
    name => JSON.stringify(settings[name]) !== JSON.stringify(mergedSettings[name]),
  ).length;
}

import { candleSchema } from '@goldwick/market-data';
import { z } from 'zod';
import { createCandleSeries, type CandleSeries } from '../../domain/chart/candleSeries';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import {
  parseStoredValue,
  serializeStoredValue,
  type StoredValueFormat,
} from '../../store/persistence/storedValue';
import type { AppThunk } from '../../store/types';

const SLOT_COUNT = 24;
const STORED_CANDLE_COUNT = 300;

const slotSchema = z.object({
  seriesKey: z.string(),
  candles: z.array(candleSchema),
  updatedAt: z.number(),
});

const slotIndexSchema = z.array(z.object({ seriesKey: z.string(), slot: z.number() }));
type SlotIndex = z.infer<typeof slotIndexSchema>;

/** Lists the slots in use, from the least to the most recently written. */
const SLOT_INDEX_FORMAT: StoredValueFormat<SlotIndex> = {
  key: 'cache:candles:index',
  version: 1,
  schema: slotIndexSchema,
};

/** A fixed set of keys bounds the cache, even after the index has been lost. */
function getSlotFormat(slot: number): StoredValueFormat<z.infer<typeof slotSchema>> {
  return { key: `cache:candles:${slot}`, version: 1, schema: slotSchema };
}

async function readValue<Data>(
  storage: KeyValueStorage,
  format: StoredValueFormat<Data>,
): Promise<Data | undefined> {
  const result = parseStoredValue(format, (await storage.getMany([format.key]))[format.key]);
  return result.status === 'valid' ? result.data : undefined;
}

/** Returns the slot of `seriesKey`, or else a free one, or else the least recently written one. */
function chooseSlot(slotIndex: SlotIndex, seriesKey: string): number {
  const ownEntry = slotIndex.find(entry => entry.seriesKey === seriesKey);
  const evictedEntry = slotIndex.length >= SLOT_COUNT ? slotIndex[0] : undefined;
  return (ownEntry ?? evictedEntry)?.slot ?? slotIndex.length;
}

/** Resolves to undefined when the series is not stored or cannot be read. */
export function readCachedSeries(seriesKey: string): AppThunk<Promise<CandleSeries | undefined>> {
  return async (_dispatch, _getState, { storage, logger }) => {
    try {
      const slotIndex = await readValue(storage, SLOT_INDEX_FORMAT);
      const entry = slotIndex?.find(item => item.seriesKey === seriesKey);
      const stored = entry && (await readValue(storage, getSlotFormat(entry.slot)));
      return stored?.seriesKey === seriesKey
        ? createCandleSeries(stored.candles, stored.updatedAt)
        : undefined;
    } catch (error) {
      logger.logError(`Reading the cached candles of ${seriesKey} failed`, error);
      return undefined;
    }
  };
}

/** Stores the newest candles of `series` for offline use. Never rejects. */
export function writeCachedSeries(
  seriesKey: string,
  { candles, updatedAt }: CandleSeries,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage, taskCoordinator, logger }) =>
    taskCoordinator
      .runExclusive('candleCache', async () => {
        const slotIndex = (await readValue(storage, SLOT_INDEX_FORMAT)) ?? [];
        const slot = chooseSlot(slotIndex, seriesKey);
        const slotFormat = getSlotFormat(slot);
        await storage.setMany({
          [SLOT_INDEX_FORMAT.key]: serializeStoredValue(SLOT_INDEX_FORMAT, [
            ...slotIndex.filter(entry => entry.slot !== slot),
            { seriesKey, slot },
          ]),
          [slotFormat.key]: serializeStoredValue(slotFormat, {
            seriesKey,
            candles: candles.slice(-STORED_CANDLE_COUNT),
            updatedAt,
          }),
        });
      })
      .catch(error => logger.logError(`Caching the candles of ${seriesKey} failed`, error));
}

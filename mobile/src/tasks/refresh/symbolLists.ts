import { DAY_MS, hasElapsed, type ExchangeId, type SymbolInfo } from '@goldwick/market-data';
import { storeSymbolList, symbolListSchema, type SymbolList } from '../../store/core/symbolsSlice';
import {
  parseStoredValue,
  serializeStoredValue,
  type StoredValueFormat,
} from '../../store/persistence/storedValue';
import type { AppThunk } from '../../store/types';
import { callExchange } from './callExchange';
import type { RefreshOptions } from './PriceRequest';

function getStorageFormat(exchange: ExchangeId): StoredValueFormat<SymbolList> {
  return { key: `cache:symbols:${exchange}`, version: 1, schema: symbolListSchema };
}

function readStoredSymbolList(exchange: ExchangeId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, logger }) => {
    const format = getStorageFormat(exchange);
    try {
      const result = parseStoredValue(format, (await storage.getMany([format.key]))[format.key]);
      if (result.status === 'valid' && !getState().symbols[exchange]) {
        dispatch(storeSymbolList({ exchange, list: result.data }));
      }
    } catch (error) {
      logger.logError(`Reading ${format.key} failed`, error);
    }
  };
}

function downloadSymbolList(
  exchange: ExchangeId,
  options: RefreshOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, logger }) => {
    const symbols = await dispatch(
      callExchange(exchange, source => source.fetchSymbols(), options),
    );
    const list = { symbols, fetchedAt: Date.now() };
    dispatch(storeSymbolList({ exchange, list }));
    const format = getStorageFormat(exchange);
    try {
      await storage.setMany({ [format.key]: serializeStoredValue(format, list) });
    } catch (error) {
      logger.logError(`Writing ${format.key} failed`, error);
    }
  };
}

/**
 * Resolves to a list that is younger than `maxAgeMs` (default: one day), and rejects when none can
 * be fetched. In both cases `state.symbols[exchange]` holds the newest list that is known.
 */
export function loadSymbols(
  exchange: ExchangeId,
  { maxAgeMs = DAY_MS, ...options }: RefreshOptions & { maxAgeMs?: number } = {},
): AppThunk<Promise<SymbolInfo[]>> {
  return async (dispatch, getState, { taskCoordinator }) => {
    if (!getState().symbols[exchange]) {
      await taskCoordinator.runShared(`readSymbols:${exchange}`, () =>
        dispatch(readStoredSymbolList(exchange)),
      );
    }
    if (hasElapsed(getState().symbols[exchange]?.fetchedAt ?? null, maxAgeMs, Date.now())) {
      await taskCoordinator.runShared(`downloadSymbols:${exchange}`, () =>
        dispatch(downloadSymbolList(exchange, options)),
      );
    }
    return getState().symbols[exchange]?.symbols ?? [];
  };
}

/** Like `loadSymbols`, but resolves to the expired list, or an empty one, when the request fails. */
export function loadSymbolsOrCached(exchange: ExchangeId): AppThunk<Promise<SymbolInfo[]>> {
  return (dispatch, getState) =>
    dispatch(loadSymbols(exchange)).catch(() => getState().symbols[exchange]?.symbols ?? []);
}

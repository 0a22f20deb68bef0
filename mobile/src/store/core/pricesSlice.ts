import { getPairId, MINUTE_MS, pairSchema, type Pair } from '@goldwick/market-data';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';
import { storeTickers } from './tickerActions';

/** Above the sum of the alert, holding and watchlist limits, and about 0.6 MB as JSON. */
const MAX_CACHED_PAIR_COUNT = 2000;

const pricesSchema = z.object({
  tickersById: z.record(z.string(), pairSchema),
  unavailablePairIds: z.array(z.string()),
  /** Pairs whose last request returned neither a price nor a delisting. */
  failedPairIds: z.array(z.string()),
});
type PricesState = z.infer<typeof pricesSchema>;

const initialState: PricesState = { tickersById: {}, unavailablePairIds: [], failedPairIds: [] };

/** Responses can overtake each other by seconds. A larger step back is a corrected clock. */
function isOutOfOrder(ticker: Pair, cachedTicker: Pair | undefined): boolean {
  const delayMs = (cachedTicker?.exchangeTime ?? 0) - ticker.exchangeTime;
  return delayMs > 0 && delayMs < MINUTE_MS;
}

function evictOldestTickers(tickersById: Record<string, Pair>): Record<string, Pair> {
  const tickers = Object.values(tickersById);
  if (tickers.length <= MAX_CACHED_PAIR_COUNT) {
    return tickersById;
  }
  tickers.sort((first, second) => second.updatedAt - first.updatedAt);
  return Object.fromEntries(
    tickers.slice(0, MAX_CACHED_PAIR_COUNT).map(ticker => [ticker.id, ticker]),
  );
}

const slice = createSlice({
  name: 'prices',
  initialState,
  reducers: {
    recordFailedPairs(draft, { payload: pairIds }: PayloadAction<string[]>) {
      const previousIds = (original(draft) ?? draft).failedPairIds;
      const failedPairIds = new Set([...previousIds, ...pairIds]);
      if (failedPairIds.size > previousIds.length) {
        draft.failedPairIds = [...failedPairIds].slice(-MAX_CACHED_PAIR_COUNT);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(storeTickers, (draft, { payload: { exchange, pairs, unavailableSymbols } }) => {
      // Reading through the draft would create a proxy for each cached ticker.
      const prices = original(draft) ?? draft;
      const tickersById = { ...prices.tickersById };
      const unavailablePairIds = new Set(prices.unavailablePairIds);
      const failedPairIds = new Set(prices.failedPairIds);
      for (const ticker of pairs) {
        failedPairIds.delete(ticker.id);
        unavailablePairIds.delete(ticker.id);
        if (!isOutOfOrder(ticker, tickersById[ticker.id])) {
          tickersById[ticker.id] = ticker;
        }
      }
      for (const symbol of unavailableSymbols) {
        const pairId = getPairId({ exchange, symbol });
        failedPairIds.delete(pairId);
        unavailablePairIds.add(pairId);
      }
      return {
        tickersById: evictOldestTickers(tickersById),
        failedPairIds: [...failedPairIds],
        unavailablePairIds: [...unavailablePairIds].slice(-MAX_CACHED_PAIR_COUNT),
      };
    }),
});

export const pricesSlice = persistSlice(slice, { kind: 'cache', version: 1, schema: pricesSchema });
export const { recordFailedPairs } = slice.actions;

import {
  getPairId,
  hasElapsed,
  MarketSourceError,
  SECOND_MS,
  type Candle,
  type MarketSource,
  type PairRef,
  type Timeframe,
} from '@goldwick/market-data';
import { getWidgetMaxAgeMs } from '../../domain/prices/staleness';
import {
  extendCandles,
  getCandleRequestLimit,
  getNextTimeframe,
  WIDGET_CANDLE_COUNT,
} from '../../domain/widgets/widgetCandles';
import type { AppThunk } from '../../store/types';
import { selectWidgetCandleSeries } from '../../store/widgets/selectors';
import { storeWidgetCandles } from '../../store/widgets/widgetCandlesSlice';
import { callExchange } from '../refresh/callExchange';
import type { RefreshOptions } from '../refresh/PriceRequest';

/** The 30 s polling interval less the 10 s request timeout, so that every cycle fetches. */
const DISPLAYED_SERIES_MAX_AGE_MS = 20 * SECOND_MS;

async function fetchNewestCandles(
  source: MarketSource,
  symbol: string,
  timeframe: Timeframe,
  cachedCandles: Candle[],
): Promise<Candle[]> {
  const limit = getCandleRequestLimit(cachedCandles, timeframe, Date.now());
  if (limit < WIDGET_CANDLE_COUNT) {
    const newCandles = await source.fetchCandles(symbol, timeframe, { limit });
    const candles = extendCandles(cachedCandles, newCandles);
    if (candles) {
      return candles;
    }
  }
  return source.fetchCandles(symbol, timeframe, { limit: WIDGET_CANDLE_COUNT });
}

function refreshSeries(
  pair: PairRef,
  timeframe: Timeframe,
  maxAgeMs: number,
  options: RefreshOptions,
): AppThunk<Promise<void>> {
  const pairId = getPairId(pair);
  return async (dispatch, getState, { taskCoordinator }) => {
    const series = selectWidgetCandleSeries(getState(), pair, timeframe);
    if (!hasElapsed(series?.fetchedAt ?? null, maxAgeMs, Date.now())) {
      return;
    }
    const cachedCandles = series?.candles ?? [];
    const sendRequest = (source: MarketSource): Promise<Candle[]> =>
      fetchNewestCandles(source, pair.symbol, timeframe, cachedCandles);
    await taskCoordinator.runShared(`widgetCandles:${pairId}:${timeframe}`, async () => {
      try {
        const candles = await dispatch(callExchange(pair.exchange, sendRequest, options));
        dispatch(storeWidgetCandles({ pairId, timeframe, candles, fetchedAt: Date.now() }));
      } catch (error) {
        if (!(error instanceof MarketSourceError)) {
          throw error;
        }
        // Cached candles keep their `fetchedAt` and turn stale. An empty series ends the loading state.
        if (cachedCandles.length === 0) {
          dispatch(storeWidgetCandles({ pairId, timeframe, candles: [], fetchedAt: Date.now() }));
        }
      }
    });
  };
}

/** Fetches the candles of `timeframe`, and keeps those that the next tap shows from turning stale. */
export function refreshWidgetCandles(
  pair: PairRef,
  timeframe: Timeframe,
  options: RefreshOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const displayedMaxAgeMs = options.isManual ? 0 : DISPLAYED_SERIES_MAX_AGE_MS;
    // Shorter than one classic interval, so that each of its cycles renews the series.
    const prefetchMaxAgeMs = getWidgetMaxAgeMs(getState().settings) / 3;
    await Promise.all([
      dispatch(refreshSeries(pair, timeframe, displayedMaxAgeMs, options)),
      dispatch(refreshSeries(pair, getNextTimeframe(timeframe), prefetchMaxAgeMs, options)),
    ]);
  };
}

import { getPairId, hasElapsed, MINUTE_MS, type PairRef } from '@goldwick/market-data';
import { storeSparkline } from '../../store/market/sparklinesSlice';
import type { AppThunk } from '../../store/types';
import { callExchange, getErrorKind } from '../refresh/callExchange';

const SPARKLINE_MAX_AGE_MS = 15 * MINUTE_MS;
/** 24 hours of 30-minute candles. */
const SPARKLINE_CANDLE_COUNT = 48;

function refreshSparkline(pair: PairRef): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pairId = getPairId(pair);
    if (
      !hasElapsed(
        getState().sparklines[pairId]?.fetchedAt ?? null,
        SPARKLINE_MAX_AGE_MS,
        Date.now(),
      )
    ) {
      return;
    }
    // A failure keeps the cached line; the price banner already reports the exchange's state.
    const candles = await dispatch(
      callExchange(pair.exchange, source =>
        source.fetchCandles(pair.symbol, '30m', { limit: SPARKLINE_CANDLE_COUNT }),
      ),
    ).catch(error => (getErrorKind(error) === 'unknownSymbol' ? [] : null));
    if (candles) {
      dispatch(
        storeSparkline({
          pairId,
          closes: candles.map(candle => candle.close),
          fetchedAt: Date.now(),
        }),
      );
    }
  };
}

/** Sends one request at a time to each exchange, which keeps a long watchlist within rate limits. */
export function refreshSparklines(pairs: PairRef[]): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { taskCoordinator }) =>
    Promise.all(
      pairs.map(pair =>
        taskCoordinator.runShared(`sparkline:${getPairId(pair)}`, () =>
          taskCoordinator.runExclusive(`sparklines:${pair.exchange}`, () =>
            dispatch(refreshSparkline(pair)),
          ),
        ),
      ),
    );
}

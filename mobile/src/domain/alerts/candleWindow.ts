import {
  getCandleCloseTime,
  getCandleOpenTime,
  TIMEFRAME_DURATIONS_MS,
  type Timeframe,
} from '@goldwick/market-data';

/** The largest page that all six exchanges return. */
const MAX_CANDLE_COUNT = 300;

/** Finest first. Each candle consists of whole candles of the previous timeframe. */
const SEARCH_TIMEFRAMES: Timeframe[] = ['1m', '15m', '1h', '4h', '1d', '1w'];

/** The candles of `timeframe` that open at or after `startTime` and before `endTime`. */
export type CandleWindow = { timeframe: Timeframe; startTime: number; endTime: number };

export function countCandles({ timeframe, startTime, endTime }: CandleWindow): number {
  return (endTime - startTime) / TIMEFRAME_DURATIONS_MS[timeframe];
}

function buildWindow(timeframe: Timeframe, firstTime: number, lastTime: number): CandleWindow {
  return {
    timeframe,
    startTime: getCandleOpenTime(firstTime, timeframe),
    endTime: getCandleCloseTime(getCandleOpenTime(lastTime, timeframe), timeframe),
  };
}

/** Returns the finest window that contains both times and fits into one request. */
export function getGapWindow(firstTime: number, lastTime: number): CandleWindow {
  const fittingWindow = SEARCH_TIMEFRAMES.map(timeframe =>
    buildWindow(timeframe, firstTime, lastTime),
  ).find(candleWindow => countCandles(candleWindow) <= MAX_CANDLE_COUNT);
  const maxGapMs = (MAX_CANDLE_COUNT - 1) * TIMEFRAME_DURATIONS_MS['1w'];
  return fittingWindow ?? buildWindow('1w', lastTime - maxGapMs, lastTime);
}

/** Returns the next finer candles of one candle, or null for a one-minute candle. */
export function getFinerWindow(openTime: number, timeframe: Timeframe): CandleWindow | null {
  const finerTimeframe = SEARCH_TIMEFRAMES[SEARCH_TIMEFRAMES.indexOf(timeframe) - 1];
  if (!finerTimeframe) {
    return null;
  }
  return {
    timeframe: finerTimeframe,
    startTime: openTime,
    endTime: getCandleCloseTime(openTime, timeframe),
  };
}

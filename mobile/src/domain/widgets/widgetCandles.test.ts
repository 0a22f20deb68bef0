import { HOUR_MS } from '@goldwick/market-data';
import { buildCandle } from '../../../../test/fixtures/pairs';
import { extendCandles, getCandleRequestLimit, getNextTimeframe } from './widgetCandles';

test.each([
  ['1m', '15m'],
  ['1h', '4h'],
  ['1M', '1m'],
])('the timeframe after %s is %s', (timeframe, expectedTimeframe) => {
  expect(getNextTimeframe(timeframe)).toBe(expectedTimeframe);
});

test.each([
  ['is still open', 10.5, 2],
  ['closed two hours ago', 13.5, 5],
  ['is older than the chart', 100, 48],
  ['is in the future', 9, 48],
])('computes the request limit when the last cached candle %s', (_case, hour, expectedLimit) => {
  const cachedCandles = [buildCandle({ openTime: 10 * HOUR_MS })];

  expect(getCandleRequestLimit(cachedCandles, '1h', hour * HOUR_MS)).toBe(expectedLimit);
});

test('extendCandles replaces the overlapping candles', () => {
  const cachedCandles = [1, 2].map(openTime => buildCandle({ openTime, close: 10 }));
  const newCandles = [2, 3].map(openTime => buildCandle({ openTime, close: 20 }));

  const candles = extendCandles(cachedCandles, newCandles);

  expect(candles.map(candle => candle.close)).toEqual([10, 20, 20]);
});

test('extendCandles keeps the newest 48 candles', () => {
  const cachedCandles = Array.from({ length: 48 }, (_item, openTime) => buildCandle({ openTime }));
  const newCandles = [47, 48].map(openTime => buildCandle({ openTime }));

  const candles = extendCandles(cachedCandles, newCandles);

  expect([candles.length, candles[0].openTime]).toEqual([48, 1]);
});

test('extendCandles returns null for lists that do not overlap', () => {
  expect(extendCandles([buildCandle({ openTime: 1 })], [buildCandle({ openTime: 5 })])).toBeNull();
});

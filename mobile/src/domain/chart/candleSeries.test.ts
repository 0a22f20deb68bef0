import { HOUR_MS } from '@goldwick/market-data';
import { buildCandles } from '../../../../test/fixtures/candles';
import { buildPair } from '../../../../test/fixtures/pairs';
import {
  applyLivePrice,
  createCandleSeries,
  getLastPosition,
  mergeNewestCandles,
  prependOlderCandles,
} from './candleSeries';

const NOW = 10.5 * HOUR_MS;
const series = createCandleSeries(buildCandles([1, 2, 3], { lastOpenTime: 10 * HOUR_MS }), NOW);

function listCloses({ candles }) {
  return candles.map(candle => candle.close);
}

test('replaces the last candle and appends the next', () => {
  const newestCandles = buildCandles([4, 5], { lastOpenTime: 11 * HOUR_MS });

  expect(listCloses(mergeNewestCandles(series, newestCandles, NOW))).toEqual([1, 2, 4, 5]);
});

test('keeps the candles when the newest page is empty', () => {
  expect(listCloses(mergeNewestCandles(series, [], NOW))).toEqual([1, 2, 3]);
});

test('starts a new series instead of joining across unknown candles', () => {
  const newestCandles = buildCandles([8, 9], { lastOpenTime: 50 * HOUR_MS });

  expect(listCloses(mergeNewestCandles(series, newestCandles, NOW))).toEqual([8, 9]);
});

test('keeps positions when older candles are prepended', () => {
  const page = buildCandles([6, 7], { lastOpenTime: 7 * HOUR_MS });

  expect(getLastPosition(prependOlderCandles(series, page))).toBe(2);
});

test('drops the part of an older page that overlaps the series', () => {
  const page = buildCandles([7, 99], { lastOpenTime: 8 * HOUR_MS });

  expect(listCloses(prependOlderCandles(series, page))).toEqual([7, 1, 2, 3]);
});

test('extends the current candle to the live price', () => {
  const { candles } = applyLivePrice(series, '1h', buildPair({ lastPrice: 5, updatedAt: NOW }));

  expect(candles.at(-1)).toMatchObject({ open: 3, high: 5, low: 3, close: 5 });
});

test.each([
  ['from the next period', 11 * HOUR_MS],
  ['that is minutes older than the candles', 10.25 * HOUR_MS],
])('ignores a price %s', (_description, updatedAt) => {
  const ticker = buildPair({ lastPrice: 5, updatedAt });

  expect(listCloses(applyLivePrice(series, '1h', ticker))).toEqual([1, 2, 3]);
});

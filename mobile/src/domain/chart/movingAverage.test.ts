import { buildCandles } from '../../../../test/fixtures/candles';
import { computeMovingAverage } from './movingAverage';

const candles = buildCandles([1, 2, 3, 4, 8, 12]);

test('uses the closes before startIndex', () => {
  expect(computeMovingAverage(candles, 3, 4, 6)).toEqual([5, 8]);
});

test('omits candles that lack a full period', () => {
  expect(computeMovingAverage(candles, 3, 0, 4)).toEqual([2, 3]);
});

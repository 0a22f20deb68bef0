import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { format } from 'date-fns/format';
import { buildCandles, buildRisingPrices } from '../../../../test/fixtures/candles';
import { listTimeLabels } from './timeAxis';

function buildSeries(count: number, durationMs: number, lastOpenTime: number | Date) {
  return buildCandles(buildRisingPrices(count), { durationMs, lastOpenTime: Number(lastOpenTime) });
}

function describeLabels(candles, timeframe, candleSpacing) {
  return listTimeLabels(candles, timeframe, candleSpacing).map(
    ({ time, unit }) => `${unit} ${format(time, 'yyyy-MM-dd HH:mm')}`,
  );
}

test('labels minute candles at round minutes', () => {
  const candles = buildSeries(30, MINUTE_MS, new Date(2027, 0, 8, 14, 33));

  expect(describeLabels(candles, '1m', 7)).toEqual([
    'time 2027-01-08 14:10',
    'time 2027-01-08 14:20',
    'time 2027-01-08 14:30',
  ]);
});

test('labels local midnight with the date', () => {
  const candles = buildSeries(30, HOUR_MS, new Date(2027, 0, 8, 20));

  expect(describeLabels(candles, '1h', 7)).toEqual([
    'day 2027-01-08 00:00',
    'time 2027-01-08 12:00',
  ]);
});

test('restarts day intervals on the first of the month', () => {
  const candles = buildSeries(40, DAY_MS, Date.UTC(2027, 1, 18));

  expect(describeLabels(candles, '1d', 7)).toEqual([
    'day 2027-01-15 00:00',
    'day 2027-02-01 00:00',
    'day 2027-02-15 00:00',
  ]);
});

test('labels the first weekly candle of a year with the year', () => {
  const candles = buildSeries(20, 7 * DAY_MS, Date.UTC(2027, 0, 18));

  expect(describeLabels(candles, '1w', 7)).toEqual([
    'month 2026-10-05 00:00',
    'year 2027-01-04 00:00',
  ]);
});

test('labels the first candle after a gap that contains the boundary', () => {
  const candles = [
    ...buildSeries(5, MINUTE_MS, new Date(2027, 0, 8, 14, 8)),
    ...buildSeries(5, MINUTE_MS, new Date(2027, 0, 8, 14, 17)),
  ];

  expect(describeLabels(candles, '1m', 7)).toEqual(['time 2027-01-08 14:13']);
});

test('keeps labels apart when every candle follows a gap', () => {
  const sparseCandles = buildSeries(30, HOUR_MS, new Date(2027, 0, 8, 20));

  expect(listTimeLabels(sparseCandles, '1m', 7).map(label => label.index)).toEqual([1, 10, 19, 28]);
});

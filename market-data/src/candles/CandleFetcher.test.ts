import {
  listOpenTimes,
  setUpClock,
  setUpFixtureServer,
  START_TIME,
} from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';
import { getCandleHistoryStartTime } from './candleHistory';

setUpClock();
const server = setUpFixtureServer();
const { binance, kucoin } = WIRE_FIXTURES;

function fetchBinanceCandles(rows) {
  server.respondWith(rows);
  return server.createSource('binance').fetchCandles('ETHUSDT', '1h', { limit: 5 });
}

/** Behaves like KuCoin for a pair that traded only in the candles that open at `isoTimes`. */
function fetchKucoinCandles(isoTimes, timeframe, query) {
  server.handleRequest = ({ searchParams }) => {
    const [startTime, endTime] = ['startAt', 'endAt'].map(
      name => Number(searchParams.get(name)) * 1000,
    );
    const openTimes = isoTimes.map(Date.parse).filter(time => time >= startTime && time < endTime);
    return { body: kucoin.wrapCandles(openTimes.map(kucoin.buildCandleRow)) };
  };
  return server.createSource('kucoin').fetchCandles('ETH-USDT', timeframe, query);
}

test('sorts rows and removes duplicates', async () => {
  const openTimes = ['2027-01-13T12:00Z', '2027-01-13T09:00Z', '2027-01-13T12:00Z'].map(Date.parse);

  const candles = await fetchBinanceCandles(openTimes.map(binance.buildCandleRow));

  expect(listOpenTimes(candles)).toEqual(['2027-01-13T09:00', '2027-01-13T12:00']);
});

test.each(['', null, '0'])('drops a row whose low is %p', async low => {
  const candles = await fetchBinanceCandles([
    binance.buildCandleRow(Date.parse('2027-01-13T11:00Z')).with(3, low),
    binance.buildCandleRow(Date.parse('2027-01-13T12:00Z')),
  ]);

  expect(listOpenTimes(candles)).toEqual(['2027-01-13T12:00']);
});

test('rejects a page whose rows are all malformed', async () => {
  await expect(fetchBinanceCandles([null, {}])).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('reaches across idle periods to fill the limit', async () => {
  const candles = await fetchKucoinCandles(['2027-01-13T03:00Z', '2027-01-13T11:30Z'], '1m', {
    limit: 2,
  });

  expect(listOpenTimes(candles)).toEqual(['2027-01-13T03:00', '2027-01-13T11:30']);
});

test('stops paging at startTime', async () => {
  await fetchKucoinCandles([], '1m', { limit: 2, startTime: Date.parse('2027-01-13T12:06Z') });

  expect(server.requestUrls).toHaveLength(1);
});

test.each([
  ['1d', '2027-01-05T00:00'],
  ['1w', '2027-01-04T00:00'],
])('starts with the %s candle that contains startTime', async (timeframe, expectedTime) => {
  const query = { limit: 50, startTime: Date.parse('2027-01-05T18:00Z') };

  const candles = await fetchKucoinCandles(
    ['2027-01-03', '2027-01-04', '2027-01-05'],
    timeframe,
    query,
  );

  expect(listOpenTimes(candles)).toEqual([expectedTime]);
});

test('bounds the requests for a pair that never traded', async () => {
  const candles = await fetchKucoinCandles([], '1m', { limit: 2 });

  expect([candles, server.requestUrls.length]).toEqual([[], 5]);
});

test('keeps the first week of a pair that was listed on a Saturday', async () => {
  const candles = await fetchKucoinCandles(['2027-01-09', '2027-01-10', '2027-01-11'], '1w', {
    limit: 5,
  });

  expect(listOpenTimes(candles)).toEqual(['2027-01-04T00:00', '2027-01-11T00:00']);
});

test('completes an aggregated week that contains endTime', async () => {
  const query = { limit: 1, endTime: Date.parse('2027-01-05') };

  const candles = await fetchKucoinCandles(['2027-01-04', '2027-01-10', '2027-01-11'], '1w', query);

  expect(candles).toMatchObject([{ volume: 100 }]);
});

test.each([
  ['kraken', '1m', '2027-01-13T00:08Z'],
  ['kraken', '1d', '2025-01-24'],
  ['kraken', '1w', '2025-01-27'],
  ['kraken', '1M', '2025-02-01'],
  ['okx', '1m', '1970-01-01'],
])('the history of %s %s candles starts at %s', (exchange, timeframe, expected) => {
  expect(getCandleHistoryStartTime(exchange, timeframe, START_TIME)).toBe(Date.parse(expected));
});

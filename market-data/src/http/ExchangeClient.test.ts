import { setUpClock, setUpFixtureServer, START_TIME } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const clock = setUpClock();
const server = setUpFixtureServer();
const { binance } = WIRE_FIXTURES;

function fetchCandleError(exchange) {
  return server
    .createSource(exchange)
    .fetchCandles('ETH', '1h', { limit: 1 })
    .catch(error => error);
}

afterEach(() => jest.useRealTimers());

// prettier-ignore
test.each([
  ['binance', 200, '<html></html>', 'invalidResponse'],
  ['binance', 200, '[[1799841600000,"1', 'invalidResponse'],
  ['binance', 200, '', 'invalidResponse'],
  ['binance', 502, 'Bad Gateway', 'server'],
  ['binance', 451, { code: 0, msg: 'Restricted location' }, 'regionBlocked'],
  ['binance', 403, 'Forbidden', 'rateLimited'],
  ['binance', 400, { code: -1121, msg: 'Invalid symbol.' }, 'unknownSymbol'],
  ['binance', 400, { code: -1120, msg: 'Invalid interval.' }, 'server'],
  ['coinbase', 404, { error: 'NOT_FOUND', message: 'Product ETH not supported' }, 'unknownSymbol'],
  ['coinbase', 404, { error: 'NOT_FOUND', message: 'No such route' }, 'server'],
  ['kraken', 200, { error: ['EQuery:Invalid asset pair'] }, 'unknownSymbol'],
  ['kraken', 200, { error: ['EAPI:Rate limit exceeded'] }, 'rateLimited'],
  ['kraken', 200, { error: ['EService:Unavailable'] }, 'server'],
  ['kraken', 200, { error: [], result: { last: 0 } }, 'invalidResponse'],
  ['okx', 200, { code: '51001', data: [] }, 'unknownSymbol'],
  ['okx', 200, { code: '50011', data: [] }, 'rateLimited'],
  ['okx', 200, { code: '50121', data: [] }, 'regionBlocked'],
  ['okx', 429, { code: '50013', data: [] }, 'server'],
  ['bybit', 200, { retCode: 10001, retMsg: 'Not supported symbols' }, 'unknownSymbol'],
  ['bybit', 200, { retCode: 10001, retMsg: 'Invalid period!' }, 'server'],
  ['bybit', 200, { retCode: 10006, retMsg: 'Too many visits!' }, 'rateLimited'],
  ['bybit', 200, { retCode: 10009, retMsg: 'Restricted' }, 'regionBlocked'],
  ['bybit', 403, '<html>Blocked in your country</html>', 'regionBlocked'],
  ['kucoin', 200, { code: '400100', msg: 'Unsupported trading pair.' }, 'unknownSymbol'],
  ['kucoin', 200, { code: '400100', msg: 'Incorrect type.' }, 'server'],
])('classifies %s HTTP %i %j as %s', async (exchange, status, body, kind) => {
  server.respondWith(body, { status });

  expect(await fetchCandleError(exchange)).toMatchObject({ kind });
});

// prettier-ignore
test.each([
  ['binance', 120_000, 418, { code: -1003 }, { 'retry-after': '120' }],
  ['binance', 259_200_000, 418, { code: -1003 }, { 'retry-after': '999999999' }],
  ['coinbase', 60_000, 429, '', {}],
  ['coinbase', 90_000, 429, '', { 'retry-after': 'Wed, 13 Jan 2027 12:09:00 GMT' }],
  ['kraken', 45_000, 200, { error: ['EService:Throttled: 1799841645'] }, { date: 'Wed, 13 Jan 2027 12:00:00 GMT' }],
  ['bybit', 600_000, 403, 'access too frequent', {}],
  ['kucoin', 1500, 429, { code: '429000' }, { 'gw-ratelimit-reset': '1500' }],
  ['kucoin', 30_000, 429, { code: '429000' }, {}],
])('sets the retryAt of %s %i ms ahead on the local clock', async (exchange, delayMs, status, body, headers) => {
  server.respondWith(body, { status, headers });

  expect(await fetchCandleError(exchange)).toMatchObject({ kind: 'rateLimited', retryAt: START_TIME + delayMs });
});

test('reports a dropped connection as a network failure', async () => {
  server.handleRequest = async () => {
    await server.close();
    return { body: [] };
  };

  expect(await fetchCandleError('binance')).toMatchObject({ kind: 'network' });
});

test('reports a connection that is dropped after 10 s, as on Android, as a timeout', async () => {
  server.handleRequest = async () => {
    clock.time += 10_000;
    await server.close();
    return { body: [] };
  };

  expect(await fetchCandleError('binance')).toMatchObject({ kind: 'timeout' });
});

test('forbids HTTP caches to answer or store a request', async () => {
  server.respondWith([]);

  await server.createSource('binance').fetchTickers([binance.buildSymbol('ETH')]);

  expect(server.lastRequestHeaders['cache-control']).toBe('no-cache, no-store');
});

test('spreads 11 concurrent Coinbase requests over more than a second', async () => {
  const source = server.createSource('coinbase');
  const startTime = performance.now();

  await Promise.allSettled(Array.from({ length: 11 }, () => source.fetchSymbols()));

  expect(performance.now() - startTime).toBeGreaterThan(1000);
});

test.each([
  [9999, 'server'],
  [10_000, 'timeout'],
])('reports an HTTP 503 that takes %i ms as %s', async (delayMs, kind) => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] });
  server.handleRequest = () => {
    jest.advanceTimersByTime(delayMs);
    return { status: 503, body: '' };
  };

  expect(await fetchCandleError('binance')).toMatchObject({ kind });
});

test('keeps the path prefix of baseUrl', async () => {
  server.respondWith([]);

  await server.createSource('binance', '/proxy/binance/').fetchCandles('ETH', '1h', { limit: 1 });

  expect(server.requestUrls[0].pathname).toBe('/proxy/binance/api/v3/klines');
});

test('uses the local clock when a response has no server time', async () => {
  server.respondWith([binance.buildTickerRow('ETH')]);

  const { pairs } = await server.createSource('binance').fetchTickers([binance.buildSymbol('ETH')]);

  expect(pairs[0].exchangeTime).toBe(START_TIME);
});

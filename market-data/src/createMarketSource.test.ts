import {
  listBases,
  setUpClock,
  setUpFixtureServer,
  START_TIME,
} from '../../test/fixtures/exchanges/setup';
import { listCoinCodes, WIRE_FIXTURES } from '../../test/fixtures/exchanges/wireFixtures';
import { EXCHANGE_IDS } from './exchange';

setUpClock();
const server = setUpFixtureServer();

describe.each(EXCHANGE_IDS)('%s', exchange => {
  const fixture = WIRE_FIXTURES[exchange];
  const eth = fixture.buildSymbol('ETH');

  test('reads a symbol', async () => {
    server.respondWith(fixture.wrapSymbols([fixture.buildSymbolRow('ETH')]));

    expect(await server.createSource(exchange).fetchSymbols()).toEqual([eth]);
  });

  test('skips a malformed symbol row', async () => {
    server.respondWith(fixture.wrapSymbols([{ key: 'SOL/USD' }, fixture.buildSymbolRow('ETH')]));

    expect(listBases(await server.createSource(exchange).fetchSymbols())).toEqual(['ETH']);
  });

  test('rejects an empty symbol list', async () => {
    server.respondWith(fixture.wrapSymbols([]));

    const request = server.createSource(exchange).fetchSymbols();

    await expect(request).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('reads a ticker', async () => {
    server.respondWith(fixture.wrapTicker(fixture.buildTickerRow('ETH')));

    const { pairs } = await server.createSource(exchange).fetchTickers([eth]);

    expect(pairs).toMatchObject([
      {
        ...eth,
        exchange,
        lastPrice: 110,
        change24hPct: 10,
        high24h: 120,
        low24h: 90,
        quoteVolume24h: 5250,
      },
    ]);
  });

  test('takes exchangeTime from the Date header and updatedAt from the local clock', async () => {
    const headers = { date: 'Wed, 13 Jan 2027 12:12:30 GMT' };
    server.respondWith(fixture.wrapTicker(fixture.buildTickerRow('ETH')), { headers });

    const { pairs } = await server.createSource(exchange).fetchTickers([eth]);

    expect(pairs).toMatchObject([{ updatedAt: START_TIME, exchangeTime: START_TIME + 300_000 }]);
  });

  test.each([null, '', '0.00', '-1', 'NaN'])('ignores the price %p', async price => {
    server.respondWith(fixture.wrapTicker(fixture.buildTickerRow('ETH', price)));

    const result = await server.createSource(exchange).fetchTickers([eth]);

    expect(result).toEqual({ pairs: [], unavailableSymbols: [] });
  });

  test.each([80, 500])('fetches %i tickers in one request', async symbolCount => {
    const coins = listCoinCodes(symbolCount);
    server.respondWith(fixture.wrapTickers(coins.map(coin => fixture.buildTickerRow(coin))));

    const { pairs } = await server
      .createSource(exchange)
      .fetchTickers(coins.map(fixture.buildSymbol));

    expect([pairs.length, server.requestUrls.length]).toEqual([symbolCount, 1]);
  });

  test('does not require the full list for 8 symbols', () => {
    expect(server.createSource(exchange).requiresFullList(8)).toBe(false);
  });

  test('sends no request for no symbols', async () => {
    await server.createSource(exchange).fetchTickers([]);

    expect(server.requestUrls).toEqual([]);
  });

  test('reads candles oldest first', async () => {
    const openTimes = [Date.parse('2027-01-13T11:00Z'), Date.parse('2027-01-13T12:00Z')];
    server.respondWith(fixture.wrapCandles(openTimes.map(fixture.buildCandleRow)));

    const candles = await server
      .createSource(exchange)
      .fetchCandles(eth.symbol, '1h', { limit: 2 });

    expect(candles).toEqual(
      openTimes.map(openTime => ({
        openTime,
        open: 100,
        high: 120,
        low: 90,
        close: 110,
        volume: 50,
      })),
    );
  });
});

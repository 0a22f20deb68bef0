import {
  EXCHANGE_IDS,
  findDollarSymbol,
  getCandleCloseTime,
  pairSchema,
  TIMEFRAMES,
} from '@goldwick/market-data';
import {
  listBases,
  listOpenTimes,
  setUpClock,
  setUpSimulator,
  START_TIME,
} from '../fixtures/exchanges/setup';

const clock = setUpClock();
const { getSimulator, createSource } = setUpSimulator();

function listPrices(candles) {
  return candles.map(({ openTime, open, high, low, close }) => [openTime, open, high, low, close]);
}

describe.each(EXCHANGE_IDS)('the %s adapter on the simulator', exchange => {
  let source;
  let symbols;
  let btc;
  let watchlist;

  beforeEach(async () => {
    source = createSource(exchange);
    symbols = await source.fetchSymbols();
    watchlist = ['BTC', 'ETH', 'DOGE'].map(coin => findDollarSymbol(exchange, symbols, coin));
    [btc] = watchlist;
    getSimulator().clearRequestLog();
  });

  test('reads a valid ticker for every symbol', async () => {
    const { pairs } = await source.fetchTickers(symbols);

    expect(pairs.map(pair => pairSchema.parse(pair).symbol)).toEqual(
      symbols.map(({ symbol }) => symbol),
    );
  });

  test('reads the rolling change of a displayed pair', async () => {
    getSimulator().setPrice('BTC', 50_000);
    clock.time += 25 * 3_600_000;
    getSimulator().setPrice('BTC', 55_000);
    clock.time += 22 * 3_600_000;

    const { pairs } = await source.fetchTickers([btc], { displayedSymbols: [btc.symbol] });

    expect(pairs).toMatchObject([{ change24hPct: expect.closeTo(10), changeBasis: 'rolling24h' }]);
  });

  test.each([
    ['1m', '2027-01-13T12:06', '2027-01-13T12:07'],
    ['15m', '2027-01-13T11:45', '2027-01-13T12:00'],
    ['30m', '2027-01-13T11:30', '2027-01-13T12:00'],
    ['1h', '2027-01-13T11:00', '2027-01-13T12:00'],
    ['4h', '2027-01-13T08:00', '2027-01-13T12:00'],
    ['1d', '2027-01-12T00:00', '2027-01-13T00:00'],
    ['1w', '2027-01-04T00:00', '2027-01-11T00:00'],
    ['1M', '2026-12-01T00:00', '2027-01-01T00:00'],
  ])('reads the last two %s candles in one request', async (timeframe, ...expectedTimes) => {
    const candles = await source.fetchCandles(btc.symbol, timeframe, { limit: 2 });

    expect(listOpenTimes(candles)).toEqual(expectedTimes);
    expect(getSimulator().getRequestLog()).toHaveLength(1);
  });

  test('reads the same candle prices as another source on every timeframe', async () => {
    const referenceSource = createSource(exchange === 'binance' ? 'bybit' : 'binance');

    for (const timeframe of TIMEFRAMES) {
      const candles = await source.fetchCandles(btc.symbol, timeframe, { limit: 3 });
      const expected = await referenceSource.fetchCandles('BTCUSDT', timeframe, { limit: 3 });
      expect(listPrices(candles)).toEqual(listPrices(expected));
    }
  });

  test('downloads under 500 bytes for two candles', async () => {
    await source.fetchCandles(btc.symbol, '1m', { limit: 2 });

    expect(getSimulator().getRequestLog()[0].responseBytes).toBeLessThan(500);
  });

  test.each([
    ['2027-01-13T10:00:00.000Z', '2027-01-13T09:59'],
    ['2027-01-13T10:00:00.001Z', '2027-01-13T10:00'],
    ['2027-01-14T00:00:00.000Z', '2027-01-13T12:07'],
  ])('for endTime %s, ends with the candle of %s', async (endTime, expectedTime) => {
    const query = { limit: 1, endTime: Date.parse(endTime) };

    expect(listOpenTimes(await source.fetchCandles(btc.symbol, '1m', query))).toEqual([
      expectedTime,
    ]);
  });

  test.each([
    [300_000, ['2027-01-13T12:11', '2027-01-13T12:12']],
    [-300_000, ['2027-01-13T12:01', '2027-01-13T12:02']],
    [45_000, ['2027-01-13T12:07', '2027-01-13T12:08']],
    [-45_000, ['2027-01-13T12:05', '2027-01-13T12:06']],
  ])(
    'reads the newest candles when the exchange clock differs by %i ms',
    async (offsetMs, expected) => {
      getSimulator().setClockOffset(offsetMs);

      expect(listOpenTimes(await source.fetchCandles(btc.symbol, '1m', { limit: 2 }))).toEqual(
        expected,
      );
    },
  );

  test.each(['1d', '1w'])('returns no %s candles before the history', async timeframe => {
    const query = { limit: 100, endTime: Date.parse('2020-01-01') };

    expect(await source.fetchCandles(btc.symbol, timeframe, query)).toEqual([]);
  });

  test('reads the exchange clock', async () => {
    getSimulator().setClockOffset(300_000);

    const { pairs } = await source.fetchTickers([btc]);

    expect(pairs[0].exchangeTime).toBe(START_TIME + 300_000);
  });

  test('reports a delisted token and updates the rest', async () => {
    getSimulator().delistToken(exchange, 'ETH');

    const { pairs, unavailableSymbols } = await source.fetchTickers(watchlist);

    expect([listBases(pairs), unavailableSymbols]).toEqual([
      ['BTC', 'DOGE'],
      [watchlist[1].symbol],
    ]);
  });

  test('omits a delisted token from the symbols', async () => {
    getSimulator().delistToken(exchange, 'ETH');

    expect(listBases(await source.fetchSymbols())).not.toContain('ETH');
  });

  test('recovers a token within a minute of its relisting', async () => {
    getSimulator().delistToken(exchange, 'ETH');
    await source.fetchTickers(watchlist);
    getSimulator().listToken(exchange, 'ETH');
    clock.time += 60_000;

    expect(listBases((await source.fetchTickers(watchlist)).pairs)).toContain('ETH');
  });

  test('prices a newly listed token', async () => {
    getSimulator().listToken(exchange, 'ZZZ');
    const newSymbol = findDollarSymbol(exchange, await source.fetchSymbols(), 'ZZZ');

    expect(listBases((await source.fetchTickers([newSymbol])).pairs)).toEqual(['ZZZ']);
  });

  test.each([
    ['BTC', 69_999.655],
    ['PEPE', 0.0000000031],
  ])('reads %s at exactly %d on every dollar pair', async (coin, price) => {
    const dollarSymbols = symbols.filter(
      ({ base, quote }) => base === coin && quote.startsWith('USD'),
    );
    getSimulator().setPrice(coin, price);

    const { pairs } = await source.fetchTickers(dollarSymbols);

    expect(new Set(pairs.map(pair => pair.lastPrice))).toEqual(new Set([price]));
  });

  test.each([
    ['server', 'server'],
    ['rateLimited', 'rateLimited'],
    ['regionBlocked', 'regionBlocked'],
    ['htmlBody', 'invalidResponse'],
    ['truncatedBody', 'invalidResponse'],
  ])('reports the failure %s as %s', async (failure, kind) => {
    getSimulator().setFailure(exchange, failure);

    await expect(source.fetchTickers(watchlist)).rejects.toMatchObject({ kind });
  });
});

test.each([
  ['binance', 'BTCUSDT', '1m', 2000],
  ['coinbase', 'BTC-USD', '1m', 2000],
  ['okx', 'BTC-USDT', '1m', 2000],
  ['bybit', 'BTCUSDT', '1m', 2000],
  ['kucoin', 'BTC-USDT', '1m', 2000],
  ['kraken', 'XBTUSD', '1h', 720],
  ['kraken', 'XBTUSD', '1M', 24],
  ['coinbase', 'BTC-USD', '1M', 73],
  ['kucoin', 'BTC-USDT', '1M', 73],
])(
  'a limit of 2,000 on %s %s %s gives %i consecutive candles',
  async (exchange, symbol, timeframe, count) => {
    const candles = await createSource(exchange).fetchCandles(symbol, timeframe, { limit: 2000 });

    const closeTimes = candles.map(({ openTime }) => getCandleCloseTime(openTime, timeframe));
    expect(candles).toHaveLength(count);
    expect(candles.slice(1).map(({ openTime }) => openTime)).toEqual(closeTimes.slice(0, -1));
  },
);

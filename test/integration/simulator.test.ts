import { FIAT_CURRENCIES, TIMEFRAMES } from '@goldwick/market-data';
import { callSimulatorControl } from '../../dev/simulator/SimulatorControls';
import { aggregateCandles } from '../../market-data/src/candles/candleSeries';
import { listOpenTimes, setUpClock, setUpSimulator } from '../fixtures/exchanges/setup';

const clock = setUpClock();
const { getSimulator, createSource } = setUpSimulator();

async function fetchPair(base, quote = 'USDT', exchange = 'binance') {
  const symbolInfo = { symbol: base + quote, base, quote, priceDecimals: 2 };
  return (await createSource(exchange).fetchTickers([symbolInfo])).pairs[0];
}

function fetchCandles(timeframe, limit, symbol = 'BTCUSDT') {
  return createSource('binance').fetchCandles(symbol, timeframe, { limit });
}

async function fetchRates() {
  const response = await fetch(`${getSimulator().url}/coinbase/v2/exchange-rates?currency=USD`);
  return (await response.json()).data.rates;
}

describe('seeded prices', () => {
  test.each([
    ['BTC', 69_000],
    ['ETH', 3480],
  ])('%s starts within 1%% of %i', async (coin, expectedPrice) => {
    const { lastPrice } = await fetchPair(coin);

    expect(Math.abs(lastPrice / expectedPrice - 1)).toBeLessThan(0.01);
  });

  test('move between two polls', async () => {
    const earlier = await fetchPair('BTC');
    clock.time += 5000;

    expect((await fetchPair('BTC')).lastPrice).not.toBe(earlier.lastPrice);
  });

  test('price a cross pair at the ratio of its dollar prices', async () => {
    const [cross, eth, btc] = await Promise.all([
      fetchPair('ETH', 'BTC'),
      fetchPair('ETH'),
      fetchPair('BTC'),
    ]);

    expect((cross.lastPrice * btc.lastPrice) / eth.lastPrice).toBeCloseTo(1, 2);
  });
});

describe.each([
  ['BTC', 'USDT'],
  ['ETH', 'BTC'],
])('%s/%s', (base, quote) => {
  test.each([
    ['15m', '1m'],
    ['30m', '1m'],
    ['1h', '1m'],
    ['4h', '30m'],
    ['1d', '15m'],
    ['1w', '1h'],
    ['1M', '4h'],
  ])('%s candles equal the aggregate of %s candles', async (timeframe, finerTimeframe) => {
    const finerCandles = await fetchCandles(finerTimeframe, 1000, base + quote);

    const candles = await fetchCandles(timeframe, 5, base + quote);

    const expected = aggregateCandles(finerCandles, timeframe).slice(-5);
    expect(candles).toEqual(
      expected.map(candle => ({ ...candle, volume: expect.closeTo(candle.volume, 3) })),
    );
  });

  test.each(TIMEFRAMES)('the open %s candle closes at the last price', async timeframe => {
    const [candle] = await fetchCandles(timeframe, 1, base + quote);

    expect(candle.close).toBe((await fetchPair(base, quote)).lastPrice);
  });

  test('the 24h range equals that of the last 24 hours of candles', async () => {
    clock.time = Date.parse('2027-01-13T17:00Z');
    const candles = await fetchCandles('1h', 25, base + quote);

    expect(await fetchPair(base, quote)).toMatchObject({
      high24h: Math.max(...candles.map(candle => candle.high)),
      low24h: Math.min(...candles.map(candle => candle.low)),
    });
  });
});

describe('candles', () => {
  test('hold no future price when they open', async () => {
    clock.time = Date.parse('2027-01-14');

    const [{ open, high, low, close, volume }] = await fetchCandles('1d', 1);

    expect([high, low, close, volume]).toEqual([open, open, open, 0]);
  });

  test('do not change after they close, even for a price set at that instant', async () => {
    clock.time = Date.parse('2027-01-13T12:08Z');
    const [closedCandle] = await fetchCandles('1m', 2);
    getSimulator().setPrice('BTC', 80_000);
    clock.time += 60_000;

    expect((await fetchCandles('1m', 3))[0]).toEqual(closedCandle);
  });

  test('of a new token begin at its listing', async () => {
    getSimulator().listToken('binance', 'ZZZ');
    clock.time += 60_000;

    const candles = await fetchCandles('1m', 100, 'ZZZUSDT');

    expect(listOpenTimes(candles)).toEqual(['2027-01-13T12:07', '2027-01-13T12:08']);
  });
});

describe('setPrice', () => {
  function setSpike() {
    [69_900, 70_000, 69_950].forEach(price => getSimulator().setPrice('BTC', price));
  }

  test('leaves a momentary price in the 24h range', async () => {
    setSpike();

    expect(await fetchPair('BTC')).toMatchObject({ lastPrice: 69_950, high24h: 70_000 });
  });

  test('leaves a momentary price in its own candle only', async () => {
    setSpike();
    clock.time += 60_000;

    expect((await fetchCandles('1m', 2)).map(candle => candle.high)).toEqual([70_000, 69_950]);
  });

  test('moves the pairs that are quoted in the coin', async () => {
    getSimulator().setPrice('BTC', 80_000);
    getSimulator().setPrice('ETH', 2000);

    expect((await fetchPair('ETH', 'BTC')).lastPrice).toBe(0.025);
  });

  test('returns to the seeded price for null', async () => {
    const seeded = await fetchPair('BTC');
    getSimulator().setPrice('BTC', 80_000);

    getSimulator().setPrice('BTC', null);

    expect((await fetchPair('BTC')).lastPrice).toBe(seeded.lastPrice);
  });

  test('still holds after the clock is set back', async () => {
    getSimulator().setPrice('BTC', 80_000);

    getSimulator().setClockOffset(-300_000);

    expect((await fetchPair('BTC')).lastPrice).toBe(80_000);
  });
});

describe('fiat rates', () => {
  test('cover every fiat currency and both stablecoins', async () => {
    const codes = Object.keys(await fetchRates());

    expect(codes).toEqual(expect.arrayContaining([...FIAT_CURRENCIES, 'USDT', 'USDC']));
  });

  test('follow setPrice on Coinbase', async () => {
    getSimulator().setPrice('EUR', 1 / 0.9);

    expect((await fetchRates()).EUR).toBe('0.9');
  });

  test("follow setPrice on Kraken's inverted pairs", async () => {
    getSimulator().setPrice('JPY', 0.008);

    expect((await fetchPair('USD', 'JPY', 'kraken')).lastPrice).toBe(125);
  });
});

describe('the server', () => {
  test('applies a control over HTTP', async () => {
    await callSimulatorControl(getSimulator().url, 'setPrice', 'BTC', 71_000);

    expect((await fetchPair('BTC')).lastPrice).toBe(71_000);
  });

  test.each([
    ['setPrice', ['BTC', -1]],
    ['setFailure', ['nasdaq', 'server']],
    ['listToken', ['binance', '']],
    ['close', []],
  ])('refuses the control %s with %j', async (name, parameters) => {
    await expect(callSimulatorControl(getSimulator().url, name, ...parameters)).rejects.toThrow(
      'HTTP 400',
    );
  });

  test('lets a browser read the Date and Retry-After headers', async () => {
    const { headers } = await fetch(`${getSimulator().url}/binance/api/v3/klines`);

    expect(headers.get('access-control-expose-headers')).toContain('date, retry-after');
  });

  test('sends no response during a timeout failure', async () => {
    getSimulator().setFailure('binance', 'timeout');

    const request = fetch(`${getSimulator().url}/binance/api/v3/klines`, {
      signal: AbortSignal.timeout(200),
    });

    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('logs the kind and size of a response', async () => {
    const response = await fetch(`${getSimulator().url}/kucoin/api/v1/market/allTickers`);
    const { byteLength } = await response.arrayBuffer();

    expect(getSimulator().getRequestLog()).toEqual([
      { exchange: 'kucoin', kind: 'fullTickers', responseBytes: byteLength },
    ]);
  });

  test('undoes every control on reset', async () => {
    const simulator = getSimulator();
    const initialPair = await fetchPair('BTC');
    simulator.setPrice('BTC', 80_000);
    simulator.setClockOffset(300_000);
    simulator.delistToken('binance', 'BTC');
    simulator.setFailure('binance', 'server');

    simulator.reset();

    expect(await fetchPair('BTC')).toEqual(initialPair);
  });
});

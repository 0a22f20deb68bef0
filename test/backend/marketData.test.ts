import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { refreshFxRates } from '../../backend/src/services/refreshFxRates';
import { refreshSentiment } from '../../backend/src/services/refreshSentiment';
import { buildCandle } from '../fixtures/pairs';
import { setUpTestBackend } from './TestBackend';

const START_TIME = '2027-01-09T12:00:00.000Z';
const FLAT_CANDLES = Array.from({ length: 300 }, (_item, index) =>
  buildCandle({ openTime: index * DAY_MS }),
);

const backend = setUpTestBackend();

function setCoinbaseRates(rates: Record<string, string | null>) {
  backend.setUpstreamBody('/rates', JSON.stringify({ data: { currency: 'USD', rates } }));
}

test.each(['/sentiment', '/fx?base=USD', '/news?lang=en', '/listings'])(
  'answers %s with 503 before its first fetch',
  async url => {
    const response = await backend.sendGet(url);

    expect(response.statusCode).toBe(503);
    expect(response.json()).toEqual({ message: 'No data has been fetched yet' });
  },
);

describe('sentiment', () => {
  test('serves the index of the daily BTC candles', async () => {
    backend.markets.binance.setCandles('BTCUSDT', '1d', FLAT_CANDLES);

    await refreshSentiment(backend.context);

    expect(await backend.getJson('/sentiment')).toEqual({
      fearGreed: 62,
      label: 'Greed',
      updatedAt: START_TIME,
    });
  });

  test('uses the next exchange when one is blocked', async () => {
    backend.markets.binance.failRequests('regionBlocked');
    backend.markets.coinbase.setCandles('BTC-USD', '1d', FLAT_CANDLES);

    await refreshSentiment(backend.context);

    expect((await backend.getJson('/sentiment')).fearGreed).toBe(62);
  });

  test('keeps the last value and its time when every exchange fails', async () => {
    backend.markets.binance.setCandles('BTCUSDT', '1d', FLAT_CANDLES);
    await refreshSentiment(backend.context);

    backend.now += HOUR_MS;
    backend.markets.binance.failRequests();
    await expect(refreshSentiment(backend.context)).rejects.toThrow('No exchange supplied');

    expect(await backend.getJson('/sentiment')).toMatchObject({
      fearGreed: 62,
      updatedAt: START_TIME,
    });
  });

  test('is served by a new instance before any of its jobs has run', async () => {
    backend.markets.binance.setCandles('BTCUSDT', '1d', FLAT_CANDLES);
    await refreshSentiment(backend.context);

    const { server } = await backend.createInstance();

    expect((await server.inject('/sentiment')).json().fearGreed).toBe(62);
  });
});

describe('fiat rates', () => {
  test('serves the fiat and stablecoin rates of Coinbase, without other coins', async () => {
    setCoinbaseRates({ EUR: '0.9', USDT: '1.001', BTC: '0.000014', '00': '106.4' });

    await refreshFxRates(backend.context);

    expect(await backend.getJson('/fx?base=USD')).toEqual({
      base: 'USD',
      rates: { USD: 1, EUR: 0.9, USDT: 1.001 },
      updatedAt: START_TIME,
    });
  });

  test('replaces a cached response when the rates change', async () => {
    setCoinbaseRates({ EUR: '0.9' });
    await refreshFxRates(backend.context);
    await backend.sendGet('/fx');

    setCoinbaseRates({ EUR: '0.95' });
    await refreshFxRates(backend.context);

    expect((await backend.getJson('/fx')).rates.EUR).toBe(0.95);
  });

  test.each(['', '0', '-1', 'n/a', null])('omits a rate of %j', async rate => {
    setCoinbaseRates({ EUR: '0.9', GBP: rate });

    await refreshFxRates(backend.context);

    expect((await backend.getJson('/fx')).rates).toEqual({ USD: 1, EUR: 0.9 });
  });

  test('falls back on Kraken, inverting the pairs that are quoted in USD', async () => {
    backend.markets.kraken.setTicker({ base: 'EUR', quote: 'USD', lastPrice: 1.25 });
    backend.markets.kraken.setTicker({ base: 'USD', quote: 'JPY', lastPrice: 150 });

    await refreshFxRates(backend.context);

    expect((await backend.getJson('/fx')).rates).toEqual({ USD: 1, EUR: 0.8, JPY: 150 });
  });

  describe('after Coinbase stops supplying rates', () => {
    beforeEach(async () => {
      backend.markets.kraken.setTicker({ base: 'EUR', quote: 'USD', lastPrice: 1.25 });
      setCoinbaseRates({ EUR: '0.9', TRY: '40' });
      await refreshFxRates(backend.context);
      setCoinbaseRates({});
    });

    test('keeps the last rates and their time for an hour', async () => {
      backend.now += 59 * MINUTE_MS;

      await expect(refreshFxRates(backend.context)).rejects.toThrow('usable fiat rate');

      expect(await backend.getJson('/fx')).toMatchObject({
        rates: { EUR: 0.9, TRY: 40 },
        updatedAt: START_TIME,
      });
    });

    test('switches to Kraken after an hour', async () => {
      backend.now += HOUR_MS;

      await refreshFxRates(backend.context);

      expect((await backend.getJson('/fx')).rates).toEqual({ USD: 1, EUR: 0.8 });
    });
  });
});

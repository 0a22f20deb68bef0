import { setUpClock, setUpFixtureServer } from '../../../test/fixtures/exchanges/setup';
import { listCoinCodes, WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const clock = setUpClock();
const server = setUpFixtureServer();
const { coinbase, kraken } = WIRE_FIXTURES;

/** The 98 candles up to the open one. The one at index 1 contains the time 24 hours ago. */
const OPEN_TIMES = Array.from(
  { length: 98 },
  (_item, index) => Date.parse('2027-01-12T11:45Z') + index * 900_000,
);

function listCandleRequests() {
  return server.requestUrls.filter(url => /OHLC|candles/.test(url.pathname));
}

describe("Kraken's change", () => {
  const COINS = listCoinCodes(12);
  const OPEN_PRICES = ['11', '55', '88'];
  const CANDLE_ROWS = OPEN_TIMES.map((time, index) =>
    kraken.buildCandleRow(time).with(1, OPEN_PRICES[index] ?? '100'),
  );
  let candleResponse;
  let source;

  async function fetchFirstPair(displayedSymbols) {
    const { pairs } = await source.fetchTickers(COINS.map(kraken.buildSymbol), {
      displayedSymbols,
    });
    return pairs[0];
  }

  beforeEach(() => {
    const body = kraken.wrapTickers(COINS.map(coin => kraken.buildTickerRow(coin)));
    candleResponse = { body: kraken.wrapCandles(CANDLE_ROWS) };
    server.handleRequest = url => (url.pathname.endsWith('OHLC') ? candleResponse : { body });
    source = server.createSource('kraken');
  });

  test('is measured from 00:00 UTC for a pair that is not displayed', async () => {
    expect(await fetchFirstPair([])).toMatchObject({ change24hPct: 10, changeBasis: 'utcDay' });
  });

  test('is measured from the candle of 24 hours ago for a displayed pair', async () => {
    expect(await fetchFirstPair(['C0USD'])).toMatchObject({
      change24hPct: 100,
      changeBasis: 'rolling24h',
    });
  });

  test('moves to the next cached candle without a request', async () => {
    await fetchFirstPair(['C0USD']);
    clock.time += 900_000;

    const pair = await fetchFirstPair(['C0USD']);

    expect([pair.change24hPct, listCandleRequests().length]).toEqual([25, 1]);
  });

  test('keeps its basis in a call that does not display the pair', async () => {
    await fetchFirstPair(['C0USD']);

    expect((await fetchFirstPair([])).changeBasis).toBe('rolling24h');
  });

  test('keeps its basis when refreshing the candles fails', async () => {
    await fetchFirstPair(['C0USD']);
    candleResponse = { status: 500, body: '' };
    clock.time += 13 * 3_600_000;

    expect((await fetchFirstPair(['C0USD'])).changeBasis).toBe('rolling24h');
  });

  test('is measured from 00:00 UTC for a pair that is younger than a day', async () => {
    candleResponse = { body: kraken.wrapCandles(CANDLE_ROWS.slice(2)) };

    expect((await fetchFirstPair(['C0USD'])).changeBasis).toBe('utcDay');
  });

  test('costs at most 10 candle requests in a call', async () => {
    await fetchFirstPair(COINS.map(coin => `${coin}USD`));

    expect(listCandleRequests()).toHaveLength(10);
  });

  test('shares a candle request between overlapping calls', async () => {
    await Promise.all([fetchFirstPair(['C0USD']), fetchFirstPair(['C0USD'])]);

    expect(listCandleRequests()).toHaveLength(1);
  });

  test('does not fail the ticker when the candle request fails', async () => {
    candleResponse = { body: { error: ['EGeneral:Too many requests'] } };

    expect(await fetchFirstPair(['C0USD'])).toMatchObject({
      lastPrice: 110,
      changeBasis: 'utcDay',
    });
  });

  test.each([
    [59_999, 1],
    [60_000, 2],
  ])('%i ms after a failed candle request, has sent %i in all', async (elapsedMs, requestCount) => {
    candleResponse = { status: 500, body: '' };
    await fetchFirstPair(['C0USD']);
    clock.time += elapsedMs;

    await fetchFirstPair(['C0USD']);

    expect(listCandleRequests()).toHaveLength(requestCount);
  });
});

describe("Coinbase's high and low", () => {
  const NO_RANGE = { high_24h: '', low_24h: undefined };
  let source;

  async function fetchPair(fields) {
    server.handleRequest = url => ({
      body: url.pathname.endsWith('candles')
        ? coinbase.wrapCandles(OPEN_TIMES.map(coinbase.buildCandleRow))
        : coinbase.wrapTicker({ ...coinbase.buildTickerRow('ETH'), ...fields }),
    });
    const { pairs } = await source.fetchTickers([coinbase.buildSymbol('ETH')], {
      displayedSymbols: ['ETH-USD'],
    });
    return pairs[0];
  }

  beforeEach(() => {
    source = server.createSource('coinbase');
  });

  test('cost no candle request when the ticker has them', async () => {
    await fetchPair({});

    expect(listCandleRequests()).toEqual([]);
  });

  test('come from candles, marked as approximate, when the ticker lacks them', async () => {
    expect(await fetchPair(NO_RANGE)).toMatchObject({
      high24h: 120,
      low24h: 90,
      isRangeApproximate: true,
    });
  });

  test('include a last price that is beyond the candles', async () => {
    expect((await fetchPair({ ...NO_RANGE, price: '125' })).high24h).toBe(125);
  });

  test('are refreshed from the newest candles only', async () => {
    await fetchPair(NO_RANGE);
    clock.time += 300_000;

    await fetchPair(NO_RANGE);

    const startSeconds = Number(listCandleRequests()[1].searchParams.get('start'));
    expect(startSeconds * 1000).toBe(Date.parse('2027-01-13T11:45Z'));
  });
});

import {
  listBases,
  setUpClock,
  setUpFixtureServer,
  START_TIME,
} from '../../../test/fixtures/exchanges/setup';
import { listCoinCodes, WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const clock = setUpClock();
const server = setUpFixtureServer();
const { binance, okx } = WIRE_FIXTURES;
const MANY_COINS = listCoinCodes(101);

/** Behaves like Binance with only `coins` listed: one unknown symbol fails a whole batch. */
function serveCoins(coins, latencyMs = 0) {
  const rows = coins.map(coin => binance.buildTickerRow(coin));
  server.handleRequest = url => {
    clock.time += latencyMs;
    const symbols = JSON.parse(url.searchParams.get('symbols'));
    const body = symbols?.map(symbol => rows.find(row => row.symbol === symbol)) ?? rows;
    return body.includes(undefined) ? { status: 400, body: { code: -1121 } } : { body };
  };
}

/** Each poll starts with an empty `server.requestUrls`. */
function createPoller() {
  const source = server.createSource('binance');
  return (coins, maxFullListAgeMs = 30_000) => {
    server.requestUrls = [];
    return source.fetchTickers(coins.map(binance.buildSymbol), { maxFullListAgeMs });
  };
}

describe('a batch with an unknown symbol', () => {
  test.each([
    [2, 4],
    [40, 2],
  ])('returns the other %i prices in %i requests', async (coinCount, requestCount) => {
    const coins = listCoinCodes(coinCount);
    serveCoins(coins);

    const { pairs, unavailableSymbols } = await createPoller()([...coins, 'OLD']);

    expect([listBases(pairs), unavailableSymbols]).toEqual([coins, ['OLDUSDT']]);
    expect(server.requestUrls).toHaveLength(requestCount);
  });

  test.each([2, 40])('leaves it out of the next batch of %i', async coinCount => {
    const coins = listCoinCodes(coinCount);
    serveCoins(coins);
    const pollTickers = createPoller();
    await pollTickers([...coins, 'OLD']);

    const { unavailableSymbols } = await pollTickers([...coins, 'OLD']);

    expect(unavailableSymbols).toEqual(['OLDUSDT']);
    expect(server.listParameterValues('symbols')).toEqual([expect.not.stringContaining('OLD')]);
  });

  test('returns its price a minute after trading resumes', async () => {
    serveCoins(['BTC', 'ETH']);
    const pollTickers = createPoller();
    await pollTickers(['BTC', 'ETH', 'OLD']);
    serveCoins(['BTC', 'ETH', 'OLD']);
    clock.time += 60_000;

    const { pairs } = await pollTickers(['BTC', 'ETH', 'OLD']);

    expect(listBases(pairs)).toEqual(['BTC', 'ETH', 'OLD']);
  });

  test('rechecks several unknown symbols in turn', async () => {
    serveCoins(['BTC']);
    const pollTickers = createPoller();
    await pollTickers(['OLD1', 'OLD2']);
    clock.time += 60_000;
    await pollTickers(['OLD1', 'OLD2']);
    clock.time += 60_000;

    await pollTickers(['OLD1', 'OLD2']);

    expect(server.listParameterValues('symbols')).toEqual(['["OLD2USDT"]']);
  });
});

test('does not report a delisting when a row has no id', async () => {
  server.respondWith([null, binance.buildTickerRow('ETH')]);

  const result = await createPoller()(['BTC', 'ETH']);

  expect(result).toMatchObject({ pairs: [{ base: 'ETH' }], unavailableSymbols: [] });
});

describe('single-symbol requests', () => {
  function fetchWithFailingSymbol(status) {
    server.handleRequest = url =>
      url.search.includes('ETH')
        ? { body: okx.wrapTicker(okx.buildTickerRow('ETH')) }
        : { status, body: '' };
    return server.createSource('okx').fetchTickers(['BTC', 'ETH'].map(okx.buildSymbol));
  }

  test('return the other prices when one fails', async () => {
    const result = await fetchWithFailingSymbol(500);

    expect(result).toMatchObject({ pairs: [{ base: 'ETH' }], unavailableSymbols: [] });
  });

  test('reject when one is rate limited', async () => {
    await expect(fetchWithFailingSymbol(429)).rejects.toMatchObject({ kind: 'rateLimited' });
  });
});

describe('the full list', () => {
  let pollTickers;

  beforeEach(() => {
    serveCoins(MANY_COINS);
    pollTickers = createPoller();
  });

  test('is reused with its original times', async () => {
    await pollTickers(MANY_COINS);
    clock.time += 29_999;

    const { pairs } = await pollTickers(MANY_COINS);

    expect(pairs[0]).toMatchObject({ updatedAt: START_TIME, exchangeTime: START_TIME });
  });

  test.each([
    ['30 s after the start of a slow request', 30_000, 30_000],
    ['after the clock was set back', -1, 30_000],
    ['when maxFullListAgeMs is 0', 2000, 0],
  ])('is fetched again %s', async (_title, elapsedMs, maxAgeMs) => {
    serveCoins(MANY_COINS, 2000);
    await pollTickers(MANY_COINS);
    clock.time = START_TIME + elapsedMs;

    await pollTickers(MANY_COINS, maxAgeMs);

    expect(server.requestUrls).toHaveLength(1);
  });

  test('is shared while in flight', async () => {
    await Promise.all([pollTickers(MANY_COINS, 0), pollTickers(MANY_COINS, 0)]);

    expect(server.requestUrls).toHaveLength(1);
  });

  test('is requested again after a failure', async () => {
    server.respondWith('', { status: 500 });
    await pollTickers(MANY_COINS).catch(() => null);
    serveCoins(MANY_COINS);

    expect((await pollTickers(MANY_COINS)).pairs).toHaveLength(101);
  });

  test('is invalid when it is empty', async () => {
    serveCoins([]);

    await expect(pollTickers(MANY_COINS)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('does not hide a symbol that was listed after it', async () => {
    await pollTickers(MANY_COINS);
    serveCoins([...MANY_COINS, 'NEW']);

    const { pairs, unavailableSymbols } = await pollTickers([...MANY_COINS, 'NEW']);

    expect([pairs.at(-1).base, unavailableSymbols]).toEqual(['NEW', []]);
  });

  test('keeps a confirmed absence unavailable without another request', async () => {
    await pollTickers([...MANY_COINS, 'OLD']);

    const { unavailableSymbols } = await pollTickers([...MANY_COINS, 'OLD']);

    expect([unavailableSymbols, server.requestUrls]).toEqual([['OLDUSDT'], []]);
  });
});

import { createMarketSource, DAY_MS, MINUTE_MS } from '@goldwick/market-data';
import { checkListings } from '../../backend/src/services/checkListings';
import { PUSH_QUEUE_NAME } from '../../backend/src/services/pushDelivery';
import { setUpTestBackend } from './TestBackend';

const backend = setUpTestBackend();

function countPushJobs() {
  return backend.context.jobQueue.getQueueSize(PUSH_QUEUE_NAME);
}

test('covers an exchange without listing anything after its first check', async () => {
  await backend.checkListings('okx');

  expect(await backend.getJson('/listings')).toEqual({ listings: [], coveredExchanges: ['okx'] });
});

test('serves a new token with its pair and detection time', async () => {
  await backend.detectTokens('ZZZ');

  const { listings } = await backend.getJson('/listings');

  expect(listings).toEqual([
    {
      exchange: 'binance',
      symbol: 'ZZZUSDT',
      base: 'ZZZ',
      quote: 'USDT',
      priceDecimals: 2,
      listedAt: '2027-01-09T12:00:00.000Z',
    },
  ]);
});

describe('a pair that OKX has announced', () => {
  function checkWithState(state: 'preopen' | 'live' | null) {
    const buildRow = (baseCcy: string, rowState: string) => ({
      instId: `${baseCcy}-USDT`,
      baseCcy,
      quoteCcy: 'USDT',
      tickSz: '0.01',
      state: rowState,
    });
    const data = [buildRow('AAA', 'live'), ...(state ? [buildRow('ZZZ', state)] : [])];
    backend.setUpstreamBody(
      '/api/v5/public/instruments?instType=SPOT',
      JSON.stringify({ code: '0', data }),
    );
    return backend.checkListings('okx');
  }

  beforeEach(async () => {
    const { marketSources } = backend.context.upstreams;
    marketSources.okx = createMarketSource('okx', { baseUrl: backend.upstreamUrl });
    await checkWithState(null);
    await checkWithState('preopen');
  });

  test('is not listed before it trades', async () => {
    expect((await backend.getJson('/listings')).listings).toEqual([]);
  });

  test('is listed when it starts trading', async () => {
    await checkWithState('live');

    expect((await backend.getJson('/listings')).listings).toMatchObject([{ base: 'ZZZ' }]);
  });
});

test('drops a listing from the feed after 30 days', async () => {
  await backend.detectTokens('ZZZ');

  backend.now += 30 * DAY_MS + 1;

  expect((await backend.getJson('/listings')).listings).toEqual([]);
});

test('keeps the ETag after a check that finds nothing', async () => {
  await backend.detectTokens('ZZZ');
  const { headers } = await backend.sendGet('/listings');

  backend.now += MINUTE_MS;
  await backend.checkListings();

  expect((await backend.sendGet('/listings')).headers.etag).toBe(headers.etag);
});

test('stops covering an exchange five minutes after its last successful check', async () => {
  await backend.checkListings('binance');

  backend.now += 5 * MINUTE_MS + 1;
  await backend.checkListings('okx');

  expect((await backend.getJson('/listings')).coveredExchanges).toEqual(['okx']);
});

test('expires coverage without reading the database', async () => {
  const { cacheLoader, server } = backend.instance;
  await backend.checkListings();
  await cacheLoader.reloadResponses();

  backend.now += 5 * MINUTE_MS + 1;
  cacheLoader.rebuildListingsResponse();

  expect((await server.inject('/listings')).json().coveredExchanges).toEqual([]);
});

test('does not cover an exchange that returns an empty symbol list', async () => {
  await backend.checkListings('okx');
  backend.markets.binance.tickers.clear();

  await expect(backend.checkListings('binance')).rejects.toThrow('empty symbol list');

  expect((await backend.getJson('/listings')).coveredExchanges).toEqual(['okx']);
});

test.each([
  { elapsedMinutes: 9, expectedRequestCount: 1 },
  { elapsedMinutes: 10, expectedRequestCount: 2 },
])(
  'has sent $expectedRequestCount requests $elapsedMinutes minutes into a 10-minute rate limit',
  async ({ elapsedMinutes, expectedRequestCount }) => {
    backend.markets.binance.failRequests('rateLimited', backend.now + 10 * MINUTE_MS);
    await expect(backend.checkListings()).rejects.toThrow('rateLimited');
    backend.markets.binance.error = null;

    backend.now += elapsedMinutes * MINUTE_MS;
    await backend.checkListings();

    expect(backend.markets.binance.fetchSymbols).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

describe('when the transaction fails after a push job was added', () => {
  beforeEach(async () => {
    const { jobQueue } = backend.context;
    const sendJob = jobQueue.send;
    jest.spyOn(jobQueue, 'send').mockImplementationOnce(async (...parameters) => {
      await sendJob(...parameters);
      throw new Error('Simulated failure');
    });
    await backend.registerDevice('token-1');
    await expect(backend.detectTokens('ZZZ')).rejects.toThrow('Simulated failure');
  });

  test('commits neither the listing nor the job', async () => {
    expect((await backend.getJson('/listings')).listings).toEqual([]);
    expect(await countPushJobs()).toBe(0);
  });

  test('commits both on the next check', async () => {
    await backend.checkListings();

    expect((await backend.getJson('/listings')).listings).toMatchObject([{ base: 'ZZZ' }]);
    expect(await countPushJobs()).toBe(1);
  });
});

test('records each listing and its push once when two instances check concurrently', async () => {
  const instances = [backend.instance, await backend.createInstance()];
  await backend.registerDevice('token-1');
  await backend.checkListings();

  for (let index = 0; index < 20; index += 1) {
    backend.markets.binance.setTicker({ base: `NEW${index}` });
    await Promise.all(instances.map(({ context }) => checkListings(context, 'binance')));
  }

  expect((await backend.getJson('/listings')).listings).toHaveLength(20);
  expect(await countPushJobs()).toBe(20);
});

test('records a listing without a push job when there is no gateway', async () => {
  await backend.registerDevice('token-1');
  backend.instance = await backend.createInstance({ pushGateway: null });

  await backend.detectTokens('ZZZ');

  expect((await backend.getJson('/listings')).listings).toHaveLength(1);
  expect(await countPushJobs()).toBe(0);
});

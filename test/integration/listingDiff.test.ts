import { DAY_MS, MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import { MAX_STORED_VALUE_BYTES } from '../../mobile/src/platform/KeyValueStorage';
import { selectWatchStatus } from '../../mobile/src/store/listings/selectors';
import { ListingScenario } from '../ListingScenario';

jest.useFakeTimers();

let scenario;
let app;
let market;

beforeEach(async () => {
  scenario = new ListingScenario();
  app = await scenario.startApp({ backendClient: null, pushReceiver: null });
  market = app.markets.binance;
});

describe('the first symbol list', () => {
  test('only seeds', async () => {
    await scenario.setWatch(true);
    await scenario.runCycleAfter();

    expect(app.state.listings.watches.binance.knownAssets).toEqual([
      'BTC',
      'ETH',
      'SOL',
      'XRP',
      'DOGE',
    ]);
    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('is a failed fetch when it is empty', async () => {
    market.tickers.clear();

    await scenario.setWatch(true);

    expect(selectWatchStatus(app.state, 'binance')).toEqual({
      kind: 'failed',
      errorKind: 'invalidResponse',
    });
  });

  test('is the first one that is not empty', async () => {
    market.fetchSymbols.mockResolvedValueOnce([]);
    await scenario.setWatch(true);

    await scenario.runCycleAfter(30 * SECOND_MS);

    expect(app.state.listings.watches.binance.knownAssets).toHaveLength(5);
    expect(scenario.notifiedTitles).toEqual([]);
  });
});

describe('a later symbol list', () => {
  beforeEach(() => scenario.setWatch(true));

  test('reports a new base asset once, and not a new quote of a known one', async () => {
    market.setTicker({ base: 'BTC', quote: 'TRY' });
    market.setTicker({ base: 'ZZZ', quote: 'USDT' });
    market.setTicker({ base: 'ZZZ', quote: 'BTC' });

    await scenario.runCycleAfter();

    expect(app.device.notifier.history).toEqual([
      {
        id: 'listing:binance:ZZZ',
        channel: 'listings',
        title: 'ZZZ is now on Binance',
        body: 'ZZZ/USDT has started trading. Tap to open the chart.',
        url: 'goldwick://chart?exchange=binance&symbol=ZZZUSDT',
      },
    ]);
  });

  test('reports nothing when a pair halts and resumes', async () => {
    market.tickers.delete('SOLUSDT');
    await scenario.runCycleAfter();

    market.setTicker({ base: 'SOL' });
    await scenario.runCycleAfter();

    expect(scenario.feedIds).toEqual([]);
  });

  test.each([
    [3, ['T0 is now on Binance', 'T1 is now on Binance', 'T2 is now on Binance'], 3],
    [4, ['4 new tokens on Binance'], 4],
    [100, ['100 new tokens on Binance'], 100],
    [101, [], 0],
  ])(
    'with %i new tokens notifies %j and adds %i feed rows',
    async (tokenCount, titles, rowCount) => {
      scenario.listTokens(tokenCount);

      await scenario.runCycleAfter();
      await scenario.runCycleAfter();

      expect(scenario.notifiedTitles).toEqual(titles);
      expect(scenario.feedIds).toHaveLength(rowCount);
    },
  );

  test('gives a summary that names the tokens and opens the feed', async () => {
    scenario.listTokens(4);

    await scenario.runCycleAfter();

    expect(app.device.notifier.history).toMatchObject([
      { body: 'T0, T1, T2, T3', url: 'goldwick://listings' },
    ]);
  });

  test('is diffed again when its result could not be saved', async () => {
    scenario.listToken();
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
    app.device.storage.isWriteFailing = true;
    await app.runCycle();

    app.device.storage.isWriteFailing = false;
    await scenario.runCycleAfter();

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  });

  test('removes a listing from the feed after 30 days', async () => {
    scenario.listToken();
    await scenario.runCycleAfter();

    await scenario.runCycleAfter(30 * DAY_MS + MINUTE_MS);

    expect(scenario.feedIds).toEqual([]);
  });

  test('keeps the newest 1,000 listings, in a fraction of the storage limit', async () => {
    for (let tokenCount = 100; tokenCount <= 1100; tokenCount += 100) {
      scenario.listTokens(tokenCount);
      await scenario.runCycleAfter();
    }

    expect(scenario.feedIds).toHaveLength(1000);
    expect(scenario.feedIds).not.toContain('binance:T99');
    expect(app.device.storage.values['user:listings'].length).toBeLessThan(
      MAX_STORED_VALUE_BYTES / 5,
    );
  });
});

test('reports nothing for 2,000 symbols, then 500, then 2,000', async () => {
  market.tickers.clear();
  scenario.listTokens(2000);
  await scenario.setWatch(true);

  market.tickers.clear();
  scenario.listTokens(500);
  await scenario.runCycleAfter();
  const knownAssetCount = app.state.listings.watches.binance.knownAssets.length;
  scenario.listTokens(2000);
  await scenario.runCycleAfter();

  expect(knownAssetCount).toBe(2000);
  expect(scenario.feedIds).toEqual([]);
});

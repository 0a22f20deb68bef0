import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { refreshListingFeed } from '../../mobile/src/tasks/listings/refreshListingFeed';
import { loadSymbols } from '../../mobile/src/tasks/refresh/symbolLists';
import { ListingScenario } from '../ListingScenario';

jest.useFakeTimers();

let scenario;
let app;

beforeEach(async () => {
  scenario = new ListingScenario();
  app = await scenario.startApp();
});

test('switching a toggle on requests the notification permission', async () => {
  app.device.notifier.permission = 'notRequested';

  await scenario.setWatch(true);

  expect(app.device.notifier.permission).toBe('granted');
});

test('an enabled toggle alone schedules background refresh', async () => {
  await scenario.setWatch(true);

  expect(app.device.scheduler.schedule.hasBackgroundWork).toBe(true);
});

test('switching the last toggle off ends background refresh', async () => {
  await scenario.setWatch(true);

  await scenario.setWatch(false);

  expect(app.device.scheduler.schedule.hasBackgroundWork).toBe(false);
});

describe.each([0, 5, -5])('with the backend clock %i minutes ahead', offsetMinutes => {
  const OUTAGES = {
    nothing: () => {},
    'the backend': () => (scenario.isBackendReachable = false),
    'the exchange': () => app.markets.binance.failRequests('regionBlocked'),
    everything: () => scenario.setOnline(false),
  };

  beforeEach(() => {
    scenario.clockOffsetMs = offsetMinutes * MINUTE_MS;
  });

  test.each(Object.keys(OUTAGES))(
    'a listing a minute before the toggle only adds a feed row, when %s is unreachable',
    async outage => {
      const listing = scenario.listToken({ ageMs: MINUTE_MS });
      OUTAGES[outage]();
      await scenario.setWatch(true);

      scenario.setOnline(true);
      await scenario.sendPush([listing]);
      await scenario.runCycleAfter();
      await scenario.runCycleAfter(DAY_MS);

      expect(scenario.feedIds).toEqual(['binance:ZZZ']);
      expect(scenario.notifiedTitles).toEqual([]);
    },
  );

  test.each(['nothing', 'the backend', 'the exchange'])(
    'a listing a minute after the toggle notifies, when %s is unreachable',
    async outage => {
      OUTAGES[outage]();
      await scenario.setWatch(true);
      await scenario.runCycleAfter(MINUTE_MS);

      scenario.listToken();
      scenario.isBackendReachable = true;
      await scenario.runCycleAfter();

      expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
    },
  );
});

describe('a token listed an hour after an offline toggle', () => {
  beforeEach(async () => {
    scenario.setOnline(false);
    await scenario.setWatch(true);
    await scenario.runCycleAfter(HOUR_MS);
    scenario.listToken();
    scenario.setOnline(true);
  });

  test('notifies when the phone is online again', async () => {
    await scenario.runCycleAfter();

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  });

  test('notifies when the feed reports it after the seed has absorbed it', async () => {
    app.backendClient.fetchListings.mockRejectedValueOnce(new Error('Simulated backend failure'));
    await scenario.runCycleAfter();

    await scenario.runCycleAfter();

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  });
});

test('a token notifies when a repeated seed request absorbs it before its push', async () => {
  app.markets.binance.failRequests();
  await scenario.setWatch(true);
  jest.setSystemTime(Date.now() + 3 * MINUTE_MS);
  const listing = scenario.listToken();
  scenario.setOnline(true);
  app.backendClient.fetchListings.mockResolvedValueOnce({ status: 'notModified' });
  await scenario.runCycleAfter(0);

  await scenario.sendPush([listing]);

  expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
});

test('a token notifies when its toggle was switched on during a feed request', async () => {
  app.markets.binance.failRequests('regionBlocked');
  app.backendClient.fetchListings.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 1000, { status: 'notModified' })),
  );
  const requests = [app.store.dispatch(refreshListingFeed()), scenario.setWatch(true)];
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  await Promise.all(requests);

  await scenario.sendPush([scenario.listToken()]);

  expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
});

describe('no notification is posted for', () => {
  test('a token listed while the toggle was off', async () => {
    scenario.isBackendReachable = false;
    await scenario.setWatch(true);
    await scenario.setWatch(false);
    scenario.listToken();

    await scenario.setWatch(true);
    await scenario.runCycleAfter();
    scenario.isBackendReachable = true;
    await scenario.runCycleAfter();

    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('an earlier token that the cached symbol list lacks', async () => {
    scenario.isBackendReachable = false;
    await app.store.dispatch(loadSymbols('binance'));
    scenario.listToken();

    await scenario.setWatch(true);
    await scenario.runCycleAfter();

    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('an earlier token that the backend detects an hour late', async () => {
    app.markets.binance.setTicker({ base: 'ZZZ' });
    await scenario.setWatch(true);
    await scenario.runCycleAfter(HOUR_MS);

    await scenario.sendPush([scenario.listToken()]);

    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('an earlier listing that was halted during the seed', async () => {
    scenario.listToken({ ageMs: DAY_MS });
    app.markets.binance.tickers.delete('ZZZUSDT');
    await scenario.setWatch(true);

    app.markets.binance.setTicker({ base: 'ZZZ' });
    await scenario.runCycleAfter(DAY_MS);

    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('a known token that was halted while the toggle went off and on', async () => {
    await scenario.setWatch(true);
    await scenario.setWatch(false);
    app.markets.binance.tickers.delete('SOLUSDT');
    await scenario.setWatch(true);

    app.markets.binance.setTicker({ base: 'SOL' });
    await scenario.runCycleAfter(DAY_MS);

    expect(scenario.notifiedTitles).toEqual([]);
  });
});

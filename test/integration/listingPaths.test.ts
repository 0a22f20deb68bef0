import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { buildListing } from '../fixtures/listings';
import { ListingScenario } from '../ListingScenario';

jest.useFakeTimers();

let scenario;
let app;

/** Each function reports `listings` to the app by one path alone. */
const PATHS = {
  push: listings => scenario.sendPush(listings),
  async feed(listings) {
    scenario.backendListings.push(...listings);
    await scenario.runCycleAfter();
  },
  async diff(listings) {
    listings.forEach(({ base }) => app.markets.binance.setTicker({ base }));
    await scenario.runCycleAfter();
  },
};

beforeEach(async () => {
  scenario = new ListingScenario();
  scenario.coveredExchanges = [];
  app = await scenario.startApp();
  await scenario.setWatch(true);
});

test.each([
  'push',
  'feed',
  'diff',
  'push, push',
  'push, feed, diff',
  'push, diff, feed',
  'feed, push, diff',
  'feed, diff, push',
  'diff, push, feed',
  'diff, feed, push',
])('a token that arrives by %s gives one notification and one feed row', async pathNames => {
  const listing = buildListing();

  for (const pathName of pathNames.split(', ')) {
    app.device.notifier.displayed = [];
    await PATHS[pathName]([listing]);
  }

  expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  expect(scenario.feedIds).toEqual(['binance:ZZZ']);
});

test.each(Object.keys(PATHS))('four tokens that arrive by %s give one summary', async pathName => {
  await PATHS[pathName](['AAA', 'BBB', 'CCC', 'DDD'].map(base => buildListing({ base })));

  expect(scenario.notifiedTitles).toEqual(['4 new tokens on Binance']);
});

test('a push and two overlapping cycles post once', async () => {
  const postNotification = jest.spyOn(app.device.notifier, 'postNotification');
  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
  const listing = scenario.listToken();

  await Promise.all([app.runCycle(), scenario.sendPush([listing]), app.runCycle('service')]);

  expect(postNotification).toHaveBeenCalledTimes(1);
});

test('the diff does not report a pushed token that has since left the feed', async () => {
  await scenario.sendPush([buildListing()]);
  await scenario.runCycleAfter(45 * DAY_MS);

  await PATHS.diff([buildListing()]);

  expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  expect(scenario.feedIds).toEqual([]);
});

test('the feed shows the earliest time that any path reported', async () => {
  const backendListing = buildListing();
  await PATHS.diff([backendListing]);

  await PATHS.feed([backendListing]);

  expect(Date.parse(app.state.listings.feed[0].listedAt)).toBe(Date.parse('2027-01-08T14:32'));
});

test('one token on two exchanges gives a notification for each', async () => {
  await scenario.setWatch(true, 'okx');

  await PATHS.feed([buildListing(), buildListing({ exchange: 'okx' })]);

  expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance', 'ZZZ is now on OKX']);
});

test.each(['push', 'feed'])(
  'a %s for an exchange that is off only adds a feed row',
  async pathName => {
    await PATHS[pathName]([buildListing({ exchange: 'okx' })]);

    expect(scenario.notifiedTitles).toEqual([]);
    expect(scenario.feedIds).toEqual(['okx:ZZZ']);
  },
);

test.each([
  ['null', null],
  ['an empty list', { listings: [] }],
  ['an unknown exchange', { listings: [buildListing({ exchange: 'mtgox' })] }],
  ['an invalid time', { listings: [{ ...buildListing(), listedAt: 'yesterday' }] }],
])('a push payload with %s is logged and ignored', async (_description, payload) => {
  await app.device.sendEvent({ type: 'pushReceived', payload });

  expect(scenario.feedIds).toEqual([]);
  expect(app.logger.logError).toHaveBeenCalledTimes(1);
});

test('the next cycle posts a notification whose first post failed', async () => {
  jest.spyOn(app.device.notifier, 'postNotification').mockRejectedValueOnce(new Error('Simulated'));
  await scenario.sendPush([buildListing()]);

  await scenario.runCycleAfter();

  expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
});

describe('process death after any write or post', () => {
  /** Returns a list that receives what would survive the process after each write and each post. */
  function recordCheckpoints() {
    const { storage, notifier } = app.device;
    const checkpoints = [];
    for (const [service, methodName] of [
      [storage, 'setMany'],
      [notifier, 'postNotification'],
    ]) {
      const callOriginal = service[methodName].bind(service);
      service[methodName] = async parameter => {
        await callOriginal(parameter);
        checkpoints.push({ values: { ...storage.values }, posted: [...notifier.history] });
      };
    }
    return checkpoints;
  }

  test.each(Object.keys(PATHS))(
    'neither loses nor doubles a notification by %s',
    async pathName => {
      const { storage, notifier } = app.device;
      const checkpoints = recordCheckpoints();
      await PATHS[pathName]([buildListing({ base: 'AAA' }), buildListing({ base: 'BBB' })]);
      expect(checkpoints.length).toBeGreaterThanOrEqual(5);

      for (const { values, posted } of checkpoints.splice(0)) {
        storage.values = values;
        notifier.history = [...posted];
        notifier.displayed = [...posted];
        await app.startProcess();
        await app.runCycle();
        await scenario.runCycleAfter();

        expect(scenario.notifiedTitles).toEqual(['AAA is now on Binance', 'BBB is now on Binance']);
      }
    },
  );
});

describe('in quiet hours', () => {
  beforeEach(() => app.saveSettings({ quietHours: { startMinute: 14 * 60, endMinute: 15 * 60 } }));

  test('a push adds a feed row and no notification', async () => {
    await scenario.sendPush([buildListing()]);

    expect(scenario.feedIds).toEqual(['binance:ZZZ']);
    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('a manual refresh adds a feed row and no notification', async () => {
    scenario.listToken();

    await app.runCycle('manual');

    expect(scenario.feedIds).toEqual(['binance:ZZZ']);
    expect(scenario.notifiedTitles).toEqual([]);
  });

  test('a notification is deferred to the first cycle afterwards', async () => {
    await scenario.sendPush([buildListing()]);

    await scenario.runCycleAfter(28 * MINUTE_MS);

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  });

  test('switching the toggle off discards a deferred notification', async () => {
    await scenario.sendPush([buildListing()]);

    await scenario.setWatch(false);
    await scenario.runCycleAfter(HOUR_MS);

    expect(scenario.notifiedTitles).toEqual([]);
  });
});

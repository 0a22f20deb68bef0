import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import { ListingScenario } from '../ListingScenario';

jest.useFakeTimers();

const AGGRESSIVE_INTERVAL_MS = 30 * SECOND_MS;

let scenario;
let app;

/** Runs a cycle every 30 s, each in a new process. Returns the minutes in which `mock` was called. */
async function listRequestMinutes(mock: jest.Mock, durationMs: number) {
  const minutes = [];
  for (
    let elapsedMs = AGGRESSIVE_INTERVAL_MS;
    elapsedMs <= durationMs;
    elapsedMs += AGGRESSIVE_INTERVAL_MS
  ) {
    mock.mockClear();
    await scenario.runCycleAfter(AGGRESSIVE_INTERVAL_MS, 'service');
    minutes.push(...mock.mock.calls.map(() => elapsedMs / MINUTE_MS));
  }
  return minutes;
}

beforeEach(async () => {
  scenario = new ListingScenario();
  app = await scenario.startApp();
});

describe('the feed', () => {
  test('is not requested while every toggle is off', async () => {
    await scenario.runCycleAfter();

    expect(app.backendClient.fetchListings).not.toHaveBeenCalled();
  });

  test('is requested every 2 minutes in aggressive mode', async () => {
    await scenario.setWatch(true);

    expect(await listRequestMinutes(app.backendClient.fetchListings, 7 * MINUTE_MS)).toEqual([
      2, 4, 6,
    ]);
  });

  test('is requested with the stored ETag', async () => {
    const feed = { listings: [], coveredExchanges: [] };
    app.backendClient.fetchListings.mockResolvedValueOnce({
      status: 'modified',
      feed,
      etag: '"v1"',
    });
    await scenario.setWatch(true);

    await scenario.runCycleAfter();

    expect(app.backendClient.fetchListings).toHaveBeenLastCalledWith('"v1"');
  });

  test('is downloaded again when it could not be saved', async () => {
    await scenario.setWatch(true);
    scenario.listToken();
    app.device.storage.isWriteFailing = true;
    await app.runCycle('manual');

    app.device.storage.isWriteFailing = false;
    await app.runCycle('manual');

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  });
});

describe('the symbol list', () => {
  beforeEach(async () => {
    await scenario.setWatch(true);
    app.markets.binance.fetchSymbols.mockClear();
  });

  test.each([
    ['fails', { isBackendReachable: false }],
    ['does not cover the exchange', { coveredExchanges: ['okx'] }],
  ])('is requested every 15 minutes while the backend %s', async (_description, backendState) => {
    Object.assign(scenario, backendState);

    expect(await listRequestMinutes(app.markets.binance.fetchSymbols, 35 * MINUTE_MS)).toEqual([
      15, 30,
    ]);
  });

  test('is requested once a day while the backend covers the exchange', async () => {
    for (let hour = 1; hour <= 48; hour += 1) {
      await scenario.runCycleAfter(HOUR_MS);
    }

    expect(app.markets.binance.fetchSymbols).toHaveBeenCalledTimes(2);
  });

  test('is not requested early by a manual refresh', async () => {
    scenario.isBackendReachable = false;

    await scenario.runCycleAfter(MINUTE_MS, 'manual');

    expect(app.markets.binance.fetchSymbols).not.toHaveBeenCalled();
  });

  test('of a stalled exchange does not delay the notification of another', async () => {
    await scenario.setWatch(true, 'okx');
    scenario.isBackendReachable = false;
    app.markets.binance.responseDelay = new Promise(() => {});
    scenario.listToken({ exchange: 'okx' });

    void scenario.runCycleAfter();
    await jest.advanceTimersByTimeAsync(0);

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on OKX']);
  });
});

describe('push registration', () => {
  test('follows the toggles', async () => {
    await scenario.setWatch(true, 'okx');
    await scenario.setWatch(true, 'binance');
    await scenario.setWatch(false, 'okx');

    expect(app.backendClient.registerDevice.mock.calls).toEqual([
      ['token-1', ['okx']],
      ['token-1', ['binance', 'okx']],
      ['token-1', ['binance']],
    ]);
  });

  test('is removed once when the last toggle goes off', async () => {
    await scenario.setWatch(true);

    await scenario.setWatch(false);
    await scenario.runCycleAfter(DAY_MS);

    expect(app.backendClient.unregisterDevice.mock.calls).toEqual([['token-1']]);
  });

  test('is removed by a later cycle when the first attempt fails', async () => {
    await scenario.setWatch(true);
    scenario.isBackendReachable = false;
    await scenario.setWatch(false);

    scenario.isBackendReachable = true;

    expect(await listRequestMinutes(app.backendClient.unregisterDevice, 3 * MINUTE_MS)).toEqual([
      0.5,
    ]);
  });

  test('moves to a new token', async () => {
    await scenario.setWatch(true);

    scenario.pushToken = 'token-2';
    await scenario.runCycleAfter();

    expect(app.backendClient.unregisterDevice).toHaveBeenCalledWith('token-1');
    expect(app.backendClient.registerDevice).toHaveBeenLastCalledWith('token-2', ['binance']);
  });

  test('is retried after doubling delays that survive process death', async () => {
    scenario.isBackendReachable = false;
    await scenario.setWatch(true);

    expect(await listRequestMinutes(app.backendClient.registerDevice, 10 * MINUTE_MS)).toEqual([
      0.5, 1.5, 3.5, 7.5,
    ]);
  });

  test('is retried when the process dies during the request', async () => {
    app.backendClient.registerDevice.mockReturnValueOnce(new Promise(() => {}));
    void scenario.setWatch(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listRequestMinutes(app.backendClient.registerDevice, 3 * MINUTE_MS)).toEqual([
      0.5,
    ]);
  });

  test('is renewed once a day', async () => {
    await scenario.setWatch(true);

    await scenario.runCycleAfter(23 * HOUR_MS);
    await scenario.runCycleAfter(HOUR_MS);

    expect(app.backendClient.registerDevice).toHaveBeenCalledTimes(2);
  });

  test('is skipped without a push receiver', async () => {
    app = await scenario.startApp({ pushReceiver: null });

    await scenario.setWatch(true);

    expect(app.backendClient.registerDevice).not.toHaveBeenCalled();
  });

  test('does not stop the feed when the push token cannot be read', async () => {
    jest
      .spyOn(app.runtime.services.pushReceiver, 'getToken')
      .mockRejectedValue(new Error('Simulated'));
    await scenario.setWatch(true);

    scenario.listToken();
    await scenario.runCycleAfter();

    expect(scenario.notifiedTitles).toEqual(['ZZZ is now on Binance']);
  });
});

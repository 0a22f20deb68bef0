import { HOUR_MS, MarketSourceError } from '@goldwick/market-data';
import { selectBackgroundStatus } from '../../mobile/src/store/background/selectBackgroundStatus';
import {
  addActiveAlert,
  OVERNIGHT_QUIET_HOURS,
  resumeApp,
  runDeviceFor,
  startAppAt,
} from '../backgroundTestApp';

jest.useFakeTimers();

const NOON = '2027-01-08T12:00';

function getStatus(app) {
  return selectBackgroundStatus(app.state, Date.now());
}

async function startCheckedApp(localTime = NOON, settings = {}) {
  const app = await startAppAt(localTime, settings);
  await addActiveAlert(app);
  await app.runCycle();
  return app;
}

test('keeps the time of the last check across process death', async () => {
  const app = await startCheckedApp();

  await app.startProcess();

  expect(getStatus(app)).toEqual({ kind: 'checked', checkedAt: Date.parse(NOON) });
});

test('a cycle that receives no price is not a successful check', async () => {
  const app = await startCheckedApp();
  app.markets.binance.failRequests();

  await runDeviceFor(app, 2 * HOUR_MS);

  expect(app.state.backgroundRuns.lastCheckAt).toBe(Date.parse(NOON));
});

test('names only the exchange that failed', async () => {
  const app = await startCheckedApp();
  await addActiveAlert(app, 'kraken');
  app.markets.kraken.failRequests();

  await app.runCycle();

  expect(getStatus(app)).toEqual({ kind: 'failing', exchangeNames: 'Kraken' });
});

test('a cycle that a rate limit kept from sending a request is reported as failing', async () => {
  const app = await startCheckedApp();
  app.markets.binance.setTicker({ high24h: 70_500 });
  app.markets.binance.fetchCandles.mockRejectedValue(
    new MarketSourceError('rateLimited', 'HTTP 418', Date.now() + 3 * HOUR_MS),
  );

  await runDeviceFor(app, HOUR_MS);

  expect(getStatus(app)).toEqual({ kind: 'failing', exchangeNames: 'Binance' });
});

test('opening the app after three hours without a cycle reports the gap', async () => {
  const app = await startCheckedApp();
  jest.advanceTimersByTime(3 * HOUR_MS);
  await app.startProcess();

  await resumeApp(app);

  expect(getStatus(app)).toEqual({
    kind: 'missed',
    startTime: Date.parse(NOON),
    endTime: Date.parse('2027-01-08T15:00'),
  });
});

test('records the gap before a late cycle that triggers the last alert', async () => {
  const app = await startCheckedApp();
  jest.advanceTimersByTime(3 * HOUR_MS);
  app.markets.binance.setTicker({ lastPrice: 70_050 });

  await app.runCycle();

  expect(app.state.backgroundRuns.missedInterval?.startTime).toBe(Date.parse(NOON));
});

test('the prompt ends after a day of regular cycles', async () => {
  const app = await startCheckedApp();
  jest.advanceTimersByTime(3 * HOUR_MS);
  await app.runCycle();

  await runDeviceFor(app, 24 * HOUR_MS);

  expect(getStatus(app).kind).toBe('checked');
});

test('time without background work is not missed', async () => {
  const app = await startAppAt(NOON);
  await resumeApp(app);
  jest.advanceTimersByTime(48 * HOUR_MS);
  await resumeApp(app);

  await addActiveAlert(app);

  expect(getStatus(app).kind).toBe('pending');
});

test('quiet hours are reported as paused', async () => {
  const app = await startCheckedApp('2027-01-08T22:50', { quietHours: OVERNIGHT_QUIET_HOURS });
  jest.setSystemTime(Date.parse('2027-01-09T05:00'));

  await resumeApp(app);

  expect(getStatus(app)).toEqual({ kind: 'paused', pausedUntil: Date.parse('2027-01-09T07:00') });
});

test.each([
  ['before', [{ type: 'systemChanged' }, { type: 'refresh', trigger: 'periodic' }]],
  ['after', [{ type: 'refresh', trigger: 'periodic' }, { type: 'systemChanged' }]],
])(
  'a shutdown is not missed when the boot event arrives %s the first cycle',
  async (_order, events) => {
    const app = await startCheckedApp();
    jest.advanceTimersByTime(8 * HOUR_MS);
    await app.startProcess();

    for (const event of events) {
      await app.device.sendEvent(event);
    }

    expect(getStatus(app).kind).toBe('checked');
  },
);

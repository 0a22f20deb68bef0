import { MINUTE_MS } from '@goldwick/market-data';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { buildPriceAlert } from '../fixtures/alerts';
import { buildPairRef } from '../fixtures/pairs';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T14:32')));

/** Starts with one saved alert, and BTC at 70,050 on Binance. */
async function startWithAlert(overrides = {}) {
  const app = await startTestApp();
  await app.saveChange(upsertAlert(buildPriceAlert(overrides)));
  app.markets.binance.setTicker({ lastPrice: 70_050 });
  return app;
}

test('schedules polling for a pair that has an alert but no widget', async () => {
  const app = await startWithAlert();
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
  app.createRuntime();

  await app.device.runDueWork();

  expect(app.device.notifier.history).toHaveLength(1);
});

test('does not notify again when the app is opened', async () => {
  const app = await startWithAlert();
  await app.runCycle();
  app.device.notifier.displayed = [];

  await app.startProcess();
  app.device.activityMonitor.setResumedActivity('main');
  await app.runCycle();

  expect(app.device.notifier.history).toHaveLength(1);
});

test('posts one notification for each of two alerts that trigger in one cycle', async () => {
  const app = await startWithAlert();
  const pair = buildPairRef({ exchange: 'okx', base: 'ETH' });
  await app.saveChange(
    upsertAlert(buildPriceAlert({ id: 'alert-2', pair, condition: 'below', target: '3100' })),
  );

  await app.runCycle();

  expect(app.device.notifier.history).toMatchObject([
    {
      title: 'BTC/USDT rose to 70,000.00',
      body: 'Reached 70,050.00 at 14:32 · Now 70,050.00 on Binance',
      url: 'goldwick://chart?exchange=binance&symbol=BTCUSDT',
    },
    {
      title: 'ETH/USDT fell to 3,100.00',
      body: 'Reached 3,000.00 at 14:32 · Now 3,000.00 on OKX',
      url: 'goldwick://chart?exchange=okx&symbol=ETHUSDT',
    },
  ]);
});

test.each([
  ['sound', 'alertSound'],
  ['vibrate', 'alertVibrate'],
  ['both', 'alertBoth'],
])('posts notify mode %s on channel %s', async (notify, expectedChannel) => {
  const app = await startWithAlert({ notify });

  await app.runCycle();

  expect(app.device.notifier.history).toMatchObject([{ channel: expectedChannel }]);
});

test('fires a target of 0.0000000031 at that price', async () => {
  const pair = buildPairRef({ base: 'BABYDOGE', priceDecimals: 10 });
  const app = await startWithAlert({ pair, target: '0.0000000031' });
  app.markets.binance.setTicker({ ...pair, lastPrice: 3.1e-9 });

  await app.runCycle();

  expect(app.device.notifier.history).toMatchObject([
    { title: 'BABYDOGE/USDT rose to 0.0000000031' },
  ]);
});

test('posts once across overlapping cycles', async () => {
  const app = await startWithAlert();
  const postNotification = jest.spyOn(app.device.notifier, 'postNotification');

  await Promise.all([app.runCycle(), app.runCycle('service'), app.runCycle('manual')]);

  expect(postNotification).toHaveBeenCalledTimes(1);
});

test('does not fire an alert that is turned off', async () => {
  const app = await startWithAlert({ state: 'disabled' });
  await app.saveChange(upsertAlert(buildPriceAlert({ id: 'alert-2', target: '80000' })));

  await app.runCycle();

  expect(app.device.notifier.history).toEqual([]);
});

test('posts a pending notification in the next process even if its fetch fails', async () => {
  const app = await startWithAlert();
  const postNotification = jest.spyOn(app.device.notifier, 'postNotification');
  postNotification.mockRejectedValue(new Error('Simulated post failure'));
  await app.runCycle();
  postNotification.mockRestore();
  await app.startProcess();
  app.markets.binance.failRequests();

  await app.runCycle();

  expect(app.device.notifier.history).toHaveLength(1);
});

test('fires in the next cycle when the trigger could not be stored', async () => {
  const app = await startWithAlert();
  app.device.storage.isWriteFailing = true;
  await app.runCycle();
  app.device.storage.isWriteFailing = false;

  await app.runCycle();

  expect(app.device.notifier.history).toHaveLength(1);
});

test('does not repeat a dismissed notification whose pending flag could not be cleared', async () => {
  const app = await startWithAlert();
  const { notifier, storage } = app.device;
  const postNotification = notifier.postNotification.bind(notifier);
  jest.spyOn(notifier, 'postNotification').mockImplementationOnce(request => {
    storage.isWriteFailing = true;
    return postNotification(request);
  });
  await app.runCycle();
  notifier.displayed = [];

  await app.runCycle();

  expect(notifier.history).toHaveLength(1);
});

test('leaves the alert triggered when permission blocks its notification', async () => {
  const app = await startWithAlert();
  app.device.notifier.permission = 'denied';

  await app.runCycle();

  expect(app.state.alerts).toMatchObject([
    { state: 'triggered', trigger: { isNotificationPending: false } },
  ]);
});

test('fires after trading of an unavailable pair resumes', async () => {
  const app = await startWithAlert();
  app.markets.binance.tickers.delete('BTCUSDT');
  await app.runCycle();
  app.markets.binance.setTicker({ lastPrice: 70_050 });

  await app.runCycle();

  expect(app.device.notifier.history).toHaveLength(1);
});

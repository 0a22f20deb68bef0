import { MINUTE_MS } from '@goldwick/market-data';
import { isVisibleAt } from '../../mobile/src/domain/displayList';
import {
  addActiveAlert,
  OVERNIGHT_QUIET_HOURS,
  runDeviceFor,
  startAppAt,
} from '../backgroundTestApp';
import { buildPairRef } from '../fixtures/pairs';

jest.useFakeTimers();

function startBubbleApp(settings = {}, localTime = '2027-01-08T12:00') {
  return startAppAt(localTime, {
    bubbleEnabled: true,
    bubblePair: buildPairRef({ base: 'ETH' }),
    ...settings,
  });
}

function getBubbleLabel(app) {
  return app.device.overlay.displayList.accessibilityLabels.find(label =>
    isVisibleAt(label, Date.now()),
  ).text;
}

test.each(['classic', 'aggressive'])('polls its pair every 30 s in %s mode', async refreshMode => {
  const app = await startBubbleApp({ refreshMode });

  await runDeviceFor(app, 2 * MINUTE_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(4);
});

test.each(['classic', 'aggressive'])(
  'draws a new price at the next tick in %s mode',
  async refreshMode => {
    const app = await startBubbleApp({ refreshMode });
    await runDeviceFor(app, MINUTE_MS);
    app.markets.binance.setTicker({ base: 'ETH', lastPrice: 3050 });

    await runDeviceFor(app, MINUTE_MS / 2);

    expect(getBubbleLabel(app)).toContain('3,050.00');
  },
);

test('a bubble tick fetches no other pair', async () => {
  const app = await startBubbleApp();
  await addActiveAlert(app, 'kraken');

  await app.device.sendEvent({ type: 'bubbleTick' });

  expect(app.markets.kraken.fetchTickers).not.toHaveBeenCalled();
});

test('a tap opens the chart of its pair', async () => {
  const app = await startBubbleApp();

  expect(app.device.overlay.displayList.tapActions.body.url).toBe(
    'goldwick://chart?exchange=binance&symbol=ETHUSDT',
  );
});

test('choosing another pair redraws at once', async () => {
  const app = await startBubbleApp();

  await app.saveSettings({ bubblePair: buildPairRef({ base: 'SOL' }) });
  await jest.advanceTimersByTimeAsync(0);

  expect(getBubbleLabel(app)).toContain('SOL');
});

test('keeps the last price and marks it stale when a fetch fails', async () => {
  const app = await startBubbleApp();
  await runDeviceFor(app, MINUTE_MS);
  app.markets.binance.failRequests();

  await runDeviceFor(app, MINUTE_MS);

  expect(getBubbleLabel(app)).toMatch(/3,000\.00.*stale/i);
});

test('quiet hours stop the service that hosts the bubble', async () => {
  const app = await startBubbleApp({ quietHours: OVERNIGHT_QUIET_HOURS }, '2027-01-09T03:00');

  expect(app.device.scheduler.isServiceRunning()).toBe(false);
});

test('a tick that arrives in quiet hours fetches nothing', async () => {
  const app = await startBubbleApp({ quietHours: OVERNIGHT_QUIET_HOURS }, '2027-01-09T03:00');

  await app.device.sendEvent({ type: 'bubbleTick' });

  expect(app.markets.binance.fetchTickers).not.toHaveBeenCalled();
});

test('dismissing the bubble stops the service before the task ends', async () => {
  const app = await startBubbleApp();

  await app.device.sendEvent({ type: 'bubbleDismissed' });

  expect(app.device.scheduler.isServiceRunning()).toBe(false);
});

test('a revoked permission switches the bubble off at the next tick', async () => {
  const app = await startBubbleApp();
  app.device.overlay.permission = 'denied';

  await app.device.sendEvent({ type: 'bubbleTick' });

  expect(app.device.scheduler.schedule.bubbleEnabled).toBe(false);
});

test('is drawn from the cached price after a reboot', async () => {
  const app = await startBubbleApp();
  await runDeviceFor(app, MINUTE_MS);
  app.device.overlay.displayList = null;
  app.createRuntime();

  await app.device.sendEvent({ type: 'systemChanged' });

  expect(getBubbleLabel(app)).toContain('3,000.00');
});

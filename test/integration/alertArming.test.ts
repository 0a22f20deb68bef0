import { MINUTE_MS } from '@goldwick/market-data';
import { deleteAlerts, disableAlert, upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { saveChange } from '../../mobile/src/store/persistence/saveChange';
import { armAlert, armImportedAlerts } from '../../mobile/src/tasks/alerts/armAlerts';
import { parseTime, startAlertScenario } from '../AlertScenario';
import { buildPriceAlert, buildTriggeredAlert } from '../fixtures/alerts';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const SPIKE_BEFORE_NOON = { '11:58': 70_100, '11:59': 69_900 };
const SPIKE_AFTER_NOON = { '12:02': 70_100, '12:03': 69_900 };

describe.each([
  [5, SPIKE_BEFORE_NOON, 'active'],
  [-5, SPIKE_BEFORE_NOON, 'active'],
  [5, SPIKE_AFTER_NOON, 'triggered'],
  [-5, SPIKE_AFTER_NOON, 'triggered'],
])(
  'armed at 12:00 with a clock offset of %i minutes and prices %j',
  (offsetMin, prices, expectedState) => {
    test(`is ${expectedState} when saved online`, async () => {
      const scenario = await startAlertScenario(prices);
      scenario.market.clockOffsetMs = offsetMin * MINUTE_MS;
      await scenario.armAt('12:00');

      await scenario.runCycleAt('12:04');

      expect(scenario.alert.state).toBe(expectedState);
    });

    test(`is ${expectedState} when saved offline before any response`, async () => {
      const scenario = await startAlertScenario(prices);
      scenario.market.clockOffsetMs = offsetMin * MINUTE_MS;
      await scenario.armOfflineAt('12:00');

      await scenario.runCycleAt('12:15');

      expect(scenario.alert.state).toBe(expectedState);
    });

    test(`is ${expectedState} when the clock was set before an offline save and a reboot`, async () => {
      const scenario = await startAlertScenario(prices);
      await scenario.pollAt('11:30');
      scenario.market.clockOffsetMs = offsetMin * MINUTE_MS;
      await scenario.armOfflineAt('12:00');
      await scenario.app.startProcess();
      await scenario.app.device.sendEvent({ type: 'systemChanged' });

      await scenario.runCycleAt('12:15');

      expect(scenario.alert.state).toBe(expectedState);
    });

    test(`is ${expectedState} when the clock was corrected after an offline save`, async () => {
      const scenario = await startAlertScenario(prices);
      scenario.market.clockOffsetMs = offsetMin * MINUTE_MS;
      await scenario.pollAt('11:30');
      await scenario.armOfflineAt('12:00');
      scenario.market.clockOffsetMs = 0;
      await scenario.app.device.sendEvent({ type: 'systemChanged', isClockSet: true });

      await scenario.runCycleAt('12:15');

      expect(scenario.alert.state).toBe(expectedState);
    });
  },
);

test('does not fire on a price that was cached before arming', async () => {
  const scenario = await startAlertScenario({ '11:00': 70_100, '11:40': 69_900 });
  await scenario.pollAt('11:30');
  await scenario.armOfflineAt('12:00');
  scenario.market.isOffline = true;

  await scenario.runCycleAt('12:15');

  expect(scenario.alert.state).toBe('active');
});

test.each([
  [
    're-armed',
    () => async dispatch => {
      await dispatch(saveChange(disableAlert('alert-1')));
      await dispatch(armAlert(buildPriceAlert()));
    },
  ],
  ['edited', () => armAlert(buildPriceAlert({ target: '75000' }))],
  ['turned off', () => saveChange(disableAlert('alert-1'))],
  ['deleted', () => saveChange(deleteAlerts(['alert-1']))],
])(
  'does not fire the old target of an alert that is %s during a candle request',
  async (_change, buildThunk) => {
    const scenario = await startAlertScenario(SPIKE_AFTER_NOON);
    await scenario.armAt('12:00');
    const unblockResponses = scenario.blockCandleResponses();
    const cycle = scenario.runCycleAt('12:15');
    await jest.advanceTimersByTimeAsync(0);

    await scenario.app.store.dispatch(buildThunk());
    unblockResponses();
    await cycle;

    expect(scenario.notifications).toEqual([]);
  },
);

test('does not fire on earlier history when armed on a halted pair after a clock change', async () => {
  const scenario = await startAlertScenario({ '11:57': 70_100, '11:58': 69_900 });
  await scenario.pollAt('11:00');
  scenario.market.clockOffsetMs = 5 * MINUTE_MS;
  jest
    .spyOn(scenario.market, 'fetchTickers')
    .mockResolvedValueOnce({ pairs: [], unavailableSymbols: ['BTCUSDT'] });
  await scenario.armAt('12:00');

  await scenario.runCycleAt('12:15');

  expect(scenario.alert.state).toBe('active');
});

test('does not fire a re-armed alert on its previous crossing', async () => {
  const scenario = await startAlertScenario(SPIKE_AFTER_NOON);
  await scenario.armAt('12:00');
  await scenario.pollAt('12:01');
  await scenario.pollAt('12:15');
  await scenario.armAt('12:20');

  await scenario.runCycleAt('12:30');

  expect(scenario.alert.state).toBe('active');
});

test('notifies a re-armed alert again while its first notification is still displayed', async () => {
  const scenario = await startAlertScenario({ ...SPIKE_AFTER_NOON, '12:25': 70_200 });
  await scenario.armAt('12:00');
  await scenario.runCycleAt('12:15');
  await scenario.armAt('12:20');

  await scenario.runCycleAt('12:30');

  expect(scenario.notifications).toHaveLength(2);
});

test('keeps an unexamined crossing when only the notify mode is edited', async () => {
  const scenario = await startAlertScenario(SPIKE_AFTER_NOON);
  await scenario.armAt('12:00');
  await scenario.armOfflineAt('12:10', { notify: 'vibrate' });

  await scenario.runCycleAt('12:15');

  expect(scenario.notifications).toMatchObject([{ channel: 'alertVibrate' }]);
});

test('does not fire an imported alert on history from before the import', async () => {
  const scenario = await startAlertScenario(SPIKE_BEFORE_NOON);
  scenario.setTime('12:00');
  const [alert] = scenario.app.store.dispatch(
    armImportedAlerts([buildPriceAlert({ armedAt: parseTime('08:00') })]),
  );
  await scenario.app.saveChange(upsertAlert(alert));

  await scenario.runCycleAt('12:15');

  expect(scenario.alert.state).toBe('active');
});

test('clears the pending notification of an imported alert', async () => {
  const app = await startTestApp();
  const exportedAlert = buildTriggeredAlert();
  exportedAlert.trigger.isNotificationPending = true;

  const alerts = app.store.dispatch(armImportedAlerts([exportedAlert]));

  expect(alerts).toMatchObject([{ state: 'triggered', trigger: { isNotificationPending: false } }]);
});

test('refuses the 501st alert', async () => {
  const app = await startTestApp();
  for (let index = 0; index < 500; index += 1) {
    await app.store.dispatch(armAlert(buildPriceAlert({ id: String(index) })));
  }

  await expect(app.store.dispatch(armAlert(buildPriceAlert()))).rejects.toThrow(
    'the limit is 500 alerts',
  );
});

import { MINUTE_MS } from '@goldwick/market-data';
import {
  addActiveAlert,
  OVERNIGHT_QUIET_HOURS,
  resumeApp,
  runDeviceFor,
  startAppAt,
} from '../backgroundTestApp';

jest.useFakeTimers();

const NOON = '2027-01-08T12:00';

test('a new install schedules classic mode at 15 minutes with no work', async () => {
  const app = await startAppAt(NOON);

  await resumeApp(app);

  expect(app.device.scheduler.schedule).toMatchObject({
    mode: 'classic',
    intervalMinutes: 15,
    hasBackgroundWork: false,
    hasActiveAlerts: false,
    bubbleEnabled: false,
    quietIntervals: [],
  });
});

test('the first alert schedules background work', async () => {
  const app = await startAppAt(NOON);

  await addActiveAlert(app);

  expect(app.device.scheduler.schedule).toMatchObject({
    hasBackgroundWork: true,
    hasActiveAlerts: true,
  });
});

test('classic mode polls at the chosen interval', async () => {
  const app = await startAppAt(NOON, { classicIntervalMin: 60 });
  await addActiveAlert(app);

  await runDeviceFor(app, 180 * MINUTE_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(3);
});

test('aggressive mode keeps a 15-minute fallback and its resume text', async () => {
  const app = await startAppAt(NOON, { refreshMode: 'aggressive', classicIntervalMin: 300 });

  expect(app.device.scheduler.schedule).toMatchObject({
    intervalMinutes: 15,
    notificationText: { resumeTitle: 'Tap to resume live prices' },
  });
});

test.each([true, false])(
  'aggressive mode with an active alert polls every 30 s when isScreenOn is %s',
  async isScreenOn => {
    const app = await startAppAt(NOON, { refreshMode: 'aggressive' });
    await addActiveAlert(app);
    app.device.scheduler.isScreenOn = isScreenOn;

    await runDeviceFor(app, 5 * MINUTE_MS);

    expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(10);
  },
);

test('the task that triggers the last alert publishes hasActiveAlerts false before it ends', async () => {
  const app = await startAppAt(NOON, { refreshMode: 'aggressive' });
  await addActiveAlert(app);
  app.markets.binance.setTicker({ lastPrice: 70_050 });

  await app.runCycle('service');

  expect(app.device.scheduler.schedule.hasActiveAlerts).toBe(false);
});

test('publishes two weeks of quiet intervals', async () => {
  const app = await startAppAt(NOON, { quietHours: OVERNIGHT_QUIET_HOURS });

  const { quietIntervals } = app.device.scheduler.schedule;

  expect([quietIntervals[0], quietIntervals.at(-1)]).toEqual([
    { startTime: Date.parse('2027-01-08T23:00'), endTime: Date.parse('2027-01-09T07:00') },
    { startTime: Date.parse('2027-01-22T23:00'), endTime: Date.parse('2027-01-23T07:00') },
  ]);
});

test('a cycle on a later day extends the quiet intervals', async () => {
  const app = await startAppAt(NOON, { quietHours: OVERNIGHT_QUIET_HOURS });
  jest.setSystemTime(Date.parse('2027-01-10T12:00'));

  await app.runCycle();

  expect(app.device.scheduler.schedule.quietIntervals.at(-1).startTime).toBe(
    Date.parse('2027-01-24T23:00'),
  );
});

test('service ticks do not publish an unchanged schedule', async () => {
  const app = await startAppAt(NOON, {
    refreshMode: 'aggressive',
    quietHours: OVERNIGHT_QUIET_HOURS,
  });
  await addActiveAlert(app);
  const publishSchedule = jest.spyOn(app.device.scheduler, 'publishSchedule');

  await runDeviceFor(app, 20 * MINUTE_MS);

  expect(publishSchedule).not.toHaveBeenCalled();
});

test('a resume publishes an unchanged schedule', async () => {
  const app = await startAppAt(NOON, { refreshMode: 'aggressive' });
  const publishSchedule = jest.spyOn(app.device.scheduler, 'publishSchedule');

  await resumeApp(app);

  expect(publishSchedule).toHaveBeenCalledTimes(1);
});

test('a system event publishes an unchanged schedule during quiet hours', async () => {
  const app = await startAppAt('2027-01-09T03:00', { quietHours: OVERNIGHT_QUIET_HOURS });
  const publishSchedule = jest.spyOn(app.device.scheduler, 'publishSchedule');

  await app.device.sendEvent({ type: 'systemChanged' });

  expect(publishSchedule).toHaveBeenCalledTimes(1);
});

test('a boot rebuilds the schedule from stored settings', async () => {
  const app = await startAppAt(NOON, { classicIntervalMin: 120 });
  await addActiveAlert(app);
  app.device.scheduler.schedule = null;
  app.createRuntime();

  await app.device.sendEvent({ type: 'systemChanged' });

  expect(app.device.scheduler.schedule).toMatchObject({
    intervalMinutes: 120,
    hasBackgroundWork: true,
  });
});

test('the next cycle repeats a publication that failed', async () => {
  const app = await startAppAt(NOON);
  jest
    .spyOn(app.device.scheduler, 'publishSchedule')
    .mockRejectedValueOnce(new Error('Simulated failure'));
  await app.saveSettings({ classicIntervalMin: 30 });

  await app.runCycle();

  expect(app.device.scheduler.schedule.intervalMinutes).toBe(30);
});

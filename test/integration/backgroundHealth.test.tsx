import { HOUR_MS, SECOND_MS } from '@goldwick/market-data';
import { act, screen } from '@testing-library/react-native';
import { addActiveAlert, OVERNIGHT_QUIET_HOURS, resumeApp, startAppAt } from '../backgroundTestApp';
import { renderSettingsScreen } from '../renderSettingsScreen';
import { advanceTime, pressControl, renderApp } from '../renderApp';

jest.useFakeTimers();

async function startAlertApp(settings = {}, localTime = '2027-01-08T14:32') {
  const app = await startAppAt(localTime, settings);
  await addActiveAlert(app);
  return app;
}

async function renderHealthScreen(app) {
  await app.runCycle();
  await renderSettingsScreen(app, 'BackgroundHealth');
}

async function renderAlertsTab(app) {
  await renderApp(app);
  await pressControl('Alerts', 'tab');
}

test('the status row on Alerts shows the last check and opens the screen', async () => {
  await renderAlertsTab(await startAlertApp({ refreshMode: 'aggressive' }));

  await pressControl('Checked at 14:32 · every 30 seconds');

  expect(screen.getByText('Checks are running')).toBeOnTheScreen();
});

test('the status row says paused in quiet hours', async () => {
  await renderAlertsTab(
    await startAlertApp({ quietHours: OVERNIGHT_QUIET_HOURS }, '2027-01-09T03:00'),
  );

  expect(screen.getByText('Quiet hours · paused until 07:00')).toBeOnTheScreen();
});

test('missed checks are explained until the user dismisses them', async () => {
  const app = await startAlertApp();
  jest.advanceTimersByTime(3 * HOUR_MS);
  await renderAlertsTab(app);
  await pressControl('Some checks were missed');
  expect(screen.getByText(/No check ran between 14:32 and 17:32/)).toBeOnTheScreen();

  await pressControl('Dismiss');

  expect(screen.getByText('Checks are running')).toBeOnTheScreen();
});

test.each([
  [{ isBatteryOptimized: true }, 'Battery', 'batteryOptimization'],
  [{ isBackgroundRestricted: true }, 'Battery', 'appDetails'],
  [{ canScheduleExactAlarms: false }, 'Alarms & reminders', 'exactAlarms'],
  [{ isDataSaverRestricted: true }, 'Data Saver', 'dataSaver'],
  [{ hasVendorSettings: true }, 'Manufacturer’s power manager', 'vendor'],
])('with %j, the button of "%s" opens the %s page', async (status, name, expectedPage) => {
  const app = await startAlertApp({ refreshMode: 'aggressive', quietHours: OVERNIGHT_QUIET_HOURS });
  Object.assign(app.device.backgroundRestrictions.status, status);
  await renderHealthScreen(app);

  await pressControl(`Open settings: ${name}`);

  expect(app.device.backgroundRestrictions.openedPages).toEqual([expectedPage]);
});

test.each([
  [{ permission: 'denied' }, 'app'],
  [{ blockedChannels: ['alertSound'] }, 'alertSound'],
])('with %j, the notification button opens the %s page', async (notifierState, expectedPage) => {
  const app = await startAlertApp();
  Object.assign(app.device.notifier, notifierState);
  await renderHealthScreen(app);

  await pressControl('Open settings: Notifications');

  expect(app.device.notifier.openedSettings).toEqual([expectedPage]);
});

test('the summary points to a setting that blocks checks', async () => {
  const app = await startAlertApp();
  app.device.backgroundRestrictions.status.isBackgroundRestricted = true;

  await renderHealthScreen(app);

  expect(screen.getByText('A setting below needs your attention.')).toBeOnTheScreen();
});

test('classic mode does not flag exact alarms', async () => {
  await renderHealthScreen(await startAlertApp({ quietHours: OVERNIGHT_QUIET_HOURS }));

  expect(screen.getByText('Not needed with your settings')).toBeOnTheScreen();
});

test('reads the settings again on return from a system page', async () => {
  const app = await startAlertApp();
  await renderHealthScreen(app);
  app.device.backgroundRestrictions.status.isBatteryOptimized = false;

  await act(() => resumeApp(app));

  expect(screen.getByText('Unrestricted')).toBeOnTheScreen();
});

test('names the cause of an exchange failure', async () => {
  const app = await startAlertApp();
  app.markets.binance.failRequests('timeout');

  await renderHealthScreen(app);

  expect(screen.getByText('Binance is taking too long to respond')).toBeOnTheScreen();
});

test('"Check now" clears a failure that has ended', async () => {
  const app = await startAlertApp();
  app.markets.binance.failRequests();
  await renderHealthScreen(app);
  app.markets.binance.error = null;

  await pressControl('Check now');

  expect(screen.getByText('Last responded at 14:32')).toBeOnTheScreen();
});

test('opens the vendor guide in the browser', async () => {
  const app = await startAlertApp();
  await renderHealthScreen(app);

  await pressControl('Tips for your device');

  expect(app.device.links.externalUrls).toEqual(['https://dontkillmyapp.com/']);
});

test('reports a device without a browser', async () => {
  const app = await startAlertApp();
  jest.spyOn(app.device.links, 'openExternalUrl').mockRejectedValue(new Error('No activity'));
  await renderHealthScreen(app);

  await pressControl('Tips for your device');

  expect(screen.getByText('This device can’t open that page.')).toBeOnTheScreen();
});

test('each test alert is a new notification with sound and vibration', async () => {
  const app = await startAlertApp();
  await renderHealthScreen(app);

  await pressControl('Send test alert');
  await advanceTime(SECOND_MS);
  await pressControl('Send test alert');

  expect(app.device.notifier.history.map(({ channel }) => channel)).toEqual([
    'alertBoth',
    'alertBoth',
  ]);
});

test('a test alert reports that notifications are off', async () => {
  const app = await startAlertApp();
  app.device.notifier.permission = 'denied';
  await renderHealthScreen(app);

  await pressControl('Send test alert');

  expect(screen.getByText('Notifications are off, so Goldwick can’t alert you.')).toBeOnTheScreen();
});

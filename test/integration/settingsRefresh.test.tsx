import { screen } from '@testing-library/react-native';
import { OVERNIGHT_QUIET_HOURS, startAppAt } from '../backgroundTestApp';
import { renderSettingsScreen } from '../renderSettingsScreen';
import { pressControl } from '../renderApp';

jest.useFakeTimers();

const NOON = '2027-01-08T12:00';
const EXACT_ALARM_TITLE = 'Resume on time after quiet hours';

async function renderRefreshSettings(settings = {}, configureDevice = _device => {}) {
  const app = await startAppAt(NOON, settings);
  configureDevice(app.device);
  await renderSettingsScreen(app, 'RefreshSettings');
  return app;
}

test('choosing an interval reschedules periodic work', async () => {
  const app = await renderRefreshSettings();

  await pressControl('5 h', 'radio');

  expect(app.device.scheduler.schedule.intervalMinutes).toBe(300);
});

test('states the battery cost of aggressive mode', async () => {
  await renderRefreshSettings();

  expect(screen.getByRole('radio', { name: 'Aggressive' })).toHaveTextContent(/more battery/);
});

test('choosing aggressive mode asks for the notification permission', async () => {
  const app = await renderRefreshSettings(
    {},
    device => (device.notifier.permission = 'notRequested'),
  );

  await pressControl('Aggressive', 'radio');

  expect(app.device.notifier.permission).toBe('granted');
});

test('aggressive mode runs even when notifications are denied', async () => {
  const app = await renderRefreshSettings({}, device => (device.notifier.permission = 'denied'));

  await pressControl('Aggressive', 'radio');

  expect(app.device.scheduler.isServiceRunning()).toBe(true);
});

test.each([
  [{ quietHours: OVERNIGHT_QUIET_HOURS }, 'radio', 'Aggressive'],
  [{ refreshMode: 'aggressive' }, 'switch', 'Pause updates every day'],
])('with %j, the %s "%s" asks for exact alarms', async (settings, role, name) => {
  const app = await renderRefreshSettings(settings);

  await pressControl(name, role);
  await pressControl('Open settings');

  expect(app.device.backgroundRestrictions.openedPages).toEqual(['exactAlarms']);
});

test('does not ask for exact alarms that are already allowed', async () => {
  await renderRefreshSettings({ refreshMode: 'aggressive' }, device => {
    device.backgroundRestrictions.status.canScheduleExactAlarms = true;
  });

  await pressControl('Pause updates every day', 'switch');

  expect(screen.queryByText(EXACT_ALARM_TITLE)).toBeNull();
});

test('does not ask for exact alarms again when a time changes', async () => {
  await renderRefreshSettings({ refreshMode: 'aggressive', quietHours: OVERNIGHT_QUIET_HOURS });

  await pressControl('From');
  await pressControl('One hour earlier');
  await pressControl('Save');

  expect(screen.queryByText(EXACT_ALARM_TITLE)).toBeNull();
});

test('the steppers move the start across midnight', async () => {
  const app = await renderRefreshSettings({ quietHours: OVERNIGHT_QUIET_HOURS });

  await pressControl('From');
  await pressControl('One hour later');
  await pressControl('Five minutes later');
  await pressControl('Save');

  expect(app.state.settings.quietHours).toEqual({ startMinute: 5, endMinute: 420 });
});

test('a 12-hour device edits and shows times with AM and PM', async () => {
  await renderRefreshSettings({ quietHours: OVERNIGHT_QUIET_HOURS }, device => {
    device.locale.uses24HourClock = false;
  });

  await pressControl('7:00 AM');
  await pressControl('PM', 'radio');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Until' })).toHaveTextContent(/7:00 PM/);
});

test('refuses equal times with a message', async () => {
  const app = await renderRefreshSettings({ quietHours: { startMinute: 360, endMinute: 420 } });

  await pressControl('From');
  await pressControl('One hour later');
  await pressControl('Save');

  expect(screen.getByText(/Start and end can’t be the same/)).toBeOnTheScreen();
  expect(app.state.settings.quietHours).toEqual({ startMinute: 360, endMinute: 420 });
});

test('switching quiet hours off and on keeps the times', async () => {
  const app = await renderRefreshSettings({ quietHours: { startMinute: 60, endMinute: 300 } });

  await pressControl('Pause updates every day', 'switch');
  await pressControl('Pause updates every day', 'switch');

  expect(app.state.settings.quietHours).toEqual({ startMinute: 60, endMinute: 300 });
});

test('a failed write keeps the time sheet open with an error', async () => {
  const app = await renderRefreshSettings({ quietHours: OVERNIGHT_QUIET_HOURS });
  await pressControl('From');
  await pressControl('One hour earlier');
  app.device.storage.isWriteFailing = true;

  await pressControl('Save');

  expect(screen.getByText('22')).toBeOnTheScreen();
  expect(screen.getAllByText(/Couldn’t save/)).not.toHaveLength(0);
});

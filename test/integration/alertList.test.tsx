import { screen } from '@testing-library/react-native';
import { openAlertsTab } from '../alertsDriver';
import { buildPriceAlert, buildTriggeredAlert } from '../fixtures/alerts';
import { advanceTime, pressControl } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

const ALERT_NAME = 'BTC/USDT on Binance, Above 70,000.00';

let app;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T14:32'));
  app = await startTestApp();
});

test('offers to create an alert when there is none', async () => {
  await openAlertsTab(app);

  expect(screen.getByRole('button', { name: 'Create your first alert' })).toBeVisible();
});

test('shows the distance to the target', async () => {
  await openAlertsTab(app, [buildPriceAlert({ target: '72000' })]);

  expect(screen.getByText('3.0% to go')).toBeVisible();
});

test('shows the crossing within 5 s of the price reaching the target', async () => {
  await openAlertsTab(app, [buildPriceAlert()]);

  app.markets.binance.setTicker({ lastPrice: 70_050 });
  await advanceTime(5000);

  expect(screen.getByText('Reached 70,050.00 at 14:32')).toBeVisible();
});

test.each([
  ['active', 'disabled'],
  ['disabled', 'active'],
])('the switch changes an alert from %s to %s', async (state, expectedState) => {
  await openAlertsTab(app, [buildPriceAlert({ state })]);

  await pressControl(ALERT_NAME, 'switch');

  expect(app.state.alerts[0].state).toBe(expectedState);
});

test('re-arms in place while the price is short of the target', async () => {
  await openAlertsTab(app, [buildTriggeredAlert()]);

  await pressControl(`Re-arm ${ALERT_NAME}`);

  expect(screen.getByRole('switch', { name: ALERT_NAME })).toBeChecked();
});

test('re-arming above 70,000 at 71,000 asks to confirm below 70,000', async () => {
  app.markets.binance.setTicker({ lastPrice: 71_000 });
  await openAlertsTab(app, [buildTriggeredAlert()]);

  await pressControl(`Re-arm ${ALERT_NAME}`);
  expect(screen.getByText(/When BTC falls to 70,000.00/)).toBeVisible();
  await pressControl('Re-arm alert');

  expect(app.state.alerts).toMatchObject([{ state: 'active', condition: 'below' }]);
});

test('re-arming without a live price asks for the direction', async () => {
  app.markets.binance.failRequests();
  await openAlertsTab(app, [buildTriggeredAlert()]);

  await pressControl(`Re-arm ${ALERT_NAME}`);

  expect(screen.getByRole('heading', { name: 'Confirm the direction' })).toBeVisible();
});

test('turns a triggered alert off from its form', async () => {
  await openAlertsTab(app, [buildTriggeredAlert()]);

  await pressControl(`Edit ${ALERT_NAME}`);
  await pressControl('Turn off alert');

  expect(screen.getByRole('switch', { name: ALERT_NAME })).not.toBeChecked();
});

test('deletes an alert after confirmation', async () => {
  await openAlertsTab(app, [buildPriceAlert()]);

  await pressControl(`Edit ${ALERT_NAME}`);
  await pressControl('Delete alert');
  await pressControl('Delete');

  expect(screen.getByText('No price alerts yet')).toBeVisible();
});

test('clears only the triggered alerts', async () => {
  await openAlertsTab(app, [buildPriceAlert(), buildTriggeredAlert({ id: 'alert-2' })]);

  await pressControl('Clear triggered alerts');
  await pressControl('Delete');

  expect(app.state.alerts).toMatchObject([{ id: 'alert-1' }]);
});

test('flags only the alerts whose channel is off', async () => {
  app.device.notifier.blockedChannels = ['alertSound'];

  await openAlertsTab(app, [
    buildPriceAlert(),
    buildPriceAlert({ id: 'alert-2', notify: 'sound' }),
  ]);

  expect(screen.getAllByText('Notifications off')).toHaveLength(1);
});

test('links to the system settings of a channel that is off', async () => {
  app.device.notifier.blockedChannels = ['alertBoth'];
  await openAlertsTab(app, [buildPriceAlert()]);

  await pressControl('Turn on');

  expect(app.device.notifier.openedSettings).toEqual(['alertBoth']);
});

test('flags an alert whose pair is unavailable', async () => {
  app.markets.binance.tickers.delete('BTCUSDT');

  await openAlertsTab(app, [buildPriceAlert()]);

  expect(screen.getByText('Pair unavailable')).toBeVisible();
});

test('explains the limit when there are 500 alerts', async () => {
  await openAlertsTab(
    app,
    Array.from({ length: 500 }, (_item, index) => buildPriceAlert({ id: String(index) })),
  );

  await pressControl('New alert');

  expect(screen.getByText('You’ve reached 500 alerts')).toBeVisible();
});

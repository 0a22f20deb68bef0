import { fireEvent, screen } from '@testing-library/react-native';
import { replaceWatchlist } from '../../mobile/src/store/core/watchlistSlice';
import { openAlertsTab } from '../alertsDriver';
import { buildPriceAlert } from '../fixtures/alerts';
import { buildPairRef } from '../fixtures/pairs';
import { advanceTime, pressControl } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T14:32'));
  app = await startTestApp();
  await app.saveChange(replaceWatchlist([buildPairRef()]));
});

function getTargetField() {
  return screen.getByLabelText('Target price in USDT');
}

async function enterTarget(text) {
  fireEvent.changeText(getTargetField(), text);
  await advanceTime();
}

async function openNewAlert(targetText = '') {
  await openAlertsTab(app);
  await pressControl('New alert');
  await enterTarget(targetText);
}

test.each([
  ['72,000', 'When BTC rises to 72,000.00'],
  ['$65,000.5', 'When BTC falls to 65,000.50'],
])('shows the parsed value and the condition of %s before saving', async (text, expected) => {
  await openNewAlert(text);

  expect(screen.getByText(expected)).toBeVisible();
});

test('creates an alert with sound and vibration by default', async () => {
  await openNewAlert('70,000');

  await pressControl('Create alert');

  expect(app.state.alerts).toMatchObject([
    {
      pair: { symbol: 'BTCUSDT' },
      condition: 'above',
      target: '70000',
      notify: 'both',
      state: 'active',
    },
  ]);
});

test('lists a target of 0.0000000031 exactly', async () => {
  await openNewAlert('0.0000000031');

  await pressControl('Create alert');

  expect(screen.getByText('Below 0.0000000031')).toBeVisible();
});

test('saves the chosen pair and notify mode', async () => {
  await openNewAlert();

  await pressControl(/BTC \/USDT/);
  await pressControl('ETH/USDT');
  await enterTarget('2500');
  await pressControl('Vibration', 'radio');
  await pressControl('Create alert');

  expect(app.state.alerts).toMatchObject([{ pair: { symbol: 'ETHUSDT' }, notify: 'vibrate' }]);
});

test('starts with the pair picker when the watchlist is empty', async () => {
  await app.saveChange(replaceWatchlist([]));
  await openAlertsTab(app);

  await pressControl('New alert');
  await pressControl('ETH/USDT');

  expect(getTargetField().props.placeholder).toBe('3,000.00');
});

test('a shortcut fills in the target', async () => {
  await openNewAlert();

  await pressControl('−5% from the current price');

  expect(getTargetField()).toHaveDisplayValue('66405');
});

test.each([
  ['69,900', 'That’s the current price. Choose a different target.'],
  ['0', 'Enter a number greater than zero'],
  ['1,2,3', 'Enter a number such as 1,234.5'],
])('refuses the target %s', async (text, expectedMessage) => {
  await openNewAlert(text);

  await pressControl('Create alert');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('replaces the target of an edited alert', async () => {
  await openAlertsTab(app, [buildPriceAlert()]);

  await pressControl(/^Edit BTC/);
  await enterTarget('65000');
  await pressControl('Save alert');

  expect(app.state.alerts).toMatchObject([{ id: 'alert-1', condition: 'below', target: '65000' }]);
});

describe('with only a stale price', () => {
  beforeEach(async () => {
    await openAlertsTab(app);
    app.markets.binance.failRequests();
    await pressControl('New alert');
    await enterTarget('70,000');
  });

  test('says that the price may be out of date', () => {
    expect(
      screen.getByText('The last known price, 69,900.00 at 14:32, may be out of date.'),
    ).toBeVisible();
  });

  test('requires a direction', async () => {
    await pressControl('Create alert');

    expect(screen.getByRole('alert')).toHaveTextContent(/rise or fall/);
  });

  test('saves the direction that the user chose', async () => {
    await pressControl('Falls to target', 'radio');
    await pressControl('Create alert');

    expect(app.state.alerts).toMatchObject([{ condition: 'below', target: '70000' }]);
  });
});

test('states the interval and the quiet hours', async () => {
  await app.saveSettings({
    classicIntervalMin: 300,
    quietHours: { startMinute: 23 * 60, endMinute: 7 * 60 },
  });

  await openNewAlert();

  expect(screen.getByText(/Checked every 5 hours, paused 23:00.07:00/)).toBeVisible();
});

test('asks for notification permission at the first alert', async () => {
  app.device.notifier.permission = 'notRequested';
  await openNewAlert('70,000');

  await pressControl('Create alert');

  expect(app.device.notifier.permission).toBe('granted');
});

test('saves and flags the alert when permission is denied', async () => {
  app.device.notifier.permission = 'denied';
  await openNewAlert('70,000');

  await pressControl('Create alert');

  expect(screen.getByText('Notifications off')).toBeVisible();
});

test('keeps the input when the write fails', async () => {
  await openNewAlert('70,000');
  app.device.storage.isWriteFailing = true;

  await pressControl('Create alert');

  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(getTargetField()).toHaveDisplayValue('70,000');
});

test('asks before discarding a typed target', async () => {
  await openNewAlert('70,000');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

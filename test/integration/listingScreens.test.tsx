import { DAY_MS, HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { act, screen } from '@testing-library/react-native';
import { openAlertsTab } from '../alertsDriver';
import { ListingScenario } from '../ListingScenario';
import { advanceTime, pressControl, renderApp } from '../renderApp';

jest.useFakeTimers();

let scenario;
let app;

async function openFeed() {
  await renderApp(app);
  await pressControl(/^New listings:/);
}

async function openToggles() {
  await openAlertsTab(app);
  await pressControl('New listings', 'tab');
}

beforeEach(async () => {
  scenario = new ListingScenario();
  app = await scenario.startApp();
});

describe('with listings', () => {
  beforeEach(() => {
    scenario.listToken({ base: 'HELM', exchange: 'bybit', ageMs: 2 * DAY_MS });
    scenario.listToken({ base: 'LUMA', exchange: 'binance', ageMs: 20 * HOUR_MS });
    scenario.listToken({ base: 'ZETA', exchange: 'okx', ageMs: 12 * MINUTE_MS });
  });

  test('the ticker shows the exchange and age of a token', async () => {
    await renderApp(app);

    expect(screen.getByText('OKX · 12 min', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the ticker stops requesting the feed when the app is paused', async () => {
    await renderApp(app);

    act(() => app.device.activityMonitor.setResumedActivity(null));
    await advanceTime(5 * MINUTE_MS);

    expect(app.backendClient.fetchListings).toHaveBeenCalledTimes(1);
  });

  test('the feed has a heading per day', async () => {
    await openFeed();

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['New listings', 'Today', 'Yesterday', 'Wednesday, Jan 6']);
  });

  test('a row shows the listing time, price and change', async () => {
    await openFeed();

    expect(screen.getByRole('button', { name: /OKX · 14:20/ })).toHaveTextContent(/1\.25.*\+28\.4/);
  });

  test('a chip filters the feed by exchange', async () => {
    await openFeed();

    await pressControl('Binance', 'radio');

    expect(screen.getAllByRole('button', { name: /to watchlist/ })).toHaveLength(1);
    expect(screen.getByText('Binance · 18:32')).toBeVisible();
  });

  test('the star adds the pair to the watchlist', async () => {
    await openFeed();

    await pressControl('Add ZETA/USDT to watchlist');

    expect(app.state.watchlist).toEqual([
      { exchange: 'okx', symbol: 'ZETAUSDT', base: 'ZETA', quote: 'USDT', priceDecimals: 2 },
    ]);
  });

  test('the rows stay under a banner when the backend fails', async () => {
    await openFeed();

    scenario.isBackendReachable = false;
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Listings not updated since 14:32')).toBeVisible();
    expect(screen.getByText('OKX · 14:20')).toBeVisible();
  });
});

describe('an empty feed', () => {
  test('leads to the toggles', async () => {
    await openFeed();

    await pressControl('Notify me');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(6);
  });

  test('is not an error when no backend is configured', async () => {
    app = await scenario.startApp({ backendClient: null });

    await openFeed();

    expect(screen.getByText('No new listings yet')).toBeVisible();
  });

  test('offers a retry after a failed request', async () => {
    scenario.listToken();
    scenario.isBackendReachable = false;
    await openFeed();

    scenario.isBackendReachable = true;
    await pressControl('Try again');

    expect(screen.getByText('Binance · 14:32')).toBeVisible();
  });
});

describe('a toggle', () => {
  test('shows its last check', async () => {
    await openToggles();

    await pressControl('Kraken', 'switch');

    expect(screen.getByRole('switch', { checked: true })).toHaveTextContent(
      /KrakenChecked at 14:32/,
    );
  });

  test('is flagged when the permission is denied', async () => {
    app.device.notifier.permission = 'denied';
    await openToggles();

    await pressControl('Kraken', 'switch');

    expect(screen.getByRole('switch', { checked: true })).toHaveTextContent(/Notifications off/);
  });

  test('links to the system settings of a blocked channel', async () => {
    app.device.notifier.blockedChannels = ['listings'];
    await scenario.setWatch(true);
    await openToggles();

    await pressControl('Turn on');

    expect(app.device.notifier.openedSettings).toEqual(['listings']);
  });

  test('names the cause when neither the backend nor the exchange responds', async () => {
    scenario.setOnline(false);
    await openToggles();

    await pressControl('Binance', 'switch');

    expect(screen.getByRole('switch', { checked: true })).toHaveTextContent(/Can’t reach Binance/);
  });

  test('stays off when it cannot be saved', async () => {
    await openToggles();
    app.device.storage.isWriteFailing = true;

    await pressControl('Binance', 'switch');

    expect(screen.getByRole('switch', { name: 'Binance' })).not.toBeChecked();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});

import { replaceWatchlist } from '../../mobile/src/store/core/watchlistSlice';
import { ensureFirstRunDefaults } from '../../mobile/src/tasks/core/firstRun';
import { TestApp } from '../TestApp';

let app;

beforeEach(async () => {
  app = new TestApp();
  await app.startProcess();
});

test('starts with classic refresh every 15 minutes, USDT and haptics', () => {
  expect(app.state.settings).toMatchObject({
    refreshMode: 'classic',
    classicIntervalMin: 15,
    baseCurrency: 'USDT',
    haptics: true,
  });
});

test('fills the watchlist with five coins', async () => {
  await app.store.dispatch(ensureFirstRunDefaults());

  expect(app.state.watchlist.map(pair => pair.base)).toEqual(['BTC', 'ETH', 'SOL', 'XRP', 'DOGE']);
});

test('skips an exchange that is blocked in the region', async () => {
  app.markets.binance.failRequests('regionBlocked');

  await app.store.dispatch(ensureFirstRunDefaults());

  expect(app.state.settings.defaultExchange).toBe('coinbase');
});

test('chooses the exchange in a later cycle when the first run is offline', async () => {
  Object.values(app.markets).forEach(market => market.failRequests());
  await app.store.dispatch(ensureFirstRunDefaults());
  app.markets.kraken.error = null;

  await app.runCycle();

  expect(app.state.settings.defaultExchange).toBe('kraken');
});

test('does not refill a watchlist that the user emptied', async () => {
  await app.store.dispatch(ensureFirstRunDefaults());
  await app.saveChange(replaceWatchlist([]));

  await app.store.dispatch(ensureFirstRunDefaults());

  expect(app.state.watchlist).toEqual([]);
});

test('does not ask for the notification permission', async () => {
  app.device.activityMonitor.setResumedActivity('main');

  await app.runCycle();

  expect(app.device.notifier.permission).toBe('notRequested');
});

import { screen } from '@testing-library/react-native';
import { addWatchlistPair } from '../../mobile/src/store/core/watchlistSlice';
import {
  BTC_CHART_LINK,
  openChartsTab,
  openLink,
  pressControl,
  startChartApp,
} from '../chartDriver';
import { buildPairRef } from '../fixtures/pairs';
import { advanceTime, renderApp } from '../renderApp';
import type { TestApp } from '../TestApp';

let app: TestApp;

beforeEach(async () => {
  app = await startChartApp();
});

function getPairButton() {
  return screen.getByRole('button', { name: /^Change pair/ });
}

async function pickEthereum() {
  await pressControl('button', /^Change pair/);
  await pressControl('button', /^ETH/);
}

test('keeps showing the default pair after its star removes it from the watchlist', async () => {
  await app.saveChange(addWatchlistPair({ pair: buildPairRef({ base: 'SOL' }) }));
  await renderApp(app);
  await pressControl('tab', 'Charts');

  await pressControl('button', 'Remove SOL/USDT from watchlist');

  expect(getPairButton()).toHaveTextContent(/SOL\/USDT/);
});

test('asks for a pair when the watchlist is empty', async () => {
  await renderApp(app);

  await pressControl('tab', 'Charts');

  expect(screen.getByRole('button', { name: 'Choose a pair' })).toBeOnTheScreen();
});

test('restores the pair, timeframe and type after a restart', async () => {
  await openChartsTab(app);
  await pickEthereum();
  await pressControl('tab', '1 week');
  await pressControl('radio', 'Line');

  screen.unmount();
  await app.startProcess();

  expect(app.state.chartSettings).toMatchObject({
    pair: { symbol: 'ETHUSDT' },
    timeframe: '1w',
    options: { chartType: 'line' },
  });
});

test('applies the same link again after another pair was picked', async () => {
  await openChartsTab(app);
  await pickEthereum();

  await openLink(app, BTC_CHART_LINK);

  expect(getPairButton()).toHaveTextContent(/BTC\/USDT/);
});

test('opens a token that was listed after the symbol list was cached', async () => {
  await openChartsTab(app);
  await advanceTime(2000);
  app.markets.binance.setTicker({ base: 'ZETA' });

  await openLink(app, 'goldwick://chart?exchange=binance&symbol=ZETAUSDT');

  expect(getPairButton()).toHaveTextContent(/ZETA\/USDT/);
});

test('names a delisted pair that only the watchlist knows', async () => {
  await app.saveChange(addWatchlistPair({ pair: buildPairRef({ base: 'LUNA' }) }));

  await openChartsTab(app, 'goldwick://chart?exchange=binance&symbol=LUNAUSDT');

  expect(screen.getByText('Binance isn’t trading LUNA/USDT right now.')).toBeOnTheScreen();
});

test.each([
  'exchange=mtgox&symbol=BTCUSDT',
  'exchange=constructor&symbol=BTCUSDT',
  'exchange=binance',
  'exchange=binance&symbol=..%2F..%2Faccount',
])('requests no candles for the invalid link %s', async query => {
  await openChartsTab(app, `goldwick://chart?${query}`);

  expect(screen.getByText('Pair unavailable')).toBeOnTheScreen();
  expect(app.markets.binance.fetchCandles).not.toHaveBeenCalled();
});

test('returns to the saved pair when the tab is opened after an invalid link', async () => {
  await openChartsTab(app);
  await openLink(app, 'goldwick://chart?exchange=unknown&symbol=BTCUSDT');
  await pressControl('tab', 'Market');

  await pressControl('tab', 'Charts');

  expect(getPairButton()).toHaveTextContent(/BTC\/USDT/);
});

test('resolves a link on retry after the connection returns', async () => {
  app.markets.okx.failRequests();
  await openChartsTab(app, 'goldwick://chart?exchange=okx&symbol=SOLUSDT');
  app.markets.okx.error = null;

  await pressControl('button', 'Try again');

  expect(getPairButton()).toHaveTextContent(/SOL\/USDTOKX/);
});

test('ignores a slow link that a later link has replaced', async () => {
  app.markets.okx.responseDelay = new Promise(resolve => setTimeout(resolve, 2000));
  await openChartsTab(app, 'goldwick://chart?exchange=okx&symbol=SOLUSDT');

  await openLink(app, BTC_CHART_LINK);
  await advanceTime(2000);

  expect(getPairButton()).toHaveTextContent(/BTC\/USDT/);
});

test('opens a pushed listing that the symbol list does not have yet', async () => {
  const listing = { ...buildPairRef({ base: 'ZETA' }), listedAt: new Date().toISOString() };
  await app.device.sendEvent({ type: 'pushReceived', payload: { listings: [listing] } });
  await renderApp(app);

  await openLink(app, 'goldwick://chart?exchange=binance&symbol=ZETAUSDT');

  expect(getPairButton()).toHaveTextContent(/ZETA\/USDT/);
});

import { act, screen } from '@testing-library/react-native';
import { replaceWatchlist } from '../../mobile/src/store/core/watchlistSlice';
import { buildPairRef } from '../fixtures/pairs';
import { advanceTime, pressControl, renderApp } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 14, 32));
  app = await startTestApp();
  await app.saveChange(replaceWatchlist([buildPairRef(), buildPairRef({ base: 'ETH' })]));
});

function getWatchlistCoins() {
  return app.state.watchlist.map(pair => pair.base);
}

describe('the watchlist', () => {
  test('shows a new price within 5 s', async () => {
    await renderApp(app);
    app.markets.binance.setTicker({ lastPrice: 69_999.6 });

    await advanceTime(5000);

    expect(screen.getByText('69,999.60')).toBeOnTheScreen();
  });

  test('stops polling when the app is closed', async () => {
    await renderApp(app);
    act(() => app.device.activityMonitor.setResumedActivity(null));
    app.markets.binance.fetchTickers.mockClear();

    await advanceTime(60_000);

    expect(app.markets.binance.fetchTickers).not.toHaveBeenCalled();
  });

  test('names the exchange and time of stale prices', async () => {
    await renderApp(app);
    app.markets.binance.failRequests();

    await advanceTime(5000);

    expect(screen.getByText('Binance prices stale since 14:32')).toBeOnTheScreen();
  });

  test('names no exchange when all of several are stale', async () => {
    await app.saveChange(replaceWatchlist([buildPairRef(), buildPairRef({ exchange: 'okx' })]));
    await renderApp(app);
    app.markets.binance.failRequests();
    app.markets.okx.failRequests();

    await advanceTime(5000);

    expect(screen.getByText('All prices stale since 14:32')).toBeOnTheScreen();
  });

  test('keeps the stale time when another pair has never had a price', async () => {
    await renderApp(app);
    app.markets.binance.failRequests();

    await act(() =>
      app.saveChange(replaceWatchlist([buildPairRef(), buildPairRef({ base: 'SOL' })])),
    );
    await advanceTime(5000);

    expect(screen.getByText('Binance prices stale since 14:32')).toBeOnTheScreen();
  });

  test('flags a delisted pair', async () => {
    app.markets.binance.tickers.delete('ETHUSDT');

    await renderApp(app);

    expect(screen.getByText('Pair unavailable')).toBeOnTheScreen();
  });

  test('moves to another exchange after a regional block', async () => {
    app.markets.binance.failRequests('regionBlocked');
    await renderApp(app);

    await pressControl('Choose another exchange');
    await pressControl('Kraken', 'radio');

    expect(app.state.watchlist.map(pair => pair.exchange)).toEqual(['kraken', 'kraken']);
  });
});

describe('on return to the app after 10 minutes', () => {
  beforeEach(async () => {
    await renderApp(app);
    act(() => app.device.activityMonitor.setResumedActivity(null));
    await advanceTime(600_000);
    app.markets.binance.responseDelay = new Promise(() => {});
    act(() => app.device.activityMonitor.setResumedActivity('main'));
  });

  test('no stale notice appears in the first second of the request', async () => {
    await advanceTime(1000);

    expect(screen.queryAllByText(/stale since/i).length).toBe(0);
  });

  test('the stale banner appears when the request is slow', async () => {
    await advanceTime(2000);

    expect(screen.getByText('Binance prices stale since 14:32')).toBeOnTheScreen();
  });
});

describe('the watchlist editor', () => {
  async function openEditor() {
    await renderApp(app);
    await pressControl('Edit watchlist');
  }

  test('adds a pair', async () => {
    await openEditor();

    await pressControl('Add pair');
    await pressControl('SOL/USDT');

    expect(getWatchlistCoins()).toEqual(['BTC', 'ETH', 'SOL']);
  });

  test('removes a pair', async () => {
    await openEditor();

    await pressControl('Remove BTC/USDT from watchlist');

    expect(getWatchlistCoins()).toEqual(['ETH']);
  });

  test('restores a removed pair at its index on undo', async () => {
    await openEditor();
    await pressControl('Remove BTC/USDT from watchlist');

    await pressControl('Undo');

    expect(getWatchlistCoins()).toEqual(['BTC', 'ETH']);
  });

  test('moves a pair to the top', async () => {
    await openEditor();

    await pressControl('Move ETH/USDT to the top');

    expect(getWatchlistCoins()).toEqual(['ETH', 'BTC']);
  });

  test('refuses pair 201 with a message', async () => {
    await app.saveChange(
      replaceWatchlist(
        Array.from({ length: 200 }, (_item, index) => buildPairRef({ base: `C${index}` })),
      ),
    );
    await openEditor();

    await pressControl('Add pair');
    await pressControl('SOL/USDT');

    expect(
      screen.getByText('Your watchlist is full (200 pairs). Remove one first.'),
    ).toBeOnTheScreen();
  });

  test('shows a failed write', async () => {
    await openEditor();
    app.device.storage.isWriteFailing = true;

    await pressControl('Remove BTC/USDT from watchlist');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('the dashboard', () => {
  function serveSentimentOnce() {
    app.backendClient.fetchSentiment.mockResolvedValueOnce({
      fearGreed: 68,
      label: 'Greed',
      updatedAt: new Date().toISOString(),
    });
  }

  test('shows the fear and greed index', async () => {
    serveSentimentOnce();

    await renderApp(app);

    expect(screen.getByLabelText('Fear and greed index: 68, Greed')).toBeOnTheScreen();
  });

  test('marks only the index as stale when the backend fails', async () => {
    serveSentimentOnce();
    await renderApp(app);

    await advanceTime(60_000);

    expect(screen.getAllByText(/stale since/i)).toHaveLength(1);
  });

  test('shows the total volume while the backend is down', async () => {
    await renderApp(app);

    expect(screen.getByText('$5M')).toBeOnTheScreen();
  });

  test.each([
    ['a pair that is not dollar-quoted', { base: 'ETH', quote: 'BTC' }],
    ['an alias row', { quote: 'USDC', isAlias: true }],
  ])('leaves %s out of the total volume', async (_description, ticker) => {
    app.markets.binance.setTicker(ticker);

    await renderApp(app);

    expect(screen.getByText('$5M')).toBeOnTheScreen();
  });

  test('lists the gainers of the selected exchange', async () => {
    app.markets.okx.setTicker({ base: 'ZETA', change24hPct: 28.4 });
    await renderApp(app);

    await pressControl(/24h volume · Binance/);
    await pressControl('OKX', 'radio');
    await pressControl('Gainers', 'tab');

    expect(screen.getByText('+28.40%')).toBeOnTheScreen();
  });

  test('marks the total volume as stale when a price request fails', async () => {
    await renderApp(app);
    app.markets.binance.failRequests();

    await advanceTime(5000);

    expect(screen.getByText('Stale since 14:32')).toBeOnTheScreen();
  });

  test('shows a banner above a stale ranking', async () => {
    await renderApp(app);
    await pressControl('Top volume', 'tab');
    app.markets.binance.failRequests();

    await advanceTime(60_000);

    expect(screen.getByText('Binance prices stale since 14:32')).toBeOnTheScreen();
  });

  test('requests the full ticker list once a minute', async () => {
    await renderApp(app);

    await advanceTime(119_000);

    const fullListCalls = app.markets.binance.fetchTickers.mock.calls.filter(
      ([symbols]) => symbols.length === 5,
    );
    expect(fullListCalls).toHaveLength(2);
  });
});

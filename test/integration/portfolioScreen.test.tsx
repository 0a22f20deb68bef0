import { fireEvent, screen } from '@testing-library/react-native';
import { buildHolding, buildHoldings, buildSnapshotRows } from '../fixtures/holdings';
import { openPortfolio, pressControl } from '../portfolioDriver';
import { startPortfolioApp } from '../portfolioTestApp';
import { advanceTime } from '../renderApp';

jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });

const HOLDING = buildHolding({ amount: '0.5', buyPrice: { price: '60000', currency: 'USDT' } });

async function openWithHistory() {
  return openPortfolio(await startPortfolioApp([HOLDING], buildSnapshotRows(40)));
}

function stepCrosshairBack() {
  fireEvent(screen.getByLabelText('Portfolio history'), 'accessibilityAction', {
    nativeEvent: { actionName: 'previousDay' },
  });
}

test('the total follows the price', async () => {
  const app = await openPortfolio(await startPortfolioApp([HOLDING]));
  app.markets.binance.setTicker({ lastPrice: 80_000 });

  await advanceTime(5000);

  expect(screen.getByTestId('total-value')).toHaveTextContent('40,000.00');
});

test('another base currency converts the total', async () => {
  await openPortfolio(await startPortfolioApp([HOLDING]));

  await pressControl('Portfolio currency: USDT');
  await pressControl('ETH', 'radio');

  expect(screen.getByTestId('total-value')).toHaveTextContent('11.650000');
});

test('the first day says that history starts today', async () => {
  await openPortfolio(await startPortfolioApp([HOLDING]));

  expect(screen.getByText('Your history starts today')).toBeOnTheScreen();
});

test('the value chart of a week labels the highest day of that week', async () => {
  await openWithHistory();

  await pressControl('Value', 'radio');
  await pressControl('Past week', 'tab');
  fireEvent(screen.getByLabelText('Portfolio history'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  expect(screen.getByText('60,039.00')).toBeOnTheScreen();
});

test('the crosshair shows the date and PnL of a day', async () => {
  await openWithHistory();

  stepCrosshairBack();
  stepCrosshairBack();

  expect(screen.getByText('Jan 8, 2027')).toBeOnTheScreen();
  expect(screen.getByText('1,000.00')).toBeOnTheScreen();
});

test('privacy mode leaves no amount in a text, a chart label or an accessibility label', async () => {
  await openWithHistory();
  fireEvent(screen.getByLabelText('Portfolio history'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  stepCrosshairBack();

  await pressControl('Hide balance');

  const amountPattern = /4,950|1,000|0\.5/;
  expect(screen.getByTestId('total-value')).toHaveTextContent('••••');
  expect(screen.queryAllByText(amountPattern)).toHaveLength(0);
  expect(screen.queryAllByLabelText(amountPattern)).toHaveLength(0);
});

test('a depegged stablecoin gets a notice', async () => {
  const app = await startPortfolioApp([HOLDING]);
  app.backendClient.fetchFxRates.mockResolvedValue({
    base: 'USD',
    rates: { USDT: 1 / 0.95 },
    updatedAt: new Date().toISOString(),
  });

  await openPortfolio(app);

  expect(screen.getByText(/USDT is trading at 0.950 USD/)).toBeOnTheScreen();
});

test.each([
  ['EUR', 1],
  ['USDT', 0],
])(
  'with fiat rates of three hours ago, a total in %s has %d notices',
  async (baseCurrency, count) => {
    const app = await startPortfolioApp([HOLDING]);
    const updatedAt = new Date(2027, 0, 9, 9).toISOString();
    app.backendClient.fetchFxRates.mockResolvedValue({
      base: 'USD',
      rates: { EUR: 0.9 },
      updatedAt,
    });
    await app.saveSettings({ baseCurrency });

    await openPortfolio(app);

    expect(screen.queryAllByText(/Currency rates stale since/)).toHaveLength(count);
  },
);

test('a 24h change that includes a change since 00:00 UTC is marked as approximate', async () => {
  const app = await startPortfolioApp([HOLDING]);
  app.markets.binance.setTicker({ lastPrice: 75_000, change24hPct: 25, changeBasis: 'utcDay' });

  await openPortfolio(app);

  expect(screen.getByText('≈ +7,500.00')).toBeOnTheScreen();
});

test('an unknown rate of the base currency is named', async () => {
  const app = await startPortfolioApp([HOLDING]);
  await app.saveSettings({ baseCurrency: 'EUR' });

  await openPortfolio(app);

  expect(screen.getByText(/The EUR rate isn’t available/)).toBeOnTheScreen();
});

test('a delisted holding is kept and flagged', async () => {
  const app = await startPortfolioApp([HOLDING]);
  app.markets.binance.tickers.delete('BTCUSDT');

  await openPortfolio(app);

  expect(screen.getByText('1 holding has no price')).toBeOnTheScreen();
  expect(screen.getByText('Pair unavailable')).toBeOnTheScreen();
});

test('500 holdings render only the first rows', async () => {
  await openPortfolio(await startPortfolioApp(buildHoldings(500)));

  expect(screen.getAllByText(/^1 C\d+$/)).toHaveLength(10);
});

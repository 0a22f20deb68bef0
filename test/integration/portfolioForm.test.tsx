import { screen } from '@testing-library/react-native';
import ConfiguratorHoldings from '../../mobile/src/components/portfolio/ConfiguratorHoldings';
import { buildHolding, buildHoldings } from '../fixtures/holdings';
import { fillField, openBitcoinForm, pressControl } from '../portfolioDriver';
import { startPortfolioApp } from '../portfolioTestApp';
import { renderWithProviders } from '../renderApp';

jest.useFakeTimers();

const BUY_PRICE_LABEL = 'Average buy price (optional)';
const HOLDING = buildHolding({ buyPrice: { price: '60000', currency: 'USDT' } });

/** Renders the form's host without a navigator, as the widget configurator does. */
async function renderHoldings(holdings = []) {
  const app = await startPortfolioApp(holdings);
  await renderWithProviders(app, <ConfiguratorHoldings currency={null} />);
  return app;
}

async function submitBitcoin(amount, buyPrice = '', exchangeName = 'Binance') {
  await openBitcoinForm(exchangeName);
  await fillField('Amount', amount);
  await fillField(BUY_PRICE_LABEL, buyPrice);
  await pressControl('Add holding');
}

describe('the coin search', () => {
  test('shows results while an exchange is still loading', async () => {
    const app = await renderHoldings();
    app.markets.binance.responseDelay = new Promise(() => {});

    await pressControl('Add holding');
    await fillField('Search coins', 'bitcoin');

    expect(screen.getByText('Coinbase, Kraken, OKX, Bybit, KuCoin')).toBeOnTheScreen();
    expect(screen.getByText('Still searching Binance')).toBeOnTheScreen();
  });

  test('names an exchange whose list failed', async () => {
    const app = await renderHoldings();
    app.markets.okx.failRequests();

    await pressControl('Add holding');

    expect(screen.getByText('Couldn’t load the coins of OKX')).toBeOnTheScreen();
  });

  test('finds a fiat currency by its name', async () => {
    await renderHoldings();

    await pressControl('Add holding');
    await fillField('Search coins', 'pound');

    expect(screen.getByRole('button', { name: /GBP/ })).toBeOnTheScreen();
  });

  test('adds a custom asset with a manual price', async () => {
    const app = await renderHoldings();

    await pressControl('Add holding');
    await fillField('Search coins', 'Gold bar');
    await pressControl('Add a custom asset');
    await fillField('Amount', '2');
    await fillField('Manual price (optional)', '2,400');
    await pressControl('Add holding');

    expect(app.state.holdings).toMatchObject([
      {
        asset: { kind: 'custom', coin: 'Gold bar' },
        manualPrice: { price: '2400', currency: 'USDT' },
      },
    ]);
  });
});

test('pins a holding to the chosen exchange', async () => {
  const app = await renderHoldings();

  await submitBitcoin('0,25', '', 'Kraken');

  expect(app.state.holdings).toMatchObject([
    { amount: '0.25', buyPrice: null, asset: { pair: { exchange: 'kraken' } } },
  ]);
});

test('shows the parsed amount and its value before saving', async () => {
  await renderHoldings();
  await openBitcoinForm();

  await fillField('Amount', '1,000');

  expect(screen.getByText('= 1000 BTC')).toBeOnTheScreen();
  expect(screen.getByTestId('total-value')).toHaveTextContent('69,900,000.00');
});

test.each([
  ['0', 'Enter a number greater than zero'],
  ['-1', 'This can’t be negative'],
  ['abc', 'Enter a number such as 1,234.5'],
])('an amount of %s gets a field error and keeps the input', async (amount, message) => {
  await renderHoldings();

  await submitBitcoin(amount);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
});

test('a failed write keeps the input', async () => {
  const app = await renderHoldings();
  app.device.storage.isWriteFailing = true;

  await submitBitcoin('0.5');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.5');
});

test('closing with typed input asks first', async () => {
  await renderHoldings();
  await openBitcoinForm();
  await fillField('Amount', '1');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('a coin that is already held', () => {
  test('merges at the weighted average price', async () => {
    const app = await renderHoldings([HOLDING]);

    await submitBitcoin('3', '80000');
    await pressControl('Merge');

    expect(app.state.holdings).toMatchObject([{ amount: '4', buyPrice: { price: '75000' } }]);
  });

  test.each([
    ['is offered for merging', 69_950, 1],
    ['is another coin', 0.002, 0],
  ])('%s when another exchange quotes %d', async (_title, lastPrice, offerCount) => {
    const app = await renderHoldings([HOLDING]);
    app.markets.okx.setTicker({ lastPrice });

    await submitBitcoin('1000', '', 'OKX');

    expect(screen.queryAllByText('You already hold BTC')).toHaveLength(offerCount);
  });

  test('can stay separate', async () => {
    const app = await renderHoldings([HOLDING]);

    await submitBitcoin('3');
    await pressControl('Keep separate');

    expect(app.state.holdings).toMatchObject([{ amount: '1' }, { amount: '3' }]);
  });
});

test('refuses holding 501 with a message', async () => {
  const app = await renderHoldings(buildHoldings(500));

  await submitBitcoin('1');

  expect(screen.getAllByText(/Your portfolio is full \(500 holdings\)/)[0]).toBeOnTheScreen();
  expect(app.state.holdings).toHaveLength(500);
});

test('an edit stores the currency of the buy price', async () => {
  const app = await renderHoldings([HOLDING]);

  await pressControl(/1 BTC/);
  await pressControl('Currency of the buy price: USDT');
  await pressControl('EUR', 'radio');
  await pressControl('Save');

  expect(app.state.holdings).toMatchObject([{ buyPrice: { price: '60000', currency: 'EUR' } }]);
});

test.each([
  ['Cancel', 1],
  ['Delete', 0],
])('%s in the delete confirmation leaves %d holdings', async (buttonName, expectedCount) => {
  const app = await renderHoldings([HOLDING]);
  await pressControl(/1 BTC/);
  await pressControl('Delete holding');

  await pressControl(buttonName);

  expect(app.state.holdings).toHaveLength(expectedCount);
});

describe('the edit form in privacy mode', () => {
  async function openPrivateForm() {
    const app = await startPortfolioApp([HOLDING]);
    await app.saveSettings({ privacyMode: true });
    await renderWithProviders(app, <ConfiguratorHoldings currency={null} />);
    await pressControl(/•••• BTC/);
    return app;
  }

  test('shows neither the amount nor the buy price', async () => {
    await openPrivateForm();

    expect(screen.queryAllByDisplayValue(/\d/)).toHaveLength(0);
    expect(screen.queryAllByText(/1 BTC|60,000/)).toHaveLength(0);
  });

  test('shows them on request, and leaves privacy mode on', async () => {
    const app = await openPrivateForm();

    await pressControl('Show and edit');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1');
    expect(app.state.settings.privacyMode).toBe(true);
  });
});

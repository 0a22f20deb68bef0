import { fireEvent, screen } from '@testing-library/react-native';
import CalculatorScreen from '../../mobile/src/screens/calculator/CalculatorScreen';
import { setAssetSelection } from '../../mobile/src/store/calculator/calculatorSlice';
import { advanceTime, pressControl } from '../renderApp';
import { renderStackScreen } from '../renderStackScreen';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 14, 32));
  app = await startTestApp();
  serveFxRates({ EUR: 0.9, USDT: 1 / 0.999 });
});

function serveFxRates(rates) {
  const updatedAt = new Date(2027, 0, 8, 14, 29).toISOString();
  app.backendClient.fetchFxRates.mockResolvedValue({ base: 'USD', rates, updatedAt });
}

function renderCalculator(fromAsset = 'ETH', toAsset = 'EUR') {
  app.store.dispatch(setAssetSelection({ from: { asset: fromAsset }, to: { asset: toAsset } }));
  return renderStackScreen(app, { Calculator: CalculatorScreen }, 'Calculator');
}

function typeAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

describe('the amount', () => {
  test('is converted while typing', async () => {
    await renderCalculator();

    typeAmount('2.5');

    expect(screen.getByLabelText('6,750.00 EUR')).toBeOnTheScreen();
  });

  test('is shown as parsed when it is ambiguous', async () => {
    await renderCalculator();

    typeAmount('1,500');

    expect(screen.getByText('Read as 1500 ETH')).toBeOnTheScreen();
  });

  test('gives a message and no result above the limit', async () => {
    await renderCalculator();

    typeAmount('1000000000001');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1,000,000,000,000 or less');
    expect(screen.getByLabelText('– EUR')).toBeOnTheScreen();
  });

  test('counts as zero once cleared', async () => {
    await renderCalculator();

    await pressControl('Clear');

    expect(screen.getByLabelText('0.00 EUR')).toBeOnTheScreen();
  });

  test('is set by a shortcut', async () => {
    await renderCalculator();

    await pressControl('Set the amount to 0.1', 'radio');

    expect(screen.getByLabelText('270.00 EUR')).toBeOnTheScreen();
  });
});

describe('the assets', () => {
  test('swap and keep the amount', async () => {
    await renderCalculator();
    typeAmount('1350');

    await pressControl('Swap currencies');

    expect(screen.getByLabelText('0.50 ETH')).toBeOnTheScreen();
  });

  test('swap when the asset of the other side is chosen', async () => {
    await renderCalculator();
    await pressControl('Convert from ETH');
    fireEvent.changeText(screen.getByLabelText('Search currencies'), 'euro');

    await pressControl('EUR', 'radio');

    expect(screen.getByLabelText('0.00037037 ETH')).toBeOnTheScreen();
  });

  test('include fiat currencies when the exchange is unreachable', async () => {
    app.markets.binance.failRequests();
    await renderCalculator();
    await pressControl('Convert from ETH');
    await pressControl('Fiat', 'tab');

    await pressControl('USD', 'radio');

    expect(screen.getByLabelText('0.90 EUR')).toBeOnTheScreen();
  });
});

describe('the rate', () => {
  test('follows the price within 5 s', async () => {
    await renderCalculator();
    app.markets.binance.setTicker({ base: 'ETH', lastPrice: 3100 });

    await advanceTime(5000);

    expect(screen.getByText('1 ETH = 2,790.00 EUR')).toBeOnTheScreen();
  });

  test('has the time of its oldest input', async () => {
    await renderCalculator();

    expect(screen.getByText('As of 14:29')).toBeOnTheScreen();
  });

  test('is loading, not unavailable, during the first request', async () => {
    app.markets.binance.responseDelay = new Promise(() => {});

    await renderCalculator();

    expect(screen.getAllByRole('progressbar')).toHaveLength(2);
    expect(screen.queryByText('Rate unavailable')).toBeNull();
  });

  test.each([
    ['a currency that /fx omits', 'ETH', 'JPY', 'No current rate for JPY.'],
    ['a delisted coin', 'ABC', 'EUR', 'No current rate for ABC.'],
  ])('is unavailable for %s', async (_title, fromAsset, toAsset, expectedMessage) => {
    await renderCalculator(fromAsset, toAsset);

    expect(screen.getByText('Rate unavailable')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is unavailable for fiat without a backend', async () => {
    app = await startTestApp({ backendClient: null });

    await renderCalculator();

    expect(screen.getByText('Rate unavailable')).toBeOnTheScreen();
  });

  test('returns after a retry', async () => {
    app.backendClient.fetchFxRates.mockRejectedValueOnce(new Error('Simulated backend failure'));
    await renderCalculator();

    await pressControl('Try again');

    expect(screen.getByLabelText('2,700.00 EUR')).toBeOnTheScreen();
  });

  test('uses the market rate of a depegged USDT, with a notice', async () => {
    serveFxRates({ EUR: 0.9, USDT: 1 / 0.95 });

    await renderCalculator();

    expect(screen.getByLabelText('2,565.00 EUR')).toBeOnTheScreen();
    expect(screen.getByText(/USDT is trading at 0.950 USD/)).toBeOnTheScreen();
  });

  test('stays, marked stale, when the exchange fails', async () => {
    await renderCalculator();
    app.markets.binance.failRequests();

    await advanceTime(5000);

    expect(screen.getByText('Binance prices stale since 14:32')).toBeOnTheScreen();
    expect(screen.getByLabelText('2,700.00 EUR')).toBeOnTheScreen();
  });

  test('is marked stale when the fiat rates are over 15 minutes old', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 14, 45));

    await renderCalculator();

    expect(screen.getByText('Currency rates stale since 14:29')).toBeOnTheScreen();
  });

  test('is paused during quiet hours', async () => {
    await app.saveSettings({ quietHours: { startMinute: 14 * 60, endMinute: 15 * 60 } });

    await renderCalculator();

    expect(screen.getByText('Paused until 15:00')).toBeOnTheScreen();
  });
});

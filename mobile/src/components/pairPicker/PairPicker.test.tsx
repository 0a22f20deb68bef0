import { DAY_MS } from '@goldwick/market-data';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildPairRef } from '../../../../test/fixtures/pairs';
import { advanceTime, renderWithProviders } from '../../../../test/renderApp';
import { startTestApp } from '../../../../test/TestApp';
import { addRecentPair } from '../../store/core/recentPairsSlice';
import { loadSymbols } from '../../tasks/refresh/symbolLists';
import PairPicker from './PairPicker';

jest.useFakeTimers();

async function renderPicker(app) {
  const onSelect = jest.fn();
  await renderWithProviders(app, <PairPicker onSelect={onSelect} onClose={jest.fn()} />);
  return onSelect;
}

test('returns the exchange and symbol of the chosen pair', async () => {
  const onSelect = await renderPicker(await startTestApp());

  fireEvent.press(screen.getByRole('radio', { name: 'OKX' }));
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('Search pairs'), 'ethereum');
  fireEvent.press(screen.getByRole('button', { name: 'ETH/USDT' }));

  expect(onSelect).toHaveBeenCalledWith(buildPairRef({ exchange: 'okx', base: 'ETH' }));
});

test('lists a recent pair first', async () => {
  const app = await startTestApp();
  app.store.dispatch(addRecentPair(buildPairRef({ base: 'XRP' })));

  await renderPicker(app);

  expect(screen.getAllByRole('button', { name: /USDT/ })[0]).toHaveAccessibleName('XRP/USDT');
});

test('shows the stored list while offline', async () => {
  const app = await startTestApp();
  await app.store.dispatch(loadSymbols('binance'));
  jest.advanceTimersByTime(2 * DAY_MS);
  app.markets.binance.failRequests();
  await app.startProcess();

  await renderPicker(app);

  expect(screen.getByRole('button', { name: 'BTC/USDT' })).toBeOnTheScreen();
  expect(screen.getByText(/Showing the list saved at/)).toBeOnTheScreen();
});

test('names a regional block', async () => {
  const app = await startTestApp();
  app.markets.binance.failRequests('regionBlocked');

  await renderPicker(app);

  expect(screen.getByText("Binance isn't available in your region")).toBeOnTheScreen();
});

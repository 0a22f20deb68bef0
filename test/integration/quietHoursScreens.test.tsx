import { MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import CheckFrequencyCard from '../../mobile/src/components/refresh/CheckFrequencyCard';
import BubblePreview from '../../mobile/src/components/settings/BubblePreview';
import { OVERNIGHT_QUIET_HOURS, resumeApp, startAppAt } from '../backgroundTestApp';
import { buildPairRef } from '../fixtures/pairs';
import { advanceTime, pressControl, renderWithProviders } from '../renderApp';

jest.useFakeTimers();

async function renderLivePriceInQuietHours() {
  const app = await startAppAt('2027-01-09T03:00', { quietHours: OVERNIGHT_QUIET_HOURS });
  await renderWithProviders(app, <BubblePreview pair={buildPairRef()} />);
  return app;
}

test('opening a screen fetches once and does not poll', async () => {
  const app = await renderLivePriceInQuietHours();

  await advanceTime(MINUTE_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(1);
});

test('an old price is reported as paused, not stale', async () => {
  await renderLivePriceInQuietHours();

  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByText('Paused until 07:00')).toBeOnTheScreen();
});

test('"Show live prices" resumes polling', async () => {
  const app = await renderLivePriceInQuietHours();
  await pressControl('Show live prices');
  app.markets.binance.fetchTickers.mockClear();

  await advanceTime(15 * SECOND_MS);

  expect(app.markets.binance.fetchTickers).toHaveBeenCalledTimes(3);
});

test('"Show live prices" ends when the app is closed', async () => {
  const app = await renderLivePriceInQuietHours();
  await pressControl('Show live prices');

  await act(() => resumeApp(app));

  expect(screen.getByText('Paused until 07:00')).toBeOnTheScreen();
});

test.each([
  [{ classicIntervalMin: 15 }, 'Checked every 15 minutes'],
  [{ classicIntervalMin: 60 }, 'Checked every hour'],
  [{ refreshMode: 'aggressive' }, 'Checked every 30 seconds'],
  [
    { classicIntervalMin: 300, quietHours: OVERNIGHT_QUIET_HOURS },
    'Checked every 5 hours, paused 23:00-07:00',
  ],
])('describes %j as "%s"', async (settings, expected) => {
  const app = await startAppAt('2027-01-08T12:00', settings);

  await renderWithProviders(
    app,
    <NavigationContainer>
      <CheckFrequencyCard />
    </NavigationContainer>,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

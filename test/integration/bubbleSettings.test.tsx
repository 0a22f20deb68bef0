import { screen } from '@testing-library/react-native';
import { addWatchlistPair } from '../../mobile/src/store/core/watchlistSlice';
import { buildPairRef } from '../fixtures/pairs';
import { renderSettingsScreen } from '../renderSettingsScreen';
import { startTestApp } from '../TestApp';
import { pressControl } from '../renderApp';

jest.useFakeTimers();

const TOGGLE_NAME = 'Show over other apps';

async function renderBubbleSettings(permission, watchlist = [buildPairRef()]) {
  const app = await startTestApp();
  app.device.overlay.permission = permission;
  await Promise.all(watchlist.map(pair => app.saveChange(addWatchlistPair({ pair }))));
  await renderSettingsScreen(app, 'BubbleSettings');
  return app;
}

test('previews the live price of the first watchlist pair', async () => {
  await renderBubbleSettings('notRequested');

  expect(screen.getByLabelText(/BTC.*69,900\.00/)).toBeOnTheScreen();
});

test('switches on at once when the permission is granted', async () => {
  const app = await renderBubbleSettings('granted');

  await pressControl(TOGGLE_NAME, 'switch');

  expect(app.device.scheduler.schedule.bubbleEnabled).toBe(true);
});

test('switches on after the user grants the permission', async () => {
  const app = await renderBubbleSettings('notRequested');

  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('Open settings');

  expect(app.device.scheduler.schedule.bubbleEnabled).toBe(true);
});

test('cancelling the explanation reverts the toggle without opening system settings', async () => {
  const app = await renderBubbleSettings('notRequested');

  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('Cancel');

  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
  expect(app.device.overlay.permission).toBe('notRequested');
});

test('a denial reverts the toggle with an explanation', async () => {
  await renderBubbleSettings('denied');

  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('Open settings');

  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
  expect(screen.getByText(/The bubble stays off because/)).toBeOnTheScreen();
});

test('a device without the permission page counts as a denial', async () => {
  const app = await renderBubbleSettings('notRequested');
  jest.spyOn(app.device.overlay, 'requestPermission').mockRejectedValue(new Error('No activity'));

  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('Open settings');

  expect(screen.getByText(/The bubble stays off because/)).toBeOnTheScreen();
});

test('explains a permission that was revoked while the app was closed', async () => {
  const app = await startTestApp();
  app.device.overlay.permission = 'granted';
  await app.saveSettings({ bubbleEnabled: true, bubblePair: buildPairRef() });
  app.device.overlay.permission = 'denied';
  await app.device.sendEvent({ type: 'bubbleTick' });
  await app.startProcess();

  await renderSettingsScreen(app, 'BubbleSettings');

  expect(screen.getByText(/The bubble was switched off because/)).toBeOnTheScreen();
});

test('with an empty watchlist, switching on asks for a pair', async () => {
  const app = await renderBubbleSettings('granted', []);

  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl('SOL/USDT');

  expect(app.state.settings).toMatchObject({ bubbleEnabled: true, bubblePair: { base: 'SOL' } });
});

test('changing the pair leaves the bubble off', async () => {
  const app = await renderBubbleSettings('granted');

  await pressControl('BTC/USDT');
  await pressControl('ETH/USDT');

  expect(app.state.settings).toMatchObject({ bubbleEnabled: false, bubblePair: { base: 'ETH' } });
});

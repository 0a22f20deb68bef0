import { screen } from '@testing-library/react-native';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { startAppAt } from '../backgroundTestApp';
import { buildTriggeredAlert } from '../fixtures/alerts';
import { pressControl, renderApp } from '../renderApp';
import { renderSettingsScreen } from '../renderSettingsScreen';

jest.useFakeTimers();

const START_TIME = '2027-01-20T12:00';

async function selectGerman() {
  await pressControl('Language');
  await pressControl('Deutsch', 'radio');
}

test('a screen follows the device language by default', async () => {
  const app = await startAppAt(START_TIME);
  app.device.locale = { languageTags: ['ja-JP'], uses24HourClock: true };
  await app.startProcess();

  await renderSettingsScreen(app, 'More');

  expect(screen.getByRole('switch', { name: 'プライバシーモード' })).toBeOnTheScreen();
});

test('selecting a language translates the visible screen', async () => {
  await renderSettingsScreen(await startAppAt(START_TIME), 'More');

  await selectGerman();

  expect(screen.getByRole('switch', { name: 'Privatmodus' })).toBeOnTheScreen();
});

test('selecting a language reformats the numbers and dates of a mounted tab', async () => {
  const app = await startAppAt(START_TIME);
  await app.saveChange(upsertAlert(buildTriggeredAlert({}, Date.parse('2027-01-08T14:32'))));
  await renderApp(app);
  await pressControl('Alerts', 'tab');
  await pressControl('More', 'tab');

  await selectGerman();
  await pressControl('Alarme', 'tab');

  expect(screen.getByText('70.050,00 erreicht (8. Jan., 14:32)')).toBeOnTheScreen();
});

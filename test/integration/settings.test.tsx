import { screen } from '@testing-library/react-native';
import { dependencies, version } from '../../mobile/package.json';
import { libraries } from '../../mobile/src/config/generated/licenses.json';
import { renderSettingsScreen } from '../renderSettingsScreen';
import { pressControl, renderApp } from '../renderApp';
import { startTestApp } from '../TestApp';

jest.useFakeTimers();

async function renderSettings(settings = {}) {
  const app = await startTestApp();
  await app.saveSettings(settings);
  await renderSettingsScreen(app, 'More');
  return app;
}

async function renderMoreTab() {
  const app = await startTestApp();
  await renderApp(app);
  await pressControl('More', 'tab');
  return app;
}

test('saves the base currency', async () => {
  const app = await renderSettings();

  await pressControl('Base currency');
  await pressControl('EUR', 'radio');

  expect(app.state.settings.baseCurrency).toBe('EUR');
});

test.each([
  ['日本語', 'ja'],
  ['Follow device', null],
])('choosing "%s" saves language %s', async (label, expected) => {
  const app = await renderSettings({ language: 'en' });

  await pressControl('Language');
  await pressControl(label, 'radio');

  expect(app.state.settings.language).toBe(expected);
});

test('saves privacy mode', async () => {
  const app = await renderSettings();

  await pressControl('Privacy mode', 'switch');

  expect(app.state.settings.privacyMode).toBe(true);
});

test.each([
  ['switch', 'Privacy mode'],
  ['tab', 'Alerts'],
])('the %s "%s" plays one haptic tick', async (role, name) => {
  const app = await renderMoreTab();
  app.device.hapticTickCount = 0;

  await pressControl(name, role);

  expect(app.device.hapticTickCount).toBe(1);
});

test('plays no tick after haptics are switched off', async () => {
  const app = await renderMoreTab();
  await pressControl('Haptic feedback', 'switch');
  app.device.hapticTickCount = 0;

  await pressControl('Privacy mode', 'switch');
  await pressControl('Alerts', 'tab');

  expect(app.device.hapticTickCount).toBe(0);
});

test.each([
  [false, 3],
  [true, 0],
])('with isTv %s, shows %i of the widget, bubble and haptics rows', async (isTv, expectedCount) => {
  const app = await startTestApp();
  app.device.isTv = isTv;

  await renderSettingsScreen(app, 'More');

  expect(screen.queryAllByText(/^(Widgets|Floating bubble|Haptic feedback)$/)).toHaveLength(
    expectedCount,
  );
});

test('About shows the version of the mobile package', async () => {
  await renderSettingsScreen(await startTestApp(), 'About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('a library opens its license text', async () => {
  await renderSettingsScreen(await startTestApp(), 'About');

  await pressControl('Open-source licenses');
  await pressControl('@babel/runtime');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('the generated license list covers every third-party dependency', () => {
  const listedNames = libraries.map(library => library.name);

  const unlistedNames = Object.keys(dependencies).filter(name => !listedNames.includes(name));

  expect(unlistedNames).toEqual(['@goldwick/market-data']);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ConfiguratorRoot from '../../mobile/src/app/ConfiguratorRoot';
import { buildPairRef } from '../fixtures/pairs';
import { getWidgetText, placeConfiguredWidget } from '../placedWidgets';
import { advanceTime, pressControl } from '../renderApp';
import { startTestApp, TestApp } from '../TestApp';

jest.useFakeTimers();

async function renderConfigurator(app, widgetId) {
  render(<ConfiguratorRoot runtime={app.runtime} widgetId={widgetId} />);
  // Hydration, the launcher's widgets, the symbols and the prices each load after a render.
  for (let step = 0; step < 4; step += 1) {
    await advanceTime();
  }
}

async function startPlacement(app, style = 'standard') {
  await renderConfigurator(app, app.device.placeWidget(style));
  return app;
}

async function startEditing(app, widgetId) {
  await app.device.tapWidget(widgetId, 'settings');
  await renderConfigurator(app, widgetId);
}

async function openLookTab(style = 'standard') {
  const app = await startPlacement(await startTestApp(), style);
  await pressControl('Look', 'tab');
  return app;
}

async function saveConfig(app) {
  await pressControl('Save widget');
  return app.state.widgets.configs.at(-1);
}

async function startFreshInstall() {
  const app = new TestApp();
  await app.startProcess();
  return app;
}

describe('a placement', () => {
  test('draws the widget before it finishes the activity', async () => {
    const app = await startPlacement(await startFreshInstall());
    const finishConfiguration = jest
      .spyOn(app.device.widgetHost, 'finishConfiguration')
      .mockImplementation(() => getWidgetText(app, 1));

    await saveConfig(app);

    expect(finishConfiguration).toHaveReturnedWith(expect.stringContaining('69,900.00'));
  });

  test('defaults to the next exchange when the first is region-blocked', async () => {
    const app = await startFreshInstall();
    app.markets.binance.failRequests('regionBlocked');
    await startPlacement(app);

    expect((await saveConfig(app)).exchange).toBe('coinbase');
  });

  test('recovers from an offline fresh install on a retry', async () => {
    const app = await startFreshInstall();
    Object.values(app.markets).forEach(market => market.failRequests());
    await startPlacement(app);
    app.markets.binance.error = null;

    await pressControl('Try again');

    expect((await saveConfig(app)).pairs).toEqual([buildPairRef()]);
  });

  test('cannot be saved for a region-blocked exchange', async () => {
    const app = await startPlacement(await startTestApp());
    app.markets.okx.failRequests('regionBlocked');

    await pressControl('OKX', 'radio');

    expect(screen.getByText(/OKX isn.t available in your region/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save widget' })).toBeDisabled();
  });

  test('stays open with an error when the write fails', async () => {
    const app = await startPlacement(await startTestApp());
    app.device.storage.isWriteFailing = true;

    await saveConfig(app);

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(app.device.configuration).not.toBeNull();
  });

  test('is cancelled by back without a question when nothing changed', async () => {
    const app = await startPlacement(await startTestApp());

    await act(async () => app.device.backButton.pressBack());

    expect(app.device.widgetHost.placedWidgets).toEqual([]);
  });

  test('asks before back discards a change', async () => {
    const app = await openLookTab();
    await pressControl('Neon', 'radio');

    await act(async () => app.device.backButton.pressBack());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('leaves no config or photo when it is discarded', async () => {
    const app = await openLookTab();
    await pressControl('Photo', 'radio');

    await pressControl('Close');
    await pressControl('Discard');
    screen.unmount();
    await advanceTime();

    expect(app.state.widgets.configs).toEqual([]);
    expect(app.device.photoPicker.fileNames).toEqual([]);
  });
});

describe('editing', () => {
  test('saves a change while offline', async () => {
    const app = await startTestApp();
    app.markets.binance.failRequests();
    await startEditing(app, await placeConfiguredWidget(app));

    await pressControl('EUR', 'radio');

    expect((await saveConfig(app)).baseCurrency).toBe('EUR');
  });

  test('marks the row of a delisted pair', async () => {
    const app = await startTestApp();
    const widgetId = await placeConfiguredWidget(app);
    app.markets.binance.tickers.delete('BTCUSDT');

    await startEditing(app, widgetId);

    expect(screen.getByRole('button', { name: 'Change BTC/USDT' })).toHaveTextContent(
      /Pair unavailable/,
    );
  });

  test('explains a missing photo file', async () => {
    const app = await startTestApp();
    const appearance = { photoFileName: 'missing.jpg' };
    await startEditing(app, await placeConfiguredWidget(app, { appearance }));

    await pressControl('Look', 'tab');

    expect(screen.getByText(/photo is no longer on your device/)).toBeOnTheScreen();
  });

  test('says so when the widget has been removed', async () => {
    const app = await startTestApp();
    const widgetId = await placeConfiguredWidget(app);
    await startEditing(app, widgetId);

    await act(() => app.device.removeWidget(widgetId));

    expect(screen.getByText('This widget is gone')).toBeOnTheScreen();
  });
});

describe('the Style and Data tabs', () => {
  test('carry the coins over to another exchange', async () => {
    const app = await startPlacement(await startTestApp(), 'multiCoin');
    await pressControl('Remove BTC/USDT');

    await pressControl('OKX', 'radio');

    expect((await saveConfig(app)).pairs).toEqual([
      buildPairRef({ exchange: 'okx', base: 'ETH' }),
      buildPairRef({ exchange: 'okx', base: 'SOL' }),
    ]);
  });

  test('keep the pairs after a single-pair style was tried', async () => {
    const app = await startPlacement(await startTestApp(), 'multiCoin');
    await pressControl('Move SOL/USDT up');
    await pressControl('Style', 'tab');

    await pressControl('Compact', 'radio');
    await pressControl('Multi-coin', 'radio');

    expect((await saveConfig(app)).pairs.map(pair => pair.base)).toEqual(['BTC', 'SOL', 'ETH']);
  });

  test('refuse a duplicate pair', async () => {
    await startPlacement(await startTestApp(), 'multiCoin');

    await pressControl('Add a pair');
    await pressControl('ETH/USDT');

    expect(screen.getByText('ETH/USDT is already in this widget')).toBeOnTheScreen();
  });

  test('keep at least two pairs in a multiCoin widget', async () => {
    await startPlacement(await startTestApp(), 'multiCoin');

    await pressControl('Remove BTC/USDT');

    expect(screen.getByRole('button', { name: 'Remove ETH/USDT' })).toBeDisabled();
  });
});

describe('the Look tab', () => {
  async function enterText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }

  test('stores transparency as opacity', async () => {
    const app = await openLookTab();

    fireEvent(screen.getByLabelText('Transparency'), 'valueChange', 30);

    expect((await saveConfig(app)).appearance.opacity).toBe(70);
  });

  test('accepts a title of 24 emoji', async () => {
    const app = await openLookTab();

    await enterText('Custom title', '🚀'.repeat(24));

    expect((await saveConfig(app)).title).toBe('🚀'.repeat(24));
  });

  test('refuses a title of 25 characters', async () => {
    const app = await openLookTab();

    await enterText('Custom title', 'a'.repeat(25));

    expect(screen.getByText('Shorten the title to 24 characters or fewer')).toBeOnTheScreen();
    expect(await saveConfig(app)).toBeUndefined();
  });

  test('applies a hex colour as it is typed', async () => {
    const app = await openLookTab();
    await pressControl('Custom background color');

    await enterText('Hex color', '#AbCdEf ');

    expect((await saveConfig(app)).appearance.bgColor).toBe('#ABCDEF');
  });

  test('keeps the previous colour for an invalid hex value', async () => {
    const app = await openLookTab();
    await pressControl('Custom background color');

    await enterText('Hex color', '123');
    await enterText('Hex color', '123z');

    expect(screen.getByText(/Enter 3 or 6 digits/)).toBeOnTheScreen();
    expect((await saveConfig(app)).appearance.bgColor).toBe('#14161B');
  });

  test('keeps a hue that was chosen while the colour was grey', async () => {
    const app = await openLookTab();
    await pressControl('Custom background color');
    await enterText('Hex color', '#C8C8C8');

    fireEvent(screen.getByLabelText('Hue'), 'valueChange', 240);
    fireEvent(screen.getByLabelText('Saturation and brightness'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increaseSaturation' },
    });

    expect((await saveConfig(app)).appearance.bgColor).toBe('#B4B4C8');
  });

  test('gives a clear widget a light colour for dark text', async () => {
    const app = await openLookTab();
    await pressControl('Clear', 'radio');

    await pressControl(/Dark text/, 'switch');

    expect((await saveConfig(app)).appearance).toMatchObject({ bgColor: '#FAFAF7', opacity: 0 });
  });

  test('crops the photo to the ratio of the widget', async () => {
    const app = await openLookTab('large');

    await pressControl('Photo', 'radio');

    expect(app.device.photoPicker.requestedAspectRatios).toEqual([356 / 256]);
  });

  test.each(['cancelled', 'failed'])('keeps the photo after a %s pick', async outcome => {
    const app = await openLookTab();
    await pressControl('Photo', 'radio');
    const [fileName] = app.device.photoPicker.fileNames;
    app.device.photoPicker.outcome = outcome;

    await pressControl('Change photo');

    expect((await saveConfig(app)).appearance.photoFileName).toBe(fileName);
  });

  test('copies the appearance of another widget', async () => {
    const app = await startTestApp();
    await placeConfiguredWidget(app, { title: 'Savings', appearance: { cornerRadius: 3 } });
    await startPlacement(app);
    await pressControl('Look', 'tab');

    await pressControl('Copy the look of another widget');
    await pressControl(/Savings/);

    expect(await saveConfig(app)).toMatchObject({ title: '', appearance: { cornerRadius: 3 } });
  });

  test('resets to the default appearance of the style', async () => {
    const app = await openLookTab();
    await pressControl('Neon', 'radio');

    await pressControl('Reset look');

    expect((await saveConfig(app)).appearance.neonGlow).toBe(false);
  });
});

test('the Refresh tab saves the global refresh mode together with the widget', async () => {
  const app = await startPlacement(await startTestApp());
  await pressControl('Refresh', 'tab');
  await pressControl(/Aggressive/, 'radio');

  await saveConfig(app);

  expect(app.state.settings.refreshMode).toBe('aggressive');
});

import { getAgeInHours, test } from './ChartPage';
import { expect } from './fixtures';
import { activateWithKeyboard, TV_VIEWPORT } from './keyboard';

const TIMEFRAME_NAMES = [
  '1 minute',
  '15 minutes',
  '30 minutes',
  '1 hour',
  '4 hours',
  '1 day',
  '1 week',
  '1 month',
];

test.use({ viewport: TV_VIEWPORT, hasTouch: false });

test.beforeEach(({ chart }) => chart.openPair({ tv: '1' }));

function activateControl(page, name: string, role = 'button') {
  return activateWithKeyboard(page.getByRole(role, { name }));
}

/** Shows the crosshair, which starts at the right edge, and returns the age of its candle. */
async function readEdgeAgeInHours(page, chart) {
  await chart.waitForRest();
  await activateControl(page, 'Show crosshair');
  return getAgeInHours(await chart.readCrosshairTime());
}

test('the keyboard selects another pair', async ({ page }) => {
  await activateControl(page, 'Change pair');
  await activateWithKeyboard(page.getByRole('button', { name: /^ETH.*USDT/ }).first());

  await expect(page.getByRole('button', { name: 'Change pair, now ETH/USDT' })).toBeVisible();
});

test('the keyboard selects each timeframe', async ({ chart, page }) => {
  for (const name of TIMEFRAME_NAMES) {
    await activateControl(page, name, 'radio');

    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect(chart.series).toBeVisible();
  }
});

test('the keyboard switches the chart type', async ({ page }) => {
  await activateControl(page, 'Line', 'radio');
  await expect(page.getByTestId('close-line')).toBeVisible();

  await activateControl(page, 'Candles', 'radio');
  await expect(page.getByTestId('rising-candles')).toBeVisible();
});

test('the keyboard toggles each chart option', async ({ page }) => {
  await activateControl(page, 'Chart options');
  for (const [name, checked] of [
    ['Moving averages', false],
    ['Volume', false],
    ['Log scale', true],
  ]) {
    await activateControl(page, name, 'switch');
    await expect(page.getByRole('switch', { name })).toBeChecked({ checked });
  }

  await activateControl(page, 'Done');
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('the keyboard collapses and expands the side menu', async ({ page }) => {
  const pairButton = page.getByRole('button', { name: 'Change pair' });

  await activateControl(page, 'Hide menu');
  await expect(pairButton).toBeHidden();

  await activateControl(page, 'Show menu');
  await expect(pairButton).toBeVisible();
});

test('the keyboard opens the alert form', async ({ page }) => {
  await activateControl(page, 'Set alert');

  await expect(page.getByRole('textbox', { name: /Target price/ })).toBeVisible();
});

test('the keyboard toggles the watchlist star', async ({ page }) => {
  await activateControl(page, 'Remove BTC/USDT from watchlist');

  await expect(page.getByRole('button', { name: 'Add BTC/USDT to watchlist' })).toBeVisible();
});

test('the keyboard refreshes the candles', async ({ chart, page }) => {
  // Without intervals nothing polls, so only the button can send a request.
  await page.addInitScript('window.setInterval = () => 0');
  await chart.openPair({ tv: '1' });
  const candleResponse = page.waitForResponse('**/klines?*interval=1h*');

  await activateControl(page, 'Refresh');

  expect((await candleResponse).url()).toContain('symbol=BTCUSDT');
});

test('the keyboard zooms in and out', async ({ chart, page }) => {
  await activateControl(page, 'Zoom in');
  await expect.poll(() => chart.readCandleWidth()).toBeCloseTo(10.5);

  await activateControl(page, 'Zoom out');
  await expect.poll(() => chart.readCandleWidth()).toBeCloseTo(7);
});

for (const name of ['Show later', 'Back to latest']) {
  test(`the keyboard pans into the history and returns with "${name}"`, async ({ chart, page }) => {
    await activateControl(page, 'Show earlier');
    expect(await readEdgeAgeInHours(page, chart)).toBeGreaterThan(10);

    await activateControl(page, name);
    expect(await readEdgeAgeInHours(page, chart)).toBeLessThan(2);
  });
}

test('the keyboard steps the crosshair in both directions', async ({ chart, page }) => {
  await activateControl(page, 'Show crosshair');
  const firstTime = await chart.readCrosshairTime();
  const readOffsetInHours = async () =>
    getAgeInHours(await chart.readCrosshairTime()) - getAgeInHours(firstTime);

  await activateControl(page, 'Previous candle');
  await expect.poll(readOffsetInHours).toBeCloseTo(1);

  await activateControl(page, 'Next candle');
  await expect.poll(readOffsetInHours).toBeCloseTo(0);
});

test('the keyboard hides the crosshair without moving the focus', async ({ chart, page }) => {
  await activateControl(page, 'Show crosshair');
  await chart.tooltip.waitFor();

  await page.keyboard.press('Enter');

  await expect(chart.tooltip).toBeHidden();
});

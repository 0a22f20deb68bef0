import { test } from '../e2e/ChartPage';
import { saveScreenshot } from './saveScreenshot';

test('chart in portrait', async ({ chart, page, preview }) => {
  await chart.openPair({ seed: 'sample' });
  await page.getByRole('tab', { name: '4 hours' }).click();
  await saveScreenshot(page, 'chart');
  await chart.startLongPress(0.6, 0.45);
  await chart.touchScreen.endTouch();
  await saveScreenshot(page, 'chart-crosshair');
  await page.getByRole('button', { name: 'Share chart' }).click();
  const { bytes } = await preview.readSharedFile();

  await page.getByRole('radio', { name: 'Line' }).click();
  await page.getByRole('tab', { name: '1 month' }).click();
  await page.getByRole('button', { name: 'Chart options' }).click();
  await page.getByRole('switch', { name: 'Log scale' }).click();
  await saveScreenshot(page, 'chart-options');
  await page.getByRole('switch', { name: 'Moving averages' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await chart.startPan(0.02, 1);
  await chart.touchScreen.endTouch();
  await saveScreenshot(page, 'chart-history-end');

  await page.setViewportSize({ width: 600, height: 450 });
  await page.goto(`data:image/png;base64,${bytes.toString('base64')}`);
  await saveScreenshot(page, 'chart-shared-image');
});

test('chart in landscape', async ({ chart, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await chart.openPair({ seed: 'sample' });
  await saveScreenshot(page, 'chart-landscape');
  await page.getByRole('button', { name: 'Hide menu' }).click();
  await chart.waitForRest();
  await chart.startLongPress(0.66);
  await chart.touchScreen.endTouch();
  await saveScreenshot(page, 'chart-landscape-collapsed');
  await page.getByRole('button', { name: 'Show menu' }).click();
  await page.setViewportSize({ width: 640, height: 320 });
  await saveScreenshot(page, 'chart-landscape-small');
});

test('chart on TV', async ({ chart, page }) => {
  await page.setViewportSize({ width: 960, height: 540 });
  await chart.openPair({ seed: 'sample', tv: '1' });
  await page.getByRole('button', { name: 'Show crosshair' }).press('Enter');
  await saveScreenshot(page, 'chart-tv');
});

test('chart with extreme prices at 320 dp', async ({ chart, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await chart.openPair({ clock: '12' }, 'binance', 'SHIBUSDT');
  await saveScreenshot(page, 'chart-small-price');
  await chart.startLongPress(0.3, 0.3);
  await chart.touchScreen.endTouch();
  await saveScreenshot(page, 'chart-small-crosshair');
  await chart.scalePrices(1_650_000_000);
  await chart.openPair();
  await saveScreenshot(page, 'chart-large-price');
});

test('chart in the alert form', async ({ chart, page }) => {
  await chart.openPair();
  await page.getByRole('button', { name: 'Set alert' }).click();
  await saveScreenshot(page, 'chart-alert-form');
  const targetField = page.getByRole('textbox', { name: /Target price/ });
  await targetField.fill('72000');
  await saveScreenshot(page, 'chart-alert-form-near');
  await page.setViewportSize({ width: 320, height: 640 });
  await targetField.fill('250000');
  await saveScreenshot(page, 'chart-alert-form-distant');
});

test('chart states', async ({ chart, page, preview, simulator }) => {
  await chart.openPair();
  await preview.setAirplaneMode(true);
  await page.getByText(/chart stale since/).waitFor();
  await saveScreenshot(page, 'chart-stale');
  await page.getByRole('tab', { name: '1 day' }).click();
  await saveScreenshot(page, 'chart-error');

  await chart.openPair();
  simulator.delistToken('binance', 'BTC');
  await page.getByRole('heading', { name: 'Pair unavailable' }).waitFor();
  await saveScreenshot(page, 'chart-unavailable');

  await chart.openPair({}, 'okx', 'ETH-USDT');
  simulator.setFailure('okx', 'timeout');
  await page.getByRole('tab', { name: '1 week' }).click();
  await saveScreenshot(page, 'chart-loading');
});

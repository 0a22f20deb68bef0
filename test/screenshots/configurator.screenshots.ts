import { EXCHANGE_IDS } from '@goldwick/market-data';
import type { Page } from '@playwright/test';
import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

async function placeWidget(page: Page, style: string) {
  await page.evaluate(value => window.goldwick.device.placeWidget(value), style);
  await page.getByRole('button', { name: 'Save widget' }).waitFor();
}

function clickControl(page: Page, role, name: string) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

test('configurator tabs', async ({ preview, page }) => {
  await preview.openPage({ seed: 'sample' });
  await placeWidget(page, 'standard');
  for (const tab of ['Data', 'Style', 'Refresh']) {
    await clickControl(page, 'tab', tab);
    await saveScreenshot(page, `configurator-${tab.toLowerCase()}`);
  }
  await clickControl(page, 'tab', 'Look');
  await clickControl(page, 'radio', 'Neon');
  await saveScreenshot(page, 'configurator-look');
  await clickControl(page, 'radio', 'Plum');
  await clickControl(page, 'button', 'Custom background color');
  await page.getByRole('slider', { name: 'Hue' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'configurator-picker');
  await page.getByLabel('Hex color').fill('#12xz');
  await page.getByRole('radio', { name: 'Plum' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'configurator-color');
  await clickControl(page, 'radio', 'Photo');
  await clickControl(page, 'button', 'Preview on a light wallpaper');
  await saveScreenshot(page, 'configurator-photo');
  await clickControl(page, 'radio', 'Clear');
  await page.getByRole('switch', { name: 'Dark text' }).click();
  await saveScreenshot(page, 'configurator-clear');
  await page.getByLabel('Custom title').fill('My very long-term savings plan');
  await page.getByRole('button', { name: 'Reset look' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'configurator-title');
  await clickControl(page, 'button', 'Copy the look of another widget');
  await saveScreenshot(page, 'configurator-copy');
});

test('configurator sizes', async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await preview.openPage();
  await placeWidget(page, 'multiCoin');
  await page.getByRole('button', { name: 'Add a pair' }).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'configurator-320-data');
  await clickControl(page, 'tab', 'Look');
  await saveScreenshot(page, 'configurator-320-look');
  await page.setViewportSize({ width: 320, height: 370 });
  await page.getByLabel('Custom title').fill('Favorites');
  await saveScreenshot(page, 'configurator-320-keyboard');
  await page.setViewportSize({ width: 844, height: 390 });
  await placeWidget(page, 'large');
  await saveScreenshot(page, 'configurator-landscape');
});

test('configurator without an exchange', async ({ preview, page, simulator }) => {
  EXCHANGE_IDS.forEach(exchange => simulator.setFailure(exchange, 'server'));
  await preview.openPage();
  await placeWidget(page, 'standard');
  await saveScreenshot(page, 'configurator-error');
});

test('widget gallery', async ({ preview, page }) => {
  await preview.openPage();
  await saveScreenshot(page, 'widget-promo');
  await clickControl(page, 'button', 'Prices on your home screen');
  await saveScreenshot(page, 'widget-gallery');
  await clickControl(page, 'button', 'Add to home screen: Large chart');
  await saveScreenshot(page, 'widget-editor');
  await clickControl(page, 'button', 'Save widget');
  await clickControl(page, 'button', 'Add to home screen: Standard');
  await clickControl(page, 'button', 'Close');
  await page.getByText('On your home screen', { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'widget-gallery-placed');
  await page.evaluate(() => (window.goldwick.device.widgetHost.canPin = false));
  await clickControl(page, 'button', 'Add to home screen: Glass');
  await saveScreenshot(page, 'widget-gallery-instructions');
});

import { MINUTE_MS } from '@goldwick/market-data';
import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

/** Captures the ticker, the feed and the toggles, and returns to Market. */
async function saveListingScreens(page, stateName: string) {
  await saveScreenshot(page, `listings-${stateName}-ticker`);
  await page.getByRole('button', { name: /^New listings:/ }).click();
  await saveScreenshot(page, `listings-${stateName}-feed`);
  await page.getByRole('button', { name: 'Listing notifications' }).click();
  await saveScreenshot(page, `listings-${stateName}-toggles`);
  await page.getByRole('tab', { name: 'Market' }).click();
}

test('listings', async ({ preview, page }) => {
  await preview.openPage({ seed: 'sample' });
  await saveListingScreens(page, 'live');
  await page.setViewportSize({ width: 844, height: 390 });
  await saveListingScreens(page, 'landscape');
  await page.setViewportSize({ width: 320, height: 640 });
  await saveListingScreens(page, 'small');

  await page.setViewportSize({ width: 360, height: 780 });
  await preview.setAirplaneMode(true);
  await preview.advanceClock(20 * MINUTE_MS);
  await page.evaluate(() => {
    window.goldwick.device.notifier.permission = 'denied';
    window.goldwick.returnFromSystemSettings();
  });
  await saveListingScreens(page, 'stale');
});

test('listings on a fresh install', async ({ preview, page }) => {
  await preview.openPage();
  await saveListingScreens(page, 'empty');
});

test('listings while the backend fails', async ({ preview, page, backend }) => {
  backend.setRouteFailure('listings', true);
  await preview.openPage();
  await saveListingScreens(page, 'error');
});

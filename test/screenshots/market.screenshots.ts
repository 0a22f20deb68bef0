import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

test('market', async ({ preview, page }) => {
  await preview.openPage({ seed: 'sample' });
  await page.getByText(/% up/).waitFor();
  await saveScreenshot(page, 'market');
  await page.getByRole('tab', { name: 'Gainers' }).click();
  await saveScreenshot(page, 'market-gainers');
  await page.getByLabel(/Fear and greed index/).click();
  await saveScreenshot(page, 'market-fear-greed');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Watchlist' }).click();
  await preview.setAirplaneMode(true);
  await preview.advanceClock(120_000);
  await page.getByText(/prices stale since/).waitFor();
  await saveScreenshot(page, 'market-stale');
  await page.getByRole('button', { name: 'Edit watchlist' }).click();
  await saveScreenshot(page, 'market-watchlist-editor');
  await page.getByRole('button', { name: 'Add pair' }).click();
  await saveScreenshot(page, 'market-pair-picker');
});

test('market on an offline first run', async ({ preview, page }) => {
  await page.route(
    url => !url.href.startsWith(process.env.PREVIEW_URL) && !url.pathname.includes('/control/'),
    route => route.abort(),
  );
  await preview.openPage();
  await saveScreenshot(page, 'market-offline-first-run');
});

import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, query: {} },
  small: { viewport: { width: 320, height: 640 }, query: {} },
  medium: { viewport: { width: 360, height: 780 }, query: {} },
  large: { viewport: { width: 412, height: 915 }, query: {} },
  landscape: { viewport: { width: 780, height: 360 }, query: {} },
  tv: { viewport: { width: 960, height: 540 }, query: { tv: '1' } },
} as const;

for (const [deviceName, { viewport, query }] of Object.entries(DEVICES)) {
  test(`market on ${deviceName}`, async ({ preview, page }) => {
    const prefix = deviceName === 'phone' ? 'market' : `market-${deviceName}`;
    await page.setViewportSize(viewport);
    await preview.openPage({ seed: 'sample', ...query });
    await page.getByText(/% up/).waitFor();
    await saveScreenshot(page, prefix);
    await page.getByRole('tab', { name: 'Gainers' }).click();
    await saveScreenshot(page, `${prefix}-gainers`);
    await page.getByLabel(/Fear and greed index/).click();
    await saveScreenshot(page, `${prefix}-fear-greed`);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('tab', { name: 'Watchlist' }).click();
    await preview.setAirplaneMode(true);
    await preview.advanceClock(120_000);
    await page
      .getByText(/prices stale since/)
      .first()
      .waitFor();
    await saveScreenshot(page, `${prefix}-stale`);
    await page.getByRole('button', { name: 'Edit watchlist' }).click();
    await saveScreenshot(page, `${prefix}-watchlist-editor`);
    await page.getByRole('button', { name: 'Add pair' }).click();
    await saveScreenshot(page, `${prefix}-pair-picker`);
    await page.getByRole('textbox', { name: 'Search pairs' }).fill('nothing');
    await saveScreenshot(page, `${prefix}-no-match`);
  });
}

test('market on an offline first run', async ({ preview, page }) => {
  await page.route(
    url => !url.href.startsWith(process.env.PREVIEW_URL) && !url.pathname.includes('/control/'),
    route => route.abort(),
  );
  await preview.openPage();
  await saveScreenshot(page, 'market-offline-first-run');
});

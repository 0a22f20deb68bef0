import { expect, test } from './fixtures';

test('acceptance 7: Market shows cached values with the stale banner in airplane mode', async ({
  launcher,
  page,
  simulator,
}) => {
  const { app } = launcher;
  const btcRow = app.getByRole('button', { name: 'BTC /USDT Binance 69,412.50' });
  simulator.setPrice('BTC', 69_412.5);
  await launcher.openPage();
  await btcRow.waitFor();
  await app.getByLabel(/Fear and greed index: \d+/).waitFor();
  await app.getByText(/\d+% up/).waitFor();
  await launcher.clickControl('Close app');
  await page.getByLabel('Airplane mode').check();
  await launcher.rebootDevice();

  await launcher.clickControl('Open app');

  await expect(app.getByText(/Binance prices stale since .*\d\d:\d\d/)).toBeVisible();
  await expect(btcRow).toBeVisible();
  await expect(app.getByLabel(/Fear and greed index: \d+/)).toContainText('Stale since');
  await expect(app.getByRole('button', { name: /24h volume/ })).toContainText(/% up.*Stale since/);
});

test('dragging a row reorders the watchlist', async ({ preview, page }) => {
  await preview.openPage();
  await page.getByRole('button', { name: 'Edit watchlist' }).click();
  const handle = await page.getByLabel('Reorder BTC/USDT').boundingBox();

  await page.mouse.move(handle.x + 24, handle.y + 24);
  await page.mouse.down();
  await page.mouse.move(handle.x + 24, handle.y + 165, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByLabel(/^Reorder/).nth(2)).toHaveAccessibleName('Reorder BTC/USDT');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap leaves no focus ring', async ({ preview, page }) => {
    const tab = page.getByRole('tab', { name: 'Gainers' });
    await preview.openPage();

    await tab.tap();

    await expect(tab).toBeFocused();
    await expect(tab).toHaveCSS('outline-style', 'none');
  });
});

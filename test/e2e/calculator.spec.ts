import { expect, test } from './fixtures';
import { chooseAsset } from './chooseAsset';

test('acceptance 8: 1 ETH in EUR is the ETH/USDT price times the USD to EUR rate', async ({
  backend,
  page,
  preview,
  simulator,
}) => {
  simulator.setPrice('ETH', 3000);
  simulator.setPrice('EUR', 1 / 0.9);
  await backend.refreshMarketData();
  await preview.openPage();
  await page.getByRole('button', { name: 'Calculator' }).click();

  await chooseAsset(page, 'from', 'ETH');
  await chooseAsset(page, 'to', 'EUR');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');

  await expect(page.getByLabel('2,700.00 EUR', { exact: true })).toBeVisible();
  await expect(page.getByText(/^As of .*\d\d:\d\d$/)).toBeVisible();
});

test('the largest amount gives a one-line result at 320 dp', async ({ page, preview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.openPage();
  await page.getByRole('button', { name: 'Calculator' }).click();
  await chooseAsset(page, 'to', 'VND');

  await page.getByRole('textbox', { name: 'Amount' }).fill('1000000000000');

  const result = page.getByLabel(/^[\d,.]{28,} VND$/);
  await expect(result).toBeInViewport({ ratio: 1 });
  await expect(result).toHaveCSS('height', '40px');
});

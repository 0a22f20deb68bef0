import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

test('portfolio', async ({ preview, page }) => {
  await preview.openPage({ seed: 'sample', link: 'portfolio' });
  const chart = page.getByRole('img', { name: 'Portfolio history' });
  await chart.waitFor();
  await saveScreenshot(page, 'portfolio');
  await page.getByRole('tab', { name: 'Past year' }).click();
  await chart.click();
  await saveScreenshot(page, 'portfolio-crosshair');
  await page.getByRole('button', { name: 'Hide balance' }).click();
  await saveScreenshot(page, 'portfolio-privacy');
  await page.getByText('•••• BTC').last().click();
  await saveScreenshot(page, 'portfolio-privacy-form');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Show balance' }).click();
  await page.setViewportSize({ width: 640, height: 360 });
  await saveScreenshot(page, 'portfolio-landscape');
  await page.setViewportSize({ width: 320, height: 700 });
  await preview.setAirplaneMode(true);
  await page
    .getByText(/prices stale since/)
    .last()
    .waitFor();
  await saveScreenshot(page, 'portfolio-stale-320');
  await page.getByText('0.5 BTC').click();
  await page.getByRole('button', { name: 'Delete holding' }).click();
  await saveScreenshot(page, 'portfolio-delete-320');
});

test('holding form', async ({ preview, page }) => {
  const addButton = page.getByRole('button', { name: 'Add holding' }).last();
  async function fillBitcoinForm(amount: string, buyPrice: string) {
    await page
      .getByRole('button', { name: /BTC.*Binance.*%/ })
      .last()
      .click();
    await page.getByLabel('Amount').fill(amount);
    await page.getByLabel('Average buy price').fill(buyPrice);
  }

  await preview.openPage({ link: 'portfolio' });
  await page.getByText('Add your first holding.').waitFor();
  await saveScreenshot(page, 'portfolio-empty');
  await addButton.click();
  await page.getByText('Bitcoin', { exact: true }).waitFor();
  await saveScreenshot(page, 'portfolio-coin-search');
  await page.getByText('Bitcoin', { exact: true }).click();
  await saveScreenshot(page, 'portfolio-price-source');
  await fillBitcoinForm('0.5', '60,000');
  await saveScreenshot(page, 'portfolio-form');
  await addButton.click();
  await page.getByText('Your history starts today').waitFor();
  await addButton.click();
  await page.getByText('Bitcoin', { exact: true }).click();
  await fillBitcoinForm('0.2', '68,000');
  await addButton.click();
  await saveScreenshot(page, 'portfolio-merge');
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByText('Your history starts today').waitFor();
  await addButton.click();
  await page.getByLabel('Search coins').fill('Gold bar');
  await saveScreenshot(page, 'portfolio-coin-search-no-match');
  await page.getByRole('button', { name: 'Add a custom asset' }).click();
  await page.getByLabel('Amount').fill('-2');
  await addButton.click();
  await saveScreenshot(page, 'portfolio-form-custom-invalid');
  await page.getByLabel('Amount').fill('2');
  await addButton.click();
  await page.getByText('1 holding has no price').waitFor();
  await saveScreenshot(page, 'portfolio-first-day-unpriced');
});

test('cash holding', async ({ preview, page }) => {
  const addButton = page.getByRole('button', { name: 'Add holding' }).last();
  await page.setViewportSize({ width: 360, height: 780 });
  await preview.openPage({ link: 'portfolio' });
  await addButton.click();
  await page.getByLabel('Search coins').fill('euro');
  await saveScreenshot(page, 'portfolio-cash-search-360');
  await page.getByText('Euro', { exact: true }).click();
  await page.getByLabel('Amount').fill('1,650,000,000');
  await addButton.click();
  await page.getByText('Your history starts today').waitFor();
  await saveScreenshot(page, 'portfolio-cash-360');
  await page.setViewportSize({ width: 412, height: 892 });
  await page.getByRole('button', { name: 'Portfolio currency' }).click();
  await saveScreenshot(page, 'portfolio-currency-412');
});

test('holdings in the widget configurator', async ({ launcher, page }) => {
  await launcher.openPage({ seed: 'sample' });
  await launcher.addWidget('portfolioPro');
  await launcher.app.getByRole('tab', { name: 'Data' }).click();
  await saveScreenshot(page, 'portfolio-configurator');
});

test('portfolio on TV', async ({ preview, page }) => {
  await page.setViewportSize({ width: 960, height: 540 });
  await preview.openPage({ seed: 'sample', link: 'portfolio', tv: '1' });
  await page.getByRole('button', { name: 'Earlier day' }).click();
  await saveScreenshot(page, 'portfolio-tv');
});

import { chooseAsset } from '../e2e/chooseAsset';
import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

async function openCalculator(preview, query = {}) {
  await preview.openPage(query);
  await preview.page.getByRole('button', { name: 'Calculator' }).click();
  await preview.page.getByText(/^As of/).waitFor();
}

test('calculator', async ({ preview, page }) => {
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  await openCalculator(preview);
  await saveScreenshot(page, 'calculator');
  await page.getByRole('button', { name: 'Convert from' }).click();
  await saveScreenshot(page, 'calculator-picker-crypto');
  await page.getByRole('tab', { name: 'Fiat' }).click();
  await saveScreenshot(page, 'calculator-picker-fiat');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.setViewportSize({ width: 640, height: 360 });
  await saveScreenshot(page, 'calculator-landscape');
  await page.setViewportSize({ width: 320, height: 844 });
  await chooseAsset(page, 'to', 'VND');
  await amountField.fill('999,999,999,999.99999999');
  await saveScreenshot(page, 'calculator-320-largest');
  await page.getByRole('button', { name: 'Swap currencies' }).click();
  await amountField.fill('0.000000001');
  await saveScreenshot(page, 'calculator-320-invalid');
  await amountField.fill('0.00000001');
  await preview.setAirplaneMode(true);
  await preview.advanceClock(6 * 60_000);
  await page.getByText(/Currency rates stale/).waitFor();
  await saveScreenshot(page, 'calculator-320-smallest-stale');
});

test('calculator without fiat rates', async ({ backend, preview, page }) => {
  backend.setRouteFailure('fx', true);
  await openCalculator(preview);
  await chooseAsset(page, 'to', 'EUR');
  await page.getByText('Rate unavailable').waitFor();
  await saveScreenshot(page, 'calculator-unavailable');
});

test('calculator on TV', async ({ preview, page }) => {
  await page.setViewportSize({ width: 960, height: 540 });
  await openCalculator(preview, { tv: '1' });
  await page.getByRole('button', { name: 'Swap currencies' }).focus();
  await saveScreenshot(page, 'calculator-tv');
});

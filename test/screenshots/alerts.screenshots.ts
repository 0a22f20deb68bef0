import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { test } from '../e2e/fixtures';
import { buildPriceAlert, buildTriggeredAlert } from '../fixtures/alerts';
import { buildPairRef } from '../fixtures/pairs';
import { saveScreenshot } from './saveScreenshot';

async function openAlerts(preview, query = {}) {
  await preview.openPage(query);
  await preview.page.getByRole('tab', { name: 'Alerts', exact: true }).click();
}

async function openNewAlert(page, target) {
  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByLabel(/Target price in/).fill(target);
}

test('alerts', async ({ preview, page, simulator }) => {
  simulator.setPrice('SOL', 171.35);
  await openAlerts(preview, { seed: 'sample' });
  await saveScreenshot(page, 'alerts');
  await page.getByRole('button', { name: /^Re-arm/ }).click();
  await saveScreenshot(page, 'alerts-rearm');
  await page.getByRole('button', { name: 'Delete alert' }).click();
  await saveScreenshot(page, 'alerts-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await openNewAlert(page, '72,000');
  await saveScreenshot(page, 'alerts-form');
});

test('alerts on a fresh install', async ({ preview, page }) => {
  await openAlerts(preview);
  await saveScreenshot(page, 'alerts-empty');
  await page.getByRole('button', { name: 'Create your first alert' }).click();
  await saveScreenshot(page, 'alerts-form-empty');
  await page.getByLabel(/Target price in/).fill('1,2,3');
  await page.getByRole('button', { name: 'Create alert' }).click();
  await saveScreenshot(page, 'alerts-form-invalid');
});

test('alerts with problems', async ({ preview, page, simulator }) => {
  await openAlerts(preview, { seed: 'sample' });
  simulator.delistToken('bybit', 'DOGE');
  await page.getByText('Pair unavailable').last().waitFor();
  await preview.setAirplaneMode(true);
  await page.evaluate(() => (window.goldwick.device.notifier.blockedChannels = ['alertSound']));
  await openNewAlert(page, '70000');
  await page.getByRole('radio', { name: 'Rises to target' }).click();
  await saveScreenshot(page, 'alerts-form-offline');
  await page.getByRole('button', { name: 'Create alert' }).click();
  await saveScreenshot(page, 'alerts-problems');
});

test('alerts with long numbers on small screens', async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openAlerts(preview);
  const pair = buildPairRef({ base: 'PEPE', priceDecimals: 8 });
  await preview.saveChange(upsertAlert(buildPriceAlert({ id: '1', target: '1650000000' })));
  await preview.saveChange(
    upsertAlert(buildPriceAlert({ id: '2', pair, condition: 'below', target: '0.0000000031' })),
  );
  await preview.saveChange(upsertAlert(buildTriggeredAlert({ id: '3' })));
  await saveScreenshot(page, 'alerts-320');
  await page.getByRole('button', { name: /^Edit BTC.*70,000/ }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'alerts-triggered-320');
  await openNewAlert(page, '1,650,000,000');
  await saveScreenshot(page, 'alerts-form-320');
  await page.setViewportSize({ width: 780, height: 360 });
  await saveScreenshot(page, 'alerts-form-landscape');
});

import { HOUR_MS } from '@goldwick/market-data';
import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, query: {} },
  small: { viewport: { width: 320, height: 640 }, query: { clock: '12' } },
  landscape: { viewport: { width: 780, height: 360 }, query: {} },
} as const;

function clickButton(page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function openMoreTab(preview, query = {}) {
  await preview.openPage({ seed: 'sample', ...query });
  await preview.page.getByRole('tab', { name: 'More' }).click();
}

for (const [deviceName, { viewport, query }] of Object.entries(DEVICES)) {
  test(`settings on ${deviceName}`, async ({ preview, page }) => {
    const saveScreen = (name: string) => saveScreenshot(page, `settings-${deviceName}-${name}`);
    await page.setViewportSize(viewport);
    await openMoreTab(preview, query);
    await saveScreen('more');
    await clickButton(page, 'Quiet hours');
    await page.getByRole('switch', { name: 'Pause updates every day' }).click();
    await saveScreen('refresh');
    await clickButton(page, /^From/);
    for (let hourCount = 0; hourCount < 8; hourCount += 1) {
      await clickButton(page, 'One hour later');
    }
    await clickButton(page, 'Save');
    await saveScreen('equal-times');
    await clickButton(page, 'Cancel');
    await page.getByRole('radio', { name: 'Aggressive' }).click();
    await saveScreen('exact-alarms');
    await clickButton(page, 'Not now');
    await clickButton(page, /^Back$/);

    await clickButton(page, 'Background health');
    await saveScreen('health');
    await clickButton(page, /^Back$/);

    await page.evaluate(() => (window.goldwick.device.overlay.permission = 'denied'));
    await clickButton(page, 'Floating bubble');
    await page.getByRole('switch', { name: 'Show over other apps' }).click();
    await clickButton(page, 'Open settings');
    await saveScreen('bubble-denied');
    await clickButton(page, /^Back$/);

    await clickButton(page, 'Remove ads');
    await clickButton(page, 'Restore purchase');
    await saveScreen('nothing-to-restore');
    await page.evaluate(() => (window.goldwick.billing.storeResponse = 'unreachable'));
    await clickButton(page, 'Continue to purchase');
    await saveScreen('store-unreachable');
    await page.evaluate(() => (window.goldwick.billing.storeResponse = 'purchased'));
    await clickButton(page, 'Try again');
    await saveScreen('purchased');
  });
}

test('language, About and licenses', async ({ preview, page }) => {
  await openMoreTab(preview);
  await clickButton(page, 'Language');
  await saveScreenshot(page, 'settings-language');
  await page.getByRole('radio', { name: 'Follow device' }).click();
  await clickButton(page, 'About');
  await saveScreenshot(page, 'settings-about');
  await clickButton(page, 'Open-source licenses');
  await clickButton(page, '@babel/runtime');
  await saveScreenshot(page, 'settings-license');
});

test('background health after missed checks', async ({ preview, page }) => {
  await openMoreTab(preview);
  await clickButton(page, 'Background health');
  await preview.advanceClock(3 * HOUR_MS);
  await page.evaluate(() => {
    const { notifier, backgroundRestrictions } = window.goldwick.device;
    notifier.permission = 'denied';
    Object.assign(backgroundRestrictions.status, {
      isBackgroundRestricted: true,
      hasVendorSettings: true,
    });
    window.goldwick.returnFromSystemSettings();
  });
  await saveScreenshot(page, 'settings-health-missed');
  await page.getByText('KuCoin', { exact: true }).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-health-exchanges');
});

test('More on TV', async ({ preview, page }) => {
  await page.setViewportSize({ width: 960, height: 540 });
  await openMoreTab(preview, { tv: '1' });
  await saveScreenshot(page, 'settings-tv-more');
});

import { updateSettings } from '../../mobile/src/store/core/settingsSlice';
import { expect, test } from './fixtures';
import type { Launcher } from './Launcher';

async function placeWidget(launcher: Launcher, style: string) {
  await launcher.addWidget(style);
  await launcher.app.getByRole('button', { name: 'Save widget' }).click();
  await expect(launcher.closedAppMessage).toBeVisible();
}

/** Quiet hours stop every polling timer, but not a request that an interaction causes. */
async function pausePolling(launcher: Launcher) {
  const hour = new Date().getUTCHours();
  const quietHours = { startMinute: hour * 60, endMinute: ((hour + 2) % 24) * 60 };
  await launcher.saveChange(updateSettings({ quietHours }));
  // Ends the requests that Market has already started.
  await launcher.rebootDevice();
}

test('acceptance 1: a new standard widget shows price, 24h change, high and low', async ({
  launcher,
  simulator,
}) => {
  simulator.setPrice('BTC', 69_900);
  await launcher.openPage();
  const { app } = launcher;

  await launcher.addWidget('standard');
  await app.getByRole('radio', { name: 'OKX' }).click();
  await app.getByRole('button', { name: 'Change BTC/USDT' }).click();
  await app.getByRole('textbox', { name: 'Search pairs' }).fill('btc/usdt');
  await app.getByRole('dialog').getByRole('button', { name: 'BTC/USDT', exact: true }).click();
  await app.getByRole('button', { name: 'Save widget' }).click();

  const widget = launcher.getWidget(1);
  await expect(widget).toContainText('OKX');
  await expect(widget).toContainText('69,900.0');
  await expect(widget).toContainText(/[+−]\d+\.\d\d%/);
  await expect(widget).toContainText(/L \d+,\d{3}\.\d/);
  await expect(widget).toContainText(/H \d+,\d{3}\.\d/);
});

test('acceptance 2: a tap moves the large widget from 1h to 4h without opening the app', async ({
  launcher,
}) => {
  await launcher.openPage();
  await placeWidget(launcher, 'large');
  await expect(launcher.getWidget(1)).toContainText('1h');

  await launcher.tapWidget(1);

  await expect(launcher.getWidget(1)).toContainText('4h');
  await expect(launcher.closedAppMessage).toBeVisible();
});

test('moving a slider causes no request and no storage write', async ({
  launcher,
  page,
  simulator,
}) => {
  await launcher.openPage();
  const { app } = launcher;
  await pausePolling(launcher);
  await launcher.addWidget('standard');
  await app.getByRole('tab', { name: 'Look' }).click();
  await expect(app.getByRole('img', { name: /BTC.*in 24 hours/ })).toBeVisible();
  await page.evaluate(() => (window.goldwick.device.storage.writeCount = 0));
  simulator.clearRequestLog();

  const slider = app.getByRole('slider', { name: 'Transparency' });
  const { x, y, width, height } = await slider.boundingBox();
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(app.getByText('100%', { exact: true })).toBeVisible();
  expect(simulator.getRequestLog()).toEqual([]);
  expect(await page.evaluate(() => window.goldwick.device.storage.writeCount)).toBe(0);
});

test('a slider responds to a press above its track', async ({ launcher, page }) => {
  await launcher.openPage();
  await launcher.addWidget('standard');
  await launcher.app.getByRole('tab', { name: 'Look' }).click();
  const slider = launcher.app.getByRole('slider', { name: 'Transparency' });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.click(x + width - 2, y + height / 2 - 22);

  await expect(launcher.app.getByText('100%', { exact: true })).toBeVisible();
});

test('a drag beyond the top left of the colour panel selects white', async ({ launcher, page }) => {
  await launcher.openPage();
  const { app } = launcher;
  await launcher.addWidget('standard');
  await app.getByRole('tab', { name: 'Look' }).click();
  await app.getByRole('button', { name: 'Custom background color' }).click();
  const panel = app.getByLabel('Saturation and brightness');
  await panel.hover();
  const { x, y } = await panel.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x - 5, y - 5, { steps: 5 });
  await page.mouse.up();

  await expect(app.getByLabel('Hex color')).toHaveValue('#FFFFFF');
});

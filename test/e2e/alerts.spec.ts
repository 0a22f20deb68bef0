import { MINUTE_MS } from '@goldwick/market-data';
import { expect, test } from './fixtures';

test.beforeEach(async ({ launcher, simulator }) => {
  const { app } = launcher;
  simulator.setPrice('BTC', 69_900);
  await launcher.openPage();
  await app.getByRole('button', { name: /Binance 69,900.00/ }).waitFor();
  await app.getByRole('tab', { name: 'Alerts', exact: true }).click();
  await app.getByRole('button', { name: 'New alert' }).click();
  await app.getByLabel('Target price in USDT').fill('70,000');
  await app.getByText('When BTC rises to 70,000.00').waitFor();
  await app.getByRole('button', { name: 'Create alert' }).click();
  await app.getByRole('switch', { name: /Above 70,000.00/ }).waitFor();
});

test('acceptance 3: an alert above 70,000 notifies once with sound at 70,050', async ({
  launcher,
  page,
  simulator,
}) => {
  simulator.setPrice('BTC', 70_050);

  await launcher.app.getByRole('heading', { name: 'Triggered' }).waitFor();
  simulator.setPrice('BTC', 70_060);
  await launcher.app.getByText('Now 70,060.00').waitFor();

  await expect(launcher.notifications).toHaveText([
    /with sound.*BTC\/USDT rose to 70,000.00.*Now 70,050.00 on Binance/,
  ]);
  expect(await page.evaluate(() => window.goldwick.device.notifier.history.length)).toBe(1);
});

test('a spike between two background checks notifies while the app is closed', async ({
  launcher,
  simulator,
}) => {
  await launcher.clickControl('Close app');
  await launcher.advanceClock(5 * MINUTE_MS);
  simulator.setPrice('BTC', 70_000);
  simulator.setPrice('BTC', 69_950);

  await launcher.advanceClock(15 * MINUTE_MS);

  await expect(launcher.notifications).toHaveText([
    /Reached 70,000.00 at .*\d\d:\d\d · Now 69,950.00/,
  ]);
});

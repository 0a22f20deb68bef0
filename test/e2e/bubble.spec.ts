import { expect, test } from './fixtures';
import type { Launcher } from './Launcher';

async function switchBubbleOn({ app }: Launcher) {
  await app.getByRole('tab', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Floating bubble' }).click();
  await app.getByRole('button', { name: 'BTC/USDT Binance' }).waitFor();
  await app.getByRole('switch', { name: 'Show over other apps' }).click();
  await app.getByRole('button', { name: 'Open settings' }).click();
}

test('acceptance 11: denying the overlay permission returns the toggle to off with an explanation', async ({
  launcher,
  page,
}) => {
  const { app } = launcher;
  await launcher.openPage();
  await page.getByLabel('Deny overlay').check();

  await switchBubbleOn(launcher);

  await expect(
    app.getByText(/The bubble stays off because Goldwick isn’t allowed/),
  ).toBeInViewport();
  await expect(app.getByRole('switch', { name: 'Show over other apps' })).not.toBeChecked();
  await expect(launcher.bubble).toBeHidden();
});

test('the bubble keeps updating after a reboot', async ({ launcher, simulator }) => {
  simulator.setPrice('BTC', 69_900);
  await launcher.openPage();
  await switchBubbleOn(launcher);
  await expect(launcher.bubble).toContainText('69,900.00');

  await launcher.rebootDevice();
  simulator.setPrice('BTC', 71_000);
  await launcher.clickControl('+30 s');

  await expect(launcher.bubble).toContainText('71,000.00');
});

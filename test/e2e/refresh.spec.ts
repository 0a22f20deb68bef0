import { MINUTE_MS } from '@goldwick/market-data';
import { expect, test } from './fixtures';
import type { Launcher } from './Launcher';

/** Leaves the app closed, with a standard widget that shows BTC at 69,900. */
async function startWithWidget(launcher: Launcher, simulator, clockTime: string) {
  simulator.setPrice('BTC', 69_900);
  await launcher.openPage();
  await launcher.setClock(clockTime);
  await launcher.addWidget('standard');
  await launcher.app.getByRole('button', { name: 'Save widget' }).click();
  await expect(launcher.closedAppMessage).toBeVisible();
  await expect(launcher.getWidget(1)).toContainText('69,900.00');
  return launcher.getWidget(1);
}

test('acceptance 4: quiet hours stop the service and the widget from 23:00 until 07:00', async ({
  launcher,
  page,
  simulator,
}) => {
  const { app, serviceNotification } = launcher;
  const widget = await startWithWidget(launcher, simulator, '22:50');
  await launcher.clickControl('Open app');
  await app.getByRole('tab', { name: 'More' }).click();
  await app.getByRole('button', { name: 'Quiet hours' }).click();
  await app.getByRole('radio', { name: 'Aggressive' }).click();
  await app.getByRole('switch', { name: 'Pause updates every day' }).click();
  await app.getByRole('button', { name: 'Open settings' }).click();
  await page.getByLabel('Allow exact alarms').check();
  await launcher.clickControl('Close app');
  await launcher.setClock('22:58');
  await expect(serviceNotification).toContainText('Live prices are on');
  await expect(widget).toContainText('22:58');

  await launcher.setClock('23:00');

  await expect(serviceNotification).toBeHidden();
  simulator.setPrice('BTC', 71_000);
  await launcher.setClock('23:30');
  await page.evaluate(() =>
    window.goldwick.device.sendEvent({ type: 'refresh', trigger: 'periodic' }),
  );
  await expect(widget).toContainText('69,900.00');
  await expect(widget.getByRole('img')).toHaveAccessibleName(
    /22:58.*Paused until 07:00|Paused until 07:00.*22:58/,
  );

  await launcher.setClock('07:00');

  await expect(serviceNotification).toBeVisible();
  await expect(widget).toContainText('71,000.00');
  await expect(widget.getByRole('img')).toHaveAccessibleName(/Updated 07:00/);
});

test('acceptance 10: after a reboot in classic mode, the widget updates within 20 minutes', async ({
  launcher,
  simulator,
}) => {
  const widget = await startWithWidget(launcher, simulator, '12:00');

  await launcher.rebootDevice();
  simulator.setPrice('BTC', 71_000);
  await launcher.advanceClock(15 * MINUTE_MS);

  await expect(widget).toContainText('71,000.00');
  await expect(widget).toContainText(/12:1[5-9]/);
  await expect(launcher.closedAppMessage).toBeVisible();
});

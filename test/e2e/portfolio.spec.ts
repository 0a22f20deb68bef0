import { upsertHolding } from '../../mobile/src/store/portfolio/holdingsSlice';
import { buildHolding } from '../fixtures/holdings';
import { expect, test } from './fixtures';

async function addHalfBitcoin(app) {
  await app.getByRole('button', { name: 'Add holding' }).click();
  await app.getByLabel('Search coins').fill('btc');
  await app.getByText('Bitcoin', { exact: true }).click();
  await app
    .getByRole('button', { name: /BTC \/USDT Binance/ })
    .last()
    .click();
  await app.getByLabel('Amount').fill('0.5');
  await app.getByLabel('Average buy price').fill('60,000');
  await app.getByRole('button', { name: 'Add holding' }).last().click();
}

async function placeWalletAndOpenPortfolio(launcher) {
  await launcher.addWidget('wallet');
  await launcher.app.getByRole('button', { name: 'Save widget' }).click();
  await launcher.closedAppMessage.waitFor();
  await launcher.clickControl('Open app');
  await launcher.app.getByRole('tab', { name: 'Portfolio' }).click();
}

test.beforeEach(({ simulator }) => simulator.setPrice('BTC', 70_000));

test('acceptance 5: adding 0.5 BTC shows the total and pie, and the same total on the wallet widget', async ({
  launcher,
}) => {
  const { app } = launcher;
  await launcher.openPage();
  await placeWalletAndOpenPortfolio(launcher);
  await app.getByText('Add your first holding.').waitFor();

  await addHalfBitcoin(app);

  await expect(app.getByRole('img', { name: 'Allocation' })).toBeVisible();
  await expect(app.getByTestId('total-value')).toHaveText('35,000.00');
  await expect(app.getByText('Profit+5,000.00')).toBeVisible();
  await expect(launcher.getWidget(1)).toContainText('35,000.00');
});

test('acceptance 6: privacy mode shows •••• on the wallet widget', async ({ launcher }) => {
  await launcher.openPage();
  await launcher.saveChange(upsertHolding(buildHolding({ amount: '0.5' })));
  await placeWalletAndOpenPortfolio(launcher);
  await expect(launcher.getWidget(1)).toContainText('35,000.00');

  await launcher.app.getByRole('button', { name: 'Hide balance' }).click();

  await expect(launcher.getWidget(1)).toContainText('••••');
  await expect(launcher.getWidget(1)).not.toContainText('35,000');
});

test('an asset added in the configurator appears on the second page of the widget', async ({
  launcher,
}) => {
  await launcher.openPage();
  await launcher.addWidget('portfolioPro');
  await launcher.app.getByRole('tab', { name: 'Data' }).click();

  await addHalfBitcoin(launcher.app);
  await launcher.app.getByRole('button', { name: 'Save widget' }).click();
  await launcher.tapWidget(1, 'center');

  await expect(launcher.getWidget(1)).toContainText('0.5 BTC');
});

test('dragging over the history moves the crosshair to today', async ({ preview, page }) => {
  await preview.openPage({ seed: 'sample', link: 'portfolio' });
  const box = await page.getByRole('img', { name: 'Portfolio history' }).boundingBox();

  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 1, box.y + box.height / 2, { steps: 8 });

  const today = new Date().toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(page.getByText(today)).toBeVisible();
});

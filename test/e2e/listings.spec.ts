import { MINUTE_MS } from '@goldwick/market-data';
import { expect, test } from './fixtures';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const NOTIFICATION_TEXT = /New listings.*ZETA is now on Binance/;

async function enableBinanceAndCloseApp(launcher, backend) {
  const { app } = launcher;
  await launcher.openPage({ link: 'alerts' });
  await app.getByRole('tab', { name: 'New listings' }).click();
  await app.getByRole('switch', { name: 'Binance' }).click();
  await waitForKnownAsset(launcher, 'BTC');
  await expect.poll(() => backend.pushGateway.listSubscribers('binance')).toHaveLength(1);
  await launcher.clickControl('Close app');
}

function waitForKnownAsset({ page }, asset: string) {
  return page.waitForFunction(
    value =>
      window.goldwick.appProcess.store
        .getState()
        .listings.watches.binance.knownAssets.includes(value),
    asset,
  );
}

/** Runs `operateControl`, and waits until the backend has applied it. */
function applyBackendControl(page, operateControl: () => Promise<void>) {
  const response = page.waitForResponse(
    candidate =>
      candidate.url().includes('/dev/control/') && candidate.request().method() === 'POST',
  );
  return Promise.all([response, operateControl()]);
}

async function listToken(launcher, { disabledSwitches }) {
  const { page } = launcher;
  for (const name of disabledSwitches) {
    await applyBackendControl(page, () =>
      page.getByRole('checkbox', { name, exact: true }).uncheck(),
    );
  }
  await page.getByLabel('Coin', { exact: true }).fill('ZETA');
  await applyBackendControl(page, () => launcher.clickControl('List token'));
}

async function expectOneNotificationAndFeedRow({ app, page }) {
  await page.evaluate(() => window.goldwick.device.openDeepLink('goldwick://listings'));
  await app.getByRole('heading', { name: /Today|Yesterday/ }).waitFor();
  await expect(app.getByRole('button', { name: /ZETA \/USDT Binance/ })).toHaveCount(1);
  expect(await page.evaluate(() => window.goldwick.device.notifier.history.length)).toBe(1);
}

test.describe('with the Binance toggle on and the app closed', () => {
  test.beforeEach(({ launcher, backend }) => enableBinanceAndCloseApp(launcher, backend));

  test('listing: a push alone gives one notification and one feed row', async ({ launcher }) => {
    await listToken(launcher, { disabledSwitches: ['Feed'] });

    await expect(launcher.notifications).toHaveText([NOTIFICATION_TEXT]);
    await expectOneNotificationAndFeedRow(launcher);
  });

  test('listing: the backend feed alone gives one notification and one feed row', async ({
    launcher,
  }) => {
    await listToken(launcher, { disabledSwitches: ['Push'] });

    await launcher.advanceClock(REFRESH_INTERVAL_MS);

    await expect(launcher.notifications).toHaveText([NOTIFICATION_TEXT]);
    await expectOneNotificationAndFeedRow(launcher);
  });

  test('listing: the on-device diff alone gives one notification and one feed row', async ({
    launcher,
  }) => {
    await listToken(launcher, { disabledSwitches: ['Push', 'Feed', 'Coverage'] });

    await launcher.advanceClock(REFRESH_INTERVAL_MS);

    await expect(launcher.notifications).toHaveText([NOTIFICATION_TEXT]);
    await expectOneNotificationAndFeedRow(launcher);
  });

  test('listing: all three paths together give one notification and one feed row', async ({
    launcher,
  }) => {
    await listToken(launcher, { disabledSwitches: ['Coverage'] });
    await expect(launcher.notifications).toHaveText([NOTIFICATION_TEXT]);
    // A reboot clears the notification, so that a second post would not replace it silently.
    await launcher.rebootDevice();

    await launcher.advanceClock(REFRESH_INTERVAL_MS);
    await waitForKnownAsset(launcher, 'ZETA');

    await expectOneNotificationAndFeedRow(launcher);
  });

  test('listing: a tap on the notification opens the chart of the token', async ({ launcher }) => {
    await listToken(launcher, { disabledSwitches: [] });

    await launcher.notifications.getByRole('button').click();

    await expect(launcher.app.getByRole('tab', { name: 'Charts', selected: true })).toBeVisible();
    await expect(launcher.app.getByText('ZETA/USDT', { exact: true })).toBeVisible();
  });
});

test.describe('the ticker', () => {
  /** Returns how far the first token moves to the left in twice the ticker's start delay. */
  async function measureTickerShift({ page }) {
    const token = page.getByText('LUMA', { exact: true }).first();
    const startBox = await token.boundingBox();
    await page.waitForTimeout(4000);
    return startBox.x - (await token.boundingBox()).x;
  }

  test('scrolls', async ({ preview }) => {
    await preview.openPage({ seed: 'sample' });

    await expect.poll(() => measureTickerShift(preview)).toBeGreaterThan(10);
  });

  test('pauses under reduced motion', async ({ preview, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });

    await preview.openPage({ seed: 'sample' });

    expect(await measureTickerShift(preview)).toBe(0);
  });
});

test('the feed shows a price in its last visible row', async ({ page, preview }) => {
  await preview.openPage({ seed: 'sample' });
  await page.getByRole('tab', { name: 'More' }).click();

  await page.getByRole('button', { name: 'New listings', exact: true }).click();

  await expect(page.getByRole('button', { name: /^QUILL/ })).toContainText('%');
});

import { DAY_MS } from '@goldwick/market-data';
import { i18n } from '../../mobile/src/i18n/translations';
import { test } from '../e2e/fixtures';
import { ScreenAudit } from './languages/ScreenAudit';
import { visitAllScreens, visitTabs } from './languages/screenVisits';

const VARIANTS = [
  { name: 'de-360', language: 'de', width: 360, height: 780, isTv: false },
  { name: 'ru-360', language: 'ru', width: 360, height: 780, isTv: false },
  { name: 'ja-360', language: 'ja', width: 360, height: 780, isTv: false },
  { name: 'en-320', language: 'en', width: 320, height: 640, isTv: false },
  { name: 'en-360', language: 'en', width: 360, height: 780, isTv: false },
  { name: 'en-412', language: 'en', width: 412, height: 915, isTv: false },
  { name: 'en-landscape', language: 'en', width: 780, height: 360, isTv: false },
  { name: 'en-tv', language: 'en', width: 960, height: 540, isTv: true },
];

async function startAudit(preview, { name, language, width, height, isTv }, seed) {
  await preview.page.setViewportSize({ width, height });
  await preview.openPage({ seed, language, ...(isTv && { tv: '1' }) });
  return new ScreenAudit(preview.page, i18n.getFixedT(language), name);
}

for (const variant of VARIANTS) {
  test(`every screen in ${variant.name}`, async ({ preview }) => {
    test.slow();

    await visitAllScreens(await startAudit(preview, variant, 'sample'), variant.isTv);
  });

  test(`tabs of a fresh install in ${variant.name}`, async ({ preview }) => {
    await visitTabs(await startAudit(preview, variant, 'empty'), 'empty');
  });

  test(`tabs while offline and without notifications in ${variant.name}`, async ({
    preview,
    page,
  }) => {
    const audit = await startAudit(preview, variant, 'sample');
    await preview.setAirplaneMode(true);
    await preview.advanceClock(DAY_MS);
    await page.evaluate(() => {
      window.goldwick.device.notifier.permission = 'denied';
      window.goldwick.returnFromSystemSettings();
    });

    await visitTabs(audit, 'offline');
  });
}

for (const language of new Set(VARIANTS.map(variant => variant.language))) {
  test(`home screen widgets in ${language}`, async ({ launcher, page }) => {
    await launcher.openPage({ seed: 'sample', language });
    await launcher.getWidget(1).waitFor();

    await new ScreenAudit(page, i18n.getFixedT(language), `${language}-home`).captureScreen(
      'HomeScreen',
    );
  });
}

import { updateSettings } from '../../mobile/src/store/core/settingsSlice';
import { test } from '../e2e/fixtures';
import { saveScreenshot } from './saveScreenshot';

const LEAD_TITLE = /Bitcoin holds its range/;

async function openNews(preview, query = {}) {
  await preview.openPage(query);
  await preview.page.getByRole('button', { name: 'News', exact: true }).click();
}

test('news', async ({ preview, page }) => {
  await openNews(preview);
  await page.getByText(LEAD_TITLE).waitFor();
  await saveScreenshot(page, 'news');
  await page.getByText(LEAD_TITLE).click();
  await saveScreenshot(page, 'news-article');
  await page.getByRole('button', { name: 'Back' }).click();
  await preview.setAirplaneMode(true);
  await page.getByText(LEAD_TITLE).click();
  await saveScreenshot(page, 'news-article-error');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.setViewportSize({ width: 720, height: 360 });
  await saveScreenshot(page, 'news-landscape');
});

test('news in the English fallback, offline and without images', async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await page.route('**/dev/thumbnails/*', route => route.abort());
  await openNews(preview);
  await page.getByText(LEAD_TITLE).waitFor();
  await preview.setAirplaneMode(true);
  await preview.saveChange(updateSettings({ language: 'fr' }));
  await saveScreenshot(page, 'news-320-fallback');
});

test('news while loading and after a failure', async ({ preview, page }) => {
  const pendingRoute = new Promise(resolve => page.route('**/news?*', resolve));
  await openNews(preview);
  await saveScreenshot(page, 'news-loading');
  await (await pendingRoute).abort();
  await saveScreenshot(page, 'news-error');
});

test('news on TV', async ({ preview, page }) => {
  await page.setViewportSize({ width: 960, height: 540 });
  await openNews(preview, { tv: '1' });
  await page.getByRole('button', { name: LEAD_TITLE }).focus();
  await saveScreenshot(page, 'news-tv');
});

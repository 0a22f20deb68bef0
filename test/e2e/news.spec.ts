import { expect, test } from './fixtures';

const LEAD_TITLE = 'Bitcoin holds its range as weekend volume climbs to a three-month high';

async function openNews(preview, query = {}) {
  await preview.openPage(query);
  await preview.page.getByRole('button', { name: 'News', exact: true }).press('Enter');
  await preview.page.getByText(LEAD_TITLE).waitFor();
}

function getArticleHeading(page) {
  return page.frameLocator('iframe[title="Article"]').getByRole('heading');
}

test('an article that failed offline loads on retry', async ({ page, preview }) => {
  await openNews(preview);
  await preview.setAirplaneMode(true);
  await page.getByText(LEAD_TITLE).click();
  await page.getByText('Couldn’t load the article').waitFor();
  await preview.setAirplaneMode(false);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getArticleHeading(page)).toHaveText(LEAD_TITLE);
});

test.describe('on TV, with the keyboard alone', () => {
  const MAX_TAB_COUNT = 30;

  test.use({ viewport: { width: 960, height: 540 } });

  /** Presses Tab until the button has focus, and then Enter. */
  async function activateButton(page, name) {
    const button = page.getByRole('button', { name });
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
      if (await button.evaluate(element => element.matches(':focus'))) {
        return page.keyboard.press('Enter');
      }
      await page.keyboard.press('Tab');
    }
    throw new Error(`Button "${name}" has no focus after ${MAX_TAB_COUNT} Tab presses`);
  }

  test('Refresh requests the news again', async ({ page, preview }) => {
    await openNews(preview, { tv: '1' });
    await preview.setAirplaneMode(true);

    await activateButton(page, 'Refresh');

    await expect(page.getByText(/News stale since/)).toBeVisible();
  });

  test('a row opens its article', async ({ page, preview }) => {
    await openNews(preview, { tv: '1' });

    await activateButton(page, 'The week ahead');

    await expect(getArticleHeading(page)).toHaveText(
      'The week ahead: token unlocks & a rate decision',
    );
  });

  test('every control of the article browser works', async ({ page, preview }) => {
    await openNews(preview, { tv: '1' });
    await activateButton(page, LEAD_TITLE);
    await getArticleHeading(page).waitFor();

    await activateButton(page, 'Share');
    await activateButton(page, 'Open in browser');
    await activateButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'News' })).toBeVisible();
    expect(await page.evaluate(() => window.goldwick.sharedItems)).toMatchObject([
      { name: LEAD_TITLE },
    ]);
    expect(await page.evaluate(() => window.goldwick.device.links.externalUrls)).toEqual([
      expect.stringMatching(/\/bitcoin-range$/),
    ]);
  });
});

import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { saveScreenshot } from '../saveScreenshot';
import { findClippedText } from './findClippedText';

const MAX_SCREENSHOT_COUNT = 4;

/** Scrolls the frontmost vertical scroller by most of its height. Returns false at its end. */
function scrollDown(page: Page) {
  return page.evaluate(() => {
    const scroller = [...document.querySelectorAll('div')].find(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return (
        element.scrollHeight - element.scrollTop - element.clientHeight > 24 &&
        getComputedStyle(element).overflowY === 'auto' &&
        element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
      );
    });
    if (scroller) {
      scroller.scrollTop += 0.9 * scroller.clientHeight;
    }
    return Boolean(scroller);
  });
}

/** Operates the app by translated control names, and captures and checks the screens it reaches. */
export class ScreenAudit {
  /** A covered screen stays mounted, so its defects are found again on later screens. */
  private readonly reportedTexts = new Set<string>();

  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly variantName: string,
  ) {}

  /** Clicks the frontmost control whose name, or one of whose texts, is the translation of `key`. */
  async clickControl(role, key, values = {}) {
    const name = this.t(key, values);
    const byName = this.page.getByRole(role, { name, exact: true });
    const byText = this.page
      .getByRole(role)
      .filter({ has: this.page.getByText(name, { exact: true }) });
    await byName.or(byText).last().click();
  }

  clickButton(key, values = {}) {
    return this.clickControl('button', key, values);
  }

  clickTab(key) {
    return this.clickControl('tab', key);
  }

  /** Saves a screenshot at each scroll position. A defect fails the test without ending it. */
  async captureScreen(screenName: string, maxScreenshotCount = MAX_SCREENSHOT_COUNT) {
    let screenshotCount = 0;
    do {
      screenshotCount += 1;
      await saveScreenshot(this.page, `${this.variantName}/${screenName}-${screenshotCount}`);
      expect.soft(await this.findNewDefects(), `text on ${screenName}`).toEqual([]);
    } while (screenshotCount < maxScreenshotCount && (await scrollDown(this.page)));
  }

  listNewsTitles() {
    return this.page.evaluate(() => {
      const { localizedFeed, englishFeed } = window.goldwick.appProcess.store.getState().news;
      return (localizedFeed ?? englishFeed)?.items.map(({ title }) => title) ?? [];
    });
  }

  /** The listing ticker and news titles are clipped by design. */
  private async findNewDefects() {
    const tickerLabel = this.t('listings.ticker.label', { summary: '' });
    const defects = await findClippedText(
      this.page.locator('body'),
      `[aria-label^="${tickerLabel}"]`,
    );
    const newsTitles = await this.listNewsTitles();
    const newDefects = defects.filter(
      ({ text }) => !this.reportedTexts.has(text) && !newsTitles.includes(text),
    );
    newDefects.forEach(({ text }) => this.reportedTexts.add(text));
    return newDefects;
  }
}

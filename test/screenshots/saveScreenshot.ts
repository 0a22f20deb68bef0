import { join } from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 900;

export async function saveScreenshot(page: Page, name: string, { fullPage = false } = {}) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), fullPage });
}

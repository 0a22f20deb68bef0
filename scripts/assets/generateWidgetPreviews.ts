import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { getChromiumLaunchOptions } from '../../dev/chromium';
import { startBuiltPreview } from '../../dev/preview/startBuiltPreview';
import { WIDGET_STYLES } from '../../mobile/src/domain/widgetConfig';

const OUTPUT_DIRECTORY = path.join(
  __dirname,
  '../../mobile/android/app/src/main/res/drawable-nodpi',
);
const PIXELS_PER_DP = 2;

async function capturePreviews(sheetUrl: string): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ deviceScaleFactor: PIXELS_PER_DP });
    await page.goto(sheetUrl);
    for (const style of WIDGET_STYLES) {
      const figure = page.locator(
        `section[aria-label="picker previews"] figure[aria-label="${style}"] svg`,
      );
      const snakeCaseStyle = style.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
      const fileName = `widget_preview_${snakeCaseStyle}.png`;
      const { size } = await sharp(await figure.screenshot({ omitBackground: true }))
        .png({ compressionLevel: 9 })
        .toFile(path.join(OUTPUT_DIRECTORY, fileName));
      console.log(`${fileName}: ${size} bytes`);
    }
  } finally {
    await browser.close();
  }
}

/** Captures each style's display list, drawn by `DisplayListView`, for Android's widget picker. */
export async function generateWidgetPreviews(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const preview = await startBuiltPreview();
  try {
    await capturePreviews(`${preview.url}widgetSheet.html`);
  } finally {
    await preview.close();
  }
}

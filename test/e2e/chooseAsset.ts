import type { Page } from '@playwright/test';

/** Sets one side of the calculator through its picker. */
export async function chooseAsset(page: Page, side: 'from' | 'to', asset: string) {
  await page.getByRole('button', { name: `Convert ${side}` }).click();
  await page.getByLabel('Search currencies').fill(asset);
  await page.getByRole('radio', { name: asset, exact: true }).click();
}

import type { Locator } from '@playwright/test';

export const TV_VIEWPORT = { width: 960, height: 540 };
export const MAX_TAB_COUNT = 80;

/** Presses Tab until `control` has focus, and then Enter. */
export async function activateWithKeyboard(control: Locator) {
  const { keyboard } = control.page();
  await control.waitFor();
  const element = await control.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await element.evaluate(node => node.matches(':focus'))) {
      return keyboard.press('Enter');
    }
    await keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} Tab presses`);
}

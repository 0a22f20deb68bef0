import { join } from 'node:path';
import { expect, test } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

test.use({ viewport: { width: 1540, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto(`${process.env.PREVIEW_URL}widgetSheet.html`);
  await page.locator('section').first().waitFor();
});

test('widget sheet', async ({ page }) => {
  for (const section of await page.locator('section:not(.transparent)').all()) {
    const title = await section.getAttribute('aria-label');
    await section.screenshot({
      path: join(OUTPUT_DIRECTORY, `widget-sheet-${title.replaceAll(' ', '-')}.png`),
    });
  }
});

test('no two texts of a widget overlap when Chromium measures them', async ({ page }) => {
  const overlaps = await page.locator('figure svg').evaluateAll(widgets =>
    widgets.flatMap(widget => {
      const boxes = [...widget.querySelectorAll('text:not([filter] *)')].map(element => {
        const { x, width } = element.getBBox();
        const bottom = Number(element.getAttribute('y'));
        const top = bottom - 0.75 * parseFloat(getComputedStyle(element).fontSize);
        return { text: element.textContent, left: x, right: x + width, top, bottom };
      });
      return boxes.flatMap((box, index) =>
        boxes
          .slice(index + 1)
          // Text with a shadow is drawn twice at the same position.
          .filter(other => other.text !== box.text || other.left !== box.left)
          .filter(other => box.left < other.right && other.left < box.right)
          .filter(other => box.top < other.bottom && other.top < box.bottom)
          .map(other => [box.text, other.text]),
      );
    }),
  );

  expect(overlaps).toEqual([]);
});

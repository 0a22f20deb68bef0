import { expect, test } from '@playwright/test';
import { findClippedText } from './findClippedText';

const TEXT = 'Benachrichtigungen sind aus';

const CASES = [
  {
    title: 'an ellipsis',
    style: 'width: 80px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
    expected: ['clipped'],
  },
  {
    title: 'a clamped line',
    style:
      'width: 150px; overflow: clip; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1',
    expected: ['clipped'],
  },
  {
    title: 'text beyond the viewport',
    style: 'margin-left: 90vw; white-space: nowrap',
    expected: ['clipped'],
  },
  {
    title: 'a split word',
    style: 'width: 80px; overflow-wrap: break-word',
    expected: ['wrapped inside a word'],
  },
  { title: 'a wrap between words', style: 'width: 150px; overflow: hidden', expected: [] },
  {
    title: 'a horizontal scroller',
    style: 'width: 80px; white-space: nowrap; overflow: auto hidden',
    expected: [],
  },
];

for (const { title, style, expected } of CASES) {
  test(`findClippedText classifies ${title}`, async ({ page }) => {
    await page.setContent(`<div style="font: 14px sans-serif; ${style}">${TEXT}</div>`);

    const defects = await findClippedText(page.locator('body'), '[hidden]');

    expect(defects.map(({ defect }) => defect)).toEqual(expected);
  });
}

import sharp from 'sharp';
import { getAgeInHours, test } from './ChartPage';
import { expect } from './fixtures';

const PNG_SIGNATURE = '89504e470d0a1a0a';
const RISING_CANDLE_COLOR = '19c37d';

async function countPixels(image: sharp.Sharp, hexColor: string) {
  const pixels = await image.removeAlpha().raw().toBuffer();
  return pixels
    .toString('hex')
    .match(/.{6}/g)
    .filter(pixel => pixel === hexColor).length;
}

function parsePrice(text: string) {
  return Number(text.replaceAll(',', ''));
}

test('acceptance 9: the landscape chart fills the width, and sharing gives a PNG', async ({
  chart,
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await chart.openPair();
  await expect(page.getByRole('tab', { name: 'Market' })).toBeHidden();
  expect((await chart.view.boundingBox()).width).toBeLessThan(600);

  await page.getByRole('button', { name: 'Hide menu' }).tap();
  await expect.poll(() => chart.view.boundingBox()).toMatchObject({ x: 16, width: 812 });
  await page.getByRole('button', { name: 'Share chart' }).tap();

  const { name, bytes } = await preview.readSharedFile();
  expect(name).toBe('Goldwick-BTC-USDT-1h.png');
  expect(bytes.subarray(0, 8).toString('hex')).toBe(PNG_SIGNATURE);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1200, height: 900 });
  const plot = sharp(bytes).extract({ left: 0, top: 200, width: 1000, height: 500 });
  expect(await countPixels(plot, RISING_CANDLE_COLOR)).toBeGreaterThan(200);
});

test('a pan shows earlier candles, and the button returns to the latest', async ({
  chart,
  page,
}) => {
  const latestButton = page.getByRole('button', { name: 'Back to latest' });
  await chart.openPair();
  const latestLabels = await chart.readTimeLabels();

  await chart.startPan(0.1, 0.7);
  await chart.touchScreen.endTouch();
  await expect.poll(() => chart.readTimeLabels()).not.toEqual(latestLabels);
  // Chromium sends no click for a tap that follows a fling.
  await latestButton.click();

  await expect(latestButton).toBeHidden();
});

test('a pan continues with inertia after the finger lifts', async ({ chart }) => {
  await chart.openPair();

  // The finger itself covers 36 hourly candles, and the time is read 5 candles from the right edge.
  await chart.startPan(0.05, 0.75);
  await chart.touchScreen.endTouch();
  await chart.waitForRest();

  expect(getAgeInHours(await chart.readCandleTime(0.73))).toBeGreaterThan(55);
});

test('a pinch widens the candles about its focal point', async ({ chart }) => {
  await chart.openPair();
  const focalAge = getAgeInHours(await chart.readCandleTime(0.35));
  const { x, y } = await chart.getPoint(0.35);
  const getPointers = (radius: number) => [
    { x: x - radius, y },
    { x: x + radius, y },
  ];

  await chart.touchScreen.startTouch(getPointers(30));
  await chart.touchScreen.moveTouch(getPointers(110));
  await chart.touchScreen.endTouch();
  await chart.waitForRest();

  expect(await chart.readCandleWidth()).toBeGreaterThan(9);
  expect(Math.abs(getAgeInHours(await chart.readCandleTime(0.35)) - focalAge)).toBeLessThan(1.5);
});

test('the crosshair follows a drag after a long press', async ({ chart }) => {
  await chart.openPair();
  await chart.startLongPress(0.6);
  const firstAge = getAgeInHours(await chart.readCrosshairTime());
  const { x, y } = await chart.getPoint(0.6);

  await chart.touchScreen.moveTouch([{ x: x - 70, y }]);

  await expect
    .poll(async () => getAgeInHours(await chart.readCrosshairTime()) - firstAge)
    .toBeCloseTo(10, 0);
});

test('the tooltip leaves its candle visible at 320 dp', async ({ chart, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await chart.openPair();

  await chart.startLongPress(0.35);

  const { x, width } = await chart.tooltip.boundingBox();
  expect(x).toBeGreaterThan((await chart.getPoint(0.35)).x);
  expect(x + width).toBeLessThanOrEqual(320);
});

test('a tap hides the crosshair', async ({ chart }) => {
  await chart.openPair();
  await chart.startLongPress(0.6);
  await chart.touchScreen.endTouch();

  await chart.view.tap();

  await expect(chart.tooltip).toBeHidden();
});

test('"Set alert" opens the form with the crosshair price', async ({ chart, page }) => {
  await chart.openPair();
  await chart.startLongPress(0.5, 0.2);
  await chart.touchScreen.endTouch();
  const priceText = await page.getByTestId('crosshair-tag').first().innerText();

  await page.getByRole('button', { name: 'Set alert' }).tap();

  const targetText = await page.getByRole('textbox', { name: /Target price/ }).inputValue();
  expect(parsePrice(targetText)).toBe(parsePrice(priceText));
});

test('prices of 1,650,000,000 fit at 320 dp', async ({ chart, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await chart.scalePrices(1_650_000_000);
  await chart.openPair();
  const plot = await page.getByTestId('chart-plot').boundingBox();

  const labels = await chart.view
    .getByTestId(/price-label|lastPrice-tag/)
    .evaluateAll(elements => elements.map(element => element.getBoundingClientRect().toJSON()));

  await expect(page.getByTestId('lastPrice-tag')).toHaveText(/^1,6\d\d,\d{3},\d{3}/);
  expect(labels.length).toBeGreaterThanOrEqual(3);
  for (const { left, right, height } of labels) {
    expect(left).toBeGreaterThanOrEqual(plot.x + plot.width);
    expect(right).toBeLessThanOrEqual(320);
    expect(height).toBeLessThanOrEqual(20);
  }
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a weekly candle keeps its UTC Monday', async ({ chart, page }) => {
    await chart.openPair();
    await page.getByRole('tab', { name: '1 week' }).tap();
    await page.getByRole('img', { name: /1 week/ }).waitFor();

    const date = new Date(`${await chart.readCandleTime(0.5)} UTC`);

    expect(date.toUTCString()).toMatch(/^Mon/);
  });
});

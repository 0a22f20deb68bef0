import { createPriceScale } from './priceScale';

function createScale(min: number, max: number, options = {}) {
  return createPriceScale({ range: { min, max }, top: 0, bottom: 100, ...options });
}

test('maps the maximum to the top and the minimum to the bottom', () => {
  const { getY } = createScale(60_000, 70_000);

  expect([70_000, 65_000, 60_000].map(getY)).toEqual([0, 50, 100]);
});

test.each([
  [61_450, 70_880, [62_000, 64_000, 66_000, 68_000, 70_000], 0],
  [0.1, 0.5, [0.1, 0.2, 0.3, 0.4, 0.5], 1],
  [0.0000123, 0.00001238, [0.0000123, 0.00001232, 0.00001234, 0.00001236, 0.00001238], 8],
  [-250, 180, [-200, -100, 0, 100], 0],
])('gives round ticks between %p and %p', (min, max, ticks, tickDecimals) => {
  expect(createScale(min, max)).toMatchObject({ ticks, tickDecimals });
});

test.each([69_900, 0.0000000031, 0, -5])('draws a flat series at %p at mid-height', value => {
  expect(createScale(value, value).getY(value)).toBeCloseTo(50);
});

test('treats a span of floating-point noise as flat', () => {
  expect(createScale(0.3, 0.1 + 0.2).tickDecimals).toBe(3);
});

test('does not subdivide minTickStep', () => {
  expect(createScale(1, 1.0002, { minTickStep: 0.0001 }).ticks).toEqual([1, 1.0001, 1.0002]);
});

test('gives equal ratios equal heights on a log scale', () => {
  expect(createScale(10, 1000, { isLogarithmic: true }).getY(100)).toBeCloseTo(50);
});

test('spreads log ticks over the powers of ten', () => {
  const { ticks } = createScale(90, 70_000, { isLogarithmic: true });

  expect(ticks).toEqual([100, 300, 1000, 3000, 10_000, 30_000]);
});

test('stays linear when a log scale would include zero', () => {
  expect(createScale(0, 10, { isLogarithmic: true }).getY(5)).toBe(50);
});

test.each([false, true])('getPrice inverts getY when isLogarithmic is %p', isLogarithmic => {
  const { getY, getPrice } = createScale(10, 1000, { isLogarithmic });

  expect(getPrice(getY(420))).toBeCloseTo(420);
});

test('gives a price of zero a finite y below a log scale', () => {
  const y = createScale(10, 1000, { isLogarithmic: true }).getY(0);

  expect(y).toBeGreaterThan(100);
  expect(y).toBeLessThan(Infinity);
});

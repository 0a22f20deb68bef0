import { buildDonutPaths } from './buildDonutPaths';

const GEOMETRY = { centerX: 100, centerY: 100, outerRadius: 100, innerRadius: 50, gap: 0 };

test('draws a quarter clockwise from the top', () => {
  expect(buildDonutPaths([0.25], GEOMETRY)).toEqual([
    'M100 0C155.23 0 200 44.77 200 100L150 100C150 72.39 127.61 50 100 50Z',
  ]);
});

test('starts a slice where the previous one ends', () => {
  expect(buildDonutPaths([0.5, 0.5], GEOMETRY)[1]).toMatch(/^M100 200C/);
});

test('offsets a slice by half of the gap', () => {
  expect(buildDonutPaths([0.5, 0.5], { ...GEOMETRY, gap: 4 })[0]).toMatch(/^M102 0.02C/);
});

test('leaves no gap in a single full slice', () => {
  expect(buildDonutPaths([1], { ...GEOMETRY, gap: 4 })[0]).toMatch(
    /^M100 0C.* 100 0L100 50C.* 100 50Z$/,
  );
});

test('returns an empty path for a fraction of 0', () => {
  expect(buildDonutPaths([0, 1], GEOMETRY)[0]).toBe('');
});

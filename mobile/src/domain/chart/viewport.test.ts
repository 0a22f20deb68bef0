import { clampViewport, getPositionAtX, getPositionX, zoomViewport } from './viewport';

const bounds = { firstPosition: 0, lastPosition: 999, plotWidth: 300 };
const viewport = { endPosition: 500, candleSpacing: 10 };

test('centres the end candle in the last slot of the plot', () => {
  expect(getPositionX(500, viewport, 300)).toBe(295);
});

test('finds the position under an x coordinate', () => {
  expect(getPositionAtX(95, viewport, 300)).toBe(480);
});

test.each([2, 0.5, 100])('keeps the candle under the focal point when zooming by %p', scale => {
  const zoomedViewport = zoomViewport(viewport, scale, 95, bounds);

  expect(getPositionX(480, zoomedViewport, 300)).toBeCloseTo(95);
});

test.each([
  [100, 32],
  [0.01, 1.5],
])('limits a zoom by %p to a spacing of %p', (scale, candleSpacing) => {
  expect(zoomViewport(viewport, scale, 150, bounds).candleSpacing).toBe(candleSpacing);
});

test.each([
  ['at the latest candle', 1200, 999],
  ['with the first candle at mid-plot', -50, 15],
])('stops a pan %s', (_description, endPosition, expected) => {
  expect(clampViewport({ ...viewport, endPosition }, bounds).endPosition).toBe(expected);
});

test('keeps a two-candle series at the right edge', () => {
  const shortBounds = { ...bounds, lastPosition: 1 };

  expect(clampViewport({ ...viewport, endPosition: -5 }, shortBounds).endPosition).toBe(1);
});

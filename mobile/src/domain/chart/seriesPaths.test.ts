import { buildCandle } from '../../../../test/fixtures/pairs';
import {
  buildCandlePaths,
  buildLineAndAreaPaths,
  buildVolumePaths,
  createBandScale,
  createPointScale,
} from './seriesPaths';

const getY = (value: number) => 100 - value;
const projection = { getX: createBandScale(2, 0, 20), getY };

test('separates rising candles from falling ones', () => {
  const candles = [
    buildCandle({ open: 20, high: 50, low: 10, close: 40 }),
    buildCandle({ open: 40, high: 45, low: 25, close: 30 }),
  ];

  expect(buildCandlePaths(candles, projection)).toEqual({
    rising: { bodies: 'M1.5 60L8.5 60L8.5 80L1.5 80Z', wicks: 'M5 50L5 90' },
    falling: { bodies: 'M11.5 60L18.5 60L18.5 70L11.5 70Z', wicks: 'M15 55L15 75' },
  });
});

test('gives a candle whose open equals its close a body of 1 dp', () => {
  const { rising } = buildCandlePaths([buildCandle({ open: 40, close: 40 })], projection);

  expect(rising.bodies).toBe('M1.5 59.5L8.5 59.5L8.5 60.5L1.5 60.5Z');
});

test('draws a segment body from the close to the open', () => {
  const { rising } = buildCandlePaths(
    [buildCandle({ open: 20, close: 40 })],
    projection,
    'segment',
  );

  expect(rising.bodies).toBe('M5 60L5 80');
});

test('draws a volume bar from the baseline', () => {
  const paths = buildVolumePaths([buildCandle({ volume: 30 })], projection);

  expect(paths).toEqual({ rising: 'M5 100L5 70', falling: '' });
});

test('closes the area under a line at the baseline', () => {
  const paths = buildLineAndAreaPaths([10, 30], { getX: createPointScale(2, 0, 20), getY }, 100);

  expect(paths).toEqual({ line: 'M0 90L20 70', area: 'M0 90L20 70L20 100L0 100Z' });
});

test.each([[[]], [[10]]])('draws no line through %j', values => {
  expect(buildLineAndAreaPaths(values, projection, 100)).toEqual({ line: '', area: '' });
});

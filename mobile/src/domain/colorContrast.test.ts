import { blendColors, ensureContrast, getContrastRatio, isLightColor } from './colorContrast';

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FF0000', '#FFFFFF', 4],
  ['#0000FF', '#FFFFFF', 8.59],
])('the contrast of %s and %s is %d', (first, second, expectedRatio) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio, 2);
});

test('blends each channel by the opacity', () => {
  expect(blendColors('#FF0000', '#0000FF', 0.2)).toBe('#CC0033');
});

test.each([
  ['#757575', false],
  ['#767676', true],
])('isLightColor(%s) is %s', (color, expected) => {
  expect(isLightColor(color)).toBe(expected);
});

test('keeps a colour that has enough contrast', () => {
  expect(ensureContrast('#19C37D', '#14161B')).toBe('#19C37D');
});

test.each(['#FFFFFF', '#757575', '#767676', '#19C37D'])(
  'adjusts green to 4.5:1 on %s',
  background => {
    expect(
      getContrastRatio(ensureContrast('#19C37D', background), background),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

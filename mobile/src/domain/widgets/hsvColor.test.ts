import { convertHexToHsv, convertHsvToHex } from './hsvColor';

const COLORS = [
  ['#000000', { hue: 0, saturation: 0, brightness: 0 }],
  ['#FFFFFF', { hue: 0, saturation: 0, brightness: 1 }],
  ['#FF0000', { hue: 0, saturation: 1, brightness: 1 }],
  ['#336633', { hue: 120, saturation: 0.5, brightness: 0.4 }],
  ['#0066CC', { hue: 210, saturation: 1, brightness: 0.8 }],
  ['#FF00FF', { hue: 300, saturation: 1, brightness: 1 }],
];

test.each(COLORS)('converts %s to %j', (color, expectedHsv) => {
  expect(convertHexToHsv(color)).toEqual(expectedHsv);
});

test.each(COLORS)('returns %s for %j', (expectedColor, hsv) => {
  expect(convertHsvToHex(hsv)).toBe(expectedColor);
});

test('treats a hue of 360 as red', () => {
  expect(convertHsvToHex({ hue: 360, saturation: 1, brightness: 1 })).toBe('#FF0000');
});

import { measureText, truncateText, wrapText } from './measureText';

const FONT = { fontSize: 10, fontWeight: 400 };

test.each([
  ['1111', 22.48],
  ['0000', 22.48],
  ['月へ', 20],
  ['🚀', 12.5],
  ['❤️', 12.5],
])('measures %s as %d dp', (text, expectedWidth) => {
  expect(measureText(text, FONT)).toBeCloseTo(expectedWidth);
});

test.each([
  ['Bitcoin', 100, 'Bitcoin'],
  ['Bitcoin Cash', 42, 'Bitcoin…'],
  ['🚀🚀🚀', 30, '🚀…'],
  ['🇯🇵🇩🇪', 46, '🇯🇵…'],
  ['A👨‍👩‍👧', 40, 'A…'],
  ['Bitcoin', 5, ''],
])('truncates %s to %d dp between graphemes', (text, maxWidth, expectedText) => {
  expect(truncateText(text, FONT, maxWidth)).toBe(expectedText);
});

test.each([
  ['Add your first holding', 62, ['Add your first', 'holding']],
  ['最初の資産を追加', 50, ['最初の資産', 'を追加']],
])('wraps %s at %d dp', (text, maxWidth, expectedLines) => {
  expect(wrapText(text, FONT, maxWidth)).toEqual(expectedLines);
});

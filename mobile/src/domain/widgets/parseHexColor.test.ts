import { parseHexColor } from './parseHexColor';

test.each([
  ['fff', '#FFFFFF'],
  ['#0a3', '#00AA33'],
  ['#AbCdEf ', '#ABCDEF'],
  [' 070b16', '#070B16'],
])('parses %p as %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test.each(['', '#', '#12', '#12345', '#1234567', '##123', 'red', '#GGGGGG', '12 345'])(
  'rejects %p',
  text => {
    expect(parseHexColor(text)).toBeNull();
  },
);

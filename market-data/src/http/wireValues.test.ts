import { countTickDecimals, parseDecimal } from './wireValues';

test.each([
  ['0.01000000', 2],
  ['0.0000000001', 10],
  ['1e-8', 8],
  ['0.025', 3],
  ['1.00000000', 0],
  ['10', 0],
])('counts the decimals of tick size %s as %i', (tickSize, expected) => {
  expect(countTickDecimals(Number(tickSize))).toBe(expected);
});

test.each([[''], [' '], [null], [undefined], ['abc'], ['Infinity'], [true], [[]]])(
  'parses %p as null',
  value => {
    expect(parseDecimal(value)).toBeNull();
  },
);

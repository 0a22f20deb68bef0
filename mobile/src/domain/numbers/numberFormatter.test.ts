import { createNumberFormatter } from './numberFormatter';
import { parseDecimalInput } from './parseDecimalInput';

const formatter = createNumberFormatter('en');

test.each([
  [69_999.6, 2, '69,999.60'],
  [69_999.6, 0, '69,999.6'],
  [0.00001226, 8, '0.00001226'],
  [0.0000000031, 8, '0.0000000031'],
  [0.1763, 5, '0.17630'],
  [1_650_000_000, 0, '1,650,000,000'],
])('formatExact shows %d with %d decimals as %s', (price, decimals, expected) => {
  expect(formatter.formatExact(price, decimals)).toBe(expected);
});

test.each([
  [62_471.254, '62,471.25'],
  [0.050166757, '0.050167'],
  [4.4285714e-14, '0.000000000000044286'],
])('formatSignificant shows %d as %s', (value, expected) => {
  expect(formatter.formatSignificant(value)).toBe(expected);
});

test.each([
  [2.141, '+2.14%'],
  [-3.41, '−3.41%'],
  [-0.001, '0.00%'],
  [1250.4, '+1,250%'],
])('formatPercentChange shows %d as %s', (percent, expected) => {
  expect(formatter.formatPercentChange(percent)).toBe(expected);
});

test.each([
  [1_920_000_000, '1.92B'],
  [642_100_000, '642M'],
  [999_900, '1M'],
  [12.345, '12.3'],
])('formatCompact shows %d as %s', (value, expected) => {
  expect(formatter.formatCompact(value)).toBe(expected);
});

test('uses the separators of the locale', () => {
  expect(createNumberFormatter('de').formatMoney('56587.59', 'EUR')).toBe('56.587,59');
});

test.each(['en', 'de', 'fr'])('formatInput round-trips through the parser in %s', locale => {
  const text = createNumberFormatter(locale).formatInput('1.234');

  expect(parseDecimalInput(text, locale)?.toFixed()).toBe('1.234');
});

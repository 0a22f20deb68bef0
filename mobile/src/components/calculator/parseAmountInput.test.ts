import { createLocalization } from '../../i18n/localization';
import { parseAmountInput } from './parseAmountInput';

const localization = createLocalization('en', { languageTags: ['en-US'], uses24HourClock: true });

test.each([
  ['', '0'],
  ['.', '0'],
  ['0', '0'],
  ['2.', '2'],
  ['0.00000001', '0.00000001'],
  ['1000000000000', '1000000000000'],
])('accepts %j as %s', (text, expected) => {
  expect(parseAmountInput(text, localization).amount.toFixed()).toBe(expected);
});

test.each([
  ['1000000000000.01', 'Enter 1,000,000,000,000 or less'],
  ['0.000000001', 'Use at most 8 decimal places'],
  ['-1', 'This can’t be negative'],
  ['abc', 'Enter a number such as 1,234.5'],
])('rejects %j with "%s"', (text, error) => {
  expect(parseAmountInput(text, localization)).toEqual({ text, amount: null, error });
});

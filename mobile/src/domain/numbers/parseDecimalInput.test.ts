import { parseDecimalInput } from './parseDecimalInput';

describe.each(['en', 'de', 'fr', 'ru', 'ja'])('in locale %s', locale => {
  test.each([
    ['0,25', '0.25'],
    ['0.25', '0.25'],
    ['.25', '0.25'],
    ['0,250', '0.25'],
    ['1.234,5', '1234.5'],
    ['1,234.5', '1234.5'],
    ['1 234,5', '1234.5'],
    ['1\u202F234,5\u00A0€', '1234.5'],
    ['1’234.5', '1234.5'],
    ['$1,234.50', '1234.5'],
    ['R$ 1.234,50', '1234.5'],
    [' 70000 usdt\n', '70000'],
    ['１２３４．５', '1234.5'],
    ['1,234,567', '1234567'],
    ['1.234.567', '1234567'],
    ['1,00,000', '100000'],
    ['1234,567', '1234.567'],
    ['5.', '5'],
    ['0.0000000031', '0.0000000031'],
    ['3.1E-9', '0.0000000031'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseDecimalInput(text, locale)?.toFixed()).toBe(expected);
  });

  test.each(['1,2,3', '-1', 'abc', '', '.', '70k', '1 2', '1.2,3.4', '1,234,5', '9'.repeat(49)])(
    'rejects %j',
    text => {
      expect(parseDecimalInput(text, locale)).toBeNull();
    },
  );
});

test.each([
  ['70,000', 'en', '70000'],
  ['70,000', 'de', '70'],
  ['70.000', 'de', '70000'],
  ['70.000', 'en', '70'],
  ['70 000', 'fr', '70000'],
])('resolves the ambiguous %j in locale %s as %s', (text, locale, expected) => {
  expect(parseDecimalInput(text, locale)?.toFixed()).toBe(expected);
});

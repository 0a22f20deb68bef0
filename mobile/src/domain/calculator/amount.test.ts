import Big from 'big.js';
import { computeResult, isAmbiguousAmount } from './amount';

function buildRate(numerator, denominator) {
  return {
    numerator: new Big(numerator),
    denominator: new Big(denominator),
    changeRatio: 1,
    updatedAt: null,
  };
}

test.each([
  ['rounds fiat to cents', '1', '2700.126', '1', 'EUR', '2700.13'],
  ['rounds a stablecoin like fiat', '1', '45.678', '1', 'USDT', '45.68'],
  [
    'keeps five significant digits of fiat below 1',
    '1',
    '0.0000000031234567',
    '1',
    'USD',
    '0.0000000031235',
  ],
  ['rounds a coin to eight decimals', '3000', '1', '69900', 'BTC', '0.04291845'],
  ['rounds a large coin amount to two decimals', '1000', '1', '0.000003', 'PEPE', '333333333.33'],
  ['gives zero for zero', '0', '3000', '1', 'EUR', '0'],
  [
    'keeps every digit of the largest amount',
    '999999999999.99999999',
    '1650000000',
    '1',
    'VND',
    '1649999999999999999983.5',
  ],
  [
    'never rounds a positive amount to zero',
    '0.00000001',
    '0.0000000031',
    '70000',
    'BTC',
    '0.00000000000000000000044286',
  ],
])('computeResult %s', (_title, amount, numerator, denominator, toAsset, expected) => {
  const result = computeResult(new Big(amount), buildRate(numerator, denominator), toAsset);

  expect(result.toFixed()).toBe(expected);
});

test.each([
  ['1500', 'en-US', false],
  ['1.5', 'en-US', false],
  ['0.125', 'en-US', false],
  ['1,5', 'de-DE', false],
  ['1,5', 'en-US', true],
  ['1,500', 'en-US', true],
  ['1.500', 'en-US', true],
  ['1.500', 'de-DE', true],
  ['1e3', 'en-US', true],
])('isAmbiguousAmount(%j, %s) is %s', (text, locale, expected) => {
  expect(isAmbiguousAmount(text, locale)).toBe(expected);
});

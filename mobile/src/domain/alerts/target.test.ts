import { computeShortcutTarget, deriveCondition, isTargetReached } from './target';

test.each([
  ['above', '70000', 70_000, true],
  ['above', '70000', 69_999.99, false],
  ['below', '70000', 70_000, true],
  ['below', '70000', 70_000.01, false],
  ['above', '0.0000000031', 3.1e-9, true],
  ['above', '0.0000000031', 3.09e-9, false],
  ['above', '0.30000000000000000001', 0.3, false],
  ['below', '0.29999999999999999999', 0.3, false],
] as const)('isTargetReached for %s %s at price %d is %s', (condition, target, price, expected) => {
  expect(isTargetReached({ condition, target }, price)).toBe(expected);
});

test.each([
  ['70000', 'above'],
  ['69000', 'below'],
  ['69900.00', null],
])('deriveCondition for target %s at price 69,900 is %s', (target, expected) => {
  expect(deriveCondition(target, 69_900)).toBe(expected);
});

test.each([
  [69_412.5, 5, 2, '72883'],
  [0.1763, -10, 5, '0.15867'],
  [3.1e-9, 1, 10, '0.0000000032'],
  [3.1e-9, -1, 10, '0.000000003'],
  [0.01, -10, 2, '0.009'],
])(
  'computeShortcutTarget for price %d, %d percent and %d decimals is %s',
  (price, changePct, decimals, expected) => {
    expect(computeShortcutTarget(price, changePct, decimals).toFixed()).toBe(expected);
  },
);

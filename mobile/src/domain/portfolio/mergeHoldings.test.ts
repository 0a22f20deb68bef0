import { buildHolding, buildMarketAsset } from '../../../../test/fixtures/holdings';
import { findMergeTarget, mergeHoldings } from './mergeHoldings';

const USDT_PRICE = { price: '60000', currency: 'USDT' };

test('adds 0.1 and 0.2 to exactly 0.3', () => {
  const { holding } = mergeHoldings(
    buildHolding({ amount: '0.1' }),
    buildHolding({ amount: '0.2' }),
  );

  expect(holding.amount).toBe('0.3');
});

test('weights the average buy price by amount', () => {
  const { holding } = mergeHoldings(
    buildHolding({ amount: '3', buyPrice: USDT_PRICE }),
    buildHolding({ amount: '1', buyPrice: { price: '80000', currency: 'USDT' } }),
  );

  expect(holding.buyPrice).toEqual({ price: '65000', currency: 'USDT' });
});

test.each([
  ['missingPrice', null],
  ['differentCurrencies', { price: '55000', currency: 'EUR' }],
])('reports %s and computes no average', (outcome, buyPrice) => {
  const result = mergeHoldings(buildHolding({ buyPrice: USDT_PRICE }), buildHolding({ buyPrice }));

  expect(result).toMatchObject({ outcome, holding: { buyPrice: null } });
});

test('prefers the merge target on the same exchange', () => {
  const asset = buildMarketAsset({ exchange: 'okx' });

  const target = findMergeTarget([buildHolding(), buildHolding({ id: 'okx', asset })], asset);

  expect(target.id).toBe('okx');
});

test('does not match a custom asset with a traded coin of the same name', () => {
  expect(findMergeTarget([buildHolding()], { kind: 'custom', coin: 'BTC' })).toBeUndefined();
});

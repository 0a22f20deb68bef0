import { buildHolding } from '../../../../test/fixtures/holdings';
import { buildAllocation } from './allocation';
import { valuePortfolio } from './valuePortfolio';

const COLORS = { series: ['gold', 'violet'], remainder: 'grey' };
const NO_PRICES = { tickersById: new Map(), conversionData: { fx: null, referenceTickers: {} } };

function listSlices(valuesByCoin) {
  const holdings = Object.entries(valuesByCoin).map(([coin, price]) =>
    buildHolding({
      asset: { kind: 'custom', coin },
      manualPrice: price && { price, currency: 'USD' },
    }),
  );
  return buildAllocation(valuePortfolio(holdings, NO_PRICES, 'USD'), COLORS).map(
    ({ coin, fraction }) => `${coin ?? 'other'} ${Math.round(100 * fraction)}`,
  );
}

test('groups the holdings beyond the series colours', () => {
  expect(listSlices({ A: '10', B: '20', C: '30', D: '40' })).toEqual(['D 40', 'C 30', 'other 30']);
});

test('groups the holdings below 2%', () => {
  expect(listSlices({ A: '98', B: '1', C: '1' })).toEqual(['A 98', 'other 2']);
});

test('names a single remaining holding', () => {
  expect(listSlices({ A: '50', B: '30', C: '20' })).toEqual(['A 50', 'B 30', 'C 20']);
});

test('leaves out a holding without a price', () => {
  expect(listSlices({ A: '50', B: null })).toEqual(['A 100']);
});

test('has no slices when the total is zero', () => {
  expect(listSlices({ A: '0' })).toEqual([]);
});

import { buildSavedSnapshot, buildSnapshotRows } from '../../../../test/fixtures/holdings';
import { listPastPoints } from './history';
import { buildHistoryLayout } from './historyLayout';
import { encodeSnapshot } from './snapshotRows';

jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });

const OPTIONS = { range: 'all', metric: 'value', currency: 'USD', today: '2027-01-09' };

test.each([
  ['week', 7],
  ['month', 31],
  ['quarter', 92],
  ['year', 365],
])('the %s range has %d past days', (range, expected) => {
  expect(listPastPoints(buildSnapshotRows(400), { ...OPTIONS, range })).toHaveLength(expected);
});

test('ten years are sampled to one point in ten days', () => {
  expect(listPastPoints(buildSnapshotRows(3650), OPTIONS)).toHaveLength(365);
});

test('a point converts at the rate of its own day', () => {
  const row = encodeSnapshot(buildSavedSnapshot({ pnlUsd: -100, usdRates: { EUR: 1.25 } }));

  const [point] = listPastPoints([row], { ...OPTIONS, metric: 'pnl', currency: 'EUR' });

  expect(point.amount).toBe(-80);
});

test('a day without the rate of the currency has no point', () => {
  const row = encodeSnapshot(buildSavedSnapshot({ usdRates: { USD: 1 } }));

  expect(listPastPoints([row], { ...OPTIONS, currency: 'EUR' })).toEqual([]);
});

test('the layout keeps the width of a gap between days', () => {
  const points = [0, 1, 10].map(time => ({ time, amount: 1, isPartial: false }));

  const { getX } = buildHistoryLayout(points, 110, 100);

  expect([getX(0), getX(1), getX(2)]).toEqual([5, 15, 105]);
});

import { computeFearGreedIndex, getFearGreedLabel } from './fearGreedIndex';

/** 300 closes: a flat price of 100 followed by `lastCloses`. */
function buildCloses(...lastCloses: number[]) {
  return [...Array(300 - lastCloses.length).fill(100), ...lastCloses];
}

test.each([
  // Momentum 50, trend 40, drawdown 100.
  { lastCloses: [], expectedIndex: 62 },
  // Momentum 100, trend 59.56, drawdown 100.
  { lastCloses: [110], expectedIndex: 88 },
  // Momentum 0, trend 20.36, drawdown 75.
  { lastCloses: [90], expectedIndex: 29 },
  // Momentum 48.15 (13/27), trend 39.60, drawdown 77.27.
  { lastCloses: [110, 100], expectedIndex: 54 },
  { lastCloses: [200], expectedIndex: 100 },
  { lastCloses: [40], expectedIndex: 0 },
])(
  'gives $expectedIndex when a flat 100 ends with $lastCloses',
  ({ lastCloses, expectedIndex }) => {
    expect(computeFearGreedIndex(buildCloses(...lastCloses))).toBe(expectedIndex);
  },
);

test('ignores a peak that is older than 300 days', () => {
  expect(computeFearGreedIndex([1000, ...buildCloses()])).toBe(62);
});

test('throws for fewer than 300 closes', () => {
  expect(() => computeFearGreedIndex(buildCloses().slice(1))).toThrow(
    'dailyCloses must hold at least 300 values, received 299',
  );
});

test.each([0, NaN])('throws for a close of %d', close => {
  expect(() => computeFearGreedIndex(buildCloses(close))).toThrow('finite values above 0');
});

test.each([
  [25, 'Extreme Fear'],
  [26, 'Fear'],
  [46, 'Fear'],
  [47, 'Neutral'],
  [54, 'Neutral'],
  [55, 'Greed'],
  [75, 'Greed'],
  [76, 'Extreme Greed'],
])('labels %d as %s', (index, expectedLabel) => {
  expect(getFearGreedLabel(index)).toBe(expectedLabel);
});

import { buildSavedSnapshot, buildSnapshotRows } from '../../../../test/fixtures/holdings';
import {
  decodeSnapshot,
  encodeSnapshot,
  getRowDate,
  MAX_SNAPSHOT_COUNT,
  upsertSnapshotRow,
} from './snapshotRows';

test.each([{}, { pnlUsd: 0 }, { pnlUsd: null }, { usdRates: { USD: 1 }, missingPriceCount: 2 }])(
  'decodes what it encoded with %j',
  overrides => {
    const snapshot = buildSavedSnapshot(overrides);

    expect(decodeSnapshot(encodeSnapshot(snapshot))).toEqual(snapshot);
  },
);

test('inserts an earlier day in date order', () => {
  const rows = [encodeSnapshot(buildSavedSnapshot({ date: '2027-01-09' }))];

  const result = upsertSnapshotRow(rows, buildSavedSnapshot({ date: '2027-01-08' }));

  expect(result.map(getRowDate)).toEqual(['2027-01-08', '2027-01-09']);
});

test('the full history stays under 1 MB when every figure has twelve digits', () => {
  const rate = 0.987654321012;
  const rows = buildSnapshotRows(MAX_SNAPSHOT_COUNT, {
    valueUsd: 123456789.012,
    pnlUsd: -0.00000123456789012,
    missingPriceCount: 499,
    usdRates: { USD: 1, USDT: rate, USDC: rate, BTC: rate, ETH: rate, EUR: rate },
  });

  expect(JSON.stringify(rows).length).toBeLessThan(1_000_000);
});

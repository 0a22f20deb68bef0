// A snapshot is stored as one comma-separated row, so that hydration validates one string per day.
// A row starts with its ISO date, so rows sort and compare by date without being decoded.
import { BASE_CURRENCIES } from '../baseCurrency';
import type { Snapshot } from './snapshot';

/** 19 years. A row takes at most about 140 bytes, which keeps the stored value under 1 MB. */
export const MAX_SNAPSHOT_COUNT = 7000;

const DATE_LENGTH = 'yyyy-MM-dd'.length;

export function encodeSnapshot(snapshot: Snapshot): string {
  const { date, valueUsd, pnlUsd, missingPriceCount, usdRates } = snapshot;
  const rates = BASE_CURRENCIES.map(currency => usdRates[currency] ?? '');
  return [date, valueUsd, pnlUsd ?? '', missingPriceCount, ...rates].join(',');
}

export function decodeSnapshot(row: string): Snapshot {
  const [date = '', valueUsd, pnlUsd, missingPriceCount, ...rates] = row.split(',');
  const usdRates: Snapshot['usdRates'] = {};
  BASE_CURRENCIES.forEach((currency, index) => {
    if (rates[index]) {
      usdRates[currency] = Number(rates[index]);
    }
  });
  return {
    date,
    valueUsd: Number(valueUsd),
    pnlUsd: pnlUsd ? Number(pnlUsd) : null,
    missingPriceCount: Number(missingPriceCount),
    usdRates,
  };
}

export function getRowDate(row: string): string {
  return row.slice(0, DATE_LENGTH);
}

export function findSnapshot(rows: readonly string[], date: string): Snapshot | null {
  const row = rows.find(item => item.startsWith(date));
  return row ? decodeSnapshot(row) : null;
}

/** Keeps one row per day in date order, and drops the oldest beyond `MAX_SNAPSHOT_COUNT`. */
export function upsertSnapshotRow(rows: readonly string[], snapshot: Snapshot): string[] {
  const otherRows = rows.filter(row => !row.startsWith(snapshot.date));
  return [
    ...otherRows.filter(row => row < snapshot.date),
    encodeSnapshot(snapshot),
    ...otherRows.filter(row => row > snapshot.date),
  ].slice(-MAX_SNAPSHOT_COUNT);
}

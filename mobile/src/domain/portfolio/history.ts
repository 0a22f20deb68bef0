import type { Duration } from 'date-fns';
import { sub } from 'date-fns/sub';
import type { BaseCurrency } from '../baseCurrency';
import { getCurrencyDecimals } from '../numbers/numberFormatter';
import { formatSnapshotDate, type Snapshot } from './snapshot';
import { decodeSnapshot } from './snapshotRows';

export const HISTORY_METRICS = ['pnl', 'value'] as const;
export type HistoryMetric = (typeof HISTORY_METRICS)[number];

export const HISTORY_RANGES = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

const RANGE_DURATIONS: Record<HistoryRange, Duration | null> = {
  week: { weeks: 1 },
  month: { months: 1 },
  quarter: { months: 3 },
  year: { years: 1 },
  all: null,
};

/** A year of days, which is about one point per dp on a phone. */
const MAX_POINT_COUNT = 366;

/** `time` is the local midnight of the day. */
export type HistoryPoint = { time: number; amount: number; isPartial: boolean };

type SeriesOptions = { metric: HistoryMetric; currency: BaseCurrency };

function getLocalMidnight(date: string): number {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day).getTime();
}

/** Converts at the rate of the snapshot's own day. Null when that rate or the metric is unknown. */
export function buildHistoryPoint(
  snapshot: Snapshot,
  { metric, currency }: SeriesOptions,
): HistoryPoint | null {
  const amountUsd = metric === 'pnl' ? snapshot.pnlUsd : snapshot.valueUsd;
  const usdRate = snapshot.usdRates[currency];
  if (amountUsd === null || usdRate === undefined) {
    return null;
  }
  // Without rounding, the scale would magnify the noise in a constant series.
  const amount = Number((amountUsd / usdRate).toFixed(getCurrencyDecimals(currency)));
  const time = getLocalMidnight(snapshot.date);
  const isValid = Number.isFinite(amount) && Number.isFinite(time);
  return isValid ? { time, amount, isPartial: snapshot.missingPriceCount > 0 } : null;
}

/** Returns the points of `range` before the date `today`. Beyond a year, it takes every nth day. */
export function listPastPoints(
  rows: readonly string[],
  { range, today, ...seriesOptions }: SeriesOptions & { range: HistoryRange; today: string },
): HistoryPoint[] {
  const duration = RANGE_DURATIONS[range];
  const startDate = duration ? formatSnapshotDate(sub(getLocalMidnight(today), duration)) : '';
  const rangeRows = rows.filter(row => row >= startDate && row < today);
  const stride = Math.ceil(rangeRows.length / MAX_POINT_COUNT);
  return rangeRows
    .filter((_row, index) => index % stride === 0)
    .flatMap(row => buildHistoryPoint(decodeSnapshot(row), seriesOptions) ?? []);
}

import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { BaseCurrency } from '../../domain/baseCurrency';
import {
  buildHistoryPoint,
  listPastPoints,
  type HistoryMetric,
  type HistoryPoint,
  type HistoryRange,
} from '../../domain/portfolio/history';
import { formatSnapshotDate } from '../../domain/portfolio/snapshot';
import { selectTodaySnapshot } from '../../store/portfolio/selectors';
import { useAppSelector } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';

type History = { points: HistoryPoint[]; hasPastDays: boolean };

/** Returns the saved days of `range`, followed by today's live point. */
export function useHistoryPoints(
  range: HistoryRange,
  metric: HistoryMetric,
  currency: BaseCurrency,
): History {
  const rows = useAppSelector(state => state.snapshots.rows);
  const today = useClockValue(formatSnapshotDate);
  const pastPoints = useMemo(
    () => listPastPoints(rows, { range, metric, currency, today }),
    [currency, metric, range, rows, today],
  );
  const todayPoint = useAppSelector(state => {
    const snapshot = selectTodaySnapshot(state, Date.now());
    return snapshot && buildHistoryPoint(snapshot, { metric, currency });
  }, shallowEqual);
  const points = useMemo(
    () => (todayPoint ? [...pastPoints, todayPoint] : pastPoints),
    [pastPoints, todayPoint],
  );
  return { points, hasPastDays: (rows[0] ?? today) < today };
}

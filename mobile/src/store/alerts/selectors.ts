import { getPairId, type Pair, type PairRef } from '@goldwick/market-data';
import { createSelector } from '@reduxjs/toolkit';
import { getInitialProgress, type TrackedAlert } from '../../domain/alerts/alertProgress';
import { getArmingKey, MAX_ALERT_COUNT, type PriceAlert } from '../../domain/alerts/priceAlert';
import { selectPriceState } from '../core/selectors';
import type { RootState } from '../types';

/** The active alerts of one pair, with its stored ticker. */
export type PairAlerts = { ticker: Pair; trackedAlerts: TrackedAlert[] };

const selectAlerts = (state: RootState): PriceAlert[] => state.alerts;

export function selectAlert(state: RootState, alertId?: string): PriceAlert | undefined {
  return state.alerts.find(alert => alert.id === alertId);
}

export function selectIsAlertLimitReached(state: RootState): boolean {
  return state.alerts.length >= MAX_ALERT_COUNT;
}

export const selectActiveAlerts = createSelector([selectAlerts], alerts =>
  alerts.filter(alert => alert.state === 'active'),
);

export const selectPendingAlerts = createSelector([selectAlerts], alerts =>
  alerts.flatMap(alert =>
    alert.trigger?.isNotificationPending ? { ...alert, trigger: alert.trigger } : [],
  ),
);

export function selectLastCandleSearchAt(state: RootState, pairId: string): number | null {
  return state.alertProgress[pairId]?.lastCandleSearchAt ?? null;
}

const selectActiveAlertsByPairId = createSelector([selectActiveAlerts], alerts => {
  const alertsByPairId: Record<string, PriceAlert[]> = {};
  for (const alert of alerts) {
    (alertsByPairId[getPairId(alert.pair)] ??= []).push(alert);
  }
  return alertsByPairId;
});

/** Leaves out a pair that has no active alert, has no ticker or is unavailable. */
export function selectPairAlerts(state: RootState, pairs: PairRef[]): PairAlerts[] {
  const alertsByPairId = selectActiveAlertsByPairId(state);
  return pairs.flatMap(pair => {
    const alerts = alertsByPairId[getPairId(pair)];
    const { ticker, isUnavailable } = selectPriceState(state, pair);
    if (!alerts || !ticker || isUnavailable) {
      return [];
    }
    const progressByArmingKey = state.alertProgress[ticker.id]?.byArmingKey;
    const trackedAlerts = alerts.map(alert => ({
      alert,
      progress: progressByArmingKey?.[getArmingKey(alert)] ?? getInitialProgress(alert),
    }));
    return { ticker, trackedAlerts };
  });
}

import type { PriceAlert } from './priceAlert';

const SECTION_ORDER: PriceAlert['state'][] = ['active', 'triggered', 'disabled'];

export type AlertSection = { state: PriceAlert['state']; alerts: PriceAlert[] };

export type AlertListRow =
  | { kind: 'heading'; key: string; section: AlertSection }
  | { kind: 'alert'; key: string; alert: PriceAlert };

function getCrossingTime(alert: PriceAlert): number {
  return alert.trigger?.crossing.latestTime ?? 0;
}

/** Triggered alerts are ordered by latest crossing, and the others by latest creation. */
export function buildAlertListRows(allAlerts: PriceAlert[]): AlertListRow[] {
  return SECTION_ORDER.flatMap((state): AlertListRow[] => {
    const alerts = allAlerts
      .filter(alert => alert.state === state)
      .reverse()
      .sort((first, second) => getCrossingTime(second) - getCrossingTime(first));
    if (alerts.length === 0) {
      return [];
    }
    return [
      { kind: 'heading', key: `heading:${state}`, section: { state, alerts } },
      ...alerts.map((alert): AlertListRow => ({ kind: 'alert', key: `alert:${alert.id}`, alert })),
    ];
  });
}

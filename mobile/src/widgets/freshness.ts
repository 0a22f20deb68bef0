import { isExpired } from '../domain/prices/staleness';
import type { LayoutNode } from './layout/LayoutNode';
import { buildTimeline, createTimelineNode, type Timeline } from './layout/timeline';
import type { WidgetContext } from './WidgetContext';
import type { WidgetData } from './WidgetData';
import { muteColors, type WidgetColors } from './widgetTheme';

/** `staleFrom` is -Infinity for data that is stale already. */
export type Freshness = { updatedAt: number; staleFrom: number };

export function getFreshness(
  updatedAt: number,
  { now, maxAgeMs }: Pick<WidgetData, 'now' | 'maxAgeMs'>,
  hasFetchFailed = false,
): Freshness {
  const isStale = hasFetchFailed || isExpired(updatedAt, now, maxAgeMs);
  return { updatedAt, staleFrom: isStale ? -Infinity : updatedAt + maxAgeMs };
}

export function mergeFreshness(first: Freshness, second: Freshness): Freshness {
  return {
    updatedAt: Math.min(first.updatedAt, second.updatedAt),
    staleFrom: Math.min(first.staleFrom, second.staleFrom),
  };
}

export function buildStalenessTimeline({ staleFrom }: Freshness, now: number): Timeline<boolean> {
  return buildTimeline(now, [staleFrom], time => time >= staleFrom);
}

/** Draws a value in the widget's colours, and in muted ones once it is stale. Null never turns stale. */
export function createExpiringNode(
  { now, colors }: WidgetContext,
  freshness: Freshness | null,
  createNode: (valueColors: WidgetColors) => LayoutNode,
): LayoutNode {
  if (!freshness) {
    return createNode(colors);
  }
  return createTimelineNode(buildStalenessTimeline(freshness, now), isStale =>
    createNode(isStale ? muteColors(colors) : colors),
  );
}

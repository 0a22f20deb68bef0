import { DAY_MS, MINUTE_MS } from '@goldwick/market-data';
import { listQuietIntervals, type QuietHours } from '../quietHours';
import type { RefreshSchedule, TimeInterval } from '../refreshSchedule';

/** Android batches periodic work, so a run that is this late is still normal. */
const PERIODIC_TOLERANCE_MS = 30 * MINUTE_MS;
/** Below the fallback interval, so that a killed service is detected while periodic work runs. */
const MAX_SERVICE_GAP_MS = 10 * MINUTE_MS;
/** Bounds the work for a gap of years, which a wrong clock can produce. */
const MAX_EXAMINED_DAY_COUNT = 30;

type ScheduleTiming = Pick<RefreshSchedule, 'mode' | 'intervalMinutes' | 'hasActiveAlerts'>;

function getMaxGapMs({ mode, intervalMinutes, hasActiveAlerts }: ScheduleTiming): number {
  // Without an active alert, the service does not tick while the screen is off.
  if (mode === 'aggressive' && hasActiveAlerts) {
    return MAX_SERVICE_GAP_MS;
  }
  return 2 * intervalMinutes * MINUTE_MS + PERIODIC_TOLERANCE_MS;
}

function getQuietDurationMs(gap: TimeInterval, quietHours: QuietHours | null): number {
  const dayCount = Math.ceil((gap.endTime - gap.startTime) / DAY_MS);
  return listQuietIntervals(quietHours, gap.startTime, Math.min(dayCount, MAX_EXAMINED_DAY_COUNT))
    .map(quiet => Math.min(quiet.endTime, gap.endTime) - Math.max(quiet.startTime, gap.startTime))
    .reduce((totalMs, overlapMs) => totalMs + Math.max(overlapMs, 0), 0);
}

/** True when `gap`, a time without any cycle, is too long once quiet hours are subtracted. */
export function hasMissedUpdates(
  gap: TimeInterval,
  timing: ScheduleTiming,
  quietHours: QuietHours | null,
): boolean {
  const activeDurationMs = gap.endTime - gap.startTime - getQuietDurationMs(gap, quietHours);
  return activeDurationMs > getMaxGapMs(timing);
}

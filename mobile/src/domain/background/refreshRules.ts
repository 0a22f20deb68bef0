import type { RefreshSettings, Settings } from '../settings';

/** WorkManager's shortest period. */
const FALLBACK_INTERVAL_MIN = 15;

export function getPeriodicIntervalMinutes(settings: RefreshSettings): number {
  return settings.refreshMode === 'aggressive'
    ? FALLBACK_INTERVAL_MIN
    : settings.classicIntervalMin;
}

/** Android lets only an exact alarm restart the service at the end of quiet hours. */
export function requiresExactAlarms({ refreshMode, bubbleEnabled, quietHours }: Settings): boolean {
  const runsService = refreshMode === 'aggressive' || bubbleEnabled;
  return runsService && quietHours !== null;
}

/** True when a change combines quiet hours with aggressive mode, or adds them to the bubble. */
export function shouldAskForExactAlarms(previous: Settings, next: Settings): boolean {
  const hasNewCause = previous.quietHours === null || hasEnteredAggressiveMode(previous, next);
  return hasNewCause && requiresExactAlarms(next);
}

export function hasEnteredAggressiveMode(previous: Settings, next: Settings): boolean {
  return previous.refreshMode !== 'aggressive' && next.refreshMode === 'aggressive';
}

import type { RefreshSettings, Settings } from '../settings';

/** WorkManager's shortest period. */
const FALLBACK_INTERVAL_MIN = 15;

export function getPeriodicIntervalMinutes(settings: RefreshSettings): number {
  return settings.refreshMode === 'aggressive'
    ? FALLBACK_INTERVAL_MIN
    : settings.classicIntervalMin;
}

/** Android lets only an exact alarm restart the service at the end of quiet hours. */
export function requiresExactAlarms(
  settings: Pick<Settings, 'refreshMode' | 'quietHours'>,
): boolean {
  return settings.refreshMode === 'aggressive' && settings.quietHours !== null;
}

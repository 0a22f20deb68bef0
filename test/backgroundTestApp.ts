import { SECOND_MS } from '@goldwick/market-data';
import type { Settings } from '../mobile/src/domain/settings';
import { upsertAlert } from '../mobile/src/store/alerts/alertsSlice';
import { buildPriceAlert } from './fixtures/alerts';
import { buildPairRef } from './fixtures/pairs';
import { startTestApp, type TestApp } from './TestApp';

const DEVICE_TICK_MS = 30 * SECOND_MS;

export const OVERNIGHT_QUIET_HOURS = { startMinute: 23 * 60, endMinute: 7 * 60 };

/** `localTime` is an ISO date and time without a zone. Requires `jest.useFakeTimers()`. */
export async function startAppAt(localTime: string, settings: Partial<Settings> = {}) {
  jest.setSystemTime(Date.parse(localTime));
  const app = await startTestApp();
  app.device.overlay.permission = settings.bubbleEnabled ? 'granted' : 'notRequested';
  await app.saveSettings(settings);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

/** Adds "BTC/USDT above 70,000", which gives the app background work. */
export async function addActiveAlert(app: TestApp, exchange = 'binance') {
  await app.saveChange(
    upsertAlert(buildPriceAlert({ id: exchange, pair: buildPairRef({ exchange }) })),
  );
  await jest.advanceTimersByTimeAsync(0);
}

/** Lets `durationMs` pass, delivering the work that the published schedule makes due. */
export async function runDeviceFor(app: TestApp, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += DEVICE_TICK_MS) {
    await jest.advanceTimersByTimeAsync(DEVICE_TICK_MS);
    await app.device.runDueWork();
  }
}

/** Pauses and resumes the main activity, as opening the app or leaving system settings does. */
export async function resumeApp(app: TestApp) {
  app.device.activityMonitor.setResumedActivity(null);
  app.device.activityMonitor.setResumedActivity('main');
  await jest.advanceTimersByTimeAsync(0);
}

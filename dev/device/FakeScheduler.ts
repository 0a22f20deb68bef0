import { hasElapsed, MINUTE_MS } from '@goldwick/market-data';
import type { RefreshSchedule } from '../../mobile/src/domain/refreshSchedule';
import { AGGRESSIVE_INTERVAL_MS } from '../../mobile/src/domain/settings';
import type { BackgroundEvent } from '../../mobile/src/platform/backgroundEvent';
import type { Scheduler } from '../../mobile/src/platform/Scheduler';

/** Stands in for WorkManager and the foreground service. Like them, it knows only `schedule`. */
export class FakeScheduler implements Scheduler {
  schedule: RefreshSchedule | null = null;
  isScreenOn = true;
  private isRefreshEnqueued = false;
  private lastPeriodicRunAt: number | null = null;
  private deferredRunTime: number | null = null;
  private lastServiceTickAt: number | null = null;

  async publishSchedule(schedule: RefreshSchedule): Promise<void> {
    this.schedule = schedule;
  }

  async enqueueRefresh(): Promise<void> {
    this.isRefreshEnqueued = true;
  }

  isServiceRunning(now = Date.now()): boolean {
    if (!this.schedule) {
      return false;
    }
    const { mode, bubbleEnabled } = this.schedule;
    return (mode === 'aggressive' || bubbleEnabled) && this.findQuietEndTime(now) === null;
  }

  /** Returns the events that are due at `now`, and marks them as delivered. */
  takeDueEvents(now: number, isOnline: boolean): BackgroundEvent[] {
    const events: BackgroundEvent[] = [];
    if (this.isRefreshEnqueued) {
      this.isRefreshEnqueued = false;
      events.push({ type: 'refresh', trigger: 'manual' });
    }
    if (this.isServiceTickDue(now)) {
      this.lastServiceTickAt = now;
      const isAggressive = this.schedule?.mode === 'aggressive';
      events.push(isAggressive ? { type: 'refresh', trigger: 'service' } : { type: 'bubbleTick' });
    }
    if (isOnline && this.deferredRunTime !== null && now >= this.deferredRunTime) {
      events.push(this.startWorker(now));
    }
    if (isOnline && this.isPeriodicWorkDue(now)) {
      this.lastPeriodicRunAt = now;
      events.push(this.startWorker(now));
    }
    return events;
  }

  /** A run that falls into quiet hours is repeated at their end. */
  private startWorker(now: number): BackgroundEvent {
    this.deferredRunTime = this.findQuietEndTime(now);
    return { type: 'refresh', trigger: 'periodic' };
  }

  private findQuietEndTime(now: number): number | null {
    const quietInterval = this.schedule?.quietIntervals.find(
      ({ startTime, endTime }) => startTime <= now && now < endTime,
    );
    return quietInterval?.endTime ?? null;
  }

  private isServiceTickDue(now: number): boolean {
    const holdsWakeLock = this.schedule?.mode === 'aggressive' && this.schedule.hasActiveAlerts;
    return (
      this.isServiceRunning(now) &&
      (this.isScreenOn || holdsWakeLock) &&
      hasElapsed(this.lastServiceTickAt, AGGRESSIVE_INTERVAL_MS, now)
    );
  }

  private isPeriodicWorkDue(now: number): boolean {
    return (
      this.schedule !== null &&
      this.schedule.hasBackgroundWork &&
      hasElapsed(this.lastPeriodicRunAt, this.schedule.intervalMinutes * MINUTE_MS, now)
    );
  }
}

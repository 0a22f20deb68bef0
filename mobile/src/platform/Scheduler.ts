import type { RefreshSchedule } from '../domain/refreshSchedule';

export interface Scheduler {
  /** Stores `schedule` for boot and alarms, then applies it. Idempotent. */
  publishSchedule(schedule: RefreshSchedule): Promise<void>;
  /** Enqueues one-time work that delivers a `refresh` event with the `manual` trigger. */
  enqueueRefresh(): Promise<void>;
}

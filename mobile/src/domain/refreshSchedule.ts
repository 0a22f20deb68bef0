import type { RefreshMode } from './settings';

/** Includes `startTime` and excludes `endTime`, both in epoch ms. */
export type TimeInterval = { startTime: number; endTime: number };

/** Everything that Kotlin needs to schedule refreshes without starting JS. */
export type RefreshSchedule = {
  mode: RefreshMode;
  /** The periodic work's interval. In aggressive mode that work is the fallback for the service. */
  intervalMinutes: number;
  /** False when no widget, alert, holding, listing toggle or bubble needs a background cycle. */
  hasBackgroundWork: boolean;
  hasActiveAlerts: boolean;
  bubbleEnabled: boolean;
  /** The current and upcoming quiet hours, in ascending order. */
  quietIntervals: TimeInterval[];
  notificationText: {
    channelName: string;
    serviceTitle: string;
    serviceBody: string;
    resumeTitle: string;
  };
};

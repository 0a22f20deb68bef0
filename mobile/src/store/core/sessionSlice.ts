import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActivityName } from '../../platform/ActivityMonitor';
import type { DeviceLocale } from '../../platform/Device';
import type { NotificationStatus } from '../../platform/Notifier';

type SessionState = {
  deviceLocale: DeviceLocale;
  resumedActivity: ActivityName | null;
  /** The user chose "Show live prices" during quiet hours. */
  isQuietHoursOverridden: boolean;
  /** Null until it has been read. */
  notificationStatus: NotificationStatus | null;
  lastBackgroundCycleAt: number | null;
};

const initialState: SessionState = {
  deviceLocale: { languageTags: [], uses24HourClock: true },
  resumedActivity: null,
  isQuietHoursOverridden: false,
  notificationStatus: null,
  lastBackgroundCycleAt: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setDeviceLocale(session, { payload }: PayloadAction<DeviceLocale>) {
      // An equal value keeps its identity, so that nothing is translated or drawn again.
      if (JSON.stringify(payload) !== JSON.stringify(session.deviceLocale)) {
        session.deviceLocale = payload;
      }
    },
    setResumedActivity(session, { payload }: PayloadAction<ActivityName | null>) {
      session.resumedActivity = payload;
      if (payload === null) {
        session.isQuietHoursOverridden = false;
      }
    },
    overrideQuietHours(session) {
      session.isQuietHoursOverridden = true;
    },
    setNotificationStatus(session, { payload }: PayloadAction<NotificationStatus>) {
      session.notificationStatus = payload;
    },
    recordBackgroundCycleStart(session, { payload }: PayloadAction<number>) {
      session.lastBackgroundCycleAt = payload;
    },
  },
});

export const {
  setDeviceLocale,
  setResumedActivity,
  overrideQuietHours,
  setNotificationStatus,
  recordBackgroundCycleStart,
} = sessionSlice.actions;

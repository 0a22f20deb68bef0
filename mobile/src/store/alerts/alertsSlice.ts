import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  getArmingKey,
  hasExactTime,
  MAX_ALERT_COUNT,
  priceAlertSchema,
  type AlertTrigger,
  type PriceAlert,
} from '../../domain/alerts/priceAlert';
import { persistSlice } from '../persistence/persistSlice';

export type DetectionsByArmingKey = Record<string, Pick<AlertTrigger, 'crossing' | 'lastPrice'>>;

const initialState: PriceAlert[] = [];

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    upsertAlert(alerts, { payload }: PayloadAction<PriceAlert>) {
      const index = alerts.findIndex(alert => alert.id === payload.id);
      if (index !== -1) {
        alerts[index] = payload;
      } else if (alerts.length < MAX_ALERT_COUNT) {
        alerts.push(payload);
      }
    },
    setNotifyMode(alerts, { payload }: PayloadAction<Pick<PriceAlert, 'id' | 'notify'>>) {
      const alert = alerts.find(({ id }) => id === payload.id);
      if (alert) {
        alert.notify = payload.notify;
      }
    },
    disableAlert(alerts, { payload: alertId }: PayloadAction<string>) {
      const alert = alerts.find(({ id }) => id === alertId);
      if (alert) {
        alert.state = 'disabled';
        delete alert.armingEstimate;
        delete alert.trigger;
      }
    },
    deleteAlerts(alerts, { payload: alertIds }: PayloadAction<string[]>) {
      return alerts.filter(alert => !alertIds.includes(alert.id));
    },
    /** The payload maps an arming key to its corrected `armedAt`. */
    confirmArmingTimes(alerts, { payload }: PayloadAction<Record<string, number>>) {
      for (const alert of alerts) {
        const armedAt = payload[getArmingKey(alert)];
        if (armedAt !== undefined) {
          alert.armedAt = armedAt;
          delete alert.armingEstimate;
        }
      }
    },
    /** After the phone clock is set, a new clock offset does not apply to an earlier local time. */
    discardLocalArmingTimes(alerts) {
      for (const { armingEstimate } of alerts) {
        if (armingEstimate) {
          armingEstimate.localTime = null;
        }
      }
    },
    /** Triggers an active alert, and refines the crossing time of one that is already triggered. */
    recordCrossings(alerts, { payload }: PayloadAction<DetectionsByArmingKey>) {
      for (const alert of alerts) {
        const detection = payload[getArmingKey(alert)];
        if (detection && alert.state === 'active') {
          alert.state = 'triggered';
          alert.trigger = { ...detection, isNotificationPending: true };
        } else if (detection && alert.trigger && !hasExactTime(alert.trigger.crossing)) {
          alert.trigger.crossing = detection.crossing;
        }
      }
    },
    clearPendingNotifications(alerts, { payload: armingKeys }: PayloadAction<string[]>) {
      const postedKeys = new Set(armingKeys);
      for (const alert of alerts) {
        if (alert.trigger && postedKeys.has(getArmingKey(alert))) {
          alert.trigger.isNotificationPending = false;
        }
      }
    },
  },
});

export const alertsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: z.array(priceAlertSchema),
});
export const {
  upsertAlert,
  setNotifyMode,
  disableAlert,
  deleteAlerts,
  confirmArmingTimes,
  discardLocalArmingTimes,
  recordCrossings,
  clearPendingNotifications,
} = slice.actions;

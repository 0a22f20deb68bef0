import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  getArmingKey,
  hasExactTime,
  MAX_ALERT_COUNT,
  priceAlertSchema,
  type AlertTrigger,
  type PriceAlert,
} from '../../domain/alerts/priceAlert';
import { mergeAlerts } from '../../domain/backup/mergeBackup';
import { applyBackup } from '../backup/applyBackupAction';
import { persistSlice } from '../persistence/persistSlice';

export type DetectionsByArmingKey = Record<string, Pick<AlertTrigger, 'crossing' | 'lastPrice'>>;

const initialState: PriceAlert[] = [];

/** Reads the original array, because reading through `draft` creates a proxy for each alert. */
function updateAlerts(
  draft: PriceAlert[],
  getChanges: (alert: PriceAlert) => Partial<PriceAlert> | null,
): void {
  (original(draft) ?? draft).forEach((alert, index) => {
    const changes = getChanges(alert);
    if (changes) {
      draft[index] = { ...alert, ...changes };
    }
  });
}

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    upsertAlert(alerts, { payload }: PayloadAction<PriceAlert>) {
      const index = (original(alerts) ?? alerts).findIndex(alert => alert.id === payload.id);
      if (index !== -1) {
        alerts[index] = payload;
      } else if (alerts.length < MAX_ALERT_COUNT) {
        alerts.push(payload);
      }
    },
    setNotifyMode(alerts, { payload }: PayloadAction<Pick<PriceAlert, 'id' | 'notify'>>) {
      updateAlerts(alerts, ({ id }) => (id === payload.id ? { notify: payload.notify } : null));
    },
    disableAlert(alerts, { payload: alertId }: PayloadAction<string>) {
      updateAlerts(alerts, ({ id }) =>
        id === alertId
          ? { state: 'disabled', armingEstimate: undefined, trigger: undefined }
          : null,
      );
    },
    deleteAlerts(alerts, { payload: alertIds }: PayloadAction<string[]>) {
      return alerts.filter(alert => !alertIds.includes(alert.id));
    },
    /** The payload maps an arming key to its corrected `armedAt`. */
    confirmArmingTimes(alerts, { payload }: PayloadAction<Record<string, number>>) {
      updateAlerts(alerts, alert => {
        const armedAt = payload[getArmingKey(alert)];
        return armedAt === undefined ? null : { armedAt, armingEstimate: undefined };
      });
    },
    /** After the phone clock is set, a new clock offset does not apply to an earlier local time. */
    discardLocalArmingTimes(alerts) {
      updateAlerts(alerts, ({ armingEstimate }) =>
        armingEstimate ? { armingEstimate: { ...armingEstimate, localTime: null } } : null,
      );
    },
    /** Triggers an active alert, and refines the crossing time of one that is already triggered. */
    recordCrossings(alerts, { payload }: PayloadAction<DetectionsByArmingKey>) {
      updateAlerts(alerts, alert => {
        const detection = payload[getArmingKey(alert)];
        if (detection && alert.state === 'active') {
          return { state: 'triggered', trigger: { ...detection, isNotificationPending: true } };
        }
        if (detection && alert.trigger && !hasExactTime(alert.trigger.crossing)) {
          return { trigger: { ...alert.trigger, crossing: detection.crossing } };
        }
        return null;
      });
    },
    clearPendingNotifications(alerts, { payload: armingKeys }: PayloadAction<string[]>) {
      updateAlerts(alerts, alert =>
        alert.trigger?.isNotificationPending && armingKeys.includes(getArmingKey(alert))
          ? { trigger: { ...alert.trigger, isNotificationPending: false } }
          : null,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(
      applyBackup,
      (alerts, { payload }) => mergeAlerts(original(alerts) ?? alerts, payload.alerts).items,
    ),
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

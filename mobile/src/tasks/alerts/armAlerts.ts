import { getPairId } from '@goldwick/market-data';
import Big from 'big.js';
import { buildArmedAlert } from '../../domain/alerts/arming';
import { MAX_ALERT_COUNT, type AlertDraft, type PriceAlert } from '../../domain/alerts/priceAlert';
import { setNotifyMode, upsertAlert } from '../../store/alerts/alertsSlice';
import { selectAlert, selectIsAlertLimitReached } from '../../store/alerts/selectors';
import { selectPriceState } from '../../store/core/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk, RootState } from '../../store/types';

function armDraft(state: RootState, draft: AlertDraft): PriceAlert {
  return buildArmedAlert(draft, {
    exchangeStatus: state.exchangeStatus[draft.pair.exchange],
    cachedTicker: selectPriceState(state, draft.pair).ticker,
    previousArmedAt: selectAlert(state, draft.id)?.armedAt,
    now: Date.now(),
  });
}

function hasSameTarget(alert: PriceAlert, draft: AlertDraft): boolean {
  return (
    getPairId(alert.pair) === getPairId(draft.pair) &&
    alert.condition === draft.condition &&
    new Big(alert.target).eq(draft.target)
  );
}

/**
 * Creates, edits or re-arms an alert, without a request. An active alert whose target is unchanged
 * keeps its arming, so that a crossing since its last evaluation still fires.
 */
export function armAlert(draft: AlertDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const savedAlert = selectAlert(state, draft.id);
    if (!savedAlert && selectIsAlertLimitReached(state)) {
      throw new Error(`Cannot add alert ${draft.id}: the limit is ${MAX_ALERT_COUNT} alerts`);
    }
    const isArmed = savedAlert?.state === 'active' && hasSameTarget(savedAlert, draft);
    await dispatch(
      saveChange(isArmed ? setNotifyMode(draft) : upsertAlert(armDraft(state, draft))),
    );
  };
}

/**
 * Returns `alerts` as a backup import must save them: active ones are armed now, so that they do not
 * fire on history, and no notification is pending. Saves nothing itself.
 */
export function armImportedAlerts(alerts: PriceAlert[]): AppThunk<PriceAlert[]> {
  return (_dispatch, getState) =>
    alerts.map(alert => {
      if (alert.state === 'active') {
        return armDraft(getState(), alert);
      }
      return alert.trigger
        ? { ...alert, trigger: { ...alert.trigger, isNotificationPending: false } }
        : alert;
    });
}

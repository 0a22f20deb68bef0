import {
  hasEnteredAggressiveMode,
  shouldAskForExactAlarms,
} from '../../domain/background/refreshRules';
import type { Settings } from '../../domain/settings';
import { setRestrictionStatus } from '../../store/background/backgroundSessionSlice';
import type { AppThunk } from '../../store/types';
import { requestNotificationPermission } from '../core/notifications';

export function refreshRestrictionStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { backgroundRestrictions }) => {
    dispatch(setRestrictionStatus(await backgroundRestrictions.getStatus()));
  };
}

/**
 * Prompts for the notification permission when aggressive mode was just chosen. Resolves to true
 * when the user must also be asked for exact alarms, which have no system prompt. Never rejects.
 */
export function requestRefreshPermissions(previousSettings: Settings): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { settings } = getState();
    if (hasEnteredAggressiveMode(previousSettings, settings)) {
      await dispatch(requestNotificationPermission());
    }
    return (
      shouldAskForExactAlarms(previousSettings, settings) &&
      !getState().backgroundSession.restrictionStatus?.canScheduleExactAlarms
    );
  };
}

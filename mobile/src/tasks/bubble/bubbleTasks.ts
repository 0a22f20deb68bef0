import { SCREEN_MAX_AGE_MS } from '../../domain/prices/staleness';
import { selectEnabledBubblePair } from '../../store/background/bubbleSelectors';
import { setBubblePermissionRevoked } from '../../store/background/bubbleSlice';
import {
  selectLocalization,
  selectPausedUntil,
  selectPriceState,
} from '../../store/core/selectors';
import { updateSettings } from '../../store/core/settingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { buildBubbleDisplayList } from '../../widgets/buildBubbleDisplayList';
import type { FeatureTasks } from '../core/FeatureTasks';
import { hasLocalizationChanged } from '../core/language';
import { runRefreshCycle } from '../refresh/runRefreshCycle';

/** Draws the cached price. Android reports no revocation, so each draw checks the permission. */
function drawBubble(): AppThunk<Promise<void>> {
  return (dispatch, getState, { overlay, taskCoordinator }) =>
    taskCoordinator.runExclusive('drawBubble', async () => {
      const pair = selectEnabledBubblePair(getState());
      if (!pair) {
        return;
      }
      const hasPermission = await overlay.hasPermission();
      dispatch(setBubblePermissionRevoked(!hasPermission));
      if (!hasPermission) {
        return dispatch(saveChange(updateSettings({ bubbleEnabled: false })));
      }
      await overlay.publishDisplayList(
        buildBubbleDisplayList({
          price: { pair, ...selectPriceState(getState(), pair) },
          now: Date.now(),
          localization: selectLocalization(getState()),
          maxAgeMs: SCREEN_MAX_AGE_MS,
        }),
      );
    });
}

function refreshBubble(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pair = selectEnabledBubblePair(getState());
    if (pair && selectPausedUntil(getState(), Date.now()) === null) {
      await dispatch(runRefreshCycle({ pairs: [pair] }));
      await dispatch(drawBubble());
    }
  };
}

export const bubbleTasks: FeatureTasks = {
  initialize: startListening => dispatch => {
    startListening({
      predicate: (action, state, previousState) =>
        selectEnabledBubblePair(state) !== selectEnabledBubblePair(previousState) ||
        hasLocalizationChanged(action, state, previousState),
      effect: () => dispatch(drawBubble()),
    });
  },
  selectHasBackgroundWork: state => state.settings.bubbleEnabled,
  selectPriceRequest: state => {
    const pair = selectEnabledBubblePair(state);
    return pair ? { pairs: [pair] } : {};
  },
  finishCycle: drawBubble,
  handleBackgroundEvent: event => async dispatch => {
    if (event.type === 'bubbleTick') {
      await dispatch(refreshBubble());
    } else if (event.type === 'bubbleDismissed') {
      await dispatch(saveChange(updateSettings({ bubbleEnabled: false })));
    } else if (event.type === 'systemChanged') {
      await dispatch(drawBubble());
    }
  },
  handleAppResume: drawBubble,
};

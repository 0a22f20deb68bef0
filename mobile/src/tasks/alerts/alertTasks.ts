import { pruneProgress } from '../../store/alerts/alertProgressSlice';
import { discardLocalArmingTimes } from '../../store/alerts/alertsSlice';
import { selectActiveAlerts, selectPendingAlerts } from '../../store/alerts/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { FeatureTasks } from '../core/FeatureTasks';
import { postPendingNotifications } from './alertNotifications';

/** A notification that an earlier process left pending is posted at every entry point. */
export const alertTasks: FeatureTasks = {
  selectHasBackgroundWork: state =>
    selectActiveAlerts(state).length > 0 || selectPendingAlerts(state).length > 0,
  selectPriceRequest: state => ({
    priceOnlyPairs: selectActiveAlerts(state).map(alert => alert.pair),
  }),
  finishCycle: () => (dispatch, getState) => {
    dispatch(pruneProgress(selectActiveAlerts(getState())));
    return dispatch(postPendingNotifications());
  },
  handleBackgroundEvent: event => async dispatch => {
    if (event.type === 'systemChanged' && event.isClockSet) {
      await dispatch(saveChange(discardLocalArmingTimes()));
    }
    await dispatch(postPendingNotifications());
  },
  handleAppResume: () => postPendingNotifications(),
};

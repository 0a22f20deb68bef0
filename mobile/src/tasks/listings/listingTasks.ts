import { listingPushSchema, MINUTE_MS } from '@goldwick/market-data';
import { recordPush } from '../../store/listings/listingsSlice';
import { selectWatchedExchanges } from '../../store/listings/selectors';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import type { CycleContext, FeatureTasks } from '../core/FeatureTasks';
import { runIsolated } from '../core/runIsolated';
import { diffSymbolLists } from './diffSymbolLists';
import { postListingNotifications } from './listingNotifications';
import { refreshListingFeed } from './refreshListingFeed';
import { syncPushRegistration } from './syncPushRegistration';

const CYCLE_FEED_INTERVAL_MS = 2 * MINUTE_MS;

function checkListings(context: CycleContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectWatchedExchanges(getState()).length === 0) {
      return;
    }
    // The feed is first, because its coverage decides which diffs are due.
    await dispatch(refreshListingFeed(context.isManual ? 0 : CYCLE_FEED_INTERVAL_MS));
    await dispatch(diffSymbolLists(context));
  };
}

/** A notification left pending by quiet hours or an earlier process is posted at every entry point. */
export const listingTasks: FeatureTasks = {
  selectHasBackgroundWork: state => selectWatchedExchanges(state).length > 0,
  fetchCycleData: context =>
    runIsolated([postListingNotifications(), checkListings(context), syncPushRegistration()]),
  handleBackgroundEvent: event => async dispatch => {
    if (event.type === 'pushReceived') {
      const { listings } = listingPushSchema.parse(event.payload);
      await dispatch(saveChange(recordPush({ listings, now: Date.now() })));
    }
    await dispatch(postListingNotifications());
  },
  handleAppResume: postListingNotifications,
};

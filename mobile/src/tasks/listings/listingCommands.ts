import type { ExchangeId } from '@goldwick/market-data';
import { changeWatch } from '../../store/listings/listingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import { writeCaches } from '../../store/persistence/writeCaches';
import type { AppThunk } from '../../store/types';
import { requestNotificationPermission } from '../core/notifications';
import { runIsolated } from '../core/runIsolated';
import { diffSymbolLists } from './diffSymbolLists';
import { refreshListingFeed } from './refreshListingFeed';
import { syncPushRegistration } from './syncPushRegistration';

/** The user's refresh: reads the feed, and runs each diff that is due or failed. Never rejects. */
export function refreshListings(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runIsolated([
        refreshListingFeed(),
        diffSymbolLists({ startedAt: Date.now(), isManual: true }),
      ]),
    );
}

/** Rejects only when the toggle cannot be saved. Later cycles repeat any request that fails. */
export function setListingWatch(exchange: ExchangeId, isEnabled: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(saveChange(changeWatch({ exchange, isEnabled, now: Date.now() })));
    const startupTasks = isEnabled ? [requestNotificationPermission(), refreshListings()] : [];
    await dispatch(runIsolated([...startupTasks, syncPushRegistration()]));
    await dispatch(writeCaches({ isThrottled: false }));
  };
}

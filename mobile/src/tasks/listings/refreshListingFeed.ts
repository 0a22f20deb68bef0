import { isRequestDue } from '../../domain/listings/requestStatus';
import { recordFeedCheck } from '../../store/listings/listingChecksSlice';
import { recordFeed } from '../../store/listings/listingsSlice';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { postListingNotifications } from './listingNotifications';

/** Resolves to false when there is no backend, or the feed could not be fetched or saved. */
function downloadFeed(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { backendClient, logger }) => {
    const { feedEtag } = getState().listings;
    const result = await backendClient?.fetchListings(feedEtag).catch(() => null);
    if (result?.status !== 'modified') {
      return result?.status === 'notModified';
    }
    try {
      await dispatch(
        saveChange(recordFeed({ ...result.feed, etag: result.etag, now: Date.now() })),
      );
      return true;
    } catch (error) {
      logger.logError('Saving the listing feed failed', error);
      return false;
    }
  };
}

/** Reads the backend's feed, unless it was requested within `minIntervalMs`. Never rejects. */
export function refreshListingFeed(minIntervalMs = 0): AppThunk<Promise<void>> {
  return async (dispatch, getState, { taskCoordinator }) => {
    // Not shared: a request that began before a toggle went on cannot be that toggle's first feed.
    await taskCoordinator.runExclusive('listingFeed', async () => {
      const attemptedAt = Date.now();
      if (!isRequestDue(getState().listingChecks.feed, minIntervalMs, attemptedAt)) {
        return;
      }
      const isUpToDate = await dispatch(downloadFeed());
      dispatch(recordFeedCheck({ attemptedAt, hasFailed: !isUpToDate }));
    });
    await dispatch(postListingNotifications());
  };
}

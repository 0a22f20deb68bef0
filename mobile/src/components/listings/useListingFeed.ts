import { extractPairRef, HOUR_MS, MINUTE_MS, SECOND_MS, type Listing } from '@goldwick/market-data';
import { useMemo } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { filterRecentListings } from '../../domain/listings/listingFeed';
import { useServices } from '../../platform/ServicesContext';
import {
  selectBackendFeedStatus,
  selectDeviceFeedStatus,
  type FeedStatus,
} from '../../store/listings/selectors';
import type { RootState } from '../../store/types';
import { runIsolated } from '../../tasks/core/runIsolated';
import { refreshListings } from '../../tasks/listings/listingCommands';
import { refreshListingFeed } from '../../tasks/listings/refreshListingFeed';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';
import { usePolling } from '../hooks/usePolling';
import { usePricePolling } from '../hooks/usePricePolling';

/** Moving between screens that show the feed sends no request within this time. */
const MIN_REQUEST_INTERVAL_MS = 30 * SECOND_MS;

/** The last 30 days of listings. Polls the backend's feed while the screen is visible. */
export function useListingFeed(): { listings: Listing[]; status: FeedStatus } {
  const store = useStore<RootState>();
  const selectStatus = useServices().backendClient
    ? selectBackendFeedStatus
    : selectDeviceFeedStatus;
  const status = useAppSelector(state => selectStatus(state, Date.now()), shallowEqual);
  // Renders again when time alone changes the status.
  useClockValue(now => selectStatus(store.getState(), now).kind);
  usePolling(refreshListingFeed(MIN_REQUEST_INTERVAL_MS), MINUTE_MS);

  const feed = useAppSelector(state => state.listings.feed);
  const hourStartTime = useClockValue(now => now - (now % HOUR_MS));
  const listings = useMemo(() => filterRecentListings(feed, hourStartTime), [feed, hourStartTime]);
  return { listings, status };
}

/** Polls the prices of `listings`. The returned function refreshes both the prices and the feed. */
export function useListingPrices(listings: Listing[]): () => Promise<void> {
  const dispatch = useAppDispatch();
  const refreshPrices = usePricePolling({ pairs: listings.map(extractPairRef) });
  return () => dispatch(runIsolated([refreshPrices, refreshListings()]));
}

import { getPairId, SECOND_MS } from '@goldwick/market-data';
import type { PriceRequest } from '../../tasks/refresh/PriceRequest';
import { runRefreshCycle } from '../../tasks/refresh/runRefreshCycle';
import { useAppDispatch } from './storeHooks';
import { usePolling } from './usePolling';

export const SCREEN_POLLING_INTERVAL_MS = 5 * SECOND_MS;

function getRequestKey({
  pairs = [],
  priceOnlyPairs = [],
  conversionAssets = [],
}: PriceRequest): string {
  const pairIds = [...pairs, ...priceOnlyPairs].map(getPairId);
  return [...pairIds, ...conversionAssets.map(({ asset }) => asset)].sort().join();
}

/** Polls `request` while the screen is visible. Returns the function for a manual refresh. */
export function usePricePolling(
  request: PriceRequest,
  intervalMs = SCREEN_POLLING_INTERVAL_MS,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  usePolling(runRefreshCycle(request), intervalMs, getRequestKey(request));
  return () => dispatch(runRefreshCycle(request, { isManual: true }));
}

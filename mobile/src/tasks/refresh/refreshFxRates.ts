import { hasElapsed, MINUTE_MS } from '@goldwick/market-data';
import { storeFxResult } from '../../store/core/conversionSlice';
import type { AppThunk } from '../../store/types';
import type { RefreshOptions } from './PriceRequest';

const FX_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const FX_RETRY_INTERVAL_MS = MINUTE_MS;

export function refreshFxRates({ isManual }: RefreshOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backendClient, taskCoordinator }) => {
    const { lastFxRequestAt, hasFxRequestFailed } = getState().conversion;
    const intervalMs = hasFxRequestFailed ? FX_RETRY_INTERVAL_MS : FX_REFRESH_INTERVAL_MS;
    const requestedAt = Date.now();
    if (!backendClient || !(isManual || hasElapsed(lastFxRequestAt, intervalMs, requestedAt))) {
      return;
    }
    await taskCoordinator.runShared('fx', async () => {
      const fx = await backendClient.fetchFxRates().catch(() => null);
      dispatch(storeFxResult({ fx, requestedAt }));
    });
  };
}

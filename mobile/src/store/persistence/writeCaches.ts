import { SECOND_MS } from '@goldwick/market-data';
import type { AppThunk } from '../types';

const POLLING_WRITE_INTERVAL_MS = 30 * SECOND_MS;

/** Never rejects: after a failed write the slices still differ, so the next call writes them. */
export function writeCaches({ isThrottled }: { isThrottled: boolean }): AppThunk<Promise<void>> {
  return (_dispatch, getState, { stateWriter, taskCoordinator, logger }) =>
    taskCoordinator
      .runExclusive('writeCaches', () =>
        stateWriter.writeCaches(getState(), isThrottled ? POLLING_WRITE_INTERVAL_MS : 0),
      )
      .catch(error => logger.logError('writeCaches failed', error));
}

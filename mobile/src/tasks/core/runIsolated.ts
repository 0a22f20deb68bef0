import type { AppThunk } from '../../store/types';

/** Runs `thunks` concurrently and logs each rejection, so that one failure costs no other task. */
export function runIsolated(
  thunks: (AppThunk<Promise<unknown>> | undefined)[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger }) => {
    await Promise.all(
      thunks
        .filter(thunk => thunk !== undefined)
        .map(thunk => dispatch(thunk).catch(error => logger.logError('A task failed', error))),
    );
  };
}

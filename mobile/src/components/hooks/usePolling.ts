import { useEffect, useLayoutEffect, useRef } from 'react';
import { selectPausedUntil } from '../../store/core/selectors';
import { writeCaches } from '../../store/persistence/writeCaches';
import type { AppThunk } from '../../store/types';
import { runIsolated } from '../../tasks/core/runIsolated';
import { useAppDispatch, useAppSelector } from './storeHooks';
import { useIsVisible } from './useIsVisible';

/**
 * Dispatches the latest `thunk` when the screen becomes visible or `pollingKey` changes, and then
 * every `intervalMs`. Quiet hours pause the interval, but not the first dispatch.
 */
export function usePolling(
  thunk: AppThunk<Promise<unknown>>,
  intervalMs: number,
  pollingKey = '',
): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const isQuietHoursOverridden = useAppSelector(state => state.session.isQuietHoursOverridden);
  const thunkRef = useRef(thunk);

  useLayoutEffect(() => {
    thunkRef.current = thunk;
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const runPoll = async (): Promise<void> => {
      await dispatch(runIsolated([thunkRef.current]));
      await dispatch(writeCaches({ isThrottled: true }));
    };
    void runPoll();
    const timer = setInterval(() => {
      if (dispatch((_dispatch, getState) => selectPausedUntil(getState(), Date.now())) === null) {
        void runPoll();
      }
    }, intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, intervalMs, isQuietHoursOverridden, isVisible, pollingKey]);
}

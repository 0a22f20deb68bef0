import { useCallback, useContext } from 'react';
import { ReactReduxContext } from 'react-redux';
import { useServices } from '../../platform/ServicesContext';
import type { RootState } from '../../store/types';

/** The returned function does nothing while haptics are off, or before the store has loaded. */
export function useHapticTick(): () => void {
  const { haptics } = useServices();
  const store = useContext(ReactReduxContext)?.store;
  return useCallback(() => {
    const state: RootState | undefined = store?.getState();
    if (state?.settings.haptics) {
      haptics.playTick();
    }
  }, [haptics, store]);
}

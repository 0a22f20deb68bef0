import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppServices } from '../platform/AppServices';
import { setDeviceLocale } from './core/sessionSlice';
import { readStoredState } from './persistence/readStoredState';
import { reduceSavedState } from './persistence/saveChange';
import { StateWriter } from './persistence/StateWriter';
import { rootReducer } from './rootReducer';
import { TaskCoordinator } from './TaskCoordinator';
import type { AppDispatch, AppStore, RootState, StartAppListening, ThunkServices } from './types';

/** Creates the store from stored state. Rejects as `readStoredState` does. */
export async function loadStore(
  services: AppServices,
): Promise<{ store: AppStore; startListening: StartAppListening }> {
  const storedState = await readStoredState(services.storage);
  const preloadedState = rootReducer(storedState, setDeviceLocale(services.device.getLocale()));
  const thunkServices: ThunkServices = {
    ...services,
    stateWriter: new StateWriter(services, preloadedState),
    taskCoordinator: new TaskCoordinator(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkServices>({
    extra: thunkServices,
    onError: error => services.logger.logError('A store listener failed', error),
  });
  const store = configureStore({
    reducer: reduceSavedState,
    preloadedState,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both checks walk the whole state, symbol lists included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return { store, startListening: listeners.startListening };
}

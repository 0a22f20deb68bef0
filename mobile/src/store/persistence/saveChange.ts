import type { UnknownAction } from '@reduxjs/toolkit';
import { listChangedSlices, rootReducer, type RootState } from '../rootReducer';
import type { AppThunk } from '../types';

/**
 * Writes the user data that `action` changes, and only then dispatches it. A failed write rejects
 * and leaves the state unchanged, so the state never holds user data that storage does not.
 * The reducer runs twice, so it must not read the clock or generate ids.
 */
export function saveChange(action: UnknownAction): AppThunk<Promise<void>> {
  return (dispatch, getState, { stateWriter, taskCoordinator }) =>
    taskCoordinator.runExclusive('saveChange', async () => {
      const state = getState();
      await stateWriter.writeUserData(state, rootReducer(state, action));
      dispatch({ ...action, isSaved: true });
    });
}

/** The store's reducer: `rootReducer`, refusing user data changes that bypass `saveChange`. */
export function reduceSavedState(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = rootReducer(state, action);
  const [unsavedSlice] =
    state && !action.isSaved ? listChangedSlices('user', state, nextState) : [];
  if (unsavedSlice) {
    throw new Error(`${action.type} changes ${unsavedSlice.name}; dispatch it through saveChange`);
  }
  return nextState;
}

import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from '../platform/AppServices';
import type { StateWriter } from './persistence/StateWriter';
import type { RootState } from './rootReducer';
import type { TaskCoordinator } from './TaskCoordinator';

export type { RootState };

export type ThunkServices = AppServices & {
  stateWriter: StateWriter;
  taskCoordinator: TaskCoordinator;
};

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkServices>;

import type { BackgroundEvent } from '../../platform/backgroundEvent';
import type { AppThunk, RootState, StartAppListening } from '../../store/types';
import type { PriceRequest } from '../refresh/PriceRequest';

export type CycleContext = {
  /** `foreground` is the open app's own timer; the others come from Kotlin. */
  trigger: 'periodic' | 'service' | 'manual' | 'foreground';
  isManual: boolean;
  startedAt: number;
};

/** The work of one feature outside its screens. A rejected thunk is logged and stops no other. */
export type FeatureTasks = {
  /** Runs once per store, before any other member. Registers listeners; starts no I/O. */
  initialize?(startListening: StartAppListening): AppThunk;
  /** True while the feature needs background cycles to be scheduled. */
  selectHasBackgroundWork?(state: RootState): boolean;
  /** The feature's share of the background cycle's ticker requests. */
  selectPriceRequest?(state: RootState, context: CycleContext): PriceRequest;
  /** Runs concurrently with the background cycle's ticker requests. */
  fetchCycleData?(context: CycleContext): AppThunk<Promise<void>>;
  /** Runs after all fetches of the background cycle have settled. */
  finishCycle?(context: CycleContext): AppThunk<Promise<void>>;
  /** Runs for every event, quiet hours included; for `refresh`, after the cycle. */
  handleBackgroundEvent?(event: BackgroundEvent): AppThunk<Promise<void>>;
  /** Runs after every `handleBackgroundEvent` has settled. */
  finishBackgroundEvent?(event: BackgroundEvent): AppThunk<Promise<void>>;
  /** Runs each time one of the two activities is resumed. */
  handleAppResume?(): AppThunk<Promise<void>>;
};

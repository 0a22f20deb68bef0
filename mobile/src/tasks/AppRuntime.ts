import type { AppServices } from '../platform/AppServices';
import { backgroundEventSchema, type BackgroundEvent } from '../platform/backgroundEvent';
import { setDeviceLocale, setResumedActivity } from '../store/core/sessionSlice';
import { loadStore } from '../store/loadStore';
import { writeCaches } from '../store/persistence/writeCaches';
import type { AppStore, AppThunk } from '../store/types';
import { runIsolated } from './core/runIsolated';
import { FEATURES } from './features';
import { runBackgroundCycle } from './runBackgroundCycle';

function handleActivityChange(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { activityMonitor, device }) => {
    const activity = activityMonitor.getResumedActivity();
    if (activity === getState().session.resumedActivity) {
      return;
    }
    dispatch(setResumedActivity(activity));
    if (activity === null) {
      return dispatch(writeCaches({ isThrottled: false }));
    }
    dispatch(setDeviceLocale(device.getLocale()));
    await dispatch(runIsolated(FEATURES.map(feature => feature.handleAppResume?.())));
  };
}

function handleBackgroundEvent(event: BackgroundEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    dispatch(setDeviceLocale(device.getLocale()));
    if (event.type === 'refresh') {
      await dispatch(runBackgroundCycle(event.trigger));
    }
    await dispatch(runIsolated(FEATURES.map(feature => feature.handleBackgroundEvent?.(event))));
    await dispatch(runIsolated(FEATURES.map(feature => feature.finishBackgroundEvent?.(event))));
    // With no activity resumed, the process may end as soon as the task does.
    await dispatch(writeCaches({ isThrottled: getState().session.resumedActivity !== null }));
  };
}

/** The one store of a JS runtime, shared by both activities and all headless tasks. */
export class AppRuntime {
  readonly services: AppServices;
  private storePromise: Promise<AppStore> | null = null;

  constructor(services: AppServices) {
    this.services = services;
    services.pushReceiver?.setMessageHandler(payload =>
      this.runBackgroundEvent({ type: 'pushReceived', payload }),
    );
  }

  /** Hydrates on the first call. After a rejection, the next call reads storage again. */
  getStore(): Promise<AppStore> {
    this.storePromise ??= this.createStore().catch(error => {
      this.storePromise = null;
      throw error;
    });
    return this.storePromise;
  }

  /** The Headless JS task. Never rejects, because Android is not told when a task does. */
  async runBackgroundEvent(event: BackgroundEvent): Promise<void> {
    try {
      const store = await this.getStore();
      await store.dispatch(handleBackgroundEvent(backgroundEventSchema.parse(event)));
    } catch (error) {
      this.services.logger.logError(`Background event ${event.type} failed`, error);
    }
  }

  private async createStore(): Promise<AppStore> {
    const { store, startListening } = await loadStore(this.services);
    for (const { initialize } of FEATURES) {
      if (initialize) {
        store.dispatch(initialize(startListening));
      }
    }
    this.services.activityMonitor.subscribe(() => store.dispatch(handleActivityChange()));
    void store.dispatch(handleActivityChange());
    return store;
  }
}

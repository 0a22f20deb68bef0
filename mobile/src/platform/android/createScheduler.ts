import type { KeyValueStorage } from '../KeyValueStorage';
import type { Scheduler } from '../Scheduler';
import { REFRESH_SCHEDULE_KEY } from './nativeNames';
import NativeRefresh from './specs/NativeRefresh';

export function createScheduler(storage: KeyValueStorage): Scheduler {
  return {
    async publishSchedule(schedule) {
      await storage.setMany({ [REFRESH_SCHEDULE_KEY]: JSON.stringify(schedule) });
      await NativeRefresh.applyStoredSchedule();
    },
    enqueueRefresh: () => NativeRefresh.enqueueManualRefresh(),
  };
}

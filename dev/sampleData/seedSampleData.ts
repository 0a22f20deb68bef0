import type { AppStore } from '../../mobile/src/store/types';
import { ensureFirstRunDefaults } from '../../mobile/src/tasks/core/firstRun';
import { requestNotificationPermission } from '../../mobile/src/tasks/core/notifications';
import type { SimulatedDevice } from '../device/SimulatedDevice';

type Seeder = (store: AppStore, device: SimulatedDevice) => Promise<void>;

const SEEDERS = import.meta.glob<Seeder>('./*.seed.ts', { eager: true, import: 'default' });

/** Runs the default export of every `*.seed.ts` file in this directory. */
export async function seedSampleData(store: AppStore, device: SimulatedDevice): Promise<void> {
  await store.dispatch(ensureFirstRunDefaults());
  await store.dispatch(requestNotificationPermission());
  await Promise.all(Object.values(SEEDERS).map(runSeeder => runSeeder(store, device)));
  await device.sendEvent({ type: 'refresh', trigger: 'manual' });
}

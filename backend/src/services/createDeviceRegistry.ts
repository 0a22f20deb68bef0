import { deleteDevices, upsertDevice } from '../db/devices';
import type { Database } from '../db/schema';
import { callGateway } from './callGateway';
import type { DeviceRegistry, PushGateway } from './PushGateway';

export function createDeviceRegistry(db: Database, gateway: PushGateway): DeviceRegistry {
  return {
    async registerDevice(token, exchanges) {
      await callGateway(token, () => gateway.registerDevice(token, exchanges));
      await upsertDevice(db, token, exchanges);
    },

    async unregister(token) {
      // The row goes first, so that pushes stop even while the gateway is down.
      await deleteDevices(db, [token]);
      await callGateway(token, () => gateway.unregister(token));
    },
  };
}

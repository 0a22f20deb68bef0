import type { AppServices } from '../../mobile/src/platform/AppServices';
import type { SimulatedDevice } from './SimulatedDevice';

type DeviceServices = Pick<
  AppServices,
  (keyof SimulatedDevice & keyof AppServices) | 'device' | 'haptics'
>;

/** Returns the services that the preview, the tests and the benchmarks have in common. */
export function getDeviceServices(device: SimulatedDevice): DeviceServices {
  return {
    device,
    haptics: device,
    storage: device.storage,
    notifier: device.notifier,
    widgetHost: device.widgetHost,
    scheduler: device.scheduler,
    backgroundRestrictions: device.backgroundRestrictions,
    overlay: device.overlay,
    photoPicker: device.photoPicker,
    activityMonitor: device.activityMonitor,
    backButton: device.backButton,
    links: device.links,
  };
}

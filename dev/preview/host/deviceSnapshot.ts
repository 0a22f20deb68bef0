import type { PreviewHost } from './PreviewHost';

const SNAPSHOT_KEY = 'goldwickDevice';

/** Keeps the simulated phone across a reload of the tab. */
export function saveDeviceSnapshot({ device, billing, clockOffsetMs }: PreviewHost): void {
  const { placedWidgets, records, nextWidgetId } = device.widgetHost;
  const snapshot = {
    clockOffsetMs,
    billing,
    storedValues: device.storage.values,
    widgetHost: { placedWidgets, records, nextWidgetId },
    notifier: device.notifier,
    scheduler: device.scheduler,
    overlay: device.overlay,
    photoPicker: device.photoPicker,
  };
  sessionStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Returns false when the tab has no snapshot. */
export function restoreDeviceSnapshot(host: PreviewHost): boolean {
  const snapshot = JSON.parse(sessionStorage.getItem(SNAPSHOT_KEY) ?? 'null');
  if (!snapshot) {
    return false;
  }
  host.clockOffsetMs = snapshot.clockOffsetMs;
  host.device.storage.values = snapshot.storedValues;
  Object.assign(host.billing, snapshot.billing);
  for (const name of ['widgetHost', 'notifier', 'scheduler', 'overlay', 'photoPicker'] as const) {
    Object.assign(host.device[name], snapshot[name]);
  }
  return true;
}

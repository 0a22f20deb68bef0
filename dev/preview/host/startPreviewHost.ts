import { DEEP_LINK_PREFIX } from '../../../mobile/src/config/deepLinks';
import { restoreDeviceSnapshot, saveDeviceSnapshot } from './deviceSnapshot';
import { installClockOffset } from './installClockOffset';
import { PreviewHost } from './PreviewHost';

declare global {
  interface Window {
    /** For the app's iframe, Playwright and the browser console. */
    goldwick?: PreviewHost;
  }
}

const SCHEDULER_TICK_MS = 250;

/** Creates the tab's simulated phone from the query parameters that docs/development.md lists. */
export function startPreviewHost(): PreviewHost {
  const url = new URL(location.href);
  const query = url.searchParams;
  const host = new PreviewHost(
    query.get('simulatorUrl') ?? import.meta.env.VITE_SIMULATOR_URL,
    query.get('backendUrl') ?? import.meta.env.VITE_BACKEND_URL,
  );
  const isRestored = !query.has('seed') && restoreDeviceSnapshot(host);
  host.needsSampleData = !isRestored && query.get('seed') !== 'empty';
  host.device.isTv = query.has('tv');
  host.device.locale.languageTags = [query.get('language') ?? navigator.language];
  host.device.locale.uses24HourClock = query.get('clock') !== '12';
  host.device.activityMonitor.setResumedActivity('main');
  if (query.has('link')) {
    host.device.openDeepLink(DEEP_LINK_PREFIX + query.get('link'));
  }

  // A reload then continues with the stored data.
  query.delete('seed');
  history.replaceState(null, '', url);
  addEventListener('pagehide', () => saveDeviceSnapshot(host));

  installClockOffset(() => host.clockOffsetMs);
  host.clockSynchronization = host.advanceClock(0);
  setInterval(() => host.appProcess && host.device.runDueWork(), SCHEDULER_TICK_MS);
  window.goldwick = host;
  return host;
}

import type { AppServices } from '../../mobile/src/platform/AppServices';
import { AppRuntime } from '../../mobile/src/tasks/AppRuntime';
import { getDeviceServices } from './getDeviceServices';
import type { SimulatedDevice } from './SimulatedDevice';

export type ServiceOverrides = Pick<AppServices, 'marketSources'> & Partial<AppServices>;

/** Starts a new app process on `device` in Node, for tests and benchmarks. */
export function startHeadlessRuntime(
  device: SimulatedDevice,
  overrides: ServiceOverrides,
): AppRuntime {
  const runtime = new AppRuntime({
    ...getDeviceServices(device),
    backendClient: null,
    pushReceiver: null,
    billing: null,
    AdSlot: null,
    ArticleWebView: () => null,
    LinearGradient: ({ children }) => children,
    logger: { logError: console.error },
    sharer: {
      shareViewAsPng: async () => {},
      shareJsonFile: async () => {},
      shareLink: async () => {},
    },
    documentPicker: { pickTextDocument: async () => ({ status: 'cancelled' }) },
    ...overrides,
  });
  device.attachProcess(event => runtime.runBackgroundEvent(event));
  return runtime;
}

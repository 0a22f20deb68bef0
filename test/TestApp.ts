import { buildExchangeRecord } from '@goldwick/market-data';
import { SimulatedDevice } from '../dev/device/SimulatedDevice';
import { startHeadlessRuntime } from '../dev/device/startHeadlessRuntime';
import type { AppServices } from '../mobile/src/platform/AppServices';
import { updateSettings } from '../mobile/src/store/core/settingsSlice';
import { saveChange } from '../mobile/src/store/persistence/saveChange';
import type { AppStore } from '../mobile/src/store/types';
import type { AppRuntime } from '../mobile/src/tasks/AppRuntime';
import { FakeMarketSource } from './FakeMarketSource';

function createRejectingMock() {
  return jest.fn().mockRejectedValue(new Error('Simulated backend failure'));
}

/** The real runtime on a simulated device, with canned markets and a backend that starts offline. */
export class TestApp {
  readonly device = new SimulatedDevice();
  readonly markets = buildExchangeRecord(exchange => new FakeMarketSource(exchange));
  readonly logger = { logError: jest.fn() };
  readonly backendClient = {
    fetchSentiment: createRejectingMock(),
    fetchFxRates: createRejectingMock(),
    fetchNews: createRejectingMock(),
    fetchListings: createRejectingMock(),
    registerDevice: createRejectingMock(),
    unregisterDevice: createRejectingMock(),
  };
  runtime: AppRuntime;
  store: AppStore;

  constructor(private readonly serviceOverrides: Partial<AppServices> = {}) {}

  get state() {
    return this.store.getState();
  }

  createRuntime() {
    const { markets: marketSources, backendClient, logger } = this;
    this.runtime = startHeadlessRuntime(this.device, {
      marketSources,
      backendClient,
      logger,
      ...this.serviceOverrides,
    });
    return this.runtime;
  }

  /** Replaces the process, keeping only what was stored. */
  async startProcess() {
    this.store = await this.createRuntime().getStore();
  }

  saveChange(action) {
    return this.store.dispatch(saveChange(action));
  }

  saveSettings(settings) {
    return this.saveChange(updateSettings(settings));
  }

  runCycle(trigger = 'periodic') {
    return this.device.sendEvent({ type: 'refresh', trigger });
  }
}

/** Starts an app that is past its first run: Binance is the default, and notifications are permitted. */
export async function startTestApp(serviceOverrides: Partial<AppServices> = {}) {
  const app = new TestApp(serviceOverrides);
  app.device.notifier.permission = 'granted';
  await app.startProcess();
  await app.saveSettings({ defaultExchange: 'binance' });
  return app;
}

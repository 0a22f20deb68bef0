import { buildExchangeRecord, createMarketSource } from '@goldwick/market-data';
import type { AppRuntime } from '../../mobile/src/tasks/AppRuntime';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { startHeadlessRuntime } from '../device/startHeadlessRuntime';

/** For the benchmark pages. No activity is resumed, so the runtime sends no request. */
export function startIdleRuntime(): AppRuntime {
  return startHeadlessRuntime(new SimulatedDevice(), {
    marketSources: buildExchangeRecord(exchange =>
      createMarketSource(exchange, { baseUrl: location.origin }),
    ),
  });
}

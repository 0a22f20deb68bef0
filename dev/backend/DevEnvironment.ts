import { buildExchangeRecord } from '@goldwick/market-data';
import { createUpstreams, type Upstreams } from '../../backend/src/services/Upstreams';
import { FakePushGateway } from '../FakePushGateway';
import { getExchangeBaseUrl } from '../simulator/SimulatorControls';

/** The stand-ins that both dev backends run on. */
export class DevEnvironment {
  readonly pushGateway = new FakePushGateway();
  readonly upstreams: Upstreams;
  clockOffsetMs = 0;

  constructor(readonly simulatorUrl: string) {
    this.upstreams = createUpstreams(
      buildExchangeRecord(exchange => getExchangeBaseUrl(simulatorUrl, exchange)),
    );
  }

  readonly getTime = (): number => Date.now() + this.clockOffsetMs;
}

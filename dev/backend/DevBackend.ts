import type { FakePushGateway } from '../FakePushGateway';
import type { BackendControls } from './BackendControls';

export interface DevBackend extends BackendControls {
  url: string;
  pushGateway: FakePushGateway;
  close(): Promise<void>;
}

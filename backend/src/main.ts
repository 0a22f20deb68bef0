import { runBackendProcess } from './runBackendProcess';

// docs/backend.md, "Supplying a PushGateway", explains how to turn push on.
runBackendProcess({ pushGateway: null });

import type { ExchangeId, ListingPush } from '@goldwick/market-data';

/** `tokenRejected` is permanent: the backend deletes the device. */
export type PushResult = 'accepted' | 'tokenRejected';

export interface DeviceRegistry {
  /** Replaces the subscriptions of `token`. */
  registerDevice(token: string, exchanges: ExchangeId[]): Promise<void>;
  /** Also resolves for an unknown `token`. */
  unregister(token: string): Promise<void>;
}

/** The adapter for a push vendor. */
export interface PushGateway extends DeviceRegistry {
  /** Rejects on a temporary failure, which the backend retries. */
  send(token: string, payload: ListingPush): Promise<PushResult>;
}

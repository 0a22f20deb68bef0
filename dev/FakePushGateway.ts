import { EventEmitter, once } from 'node:events';
import type { ExchangeId, Listing, ListingPush } from '@goldwick/market-data';
import type { PushGateway, PushResult } from '../backend/src/services/PushGateway';

type GatewayCall =
  | { method: 'registerDevice'; token: string; exchanges: ExchangeId[] }
  | { method: 'unregister'; token: string }
  | { method: 'send'; token: string; payload: ListingPush };

/** Records every call, and queues each device's messages until the device collects them. */
export class FakePushGateway implements PushGateway {
  calls: GatewayCall[] = [];
  /** `send` answers `tokenRejected` for these tokens. */
  readonly rejectedTokens = new Set<string>();
  /** While false, every call rejects. */
  isAvailable = true;
  /** While false, messages are accepted and then discarded. */
  isDeliveryEnabled = true;

  private readonly subscriptions = new Map<string, ExchangeId[]>();
  private readonly queuedMessages = new Map<string, ListingPush[]>();
  private readonly events = new EventEmitter().setMaxListeners(0);

  async registerDevice(token: string, exchanges: ExchangeId[]): Promise<void> {
    this.receiveCall({ method: 'registerDevice', token, exchanges });
    this.subscriptions.set(token, exchanges);
  }

  async unregister(token: string): Promise<void> {
    this.receiveCall({ method: 'unregister', token });
    this.subscriptions.delete(token);
  }

  async send(token: string, payload: ListingPush): Promise<PushResult> {
    this.receiveCall({ method: 'send', token, payload });
    if (this.rejectedTokens.has(token)) {
      return 'tokenRejected';
    }
    this.queueMessage(token, payload);
    return 'accepted';
  }

  /** Pushes `listing` to the subscribers of its exchange, without a backend. */
  injectListing(listing: Listing): void {
    this.listSubscribers(listing.exchange).forEach(token =>
      this.queueMessage(token, { listings: [listing] }),
    );
  }

  listSubscribers(exchange: ExchangeId): string[] {
    return [...this.subscriptions]
      .filter(([, exchanges]) => exchanges.includes(exchange))
      .map(([token]) => token);
  }

  /** Returns and removes the queued messages of `token`. */
  takeMessages(token: string): ListingPush[] {
    const messages = this.queuedMessages.get(token) ?? [];
    this.queuedMessages.delete(token);
    return messages;
  }

  /** Resolves once `token` has a queued message, or after `timeoutMs`. */
  async waitForMessage(token: string, timeoutMs: number): Promise<void> {
    if (!this.queuedMessages.has(token)) {
      const signal = AbortSignal.timeout(timeoutMs);
      await once(this.events, `message:${token}`, { signal }).catch(() => undefined);
    }
  }

  private receiveCall(call: GatewayCall): void {
    this.calls.push(call);
    if (!this.isAvailable) {
      throw new Error(`Simulated gateway outage in ${call.method} for ${call.token}`);
    }
  }

  private queueMessage(token: string, payload: ListingPush): void {
    if (this.isDeliveryEnabled) {
      this.queuedMessages.set(token, [...this.takeMessages(token), payload]);
      this.events.emit(`message:${token}`);
    }
  }
}

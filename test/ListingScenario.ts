import { EXCHANGE_IDS, getListingId, MINUTE_MS, type Listing } from '@goldwick/market-data';
import type { AppServices } from '../mobile/src/platform/AppServices';
import { setListingWatch } from '../mobile/src/tasks/listings/listingCommands';
import { buildListing } from './fixtures/listings';
import { startTestApp, type TestApp } from './TestApp';

/** The real runtime with a backend that covers every exchange. Requires `jest.useFakeTimers()`. */
export class ListingScenario {
  app: TestApp;
  backendListings: Listing[] = [];
  coveredExchanges = [...EXCHANGE_IDS];
  isBackendReachable = true;
  /** Backend clock minus phone clock. */
  clockOffsetMs = 0;
  pushToken = 'token-1';

  /** The titles of the notifications that the user noticed. */
  get notifiedTitles() {
    return this.app.device.notifier.history.map(notification => notification.title);
  }

  get feedIds() {
    return this.app.state.listings.feed.map(getListingId);
  }

  /** Starts the app at 14:32 local time, with every toggle off. */
  async startApp(serviceOverrides: Partial<AppServices> = {}) {
    jest.setSystemTime(new Date('2027-01-08T14:32'));
    const pushReceiver = { getToken: async () => this.pushToken, setMessageHandler() {} };
    this.app = await startTestApp({ pushReceiver, ...serviceOverrides });
    const { fetchListings, registerDevice, unregisterDevice } = this.app.backendClient;
    fetchListings.mockImplementation(async etag => this.serveFeed(etag));
    registerDevice.mockImplementation(async () => this.assertBackendReachable());
    unregisterDevice.mockImplementation(async () => this.assertBackendReachable());
    return this.app;
  }

  setWatch(isEnabled: boolean, exchange = 'binance') {
    return this.app.store.dispatch(setListingWatch(exchange, isEnabled));
  }

  setOnline(isOnline: boolean) {
    this.isBackendReachable = isOnline;
    if (isOnline) {
      this.app.markets.binance.error = null;
    } else {
      this.app.markets.binance.failRequests();
    }
  }

  /** Starts trading on the exchange, and adds the returned listing to the backend's feed. */
  listToken({ base = 'ZZZ', exchange = 'binance', ageMs = 0 } = {}) {
    const listing = buildListing({ base, exchange, ageMs: ageMs - this.clockOffsetMs });
    this.app.markets[exchange].setTicker({ base, lastPrice: 1.25, change24hPct: 28.4 });
    this.backendListings.unshift(listing);
    return listing;
  }

  listTokens(tokenCount: number) {
    return Array.from({ length: tokenCount }, (_item, index) =>
      this.listToken({ base: `T${index}` }),
    );
  }

  sendPush(listings: Listing[]) {
    return this.app.device.sendEvent({ type: 'pushReceived', payload: { listings } });
  }

  /** Dismisses every notification, so that a repeated id is noticed, and runs a cycle in a new process. */
  async runCycleAfter(durationMs = 15 * MINUTE_MS, trigger = 'periodic') {
    this.app.device.notifier.displayed = [];
    jest.setSystemTime(Date.now() + durationMs);
    await this.app.startProcess();
    await this.app.runCycle(trigger);
  }

  private assertBackendReachable() {
    if (!this.isBackendReachable) {
      throw new Error('Simulated backend failure');
    }
  }

  private serveFeed(requestEtag: string | null) {
    this.assertBackendReachable();
    const feed = { listings: this.backendListings, coveredExchanges: this.coveredExchanges };
    const etag = JSON.stringify(feed);
    return etag === requestEtag
      ? { status: 'notModified' }
      : { status: 'modified', feed: JSON.parse(etag), etag };
  }
}

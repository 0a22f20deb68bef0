import type { Listing } from '@goldwick/market-data';

export const BACKEND_ROUTES = ['health', 'sentiment', 'fx', 'news', 'listings', 'devices'] as const;
export type BackendRoute = (typeof BACKEND_ROUTES)[number];

/** What tests and the launcher can change in a dev backend, fake or real. */
export interface BackendControls {
  /** Checks every exchange now. The feed is up to date when this resolves. */
  checkListings(): Promise<void>;
  /** Fetches the fear and greed index, the fiat rates and the news now. */
  refreshMarketData(): Promise<void>;
  /** Adds `listing` to the feed and pushes it. No exchange is involved. */
  injectListing(listing: Listing): Promise<void>;
  /** Lists fictional tokens on the simulator and adds them to the feed with past times and no push. */
  seedSampleListings(): Promise<void>;
  /** While off, the gateway accepts messages and discards them. */
  setPushEnabled(isEnabled: boolean): void;
  /** While off, `/listings` has no listings. */
  setFeedEnabled(isEnabled: boolean): void;
  /** While off, `/listings` covers no exchange, so the app runs its own diff. */
  setCoverageEnabled(isEnabled: boolean): void;
  /** A failing route answers 503. */
  setRouteFailure(route: BackendRoute, isFailing: boolean): void;
  /** The backend's clock is `Date.now() + offsetMs`. */
  setClockOffset(offsetMs: number): Promise<void>;
}

/** Calls a control of the dev backend at `backendUrl` from a browser or another process. */
export async function callBackendControl<Name extends keyof BackendControls>(
  backendUrl: string,
  name: Name,
  ...parameters: Parameters<BackendControls[Name]>
): Promise<void> {
  const response = await fetch(`${backendUrl}/dev/control/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  if (!response.ok) {
    throw new Error(`Backend control ${name} returned HTTP ${response.status}`);
  }
}

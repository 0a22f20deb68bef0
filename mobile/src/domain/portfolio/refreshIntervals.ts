import { HOUR_MS, MINUTE_MS } from '@goldwick/market-data';
import { SCREEN_MAX_AGE_MS } from '../prices/staleness';

/** The shortest time between two background downloads of a full ticker list for holdings. */
export const FULL_LIST_INTERVAL_MS = 15 * MINUTE_MS;

/** The shortest time between two writes of one day's snapshot, while the holdings are unchanged. */
export const SNAPSHOT_INTERVAL_MS = HOUR_MS;

export const SNAPSHOT_MAX_PRICE_AGE_MS = FULL_LIST_INTERVAL_MS + SCREEN_MAX_AGE_MS;

import { SECOND_MS } from '@goldwick/market-data';

/** A POST with `{ token }` returns that device's messages, or none after `LONG_POLL_DURATION_MS`. */
export const PUSH_MESSAGES_PATH = '/dev/push/messages';
export const LONG_POLL_DURATION_MS = 20 * SECOND_MS;

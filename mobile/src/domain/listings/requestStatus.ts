import { hasElapsed, HOUR_MS, SECOND_MS } from '@goldwick/market-data';
import { z } from 'zod';

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

/** The history of a repeated request. It is stored, because the process may die between cycles. */
export const requestStatusSchema = z.object({
  attemptedAt: z.number().nullable(),
  succeededAt: z.number().nullable(),
  /** The number of consecutive failures. */
  failureCount: z.number(),
});
type RequestStatus = z.infer<typeof requestStatusSchema>;

export const INITIAL_REQUEST_STATUS: RequestStatus = {
  attemptedAt: null,
  succeededAt: null,
  failureCount: 0,
};

export function buildSuccessStatus(attemptedAt: number): RequestStatus {
  return { attemptedAt, succeededAt: attemptedAt, failureCount: 0 };
}

export function buildFailureStatus(previous: RequestStatus, attemptedAt: number): RequestStatus {
  return {
    attemptedAt,
    succeededAt: previous.succeededAt,
    failureCount: previous.failureCount + 1,
  };
}

/** After a failure the delay doubles from 30 s, up to the smaller of `intervalMs` and one hour. */
export function isRequestDue(status: RequestStatus, intervalMs: number, now: number): boolean {
  if (status.failureCount === 0) {
    return hasElapsed(status.attemptedAt, intervalMs, now);
  }
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (status.failureCount - 1);
  return hasElapsed(status.attemptedAt, Math.min(backoffMs, intervalMs, MAX_RETRY_DELAY_MS), now);
}

import { SECOND_MS } from '../time';

/** `burstSize` requests start at once, and further ones at `requestsPerSecond`. */
export type RequestLimit = { burstSize: number; requestsPerSecond: number };

/** A token bucket that keeps all callers of one exchange within its rate limit. */
export class RequestThrottle {
  /** Negative while requests are waiting. */
  private tokenCount: number;
  private refilledAt = Date.now();
  private waitingCount = 0;

  constructor(private readonly limit: RequestLimit) {
    this.tokenCount = limit.burstSize;
  }

  /** Starts no timer while a token is available. */
  async acquireToken(): Promise<void> {
    this.refillTokens();
    this.tokenCount -= 1;
    if (this.tokenCount >= 0) {
      return;
    }
    const delayMs = (-this.tokenCount * SECOND_MS) / this.limit.requestsPerSecond;
    this.waitingCount += 1;
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    this.waitingCount -= 1;
  }

  private refillTokens(): void {
    const { burstSize, requestsPerSecond } = this.limit;
    const now = Date.now();
    const newTokenCount = ((now - this.refilledAt) * requestsPerSecond) / SECOND_MS;
    const tokenCount = Math.min(this.tokenCount + newTokenCount, burstSize);
    // The lower bound keeps a clock that was set back from extending the wait.
    this.tokenCount = Math.max(tokenCount, -this.waitingCount);
    this.refilledAt = now;
  }
}

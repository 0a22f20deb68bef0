import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { describeError } from '../describeError';

type Loop = { abortController: AbortController; completion: Promise<void> };

/** Resolves to true when more work may be waiting, which skips the delay before the next pass. */
type RunPass = () => Promise<boolean | void>;

/** Independent loops that outlive a failed pass and stop together. */
export class PollingLoops {
  private readonly loops: Loop[] = [];

  constructor(private readonly logger: FastifyBaseLogger) {}

  startLoop(loopName: string, delayMs: number, runPass: RunPass): void {
    const abortController = new AbortController();
    const completion = this.runLoop(loopName, delayMs, runPass, abortController.signal);
    this.loops.push({ abortController, completion });
  }

  /** Resolves when every pass in progress has finished. */
  async stopLoops(): Promise<void> {
    this.loops.forEach(loop => loop.abortController.abort());
    await Promise.all(this.loops.map(loop => loop.completion));
  }

  private async runLoop(
    loopName: string,
    delayMs: number,
    runPass: RunPass,
    signal: AbortSignal,
  ): Promise<void> {
    while (!signal.aborted) {
      const hasMoreWork = await runPass().catch(error => {
        this.logger.warn({ loopName, reason: describeError(error) }, 'Polling failed');
      });
      if (!hasMoreWork) {
        // `sleep` rejects only when `signal` aborts.
        await sleep(delayMs, undefined, { signal }).catch(() => undefined);
      }
    }
  }
}

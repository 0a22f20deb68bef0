import { setTimeout as sleep } from 'node:timers/promises';

const POLL_DELAY_MS = 50;

/** For conditions that depend on PostgreSQL's clock or another process, which fake timers cannot advance. */
export async function waitUntil(isMet: () => boolean | Promise<boolean>, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${isMet}`);
    }
    await sleep(POLL_DELAY_MS);
  }
}

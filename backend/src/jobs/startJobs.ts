import { SECOND_MS } from '@goldwick/market-data';
import type { CacheLoader } from '../services/CacheLoader';
import { deliverPushBatch, PUSH_QUEUE_NAME, type PushBatch } from '../services/pushDelivery';
import type { ServiceContext } from '../services/ServiceContext';
import type { PollingLoops } from './PollingLoops';
import { processNextJob } from './processNextJob';
import { runJobIfDue, SCHEDULED_JOBS } from './scheduledJobs';

const CACHE_RELOAD_DELAY_MS = 2 * SECOND_MS;
const COVERAGE_EXPIRY_DELAY_MS = 10 * SECOND_MS;
const SCHEDULE_POLL_DELAY_MS = 5 * SECOND_MS;
const PUSH_POLL_DELAY_MS = SECOND_MS;
const PUSH_WORKER_COUNT = 2;

export const QUEUE_NAMES = [PUSH_QUEUE_NAME, ...SCHEDULED_JOBS.map(job => job.queueName)];

export function startPushWorkers(loops: PollingLoops, context: ServiceContext): void {
  const { pushGateway } = context;
  if (!pushGateway) {
    return;
  }
  for (let workerIndex = 0; workerIndex < PUSH_WORKER_COUNT; workerIndex += 1) {
    loops.startLoop(PUSH_QUEUE_NAME, PUSH_POLL_DELAY_MS, () =>
      processNextJob<PushBatch>(context, PUSH_QUEUE_NAME, batch =>
        deliverPushBatch(context, pushGateway, batch),
      ),
    );
  }
}

export function startJobs(
  loops: PollingLoops,
  context: ServiceContext,
  cacheLoader: CacheLoader,
): void {
  for (const job of SCHEDULED_JOBS) {
    loops.startLoop(job.queueName, SCHEDULE_POLL_DELAY_MS, () => runJobIfDue(context, job));
  }
  startPushWorkers(loops, context);
  loops.startLoop('reload-cache', CACHE_RELOAD_DELAY_MS, () => cacheLoader.reloadResponses());
  loops.startLoop('expire-coverage', COVERAGE_EXPIRY_DELAY_MS, async () =>
    cacheLoader.rebuildListingsResponse(),
  );
}

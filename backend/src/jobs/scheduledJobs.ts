import { EXCHANGE_IDS } from '@goldwick/market-data';
import { checkListings } from '../services/checkListings';
import { refreshFxRates } from '../services/refreshFxRates';
import { refreshNews } from '../services/refreshNews';
import { refreshSentiment } from '../services/refreshSentiment';
import type { ServiceContext } from '../services/ServiceContext';
import { processNextJob } from './processNextJob';

type ScheduledJob = {
  queueName: string;
  intervalSeconds: number;
  runJob(context: ServiceContext): Promise<void>;
};

/** Each exchange has its own queue and loop, so a slow one delays no other. */
export const SCHEDULED_JOBS: ScheduledJob[] = [
  ...EXCHANGE_IDS.map((exchange): ScheduledJob => ({
    queueName: `check-listings-${exchange}`,
    intervalSeconds: 60,
    runJob: context => checkListings(context, exchange),
  })),
  { queueName: 'refresh-fx', intervalSeconds: 60, runJob: refreshFxRates },
  { queueName: 'refresh-sentiment', intervalSeconds: 5 * 60, runJob: refreshSentiment },
  { queueName: 'refresh-news', intervalSeconds: 10 * 60, runJob: refreshNews },
];

/**
 * Runs `job` unless an instance already has in the current interval: `singletonSeconds` admits one
 * job per interval of the database's clock. The next interval is a failed job's retry.
 */
export async function runJobIfDue(context: ServiceContext, job: ScheduledJob): Promise<void> {
  const options = { singletonSeconds: job.intervalSeconds, retryLimit: 0 };
  await context.jobQueue.send(job.queueName, {}, options);
  await processNextJob(context, job.queueName, () => job.runJob(context));
}

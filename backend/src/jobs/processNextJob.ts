import { describeError } from '../describeError';
import type { ServiceContext } from '../services/ServiceContext';

/**
 * Runs the next due job of `queueName`, and returns false when there is none.
 *
 * pg-boss 10's `work()` does not await `complete` or `fail`, so a database outage there becomes an
 * unhandled rejection that ends the process.
 */
export async function processNextJob<Data>(
  { jobQueue, logger }: ServiceContext,
  queueName: string,
  handleJob: (data: Data) => Promise<void>,
): Promise<boolean> {
  const [job] = await jobQueue.fetch<Data>(queueName);
  if (!job) {
    return false;
  }
  try {
    await handleJob(job.data);
    await jobQueue.complete(queueName, job.id);
  } catch (error) {
    const reason = describeError(error);
    logger.warn({ queueName, reason }, 'Job failed');
    await jobQueue.fail(queueName, job.id, { reason });
  }
  return true;
}

import type { ExchangeId, ListingPush } from '@goldwick/market-data';
import type PgBoss from 'pg-boss';
import { deleteDevices, iterateSubscriberIds, selectDevices, type Device } from '../db/devices';
import { adaptTransaction } from '../db/jobQueue';
import type { Database } from '../db/schema';
import { describeError } from '../describeError';
import { callGateway } from './callGateway';
import type { PushGateway, PushResult } from './PushGateway';
import type { ServiceContext } from './ServiceContext';

export const PUSH_QUEUE_NAME = 'deliver-push';

const DEVICES_PER_BATCH = 250;
const FIRST_RETRY_DELAY_SECONDS = 2;
const RETRY_DELAY_FACTOR = 1.5;
const MAX_RETRY_DELAY_SECONDS = 15 * 60;
/** About seven hours. */
const MAX_RETRY_COUNT = 40;

/** pg-boss reruns a whole batch whose worker was killed or lost the database. */
const JOB_OPTIONS = { expireInSeconds: 20, retryLimit: 20, retryDelay: 2 };

/** Holds ids instead of tokens, so that the job tables keep no token of an unregistered device. */
export type PushBatch = { payload: ListingPush; deviceIds: string[]; retryCount: number };

type Delivery = Device & { result: PushResult | 'failed'; reason?: string };

/** Adds one job per batch of subscribers. The jobs commit or roll back with `transaction`. */
export async function enqueuePush(
  jobQueue: PgBoss,
  transaction: Database,
  exchange: ExchangeId,
  payload: ListingPush,
): Promise<void> {
  const options = { ...JOB_OPTIONS, db: adaptTransaction(transaction) };
  for await (const deviceIds of iterateSubscriberIds(transaction, exchange, DEVICES_PER_BATCH)) {
    const batch: PushBatch = { payload, deviceIds, retryCount: 0 };
    await jobQueue.send(PUSH_QUEUE_NAME, batch, options);
  }
}

async function sendPush(
  gateway: PushGateway,
  device: Device,
  payload: ListingPush,
): Promise<Delivery> {
  try {
    const result = await callGateway(device.token, () => gateway.send(device.token, payload));
    return { ...device, result };
  } catch (error) {
    return { ...device, result: 'failed', reason: describeError(error) };
  }
}

async function scheduleRetry(
  { jobQueue, logger }: ServiceContext,
  { payload, retryCount }: PushBatch,
  failures: Delivery[],
): Promise<void> {
  const logFields = { deviceCount: failures.length, retryCount, reason: failures[0]?.reason };
  if (retryCount >= MAX_RETRY_COUNT) {
    logger.error(logFields, 'Push delivery abandoned');
    return;
  }
  logger.warn(logFields, 'Push delivery failed');
  const deviceIds = failures.map(failure => failure.id);
  const batch: PushBatch = { payload, deviceIds, retryCount: retryCount + 1 };
  const delaySeconds = Math.round(FIRST_RETRY_DELAY_SECONDS * RETRY_DELAY_FACTOR ** retryCount);
  const startAfter = Math.min(delaySeconds, MAX_RETRY_DELAY_SECONDS);
  await jobQueue.send(PUSH_QUEUE_NAME, batch, { ...JOB_OPTIONS, startAfter });
}

/** Sends to all devices of `batch` concurrently, deletes rejected ones and retries only failed ones. */
export async function deliverPushBatch(
  context: ServiceContext,
  gateway: PushGateway,
  batch: PushBatch,
): Promise<void> {
  const devices = await selectDevices(context.db, batch.deviceIds);
  const deliveries = await Promise.all(
    devices.map(device => sendPush(gateway, device, batch.payload)),
  );

  const rejectedTokens = deliveries
    .filter(delivery => delivery.result === 'tokenRejected')
    .map(delivery => delivery.token);
  if (rejectedTokens.length > 0) {
    await deleteDevices(context.db, rejectedTokens);
  }

  const failures = deliveries.filter(delivery => delivery.result === 'failed');
  if (failures.length > 0) {
    await scheduleRetry(context, batch, failures);
  }
}

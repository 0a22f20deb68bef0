import { hasElapsed, HOUR_MS, type FxResponse } from '@goldwick/market-data';
import { selectResponse } from '../db/responses';
import { describeError } from '../describeError';
import { fetchCoinbaseRates, fetchKrakenRates } from './fetchFxRates';
import { publishResponse } from './publishResponse';
import type { ServiceContext } from './ServiceContext';

/** Kraken has far fewer currencies, so its rates replace only stored rates of at least this age. */
const FALLBACK_AGE_MS = HOUR_MS;

async function fetchRates({ db, upstreams, logger, getTime }: ServiceContext): Promise<FxResponse> {
  try {
    return await fetchCoinbaseRates(upstreams, getTime());
  } catch (error) {
    const storedResponse = await selectResponse(db, 'fx');
    if (!hasElapsed(storedResponse?.updatedAt.getTime() ?? null, FALLBACK_AGE_MS, getTime())) {
      throw error;
    }
    logger.warn({ reason: describeError(error) }, 'Coinbase rates failed; using Kraken');
    return fetchKrakenRates(upstreams, getTime());
  }
}

export async function refreshFxRates(context: ServiceContext): Promise<void> {
  await publishResponse(context.db, 'fx', await fetchRates(context));
}

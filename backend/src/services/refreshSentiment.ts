import { EXCHANGE_IDS } from '@goldwick/market-data';
import { selectRateLimitedExchanges } from '../db/exchangeStates';
import { fetchSentiment } from './fetchSentiment';
import { publishResponse } from './publishResponse';
import type { ServiceContext } from './ServiceContext';

export async function refreshSentiment({ db, upstreams, getTime }: ServiceContext): Promise<void> {
  const rateLimitedExchanges = await selectRateLimitedExchanges(db, getTime());
  const exchanges = EXCHANGE_IDS.filter(exchange => !rateLimitedExchanges.includes(exchange));
  await publishResponse(db, 'sentiment', await fetchSentiment(upstreams, exchanges, getTime()));
}

import type { ExchangeId } from '@goldwick/market-data';
import type { AppStore } from '../../mobile/src/store/types';
import { setListingWatch } from '../../mobile/src/tasks/listings/listingCommands';

const WATCHED_EXCHANGES: ExchangeId[] = ['binance', 'coinbase', 'okx', 'bybit'];

export default async function seedListingWatches({ dispatch }: AppStore): Promise<void> {
  await Promise.all(WATCHED_EXCHANGES.map(exchange => dispatch(setListingWatch(exchange, true))));
}

import { DAY_MS, findDollarSymbol, type ExchangeId } from '@goldwick/market-data';
import type { PriceAlert } from '../../mobile/src/domain/alerts/priceAlert';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { saveChange } from '../../mobile/src/store/persistence/saveChange';
import type { AppStore } from '../../mobile/src/store/types';
import { loadSymbolsOrCached } from '../../mobile/src/tasks/refresh/symbolLists';

type SampleFields = Pick<PriceAlert, 'condition' | 'target' | 'notify' | 'state'>;

/** Oldest first. SOL fell through its target during the simulator's past day, so backfill fires it. */
const SAMPLE_ALERTS: [ExchangeId, string, SampleFields][] = [
  ['kraken', 'XRP', { condition: 'above', target: '0.6', notify: 'both', state: 'disabled' }],
  ['okx', 'SOL', { condition: 'below', target: '172', notify: 'both', state: 'active' }],
  ['bybit', 'DOGE', { condition: 'above', target: '0.18', notify: 'vibrate', state: 'active' }],
  ['coinbase', 'ETH', { condition: 'below', target: '3250', notify: 'sound', state: 'active' }],
  ['binance', 'BTC', { condition: 'above', target: '72000', notify: 'both', state: 'active' }],
];

export default async function seedAlerts({ dispatch }: AppStore): Promise<void> {
  const armedAt = Date.now() - DAY_MS;
  for (const [exchange, coin, fields] of SAMPLE_ALERTS) {
    const symbols = await dispatch(loadSymbolsOrCached(exchange));
    const symbolInfo = findDollarSymbol(exchange, symbols, coin);
    if (symbolInfo) {
      const pair = { ...symbolInfo, exchange };
      await dispatch(saveChange(upsertAlert({ ...fields, id: `sample-${coin}`, pair, armedAt })));
    }
  }
}

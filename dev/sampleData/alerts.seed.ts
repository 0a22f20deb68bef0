import { findDollarSymbol, HOUR_MS, type ExchangeId } from '@goldwick/market-data';
import type { AlertTrigger, PriceAlert } from '../../mobile/src/domain/alerts/priceAlert';
import { upsertAlert } from '../../mobile/src/store/alerts/alertsSlice';
import { saveChange } from '../../mobile/src/store/persistence/saveChange';
import type { AppStore } from '../../mobile/src/store/types';
import { loadSymbolsOrCached } from '../../mobile/src/tasks/refresh/symbolLists';

type SampleFields = Pick<PriceAlert, 'condition' | 'target' | 'notify' | 'state'>;

/** Oldest first. */
const SAMPLE_ALERTS: [ExchangeId, string, SampleFields][] = [
  ['kraken', 'XRP', { condition: 'above', target: '0.6', notify: 'both', state: 'disabled' }],
  ['okx', 'SOL', { condition: 'below', target: '174', notify: 'both', state: 'triggered' }],
  ['bybit', 'DOGE', { condition: 'above', target: '0.18', notify: 'vibrate', state: 'active' }],
  ['coinbase', 'ETH', { condition: 'below', target: '3250', notify: 'sound', state: 'active' }],
  ['binance', 'BTC', { condition: 'above', target: '72000', notify: 'both', state: 'active' }],
];

function buildTrigger(target: string, crossedAt: number): AlertTrigger {
  const price = Number(target);
  const crossing = { price, earliestTime: crossedAt, latestTime: crossedAt };
  return { crossing, lastPrice: price, isNotificationPending: false };
}

export default async function seedAlerts({ dispatch }: AppStore): Promise<void> {
  const armedAt = Date.now();
  for (const [exchange, coin, fields] of SAMPLE_ALERTS) {
    const symbols = await dispatch(loadSymbolsOrCached(exchange));
    const symbolInfo = findDollarSymbol(exchange, symbols, coin);
    if (symbolInfo) {
      const pair = { ...symbolInfo, exchange };
      const trigger =
        fields.state === 'triggered'
          ? buildTrigger(fields.target, armedAt - 2 * HOUR_MS)
          : undefined;
      const alert = { ...fields, id: `sample-${coin}`, pair, armedAt, trigger };
      await dispatch(saveChange(upsertAlert(alert)));
    }
  }
}

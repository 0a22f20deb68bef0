import { EXCHANGE_NAMES } from '@goldwick/market-data';
import type { PriceAlert } from '../../domain/alerts/priceAlert';
import { formatPairName } from '../../domain/pairs/formatPairName';
import type { Formatter, Localization } from '../../i18n/localization';

const MIN_SHOWN_DISTANCE_PCT = 0.01;

/** `Above 72,000.00` */
export function describeCondition({ t, formatter }: Localization, alert: PriceAlert): string {
  return t(`alerts.condition.${alert.condition}`, {
    target: formatter.formatExact(alert.target, alert.pair.priceDecimals),
  });
}

/** `BTC/USDT on Binance, Above 72,000.00` */
export function describeAlert(localization: Localization, alert: PriceAlert): string {
  return localization.t('alerts.card.name', {
    pair: formatPairName(alert.pair),
    exchange: EXCHANGE_NAMES[alert.pair.exchange],
    condition: describeCondition(localization, alert),
  });
}

/** Without the percent sign. Never rounds to zero, which would read as a missed alert. */
export function formatDistance(formatter: Formatter, distancePct: number): string {
  if (distancePct < MIN_SHOWN_DISTANCE_PCT) {
    return `<${formatter.formatExact(MIN_SHOWN_DISTANCE_PCT)}`;
  }
  return formatter.formatFixed(distancePct, distancePct < 0.995 ? 2 : 1);
}

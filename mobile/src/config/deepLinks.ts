import type { ExchangeId } from '@goldwick/market-data';

export const DEEP_LINK_PREFIX = 'goldwick://';

export const MARKET_LINK = `${DEEP_LINK_PREFIX}market`;
export const PORTFOLIO_LINK = `${DEEP_LINK_PREFIX}portfolio`;
export const NEW_HOLDING_LINK = `${DEEP_LINK_PREFIX}holding`;
export const ALERTS_LINK = `${DEEP_LINK_PREFIX}alerts`;
export const LISTINGS_LINK = `${DEEP_LINK_PREFIX}listings`;

export function buildChartLink(pair: { exchange: ExchangeId; symbol: string }): string {
  return `${DEEP_LINK_PREFIX}chart?exchange=${pair.exchange}&symbol=${encodeURIComponent(pair.symbol)}`;
}

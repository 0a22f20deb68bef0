import type { Candle, MarketSourceErrorKind, PairRef } from '@goldwick/market-data';
import type { BaseCurrency } from '../domain/baseCurrency';
import type { ConversionData } from '../domain/prices/conversion';
import type { PriceState } from '../domain/prices/staleness';
import type { Localization } from '../i18n/localization';

export type WidgetPrice = PriceState & { pair: PairRef };

/** Amounts are decimal strings in `currency`. A figure that cannot be computed is null. */
export type WidgetPortfolio = {
  currency: BaseCurrency;
  totalValue: string | null;
  change24h: string | null;
  change24hPct: number | null;
  totalPnl: string | null;
  /** Largest value first, then the holdings without a price. Empty for an empty portfolio. */
  holdings: { coin: string; amount: string; value: string | null; change24hPct: number | null }[];
  /** The pie's slices as fractions of `totalValue`, with small holdings grouped into the last. */
  allocation: { fraction: number; color: string }[];
  unpricedCount: number;
  /** The oldest price in the total; null when only manual prices are used. */
  updatedAt: number | null;
  hasFetchFailed: boolean;
};

/** Everything that a builder draws besides its config. Builders read no store and no clock. */
export type WidgetData = {
  now: number;
  localization: Localization;
  /** A price turns stale at `updatedAt + maxAgeMs`. */
  maxAgeMs: number;
  /** The current or next quiet hours, during which the footer says "Paused until". */
  quietInterval: { startTime: number; endTime: number } | null;
  /** The last failure of the config's exchange; null after a success. */
  exchangeErrorKind: MarketSourceErrorKind | null;
  /** The config's pairs in order. For topVolume, the ranked pairs: empty until the first ranking. */
  prices: WidgetPrice[];
  /** For the large style: the candles of the config's pair and timeframe, or null until they load. */
  candles: Candle[] | null;
  conversionData: ConversionData;
  /** Null unless the style is wallet or portfolioPro. */
  portfolio: WidgetPortfolio | null;
  isPrivacyModeOn: boolean;
};

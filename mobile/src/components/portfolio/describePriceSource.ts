import { EXCHANGE_NAMES, isFiatCurrency } from '@goldwick/market-data';
import type { TFunction } from 'i18next';
import type { Asset } from '../../domain/portfolio/holding';

export function describePriceSource(t: TFunction, asset: Asset): string {
  switch (asset.kind) {
    case 'market':
      return EXCHANGE_NAMES[asset.pair.exchange];
    case 'currency':
      return t(`portfolio.source.${isFiatCurrency(asset.coin) ? 'currency' : 'stablecoin'}`);
    case 'custom':
      return t('portfolio.source.custom');
  }
}

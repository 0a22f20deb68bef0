import { isFiatCurrency } from '@goldwick/market-data';
import type { TFunction } from 'i18next';
import { findCoinName } from '../../config/coins';

export function findAssetName(t: TFunction, asset: string): string | undefined {
  return isFiatCurrency(asset) ? t(`calculator.fiatName.${asset}`) : findCoinName(asset);
}

import { isFiatCurrency } from '@goldwick/market-data';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { getDepeggedUsdPrice, requiresReferenceTicker } from '../../domain/prices/conversion';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';

const PRICE_DECIMALS = 3;

function isStablecoin(asset: string): boolean {
  return !isFiatCurrency(asset) && !requiresReferenceTicker(asset);
}

function DepegBanner({ asset }: { asset: string }): ReactElement | null {
  const { t, formatter } = useLocalization();
  const usdPrice = useAppSelector(state => getDepeggedUsdPrice(asset, state.conversion.fx));
  if (usdPrice === null) {
    return null;
  }
  const price = formatter.formatFixed(usdPrice, PRICE_DECIMALS);
  return (
    <NoticeBanner icon={TriangleAlert} message={t('calculator.rate.depegged', { asset, price })} />
  );
}

/** One banner for each stablecoin among `assets` that is converted at its market rate. */
export default function DepegBanners({ assets }: { assets: readonly string[] }): ReactElement[] {
  return [...new Set(assets)]
    .filter(isStablecoin)
    .map(asset => <DepegBanner key={asset} asset={asset} />);
}

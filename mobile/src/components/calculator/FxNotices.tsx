import { isFiatCurrency } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDepeggedUsdPrice } from '../../domain/prices/conversion';
import { selectFxStaleSince } from '../../store/calculator/selectors';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useFormatter } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';

const STABLECOIN_PRICE_DECIMALS = 3;

type Props = {
  /** The assets on the screen, and the quotes of their reference pairs. */
  assets: string[];
  onRetry: () => void;
};

/** Reports stale fiat rates, and each depegged stablecoin among `assets`. */
export default function FxNotices({ assets, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const fx = useAppSelector(state => state.conversion.fx);
  const staleSince = useAppSelector(state => selectFxStaleSince(state, now));
  const coins = [...new Set(assets)].filter(asset => !isFiatCurrency(asset));

  function renderDepegNotice(asset: string): ReactElement | null {
    const usdPrice = getDepeggedUsdPrice(asset, fx);
    if (usdPrice === null) {
      return null;
    }
    const price = formatter.formatFixed(usdPrice, STABLECOIN_PRICE_DECIMALS);
    return (
      <NoticeBanner
        key={asset}
        icon={TriangleAlert}
        message={t('calculator.rate.depegged', { asset, price })}
      />
    );
  }

  return (
    <>
      {staleSince !== null && (
        <NoticeBanner
          icon={CloudOff}
          message={t('calculator.rate.fiatStale', {
            time: formatter.formatTimestamp(staleSince, now),
          })}
          action={{ label: t('common.action.retry'), onPress: onRetry }}
        />
      )}
      {coins.map(renderDepegNotice)}
    </>
  );
}

import { EXCHANGE_NAMES, type MarketSourceErrorKind, type PairRef } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '../common/NoticeBanner';
import { useFormatter } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';
import PriceStatusBanner from '../prices/PriceStatusBanner';

type Props = {
  pair: PairRef;
  candlesUpdatedAt: number;
  candleErrorKind: MarketSourceErrorKind | undefined;
  onRetry: () => void;
  onChoosePair: () => void;
};

/** Stale candles take precedence over the price's status, because they can be much older. */
export default function ChartStatusBanner({
  pair,
  candlesUpdatedAt,
  candleErrorKind,
  onRetry,
  onChoosePair,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = useClockValue(now => formatter.formatTimestamp(candlesUpdatedAt, now));
  if (!candleErrorKind || candleErrorKind === 'regionBlocked') {
    return <PriceStatusBanner pairs={[pair]} onRetry={onRetry} onChooseExchange={onChoosePair} />;
  }
  return (
    <NoticeBanner
      icon={CloudOff}
      message={t('charts.stale', { exchange: EXCHANGE_NAMES[pair.exchange], time })}
      action={{ label: t('common.action.retry'), onPress: onRetry }}
    />
  );
}

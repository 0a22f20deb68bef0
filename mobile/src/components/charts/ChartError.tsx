import type { ExchangeId, MarketSourceErrorKind } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import ChartMessage from './ChartMessage';

type Props = {
  exchange: ExchangeId;
  errorKind: MarketSourceErrorKind;
  onRetry: () => void;
  onChoosePair: () => void;
};

export default function ChartError({
  exchange,
  errorKind,
  onRetry,
  onChoosePair,
}: Props): ReactElement {
  const { t } = useTranslation();
  const action =
    errorKind === 'regionBlocked'
      ? { label: t('common.priceStatus.chooseExchange'), onPress: onChoosePair }
      : { label: t('common.action.retry'), onPress: onRetry };
  return (
    <ChartMessage
      isError
      icon={CloudOff}
      title={t('charts.error.title')}
      message={describeExchangeError(t, exchange, errorKind)}
      action={action}
    />
  );
}

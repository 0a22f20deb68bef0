import { EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import ListRow from '../common/ListRow';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';

type Props = { exchange: ExchangeId; now: number };

export default function ExchangeHealthRow({ exchange, now }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const { failure, lastSuccessAt } = useAppSelector(state => state.exchangeStatus[exchange]);
  const title = EXCHANGE_NAMES[exchange];
  if (failure) {
    const cause = describeExchangeError(t, exchange, failure.kind);
    return <ListRow icon={CloudOff} iconColor="statusWarning" title={title} subtitle={cause} />;
  }
  if (lastSuccessAt === null) {
    return (
      <ListRow icon={CircleDashed} title={title} subtitle={t('refresh.health.exchangeUnused')} />
    );
  }
  const time = formatter.formatTimestamp(lastSuccessAt, now);
  return (
    <ListRow
      icon={CircleCheck}
      iconColor="positive"
      title={title}
      subtitle={t('refresh.health.exchangeResponded', { time })}
    />
  );
}

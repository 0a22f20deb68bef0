import { EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getExchangeProblem } from '../../domain/background/getExchangeProblem';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import ListRow from '../common/ListRow';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';

type Props = { exchange: ExchangeId; now: number };

export default function ExchangeHealthRow({ exchange, now }: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const status = useAppSelector(state => state.exchangeStatus[exchange]);
  const { lastSuccessAt } = status;
  const problem = getExchangeProblem(status, now);
  const title = EXCHANGE_NAMES[exchange];
  if (problem) {
    const cause = describeExchangeError(t, exchange, problem);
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

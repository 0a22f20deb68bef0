import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import Card from '../common/Card';
import SkeletonRows from '../common/SkeletonRows';
import StatusMessage from '../common/StatusMessage';
import { useMarketSummary } from './useMarketSummary';

type Props = { onRetry: () => void };

/** A ranking without rows: loading, failed or empty. */
export default function EmptyRanking({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { exchange, summary, errorKind } = useMarketSummary();
  if (!summary && !errorKind) {
    return <SkeletonRows rowCount={6} />;
  }
  return (
    <Card>
      {errorKind ? (
        <StatusMessage
          isError
          icon={CloudOff}
          title={t('market.ranking.loadFailed')}
          message={describeExchangeError(t, exchange, errorKind)}
          action={{ label: t('common.action.retry'), onPress: onRetry }}
        />
      ) : (
        <StatusMessage
          icon={ChartNoAxesColumn}
          title={t('market.ranking.empty')}
          action={{ label: t('common.action.refresh'), onPress: onRetry }}
        />
      )}
    </Card>
  );
}

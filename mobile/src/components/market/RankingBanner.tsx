import { EXCHANGE_NAMES } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import NoticeBanner from '../common/NoticeBanner';
import { useLocalization } from '../hooks/storeHooks';
import { useIsStaleNoticeDue } from '../hooks/useIsStaleNoticeDue';
import { useNow } from '../hooks/useNow';
import { useMarketSummary } from './useMarketSummary';

type Props = { onRetry: () => void };

/** Says that the rankings are stale. Renders nothing while they are live or not loaded. */
export default function RankingBanner({ onRetry }: Props): ReactElement | null {
  const { t, formatter } = useLocalization();
  const now = useNow();
  const { exchange, summary, errorKind, isStale } = useMarketSummary();
  const isNoticeDue = useIsStaleNoticeDue({ isStale, hasFailed: errorKind !== null });
  if (!summary || !isNoticeDue) {
    return null;
  }
  return (
    <NoticeBanner
      icon={CloudOff}
      message={t('common.priceStatus.stale', {
        exchanges: EXCHANGE_NAMES[exchange],
        time: formatter.formatTimestamp(summary.updatedAt, now),
      })}
      action={{ label: t('common.action.retry'), onPress: onRetry }}
    />
  );
}

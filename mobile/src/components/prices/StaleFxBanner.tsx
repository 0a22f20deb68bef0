import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { selectFxStaleSince } from '../../store/core/selectFxStaleSince';
import NoticeBanner from '../common/NoticeBanner';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';

export default function StaleFxBanner({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { t, formatter } = useLocalization();
  const now = useNow();
  const staleSince = useAppSelector(state => selectFxStaleSince(state, now));
  if (staleSince === null) {
    return null;
  }
  return (
    <NoticeBanner
      icon={CloudOff}
      message={t('calculator.rate.fiatStale', { time: formatter.formatTimestamp(staleSince, now) })}
      action={{ label: t('common.action.retry'), onPress: onRetry }}
    />
  );
}

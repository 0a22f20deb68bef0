import { EXCHANGE_NAMES, type ExchangeId, type PairRef } from '@goldwick/market-data';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { overrideQuietHours } from '../../store/core/sessionSlice';
import NoticeBanner from '../common/NoticeBanner';
import { useAppDispatch, useFormatter } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';
import { usePriceStatus } from './usePriceStatus';

type Props = {
  pairs: PairRef[];
  onRetry: () => void;
  /** Offered in place of a retry when `blockedExchange` is not available in the user's region. */
  onChooseExchange?: (blockedExchange: ExchangeId) => void;
};

/** True when `pairs` span several exchanges and all of them are stale, as when offline. */
function areAllExchangesStale(pairs: PairRef[], staleExchangeNames: string): boolean {
  const names = [...new Set(pairs.map(pair => EXCHANGE_NAMES[pair.exchange]))];
  return names.length > 1 && names.every(name => staleExchangeNames.includes(name));
}

/** Says why the prices of `pairs` are paused, stale or missing. Renders nothing while they are live. */
export default function PriceStatusBanner({
  pairs,
  onRetry,
  onChooseExchange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const now = useNow();
  const status = usePriceStatus(pairs, now);
  const retryAction = { label: t('common.action.retry'), onPress: onRetry };

  switch (status.kind) {
    case 'live':
      return null;
    case 'paused':
      return (
        <NoticeBanner
          icon={Moon}
          tone="neutral"
          message={t('common.priceStatus.paused', {
            time: formatter.formatClockTime(status.pausedUntil),
          })}
          action={{
            label: t('common.priceStatus.showLive'),
            onPress: () => dispatch(overrideQuietHours()),
          }}
        />
      );
    case 'stale': {
      const time = formatter.formatTimestamp(status.staleSince, now);
      const message = areAllExchangesStale(pairs, status.exchangeNames)
        ? t('common.priceStatus.allStale', { time })
        : t('common.priceStatus.stale', { exchanges: status.exchangeNames, time });
      return <NoticeBanner icon={CloudOff} message={message} action={retryAction} />;
    }
    case 'failed': {
      const action =
        onChooseExchange && status.errorKind === 'regionBlocked'
          ? {
              label: t('common.priceStatus.chooseExchange'),
              onPress: () => onChooseExchange(status.exchange),
            }
          : retryAction;
      return (
        <NoticeBanner
          icon={CloudOff}
          message={describeExchangeError(t, status.exchange, status.errorKind)}
          action={action}
        />
      );
    }
  }
}

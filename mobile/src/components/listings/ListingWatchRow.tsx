import { EXCHANGE_NAMES, type ExchangeId } from '@goldwick/market-data';
import { isSameDay } from 'date-fns/isSameDay';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import type { Localization } from '../../i18n/localization';
import { selectIsChannelBlocked } from '../../store/core/selectors';
import { selectWatchStatus, type WatchStatus } from '../../store/listings/selectors';
import { setListingWatch } from '../../tasks/listings/listingCommands';
import { sizes } from '../../theme';
import LetterBadge from '../common/LetterBadge';
import ThemedIcon from '../common/ThemedIcon';
import ToggleRow from '../common/ToggleRow';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';
import { useSaveChange } from '../hooks/useSaveChange';

type Props = { exchange: ExchangeId };

function describeWatchStatus(
  { t, formatter }: Localization,
  exchange: ExchangeId,
  status: WatchStatus,
  now: number,
): string {
  switch (status.kind) {
    case 'checked':
      return isSameDay(status.checkedAt, now)
        ? t('listings.watch.checkedAt', { time: formatter.formatClockTime(status.checkedAt) })
        : t('listings.watch.checkedOn', { date: formatter.formatDateTime(status.checkedAt) });
    case 'failed':
      return describeExchangeError(t, exchange, status.errorKind);
    default:
      return t(`listings.watch.${status.kind}`);
  }
}

export default function ListingWatchRow({ exchange }: Props): ReactElement {
  const localization = useLocalization();
  const saveChange = useSaveChange();
  const status = useAppSelector(state => selectWatchStatus(state, exchange), shallowEqual);
  const statusText = useClockValue(now => describeWatchStatus(localization, exchange, status, now));
  const isOn = status.kind !== 'off';
  const isMuted = useAppSelector(state => isOn && selectIsChannelBlocked(state, 'listings'));
  const name = EXCHANGE_NAMES[exchange];

  return (
    <ToggleRow
      title={name}
      subtitle={
        isMuted ? `${localization.t('common.notificationsOff.flag')} · ${statusText}` : statusText
      }
      leading={<LetterBadge name={name} />}
      isOn={isOn}
      onChange={isEnabled => saveChange(setListingWatch(exchange, isEnabled))}
    >
      {(isMuted || status.kind === 'failed') && (
        <ThemedIcon
          icon={isMuted ? BellOff : CloudOff}
          color="statusWarning"
          size={sizes.iconSmall}
        />
      )}
    </ToggleRow>
  );
}

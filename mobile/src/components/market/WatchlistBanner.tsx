import type { ExchangeId, PairRef } from '@goldwick/market-data';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeExchangeError } from '../../i18n/describeExchangeError';
import { replaceExchange } from '../../tasks/market/replaceExchange';
import { getErrorKind } from '../../tasks/refresh/callExchange';
import { loadSymbols } from '../../tasks/refresh/symbolLists';
import OptionSheet from '../common/OptionSheet';
import { useAppDispatch } from '../hooks/storeHooks';
import { useSaveChange } from '../hooks/useSaveChange';
import { useSnackbar } from '../hooks/useSnackbar';
import { EXCHANGE_OPTIONS } from '../prices/exchangeOptions';
import PriceStatusBanner from '../prices/PriceStatusBanner';

type Props = { pairs: PairRef[]; onRetry: () => void };

/** The price banner, which on a regional block offers to move the watchlist to another exchange. */
export default function WatchlistBanner({ pairs, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  const [blockedExchange, setBlockedExchange] = useState<ExchangeId | null>(null);

  async function moveWatchlist(fromExchange: ExchangeId, toExchange: ExchangeId): Promise<void> {
    try {
      await dispatch(loadSymbols(toExchange, { isManual: true }));
      await saveChange(replaceExchange(fromExchange, toExchange));
    } catch (error) {
      showSnackbar({
        text: describeExchangeError(t, toExchange, getErrorKind(error)),
        isError: true,
      });
    }
  }

  return (
    <>
      <PriceStatusBanner pairs={pairs} onRetry={onRetry} onChooseExchange={setBlockedExchange} />
      {blockedExchange && (
        <OptionSheet
          title={t('common.priceStatus.chooseExchange')}
          options={EXCHANGE_OPTIONS.filter(({ value }) => value !== blockedExchange)}
          selectedValue={undefined}
          onSelect={exchange => moveWatchlist(blockedExchange, exchange)}
          onClose={() => setBlockedExchange(null)}
        />
      )}
    </>
  );
}

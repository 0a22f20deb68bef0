import { getPairId, type PairRef } from '@goldwick/market-data';
import { useTranslation } from 'react-i18next';
import { formatPairName } from '../../domain/pairs/formatPairName';
import {
  addWatchlistPair,
  MAX_WATCHLIST_PAIR_COUNT,
  removeWatchlistPair,
} from '../../store/core/watchlistSlice';
import { useAppSelector } from './storeHooks';
import { useSaveChange } from './useSaveChange';
import { useSnackbar } from './useSnackbar';

type WatchlistToggle = { isListed: boolean; label: string; togglePair: () => Promise<void> };

/** The state and action of a watchlist star. `label` is its accessibility label. */
export function useWatchlistToggle(pair: PairRef): WatchlistToggle {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  const pairId = getPairId(pair);
  const index = useAppSelector(state =>
    state.watchlist.findIndex(item => getPairId(item) === pairId),
  );
  const isFull = useAppSelector(state => state.watchlist.length >= MAX_WATCHLIST_PAIR_COUNT);
  const isListed = index !== -1;
  const textValues = { pair: formatPairName(pair) };

  async function addPair(): Promise<void> {
    if (isFull) {
      showSnackbar({
        text: t('common.watchlist.full', { max: MAX_WATCHLIST_PAIR_COUNT }),
        isError: true,
      });
    } else if (await saveChange(addWatchlistPair({ pair }))) {
      showSnackbar({ text: t('common.watchlist.added', textValues) });
    }
  }

  async function removePair(): Promise<void> {
    if (await saveChange(removeWatchlistPair(pairId))) {
      showSnackbar({
        text: t('common.watchlist.removed', textValues),
        action: {
          label: t('common.action.undo'),
          onPress: () => saveChange(addWatchlistPair({ pair, index })),
        },
      });
    }
  }

  return {
    isListed,
    label: t(isListed ? 'common.watchlist.remove' : 'common.watchlist.add', textValues),
    togglePair: isListed ? removePair : addPair,
  };
}

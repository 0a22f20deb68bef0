import { getPairId, type PairRef } from '@goldwick/market-data';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { formatPairName } from '../../domain/pairs/formatPairName';
import {
  addWatchlistPair,
  MAX_WATCHLIST_PAIR_COUNT,
  removeWatchlistPair,
} from '../../store/core/watchlistSlice';
import type { RootState } from '../../store/types';
import { useAppSelector } from './storeHooks';
import { useSaveChange } from './useSaveChange';
import { useSnackbar } from './useSnackbar';

type WatchlistToggle = { isListed: boolean; label: string; togglePair: () => Promise<void> };

function selectWatchlistIndex(state: RootState, pair: PairRef): number {
  return state.watchlist.findIndex(
    ({ exchange, symbol }) => exchange === pair.exchange && symbol === pair.symbol,
  );
}

/** The returned function adds a pair, and confirms it or says why it was refused. */
export function useAddToWatchlist(): (pair: PairRef) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  return async pair => {
    const textValues = { pair: formatPairName(pair), max: MAX_WATCHLIST_PAIR_COUNT };
    if (selectWatchlistIndex(store.getState(), pair) !== -1) {
      showSnackbar({ text: t('market.watchlist.alreadyListed', textValues) });
    } else if (store.getState().watchlist.length >= MAX_WATCHLIST_PAIR_COUNT) {
      showSnackbar({ text: t('common.watchlist.full', textValues), isError: true });
    } else if (await saveChange(addWatchlistPair({ pair }))) {
      showSnackbar({ text: t('common.watchlist.added', textValues) });
    }
  };
}

/** The state and action of a watchlist star. `label` is its accessibility label. */
export function useWatchlistToggle(pair: PairRef): WatchlistToggle {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  const addPair = useAddToWatchlist();
  const index = useAppSelector(state => selectWatchlistIndex(state, pair));
  const isListed = index !== -1;
  const textValues = { pair: formatPairName(pair) };

  async function removePair(): Promise<void> {
    if (await saveChange(removeWatchlistPair(getPairId(pair)))) {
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
    togglePair: isListed ? removePair : () => addPair(pair),
  };
}

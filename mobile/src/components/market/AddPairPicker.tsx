import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToWatchlist } from '../hooks/useWatchlistToggle';
import PairPicker from '../pairPicker/PairPicker';

type Props = { onClose: () => void };

export default function AddPairPicker({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PairPicker
      title={t('market.watchlist.add')}
      onSelect={useAddToWatchlist()}
      onClose={onClose}
    />
  );
}

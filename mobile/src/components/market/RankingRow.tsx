import type { Pair, PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/storeHooks';
import PairRow from '../prices/PairRow';
import PriceWithChange from '../prices/PriceWithChange';

type Props = {
  ticker: Pair;
  isStale: boolean;
  reservedWidth: number;
  onPress: (pair: PairRef) => void;
};

export default function RankingRow({
  ticker,
  isStale,
  reservedWidth,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const volume = `$${useFormatter().formatCompact(ticker.quoteVolume24h ?? 0)}`;
  return (
    <PairRow pair={ticker} subtitle={t('market.ranking.volume', { volume })} onPress={onPress}>
      <PriceWithChange {...ticker} isStale={isStale} reservedWidth={reservedWidth} />
    </PairRow>
  );
}

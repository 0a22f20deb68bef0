import type { PairRef } from '@goldwick/market-data';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../domain/portfolio/holding';
import BottomSheet from '../common/BottomSheet';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import { usePricePolling } from '../hooks/usePricePolling';
import PairRow from '../prices/PairRow';
import PriceWithChange from '../prices/PriceWithChange';
import { useRowPrice } from '../prices/useRowPrice';

type Props = {
  coin: string;
  pairs: PairRef[];
  onSelect: (asset: Asset) => void;
  onClose: () => void;
};

function LivePrice({ pair }: { pair: PairRef }): ReactElement {
  return <PriceWithChange {...useRowPrice(pair)} />;
}

/** Shows the price on each exchange, which tells apart two coins that share a symbol. */
export default function PriceSourceSheet({ coin, pairs, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  usePricePolling({ pairs });
  return (
    <BottomSheet title={t('portfolio.search.exchangeTitle', { coin })} onClose={onClose}>
      <ThemedText color="textSecondary">{t('portfolio.search.exchangeMessage')}</ThemedText>
      <RowGroup>
        {pairs.map(pair => (
          <PairRow
            key={pair.exchange}
            pair={pair}
            onPress={() => onSelect({ kind: 'market', coin, pair })}
          >
            <LivePrice pair={pair} />
          </PairRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

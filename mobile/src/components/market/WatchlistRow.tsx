import { getPairId, type PairRef } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { getChangeColor } from '../../theme';
import { useAppSelector } from '../hooks/storeHooks';
import PairRow from '../prices/PairRow';
import PriceWithChange from '../prices/PriceWithChange';
import { useRowPrice } from '../prices/useRowPrice';
import Sparkline from './Sparkline';

type Props = { pair: PairRef; reservedWidth?: number; onPress: (pair: PairRef) => void };

function WatchlistRow({ pair, reservedWidth, onPress }: Props): ReactElement {
  const price = useRowPrice(pair);
  const closes = useAppSelector(state => state.sparklines[getPairId(pair)]?.closes);
  // The live price replaces the close of the candle that is still open.
  const sparklinePrices =
    closes && price.lastPrice !== undefined ? [...closes.slice(0, -1), price.lastPrice] : [];
  const sparkline = sparklinePrices.length > 1 && !price.isUnavailable && (
    <Sparkline
      prices={sparklinePrices}
      color={price.isStale ? 'textTertiary' : getChangeColor(price.change24hPct ?? 0)}
    />
  );
  return (
    <PairRow pair={pair} sparkline={sparkline} onPress={onPress}>
      <PriceWithChange {...price} reservedWidth={reservedWidth} />
    </PairRow>
  );
}

export default memo(WatchlistRow);

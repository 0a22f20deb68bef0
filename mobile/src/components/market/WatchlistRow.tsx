import { getPairId, type PairRef } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { getChangeColor } from '../../theme';
import { useAppSelector } from '../hooks/storeHooks';
import PairRow from '../prices/PairRow';
import PriceWithChange from '../prices/PriceWithChange';
import { useRowPrice } from '../prices/useRowPrice';
import Sparkline from './Sparkline';

/** The window width from which a sparkline fits beside a price of up to six decimals. */
const SPARKLINE_MIN_WINDOW_WIDTH = 360;
const MAX_PLAIN_PRICE_DECIMALS = 6;
const WIDTH_PER_EXTRA_DECIMAL = 12;

type Props = { pair: PairRef; onPress: (pair: PairRef) => void };

function WatchlistRow({ pair, onPress }: Props): ReactElement {
  const price = useRowPrice(pair);
  const closes = useAppSelector(state => state.sparklines[getPairId(pair)]?.closes);
  const { width, fontScale } = useWindowDimensions();
  const extraWidth =
    Math.max(0, pair.priceDecimals - MAX_PLAIN_PRICE_DECIMALS) * WIDTH_PER_EXTRA_DECIMAL;
  const hasSparklineSpace = width / fontScale >= SPARKLINE_MIN_WINDOW_WIDTH + extraWidth;
  // The live price replaces the close of the candle that is still open.
  const sparklinePrices =
    closes && price.lastPrice !== undefined ? [...closes.slice(0, -1), price.lastPrice] : [];
  return (
    <PairRow pair={pair} onPress={onPress}>
      {hasSparklineSpace && sparklinePrices.length > 1 && !price.isUnavailable && (
        <Sparkline
          prices={sparklinePrices}
          color={price.isStale ? 'textTertiary' : getChangeColor(price.change24hPct ?? 0)}
        />
      )}
      <PriceWithChange {...price} />
    </PairRow>
  );
}

export default memo(WatchlistRow);

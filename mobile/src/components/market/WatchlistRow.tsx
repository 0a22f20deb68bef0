import { getPairId, type PairRef } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { getChangeColor } from '../../theme';
import { useAppSelector } from '../hooks/storeHooks';
import PairRow from '../prices/PairRow';
import PriceWithChange from '../prices/PriceWithChange';
import { useRowPrice } from '../prices/useRowPrice';
import Sparkline from './Sparkline';

/** The window width that a row needs without a sparkline, up to the name and price of DOGE/USDT. */
const BASE_ROW_WIDTH = 324;
const BASE_NAME_LENGTH = 8;
const BASE_PRICE_DECIMALS = 6;
const CHARACTER_WIDTH = 9;
const MIN_SPARKLINE_WIDTH = 28;
const MAX_SPARKLINE_WIDTH = 50;

function getSparklineWidth({ base, quote, priceDecimals }: PairRef, windowWidth: number): number {
  const extraCharacterCount =
    Math.max(0, base.length + quote.length - BASE_NAME_LENGTH) +
    Math.max(0, priceDecimals - BASE_PRICE_DECIMALS);
  return Math.min(
    MAX_SPARKLINE_WIDTH,
    windowWidth - BASE_ROW_WIDTH - extraCharacterCount * CHARACTER_WIDTH,
  );
}

type Props = { pair: PairRef; onPress: (pair: PairRef) => void };

function WatchlistRow({ pair, onPress }: Props): ReactElement {
  const price = useRowPrice(pair);
  const closes = useAppSelector(state => state.sparklines[getPairId(pair)]?.closes);
  const { width, fontScale } = useWindowDimensions();
  const sparklineWidth = getSparklineWidth(pair, width / fontScale);
  // The live price replaces the close of the candle that is still open.
  const sparklinePrices =
    closes && price.lastPrice !== undefined ? [...closes.slice(0, -1), price.lastPrice] : [];
  return (
    <PairRow pair={pair} onPress={onPress}>
      {sparklineWidth >= MIN_SPARKLINE_WIDTH &&
        sparklinePrices.length > 1 &&
        !price.isUnavailable && (
          <Sparkline
            prices={sparklinePrices}
            width={sparklineWidth}
            color={price.isStale ? 'textTertiary' : getChangeColor(price.change24hPct ?? 0)}
          />
        )}
      <PriceWithChange {...price} />
    </PairRow>
  );
}

export default memo(WatchlistRow);

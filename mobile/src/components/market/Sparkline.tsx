import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { findValueRange } from '../../domain/chart/priceRange';
import { createPriceScale } from '../../domain/chart/priceScale';
import { buildLinePath, createPointScale } from '../../domain/chart/seriesPaths';
import { palette, type ColorToken } from '../../theme';

const HEIGHT = 26;
const INSET = 2;

type Props = { prices: number[]; width: number; color: ColorToken };

export default function Sparkline({ prices, width, color }: Props): ReactElement {
  const { getY } = createPriceScale({
    range: findValueRange(prices),
    top: INSET,
    bottom: HEIGHT - INSET,
  });
  const getX = createPointScale(prices.length, INSET, width - 2 * INSET);
  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={buildLinePath(prices, { getX, getY })}
        fill="none"
        stroke={palette[color]}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={1.5}
      />
    </Svg>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { findValueRange } from '../../domain/chart/priceRange';
import { createPriceScale } from '../../domain/chart/priceScale';
import { buildLinePath, createPointScale } from '../../domain/chart/seriesPaths';
import { palette, space, type ColorToken } from '../../theme';

const HEIGHT = 26;
const MIN_WIDTH = 28;
const MAX_WIDTH = 50;
const INSET = 2;

type Props = { prices: number[]; color: ColorToken };

/** Draws nothing when its row leaves less than `MIN_WIDTH`. */
export default function Sparkline({ prices, color }: Props): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(0);
  const width = Math.min(MAX_WIDTH, availableWidth);
  const { getY } = createPriceScale({
    range: findValueRange(prices),
    top: INSET,
    bottom: HEIGHT - INSET,
  });
  const getX = createPointScale(prices.length, INSET, width - 2 * INSET);
  return (
    <View
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {width >= MIN_WIDTH && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', flex: 1, marginRight: space.x1 },
});

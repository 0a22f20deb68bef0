import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { buildLinePath } from '../../domain/chart/seriesPaths';
import { MOVING_AVERAGE_COLORS } from './movingAverageColors';

type Props = { layout: ChartLayout; children: ReactNode };

/** An SVG in plot coordinates that includes the overscan. It draws the moving averages over `children`. */
export default function SeriesCanvas({ layout, children }: Props): ReactElement {
  const { candles, getX, priceScale, movingAverages, plotWidth, plotHeight, overscanWidth } =
    layout;
  const width = plotWidth + 2 * overscanWidth;
  return (
    <Svg
      testID="chart-series"
      width={width}
      height={plotHeight}
      viewBox={`${-overscanWidth} 0 ${width} ${plotHeight}`}
      style={[styles.canvas, { left: -overscanWidth }]}
    >
      {children}
      {movingAverages.map(({ period, values }) => (
        <Path
          key={period}
          d={buildLinePath(values, {
            getX: index => getX(index + candles.length - values.length),
            getY: priceScale.getY,
          })}
          fill="none"
          stroke={MOVING_AVERAGE_COLORS[period]}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0 },
});

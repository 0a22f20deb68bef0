import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import {
  buildCandlePaths,
  buildLineAndAreaPaths,
  buildVolumePaths,
  getBodyWidth,
} from '../../domain/chart/seriesPaths';
import { applyOpacity, palette } from '../../theme';
import SeriesCanvas from './SeriesCanvas';

const MAX_WICK_WIDTH = 1.2;
const RISING_VOLUME_COLOR = applyOpacity(palette.positive, 0.4);
const FALLING_VOLUME_COLOR = applyOpacity(palette.negative, 0.4);

type Props = { layout: ChartLayout };

function VolumeBars({ layout: { candles, getX, getVolumeY, viewport } }: Props): ReactElement {
  const { rising, falling } = buildVolumePaths(candles, { getX, getY: getVolumeY });
  const barWidth = getBodyWidth(viewport.candleSpacing);
  return (
    <>
      <Path d={rising} fill="none" stroke={RISING_VOLUME_COLOR} strokeWidth={barWidth} />
      <Path d={falling} fill="none" stroke={FALLING_VOLUME_COLOR} strokeWidth={barWidth} />
    </>
  );
}

function Candlesticks({ layout: { candles, getX, priceScale, viewport } }: Props): ReactElement {
  const { rising, falling } = buildCandlePaths(candles, { getX, getY: priceScale.getY }, 'segment');
  const bodyWidth = getBodyWidth(viewport.candleSpacing);
  const wickWidth = Math.min(MAX_WICK_WIDTH, bodyWidth / 2);
  return (
    <>
      <Path d={rising.wicks} fill="none" stroke={palette.positive} strokeWidth={wickWidth} />
      <Path d={falling.wicks} fill="none" stroke={palette.negative} strokeWidth={wickWidth} />
      <Path
        testID="rising-candles"
        d={rising.bodies}
        fill="none"
        stroke={palette.positive}
        strokeWidth={bodyWidth}
      />
      <Path d={falling.bodies} fill="none" stroke={palette.negative} strokeWidth={bodyWidth} />
    </>
  );
}

function CloseLine({ layout }: Props): ReactElement {
  const { candles, getX, priceScale, pricePaneHeight, options } = layout;
  const gradientId = useId();
  const closes = candles.map(candle => candle.close);
  const { line, area } = buildLineAndAreaPaths(
    closes,
    { getX, getY: priceScale.getY },
    pricePaneHeight,
  );
  // The shortest moving average is gold too.
  const color = options.hasMovingAverages ? palette.textPrimary : palette.accent;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={palette.accent} stopOpacity={0.28} />
          <Stop offset={1} stopColor={palette.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${gradientId})`} />
      <Path
        testID="close-line"
        d={line}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
        strokeWidth={1.75}
      />
      <Circle
        cx={getX(closes.length - 1)}
        cy={priceScale.getY(closes.at(-1) ?? 0)}
        r={3}
        fill={color}
      />
    </>
  );
}

/** Draws any number of candles with a fixed number of SVG nodes. */
function ChartSeries({ layout }: Props): ReactElement {
  const { chartType, hasVolume } = layout.options;
  return (
    <SeriesCanvas layout={layout}>
      {hasVolume && <VolumeBars layout={layout} />}
      {chartType === 'candle' ? <Candlesticks layout={layout} /> : <CloseLine layout={layout} />}
    </SeriesCanvas>
  );
}

export default memo(ChartSeries);

import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getLastPosition, type CandleSeries } from '../../domain/chart/candleSeries';
import {
  clampViewport,
  getEndPositionLimits,
  type Viewport,
  type ViewportBounds,
} from '../../domain/chart/viewport';

const ANIMATION = { duration: 200 };

/** The viewport on the UI thread, where gestures and animations change it on every frame. */
export type LiveViewport = { [Key in keyof Viewport]: SharedValue<number> };

export type ChartViewport = {
  /** The live viewport rounded to whole candles, which React renders. Both are equal at rest. */
  viewport: Viewport;
  liveViewport: LiveViewport;
  bounds: ViewportBounds;
  animateViewport: (target: Viewport) => void;
};

export function useChartViewport(
  series: CandleSeries,
  plotWidth: number,
  initialCandleSpacing: number,
): ChartViewport {
  const { originIndex } = series;
  const lastPosition = getLastPosition(series);
  const bounds = useMemo(
    () => ({ firstPosition: -originIndex, lastPosition, plotWidth }),
    [lastPosition, originIndex, plotWidth],
  );
  const [viewport, setViewport] = useState<Viewport>({
    endPosition: lastPosition,
    candleSpacing: initialCandleSpacing,
  });
  const endPosition = useSharedValue(viewport.endPosition);
  const candleSpacing = useSharedValue(viewport.candleSpacing);
  const liveViewport = useMemo(
    () => ({ endPosition, candleSpacing }),
    [candleSpacing, endPosition],
  );

  useAnimatedReaction(
    () => ({ endPosition: Math.round(endPosition.get()), candleSpacing: candleSpacing.get() }),
    (current, previous) => {
      if (
        previous &&
        (current.endPosition !== previous.endPosition ||
          current.candleSpacing !== previous.candleSpacing)
      ) {
        scheduleOnRN(setViewport, current);
      }
    },
  );

  // A viewport at the latest candle follows a new one; a viewport in the history stays.
  const previousLastPositionRef = useRef(lastPosition);
  useEffect(() => {
    const previousLastPosition = previousLastPositionRef.current;
    previousLastPositionRef.current = lastPosition;
    if (lastPosition !== previousLastPosition && viewport.endPosition >= previousLastPosition) {
      endPosition.set(withTiming(lastPosition, ANIMATION));
    }
  }, [endPosition, lastPosition, viewport.endPosition]);

  // A wider plot raises the limit at the oldest candles, to which the next pan would jump.
  const [minEndPosition] = getEndPositionLimits(bounds, viewport.candleSpacing);
  const isBeforeLimit = viewport.endPosition < minEndPosition;
  useEffect(() => {
    if (isBeforeLimit) {
      endPosition.set(withTiming(minEndPosition, ANIMATION));
    }
  }, [endPosition, isBeforeLimit, minEndPosition]);

  const animateViewport = useCallback(
    (target: Viewport) => {
      const clampedTarget = clampViewport(target, bounds);
      endPosition.set(withTiming(Math.round(clampedTarget.endPosition), ANIMATION));
      candleSpacing.set(withTiming(clampedTarget.candleSpacing, ANIMATION));
    },
    [bounds, candleSpacing, endPosition],
  );

  return { viewport, liveViewport, bounds, animateViewport };
}

// Gestures call these functions on the UI thread, so each is a worklet, declared before its callers.

const MIN_CANDLE_SPACING = 1.5;
const MAX_CANDLE_SPACING = 32;
/** The share of the plot that candles still cover when panned to the oldest one. */
const MIN_COVERED_RATIO = 0.5;

export type Viewport = {
  /** The position of the candle at the plot's right edge. Fractional during a gesture. */
  endPosition: number;
  /** The distance between the centres of adjacent candles, in dp. */
  candleSpacing: number;
};

export type ViewportBounds = { firstPosition: number; lastPosition: number; plotWidth: number };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getPositionX(position: number, viewport: Viewport, plotWidth: number): number {
  'worklet';
  return plotWidth - (viewport.endPosition - position + 0.5) * viewport.candleSpacing;
}

/** The inverse of `getPositionX`. Rounding the result gives the candle under `x`. */
export function getPositionAtX(x: number, viewport: Viewport, plotWidth: number): number {
  'worklet';
  return viewport.endPosition + 0.5 - (plotWidth - x) / viewport.candleSpacing;
}

/** How far a pan from `previous` to `current` has moved the candles to the right, in dp. */
export function getPanDistance(previous: Viewport, current: Viewport): number {
  'worklet';
  return (previous.endPosition - current.endPosition) * current.candleSpacing;
}

/** Returns the smallest and the largest `endPosition`. Both are integers. */
export function getEndPositionLimits(
  { firstPosition, lastPosition, plotWidth }: ViewportBounds,
  candleSpacing: number,
): [number, number] {
  'worklet';
  const minCandleCount = Math.floor((plotWidth * MIN_COVERED_RATIO) / candleSpacing);
  return [Math.min(firstPosition + minCandleCount, lastPosition), lastPosition];
}

export function clampViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  'worklet';
  const limits = getEndPositionLimits(bounds, viewport.candleSpacing);
  return {
    endPosition: clampValue(viewport.endPosition, limits[0], limits[1]),
    candleSpacing: viewport.candleSpacing,
  };
}

/** Multiplies the spacing by `scale`, keeping the candle under `focalX` where it is. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  focalX: number,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const candleSpacing = clampValue(
    viewport.candleSpacing * scale,
    MIN_CANDLE_SPACING,
    MAX_CANDLE_SPACING,
  );
  const focalPosition = getPositionAtX(focalX, viewport, bounds.plotWidth);
  const endPosition = focalPosition - 0.5 + (bounds.plotWidth - focalX) / candleSpacing;
  return clampViewport({ endPosition, candleSpacing }, bounds);
}

// Path data has only absolute M, L and Z commands, because the widgets' Kotlin renderer reads it too.
import type { Candle } from '@goldwick/market-data';

const BODY_WIDTH_RATIO = 0.7;
const MIN_BODY_HEIGHT = 1;
const DECIMAL_SUFFIXES = ['', '.1', '.2', '.3', '.4', '.5', '.6', '.7', '.8', '.9'];

/** `getX` takes an index into the drawn array, and `getY` a price or value. */
export type Projection = { getX: (index: number) => number; getY: (value: number) => number };

/** `wicks` is stroked. Both are empty when no candle has that direction. */
type CandleShapes = { bodies: string; wicks: string };

type CandlePaths = { rising: CandleShapes; falling: CandleShapes };

/** Stroke `line` and fill `area`. Both are empty for fewer than two values. */
export type LinePaths = { line: string; area: string };

/** Rounds to one decimal. Converting an integer to text is faster than converting a fraction. */
function formatCoordinate(coordinate: number): string {
  const tenths = Math.round(coordinate * 10);
  return tenths < 0
    ? String(tenths / 10)
    : `${Math.floor(tenths / 10)}${DECIMAL_SUFFIXES[tenths % 10]}`;
}

/** Returns a `getX` for the centres of `count` equal slots between `left` and `right`, for candles. */
export function createBandScale(count: number, left: number, right: number): Projection['getX'] {
  return index => left + ((index + 0.5) * (right - left)) / count;
}

/** Returns a `getX` that puts the first of `count` points at `left` and the last at `right`. */
export function createPointScale(count: number, left: number, right: number): Projection['getX'] {
  return index => (count > 1 ? left + (index * (right - left)) / (count - 1) : right);
}

/** `candleSpacing` is the distance between the centres of adjacent candles. */
export function getBodyWidth(candleSpacing: number): number {
  return candleSpacing * BODY_WIDTH_RATIO;
}

export function isRising(candle: Candle): boolean {
  return candle.close >= candle.open;
}

/**
 * Merges any number of candles into four paths. `rectangle` bodies are filled. `segment` bodies have
 * half the path data, and are stroked at `getBodyWidth` with butt caps.
 */
export function buildCandlePaths(
  candles: readonly Candle[],
  { getX, getY }: Projection,
  bodyShape: 'rectangle' | 'segment' = 'rectangle',
): CandlePaths {
  const halfWidth = getBodyWidth(getX(1) - getX(0)) / 2;
  const paths = { rising: { bodies: '', wicks: '' }, falling: { bodies: '', wicks: '' } };
  candles.forEach((candle, index) => {
    const x = getX(index);
    const openY = getY(candle.open);
    const closeY = getY(candle.close);
    const middleY = (openY + closeY) / 2;
    const halfHeight = Math.max(Math.abs(openY - closeY), MIN_BODY_HEIGHT) / 2;

    const center = formatCoordinate(x);
    const top = formatCoordinate(middleY - halfHeight);
    const bottom = formatCoordinate(middleY + halfHeight);
    const high = formatCoordinate(getY(candle.high));
    const low = formatCoordinate(getY(candle.low));

    const shapes = isRising(candle) ? paths.rising : paths.falling;
    if (bodyShape === 'segment') {
      shapes.bodies += `M${center} ${top}L${center} ${bottom}`;
    } else {
      const left = formatCoordinate(x - halfWidth);
      const right = formatCoordinate(x + halfWidth);
      shapes.bodies += `M${left} ${top}L${right} ${top}L${right} ${bottom}L${left} ${bottom}Z`;
    }
    shapes.wicks += `M${center} ${high}L${center} ${low}`;
  });
  return paths;
}

/** Returns an empty string for fewer than two values. */
export function buildLinePath(values: readonly number[], { getX, getY }: Projection): string {
  if (values.length < 2) {
    return '';
  }
  const points = values.map(
    (value, index) => `${formatCoordinate(getX(index))} ${formatCoordinate(getY(value))}`,
  );
  return `M${points.join('L')}`;
}

/** `area` is the region between the line and `baselineY`. */
export function buildLineAndAreaPaths(
  values: readonly number[],
  projection: Projection,
  baselineY: number,
): LinePaths {
  const line = buildLinePath(values, projection);
  if (line === '') {
    return { line, area: '' };
  }
  const left = formatCoordinate(projection.getX(0));
  const right = formatCoordinate(projection.getX(values.length - 1));
  const baseline = formatCoordinate(baselineY);
  return { line, area: `${line}L${right} ${baseline}L${left} ${baseline}Z` };
}

/** One vertical segment per candle, to be stroked at the body width. `getY` takes a volume. */
export function buildVolumePaths(
  candles: readonly Candle[],
  { getX, getY }: Projection,
): { rising: string; falling: string } {
  const baseline = formatCoordinate(getY(0));
  const paths = { rising: '', falling: '' };
  candles.forEach((candle, index) => {
    const center = formatCoordinate(getX(index));
    const top = formatCoordinate(getY(candle.volume));
    paths[isRising(candle) ? 'rising' : 'falling'] += `M${center} ${baseline}L${center} ${top}`;
  });
  return paths;
}

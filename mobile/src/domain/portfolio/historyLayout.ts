import { createPriceScale } from '../chart/priceScale';
import { buildLineAndAreaPaths, type LinePaths, type Projection } from '../chart/seriesPaths';
import type { HistoryPoint } from './history';

/** Leaves room above and below the line for the labels of its extremes. */
const VERTICAL_INSET = 18;
/** Leaves room for the marker on the first and last point. */
const HORIZONTAL_INSET = 5;

export type HistoryLayout = Projection &
  LinePaths & {
    width: number;
    height: number;
    minIndex: number;
    maxIndex: number;
    /** Null unless the line crosses zero. */
    zeroY: number | null;
    findNearestIndex: (x: number) => number;
  };

/** `points` must have two or more entries. They are spaced by date, so a gap keeps its width. */
export function buildHistoryLayout(
  points: readonly HistoryPoint[],
  width: number,
  height: number,
): HistoryLayout {
  const amounts = points.map(point => point.amount);
  const min = Math.min(...amounts);
  const max = Math.max(...amounts);
  const { getY } = createPriceScale({
    range: { min, max },
    top: VERTICAL_INSET,
    bottom: height - VERTICAL_INSET,
  });
  const startTime = points[0]?.time ?? 0;
  const widthPerMs = (width - 2 * HORIZONTAL_INSET) / ((points.at(-1)?.time ?? 0) - startTime);
  const xCoordinates = points.map(({ time }) => HORIZONTAL_INSET + (time - startTime) * widthPerMs);
  const getX = (index: number): number => xCoordinates[index] ?? 0;
  return {
    ...buildLineAndAreaPaths(amounts, { getX, getY }, height),
    getX,
    getY,
    width,
    height,
    minIndex: amounts.indexOf(min),
    maxIndex: amounts.indexOf(max),
    zeroY: min < 0 && max > 0 ? getY(0) : null,
    findNearestIndex(x) {
      const distances = xCoordinates.map(pointX => Math.abs(pointX - x));
      return distances.indexOf(Math.min(...distances));
    },
  };
}

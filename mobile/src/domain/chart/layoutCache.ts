import { fitAxisRanges } from './axisRanges';
import { buildChartLayout, type ChartLayout, type ChartLayoutInput } from './chartLayout';
import { getPanDistance } from './viewport';

/** The rest of the overscan covers the frames in which React draws the next layout. */
const MAX_OVERSCAN_USE_RATIO = 0.5;

/**
 * Returns a `buildChartLayout` that fits the axes on every call, but returns its previous layout
 * after a short pan that changed neither of them. The series is then moved and not drawn again.
 */
export function createCachedLayoutBuilder(): (input: ChartLayoutInput) => ChartLayout | null {
  let layout: ChartLayout | null = null;
  let layoutDependencies: unknown[] = [];

  return input => {
    const { viewport, ...otherInput } = input;
    const axisRanges = fitAxisRanges(input);
    const dependencies = [
      viewport.candleSpacing,
      ...Object.values(otherInput),
      ...Object.values(axisRanges),
    ];
    const panDistance = layout ? Math.abs(getPanDistance(layout.viewport, viewport)) : 0;
    if (
      panDistance > input.overscanWidth * MAX_OVERSCAN_USE_RATIO ||
      dependencies.some((value, index) => value !== layoutDependencies[index])
    ) {
      layout = buildChartLayout(input, axisRanges);
      layoutDependencies = dependencies;
    }
    return layout;
  };
}

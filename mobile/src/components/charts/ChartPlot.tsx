import type { Timeframe } from '@goldwick/market-data';
import { memo, type ReactElement } from 'react';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import type { Viewport } from '../../domain/chart/viewport';
import ChartFrame from './ChartFrame';
import ChartSeries from './ChartSeries';
import TimeAxis from './TimeAxis';
import type { LiveViewport } from './useChartViewport';
import ViewportLayer from './ViewportLayer';

type Props = {
  layout: ChartLayout;
  timeframe: Timeframe;
  viewport: Viewport;
  liveViewport: LiveViewport;
};

function ChartPlot({ layout, timeframe, viewport, liveViewport }: Props): ReactElement {
  return (
    <ChartFrame layout={layout}>
      <ViewportLayer layout={layout} liveViewport={liveViewport}>
        <ChartSeries layout={layout} />
        <TimeAxis layout={layout} viewport={viewport} timeframe={timeframe} />
      </ViewportLayer>
    </ChartFrame>
  );
}

/** Memoized, so that moving the crosshair renders neither the series nor the axes. */
export default memo(ChartPlot);

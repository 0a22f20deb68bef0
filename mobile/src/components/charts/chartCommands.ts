import type { Crosshair } from '../../domain/chart/crosshair';
import { clampValue, getPositionX, zoomViewport, type Viewport } from '../../domain/chart/viewport';
import type { ChartViewport } from './useChartViewport';

const ZOOM_STEP = 1.5;
/** The share of the visible candles that one pan command moves by. */
const PAN_STEP_RATIO = 1 / 3;

export const CHART_COMMAND_NAMES = [
  'zoomOut',
  'zoomIn',
  'panEarlier',
  'panLater',
  'showLatest',
  'previousCandle',
  'nextCandle',
  'showCrosshair',
  'hideCrosshair',
] as const;

export type ChartCommands = Record<(typeof CHART_COMMAND_NAMES)[number], () => void>;

/** The equivalents of the touch gestures, for a D-pad and for TalkBack. */
export function createChartCommands(
  { viewport, bounds, animateViewport }: ChartViewport,
  crosshair: Crosshair | null,
  setCrosshair: (crosshair: Crosshair | null) => void,
): ChartCommands {
  const { firstPosition, lastPosition, plotWidth } = bounds;
  const panStep = Math.ceil((plotWidth / viewport.candleSpacing) * PAN_STEP_RATIO);

  function panTo(endPosition: number): void {
    setCrosshair(null);
    animateViewport({ ...viewport, endPosition });
  }

  function revealPosition(position: number, { endPosition, candleSpacing }: Viewport): void {
    const maxEndPosition = position + Math.floor(plotWidth / candleSpacing) - 1;
    animateViewport({
      endPosition: clampValue(endPosition, position, maxEndPosition),
      candleSpacing,
    });
  }

  function zoomBy(scale: number): void {
    const focalX = crosshair ? getPositionX(crosshair.position, viewport, plotWidth) : plotWidth;
    const zoomedViewport = zoomViewport(viewport, scale, focalX, bounds);
    revealPosition(crosshair?.position ?? viewport.endPosition, zoomedViewport);
  }

  function moveCrosshair(step: number): void {
    const position = crosshair
      ? clampValue(crosshair.position + step, firstPosition, lastPosition)
      : viewport.endPosition;
    setCrosshair({ position, price: null });
    revealPosition(position, viewport);
  }

  return {
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    zoomIn: () => zoomBy(ZOOM_STEP),
    panEarlier: () => panTo(viewport.endPosition - panStep),
    panLater: () => panTo(viewport.endPosition + panStep),
    showLatest: () => panTo(lastPosition),
    previousCandle: () => moveCrosshair(-1),
    nextCandle: () => moveCrosshair(1),
    showCrosshair: () => moveCrosshair(0),
    hideCrosshair: () => setCrosshair(null),
  };
}

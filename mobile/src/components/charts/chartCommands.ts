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
  { liveViewport, bounds, animateViewport }: Omit<ChartViewport, 'viewport'>,
  crosshair: Crosshair | null,
  setCrosshair: (crosshair: Crosshair | null) => void,
): ChartCommands {
  const { firstPosition, lastPosition, plotWidth } = bounds;

  function getViewport(): Viewport {
    const { endPosition, candleSpacing } = liveViewport;
    return { endPosition: Math.round(endPosition.get()), candleSpacing: candleSpacing.get() };
  }

  function panToPosition(endPosition: number): void {
    setCrosshair(null);
    animateViewport({ ...getViewport(), endPosition });
  }

  function panByStep(direction: -1 | 1): void {
    const { endPosition, candleSpacing } = getViewport();
    panToPosition(
      endPosition + direction * Math.ceil((plotWidth / candleSpacing) * PAN_STEP_RATIO),
    );
  }

  function revealPosition(position: number, { endPosition, candleSpacing }: Viewport): void {
    const maxEndPosition = position + Math.floor(plotWidth / candleSpacing) - 1;
    animateViewport({
      endPosition: clampValue(endPosition, position, maxEndPosition),
      candleSpacing,
    });
  }

  function zoomByScale(scale: number): void {
    const viewport = getViewport();
    const focalX = crosshair ? getPositionX(crosshair.position, viewport, plotWidth) : plotWidth;
    const zoomedViewport = zoomViewport(viewport, scale, focalX, bounds);
    revealPosition(crosshair?.position ?? viewport.endPosition, zoomedViewport);
  }

  function moveCrosshair(step: number): void {
    const viewport = getViewport();
    const position = crosshair
      ? clampValue(crosshair.position + step, firstPosition, lastPosition)
      : viewport.endPosition;
    setCrosshair({ position, price: null });
    revealPosition(position, viewport);
  }

  return {
    zoomOut: () => zoomByScale(1 / ZOOM_STEP),
    zoomIn: () => zoomByScale(ZOOM_STEP),
    panEarlier: () => panByStep(-1),
    panLater: () => panByStep(1),
    showLatest: () => panToPosition(lastPosition),
    previousCandle: () => moveCrosshair(-1),
    nextCandle: () => moveCrosshair(1),
    showCrosshair: () => moveCrosshair(0),
    hideCrosshair: () => setCrosshair(null),
  };
}

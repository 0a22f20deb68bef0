import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ChartPointer } from '../../domain/chart/crosshair';
import {
  clampValue,
  clampViewport,
  getEndPositionLimits,
  getPositionAtX,
  zoomViewport,
  type Viewport,
  type ViewportBounds,
} from '../../domain/chart/viewport';
import type { LiveViewport } from './useChartViewport';

const LONG_PRESS_MS = 280;
const PAN_THRESHOLD = 8;
const SNAP_DURATION_MS = 90;

type Props = {
  liveViewport: LiveViewport;
  bounds: ViewportBounds;
  /** Receives the pointer of a long press, and null when another gesture starts. */
  onPointerChange: (pointer: ChartPointer | null) => void;
};

function readViewport({ endPosition, candleSpacing }: LiveViewport): Viewport {
  'worklet';
  return { endPosition: endPosition.get(), candleSpacing: candleSpacing.get() };
}

function writeViewport(liveViewport: LiveViewport, viewport: Viewport): void {
  'worklet';
  liveViewport.endPosition.set(viewport.endPosition);
  liveViewport.candleSpacing.set(viewport.candleSpacing);
}

function snapToCandle({ endPosition }: LiveViewport): void {
  'worklet';
  endPosition.set(withTiming(Math.round(endPosition.get()), { duration: SNAP_DURATION_MS }));
}

function GestureSurface({ liveViewport, bounds, onPointerChange }: Props): ReactElement {
  const hideCrosshair = (): void => {
    'worklet';
    scheduleOnRN(onPointerChange, null);
  };
  const moveCrosshair = ({ x, y }: { x: number; y: number }): void => {
    'worklet';
    const { firstPosition, lastPosition, plotWidth } = bounds;
    const plotX = clampValue(x, 1, plotWidth - 1);
    const position = Math.round(getPositionAtX(plotX, readViewport(liveViewport), plotWidth));
    scheduleOnRN(onPointerChange, {
      position: clampValue(position, firstPosition, lastPosition),
      y,
    });
  };

  const pan = usePanGesture({
    testID: 'chart-pan',
    maxPointers: 1,
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    // A touch stops the inertia of the previous pan.
    onBegin: () => snapToCandle(liveViewport),
    onActivate: hideCrosshair,
    onUpdate: ({ changeX }) => {
      const { endPosition, candleSpacing } = readViewport(liveViewport);
      const panned = { endPosition: endPosition - changeX / candleSpacing, candleSpacing };
      writeViewport(liveViewport, clampViewport(panned, bounds));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      const { candleSpacing } = readViewport(liveViewport);
      const decay = {
        velocity: canceled ? 0 : -velocityX / candleSpacing,
        clamp: getEndPositionLimits(bounds, candleSpacing),
      };
      liveViewport.endPosition.set(
        withDecay(decay, isFinished => {
          if (isFinished) {
            snapToCandle(liveViewport);
          }
        }),
      );
    },
  });
  const pinch = usePinchGesture({
    onActivate: hideCrosshair,
    onUpdate: ({ scaleChange, focalX }) =>
      writeViewport(
        liveViewport,
        zoomViewport(readViewport(liveViewport), scaleChange, focalX, bounds),
      ),
    onDeactivate: () => snapToCandle(liveViewport),
  });
  const crosshairDrag = usePanGesture({
    testID: 'chart-crosshair',
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: moveCrosshair,
    onUpdate: moveCrosshair,
  });
  const tap = useTapGesture({ onActivate: hideCrosshair });
  const gesture = useCompetingGestures(crosshairDrag, useSimultaneousGestures(pan, pinch), tap);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Memoized, because each render sends the gestures' worklets to the UI thread again. */
export default memo(GestureSurface);

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { getPositionAtX } from '../../domain/chart/viewport';
import type { LiveViewport } from './useChartViewport';

type Props = { layout: ChartLayout; liveViewport: LiveViewport; children: ReactNode };

/**
 * Moves `children`, which are drawn for `layout.viewport`, to where `liveViewport` shows them.
 * The inner view maps dp to candle positions and is committed together with `children`. The outer
 * view maps positions back to dp on the UI thread. Neither waits for the other, so the chart follows
 * the finger while React is still rendering.
 */
export default function ViewportLayer({ layout, liveViewport, children }: Props): ReactElement {
  const { viewport, plotWidth } = layout;
  const { endPosition, candleSpacing } = liveViewport;
  // A view is transformed about its centre.
  const centerX = plotWidth / 2;

  const positionsToDp = useAnimatedStyle(() => {
    const current = { endPosition: endPosition.get(), candleSpacing: candleSpacing.get() };
    return {
      transform: [
        { translateX: -getPositionAtX(centerX, current, plotWidth) * current.candleSpacing },
        { scaleX: current.candleSpacing },
      ],
    };
  });
  const dpToPositions = {
    transform: [
      { translateX: getPositionAtX(centerX, viewport, plotWidth) },
      { scaleX: 1 / viewport.candleSpacing },
    ],
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, positionsToDp]}>
      <View style={[StyleSheet.absoluteFill, dpToPositions]}>{children}</View>
    </Animated.View>
  );
}

import { SECOND_MS } from '@goldwick/market-data';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../platform/ServicesContext';
import { applyOpacity, palette, space } from '../../theme';
import { useIsVisible } from '../hooks/useIsVisible';

const SPEED_DP_PER_SECOND = 24;
/** Leaves time to read the first item. */
const START_DELAY_MS = 2 * SECOND_MS;
const EDGE_FADE_COLORS = [palette.surface, applyOpacity(palette.surface, 0)];
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

type Props = { children: ReactNode };

/** Scrolls a row that does not fit in a loop. It pauses under reduced motion and while hidden. */
export default function Marquee({ children }: Props): ReactElement {
  const { LinearGradient } = useServices();
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const distance = useSharedValue(0);
  const isLooping = !isMotionReduced && contentWidth > viewportWidth;

  useEffect(() => {
    if (!isLooping || !isVisible) {
      return undefined;
    }
    const timing = {
      duration: (contentWidth / SPEED_DP_PER_SECOND) * SECOND_MS,
      easing: Easing.linear,
    };
    // Starts at the current position, so that a pause or a change of width causes no jump.
    const loop = withRepeat(withTiming(distance.get() + contentWidth, timing), -1);
    distance.set(withDelay(START_DELAY_MS, loop));
    return () => {
      cancelAnimation(distance);
      distance.set(distance.get() % contentWidth);
    };
  }, [contentWidth, distance, isLooping, isVisible]);

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isLooping ? -(distance.get() % contentWidth) : 0 }],
  }));

  return (
    <View
      aria-hidden
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
    >
      {/* A horizontal ScrollView measures its content without a width limit. */}
      <ScrollView
        horizontal
        focusable={false}
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
      >
        <Animated.View style={[styles.track, trackStyle]}>
          <View
            onLayout={event => setContentWidth(event.nativeEvent.layout.width)}
            style={styles.content}
          >
            {children}
          </View>
          {isLooping && <View style={styles.content}>{children}</View>}
        </Animated.View>
      </ScrollView>
      <LinearGradient colors={EDGE_FADE_COLORS} start={LEFT} end={RIGHT} style={styles.leftFade} />
      <LinearGradient colors={EDGE_FADE_COLORS} start={RIGHT} end={LEFT} style={styles.rightFade} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { pointerEvents: 'none' },
  track: { flexDirection: 'row' },
  content: { flexDirection: 'row', gap: space.x4, paddingHorizontal: space.x2 },
  leftFade: { bottom: 0, left: 0, position: 'absolute', top: 0, width: space.x2 },
  rightFade: { bottom: 0, position: 'absolute', right: 0, top: 0, width: space.x4 },
});

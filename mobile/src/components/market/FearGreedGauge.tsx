import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { palette, radii } from '../../theme';
import ThemedText from '../common/ThemedText';
import { FEAR_GREED_BANDS } from './fearGreedBands';

const RADIUS = 54;
const MARKER_SIZE = 16;
const CENTER = RADIUS + MARKER_SIZE / 2;
const SEGMENT_GAP = 0.6;
const ANIMATION_DURATION_MS = 700;

export const GAUGE_WIDTH = 2 * CENTER;

type Props = {
  /** 0 to 100. Null draws an empty gauge. */
  value: number | null;
  isStale: boolean;
};

function getArcPoint(value: number): string {
  const angle = (value / 100) * Math.PI;
  return `${CENTER - RADIUS * Math.cos(angle)} ${CENTER - RADIUS * Math.sin(angle)}`;
}

export default function FearGreedGauge({ value, isStale }: Props): ReactElement {
  const markerValue = useSharedValue(0);
  const armStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${markerValue.get() * 1.8}deg` }],
  }));

  useEffect(() => {
    markerValue.set(withTiming(value ?? 0, { duration: ANIMATION_DURATION_MS }));
  }, [markerValue, value]);

  return (
    <View style={styles.gauge}>
      <Svg width={GAUGE_WIDTH} height={CENTER} opacity={isStale ? 0.45 : 1}>
        {Object.values(FEAR_GREED_BANDS).map(({ name, start, end, color }) => (
          <Path
            key={name}
            d={`M${getArcPoint(start + SEGMENT_GAP)}A${RADIUS} ${RADIUS} 0 0 1 ${getArcPoint(end - SEGMENT_GAP)}`}
            fill="none"
            stroke={value === null ? palette.border : color}
            strokeWidth={8}
          />
        ))}
      </Svg>
      {value !== null && (
        <Animated.View style={[styles.arm, armStyle]}>
          <View style={styles.marker} />
        </Animated.View>
      )}
      <ThemedText
        variant="displayLarge"
        color={isStale || value === null ? 'textSecondary' : 'textPrimary'}
        align="center"
        allowFontScaling={false}
        style={styles.value}
      >
        {value ?? '–'}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: CENTER, width: GAUGE_WIDTH },
  arm: { position: 'absolute', top: RADIUS, width: GAUGE_WIDTH },
  marker: {
    backgroundColor: palette.textPrimary,
    borderColor: palette.surface,
    borderRadius: radii.full,
    borderWidth: 3,
    height: MARKER_SIZE,
    width: MARKER_SIZE,
  },
  value: { bottom: -4, position: 'absolute', width: GAUGE_WIDTH },
});

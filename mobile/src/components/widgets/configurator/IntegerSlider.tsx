import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clampValue } from '../../../domain/chart/viewport';
import { useServices } from '../../../platform/ServicesContext';
import { applyOpacity, palette, radii, sizes } from '../../../theme';
import { useHapticTick } from '../../hooks/useHapticTick';

/** The horizontal padding of Android's SeekBar. */
const TRACK_INSET_DP = 16;
const PAN_ACTIVATION_DP = 8;

const DEFAULT_TRACK_PROPS = {
  minimumTrackTintColor: palette.accent,
  maximumTrackTintColor: applyOpacity(palette.textTertiary, 0.5),
  thumbTintColor: palette.accent,
};
const GRADIENT_TRACK_PROPS = {
  minimumTrackTintColor: 'transparent',
  maximumTrackTintColor: 'transparent',
  thumbTintColor: palette.textPrimary,
};

type Props = {
  label: string;
  value: number;
  maxValue: number;
  /** A gradient that replaces the track. */
  trackColors?: string[];
  onChange: (value: number) => void;
};

/**
 * Selects an integer from 0 to `maxValue`. The library keeps the native view at its intrinsic
 * height whatever its style, so a gesture area behind it extends the touch target to 48 dp.
 */
export default function IntegerSlider({
  label,
  value,
  maxValue,
  trackColors,
  onChange,
}: Props): ReactElement {
  const { LinearGradient } = useServices();
  const playHapticTick = useHapticTick();
  const [width, setWidth] = useState(0);

  function selectPosition({ x }: { x: number }): void {
    const fraction = (x - TRACK_INSET_DP) / (width - 2 * TRACK_INSET_DP);
    const newValue = Math.round(clampValue(fraction, 0, 1) * maxValue);
    if (newValue !== value) {
      onChange(newValue);
    }
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-PAN_ACTIVATION_DP, PAN_ACTIVATION_DP],
      onUpdate: selectPosition,
      onDeactivate: playHapticTick,
    }),
    useTapGesture({
      disableReanimated: true,
      onActivate: selectPosition,
      onDeactivate: playHapticTick,
    }),
  );

  return (
    <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {trackColors && (
        <View style={styles.gradientTrack}>
          <LinearGradient
            colors={trackColors}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <Slider
        accessibilityLabel={label}
        value={value}
        maximumValue={maxValue}
        step={1}
        onValueChange={newValue => onChange(Math.round(newValue))}
        onSlidingComplete={playHapticTick}
        thumbSize={sizes.icon}
        {...(trackColors ? GRADIENT_TRACK_PROPS : DEFAULT_TRACK_PROPS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, height: sizes.control, justifyContent: 'center' },
  gradientTrack: {
    borderRadius: radii.full,
    height: 14,
    overflow: 'hidden',
    position: 'absolute',
    width: '100%',
  },
});

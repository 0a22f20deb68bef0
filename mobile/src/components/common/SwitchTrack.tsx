import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { palette, radii } from '../../theme';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

type Props = { isOn: boolean };

/** The drawing of a switch. `ToggleSwitch` and `ToggleRow` make it interactive. */
export default function SwitchTrack({ isOn }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: palette.border,
    borderRadius: radii.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  trackOn: { backgroundColor: palette.accent },
  thumb: {
    backgroundColor: palette.textSecondary,
    borderRadius: radii.full,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  thumbOn: { backgroundColor: palette.textOnFill },
});

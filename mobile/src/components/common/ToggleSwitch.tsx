import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import FocusPressable from './FocusPressable';
import SwitchTrack from './SwitchTrack';

type Props = {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export default function ToggleSwitch({ label, isOn, onChange }: Props): ReactElement {
  return (
    <FocusPressable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    minWidth: sizes.control,
  },
});

import type { ReactElement } from 'react';
import FocusPressable from './FocusPressable';
import ListRow, { type ListRowProps } from './ListRow';
import SwitchTrack from './SwitchTrack';

type Props = ListRowProps & { isOn: boolean; onChange: (isOn: boolean) => void };

export default function ToggleRow({ isOn, onChange, children, ...rowProps }: Props): ReactElement {
  return (
    <FocusPressable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps}>
        {children}
        <SwitchTrack isOn={isOn} />
      </ListRow>
    </FocusPressable>
  );
}

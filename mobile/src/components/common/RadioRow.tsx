import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import FocusPressable from './FocusPressable';
import ListRow, { type ListRowProps } from './ListRow';
import ThemedIcon from './ThemedIcon';

type Props = Omit<ListRowProps, 'children'> & { isSelected: boolean; onPress: () => void };

export default function RadioRow({ isSelected, onPress, ...rowProps }: Props): ReactElement {
  return (
    <FocusPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={onPress}
    >
      <ListRow {...rowProps}>
        <ThemedIcon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textTertiary'}
        />
      </ListRow>
    </FocusPressable>
  );
}

import type { ReactElement } from 'react';
import BottomSheet from './BottomSheet';
import RadioRow from './RadioRow';
import RowGroup from './RowGroup';
import type { SelectProps } from './SelectOption';

type Props<Value> = SelectProps<Value> & { title: string; onClose: () => void };

/** Choosing an option calls `onSelect` and then `onClose`. */
export default function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, label }) => (
          <RadioRow
            key={String(value)}
            title={label}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Chip from './Chip';
import type { SelectProps } from './SelectOption';

type Props<Value> = SelectProps<Value> & {
  /** The group's accessibility label. */
  label: string;
  /** Default: all options in one row. */
  columnCount?: number;
};

/** Equal-width chips in a grid. `ChipScroller` is the scrolling row. */
export default function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  columnCount = options.length,
}: Props<Value>): ReactElement {
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({ value, ...chipProps }) => (
        <View key={String(value)} style={[styles.cell, { width: cellWidth }]}>
          <Chip
            {...chipProps}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.x1 },
  cell: { padding: space.x1 },
  chip: { flexGrow: 1, minWidth: 0, paddingHorizontal: space.x1 },
});

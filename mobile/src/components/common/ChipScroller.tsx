import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { sizes, space } from '../../theme';
import Chip from './Chip';
import type { SelectProps } from './SelectOption';

type Props<Value> = SelectProps<Value> & {
  /** The group's accessibility label. */
  label: string;
};

/** An edge-to-edge row of chips that opens scrolled to the selected one. */
export default function ChipScroller<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - 2 * sizes.control),
      animated: false,
    });
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map(({ value, ...chipProps }) => (
          <View key={String(value)} onLayout={value === selectedValue ? scrollToChip : undefined}>
            <Chip
              {...chipProps}
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.x2, paddingHorizontal: space.gutter },
});

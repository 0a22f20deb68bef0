import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '../../theme';
import FocusPressable from './FocusPressable';
import type { SelectProps } from './SelectOption';
import ThemedText from './ThemedText';

type Props<Value> = SelectProps<Value> & {
  /** Spreads the tabs over the whole width. They scroll when they do not fit. */
  isStretched?: boolean;
};

export default function UnderlineTabs<Value>({
  options,
  selectedValue,
  onSelect,
  isStretched = false,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={!isStretched && styles.startAligned}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.stretched}
      >
        {options.map(({ value, label, accessibilityLabel }) => {
          const isSelected = value === selectedValue;
          return (
            <FocusPressable
              key={String(value)}
              role="tab"
              aria-label={accessibilityLabel}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.tab, isStretched ? styles.stretchedTab : styles.paddedTab]}
            >
              <ThemedText
                color={isSelected ? 'accent' : 'textSecondary'}
                weight={isSelected ? 'bold' : 'medium'}
              >
                {label}
              </ThemedText>
              {isSelected && <View style={styles.indicator} />}
            </FocusPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  startAligned: { flexShrink: 1, marginLeft: -space.x2 },
  stretched: { flexGrow: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.control },
  stretchedTab: { flexGrow: 1, paddingHorizontal: space.x1 },
  paddedTab: { marginRight: space.x1, minWidth: sizes.control, paddingHorizontal: space.x2 },
  indicator: {
    backgroundColor: palette.accent,
    borderRadius: radii.full,
    bottom: space.x2,
    height: 2,
    position: 'absolute',
    width: 18,
  },
});

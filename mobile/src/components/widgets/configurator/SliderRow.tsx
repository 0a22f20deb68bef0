import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import ThemedText from '../../common/ThemedText';
import IntegerSlider from './IntegerSlider';

type Props = {
  label: string;
  value: number;
  maxValue: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export default function SliderRow({
  label,
  value,
  maxValue,
  formatValue = String,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <ThemedText aria-hidden weight="medium" style={styles.label}>
        {label}
      </ThemedText>
      <IntegerSlider label={label} value={value} maxValue={maxValue} onChange={onChange} />
      <ThemedText variant="labelMedium" color="textSecondary" align="right" style={styles.value}>
        {formatValue(value)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.x2, paddingHorizontal: space.x3 },
  label: { maxWidth: '50%', minWidth: '34%' },
  value: { minWidth: 36 },
});

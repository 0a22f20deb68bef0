import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import FocusPressable from './FocusPressable';
import ListRow, { type ListRowProps } from './ListRow';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

type Props = ListRowProps & { value?: string; onPress: () => void };

export default function LinkRow({ value, onPress, children, ...rowProps }: Props): ReactElement {
  return (
    <FocusPressable onPress={onPress}>
      <ListRow {...rowProps}>
        {value ? (
          <ThemedText color="textSecondary" align="right" style={styles.value}>
            {value}
          </ThemedText>
        ) : null}
        {children}
        <ThemedIcon icon={ChevronRight} color="textTertiary" />
      </ListRow>
    </FocusPressable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});

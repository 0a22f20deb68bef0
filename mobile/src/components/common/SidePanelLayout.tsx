import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenScrollView from './ScreenScrollView';

type Props = {
  /** Scrolls by itself in the left half. Null gives `children` the full width. */
  panel: ReactElement | null;
  children: ReactNode;
};

export default function SidePanelLayout({ panel, children }: Props): ReactElement {
  return (
    <View style={styles.columns}>
      {panel && (
        <View style={styles.column}>
          <ScreenScrollView contentContainerStyle={styles.panel}>{panel}</ScreenScrollView>
        </View>
      )}
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  panel: { paddingRight: 0 },
});

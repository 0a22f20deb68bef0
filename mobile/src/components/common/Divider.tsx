import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';

export default function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { backgroundColor: palette.border, height: 1, marginHorizontal: space.x3 },
});

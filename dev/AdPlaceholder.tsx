import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ThemedIcon from '../mobile/src/components/common/ThemedIcon';
import { palette, radii, sizes, space, tints } from '../mobile/src/theme';

/** An `AdSlot` with the height of a standard banner. */
export default function AdPlaceholder(): ReactElement {
  return (
    <View accessible role="complementary" aria-label="Advertisement" style={styles.banner}>
      <View style={styles.badge}>
        <ThemedIcon icon={Megaphone} size={sizes.iconSmall} />
      </View>
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]} />
        <View style={[styles.line, styles.bodyLine]} />
      </View>
      <View style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderColor: palette.border,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.x3,
    minHeight: sizes.row,
    paddingHorizontal: space.x3,
  },
  badge: { backgroundColor: tints.neutral, borderRadius: radii.badge, padding: space.x2 },
  lines: { flex: 1, gap: space.x2 },
  line: { backgroundColor: palette.surfaceRaised, borderRadius: radii.full, height: space.x2 },
  titleLine: { width: '80%' },
  bodyLine: { width: '50%' },
  button: {
    backgroundColor: palette.surfaceRaised,
    borderRadius: radii.badge,
    height: space.x6,
    width: sizes.row,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, space, tints } from '../../theme';
import BrandMark from '../common/BrandMark';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';

const MARK_SIZE = 48;
/** A phone in landscape has room for the text alone. */
const MIN_WINDOW_HEIGHT_FOR_MARK = 480;

type Props = {
  title: string;
  subtitle: string;
  /** Replaces the brand mark. */
  icon?: LucideIcon;
};

export default function BrandHeader({ title, subtitle, icon }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {height >= MIN_WINDOW_HEIGHT_FOR_MARK && (
        <View style={styles.ring}>
          <View style={styles.disc}>
            {icon ? (
              <ThemedIcon icon={icon} color="accent" size={MARK_SIZE} />
            ) : (
              <BrandMark size={MARK_SIZE} />
            )}
          </View>
        </View>
      )}
      <ThemedText role="heading" variant="titleLarge" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {subtitle}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.x1, paddingVertical: space.x3 },
  ring: {
    borderColor: tints.accentBorder,
    borderRadius: radii.full,
    borderWidth: 1,
    marginBottom: space.x3,
    padding: space.x2,
  },
  disc: { backgroundColor: tints.accent, borderRadius: radii.full, padding: space.x4 },
});

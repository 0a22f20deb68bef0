import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type ColorToken } from '../../theme';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  /** Replaces `icon` with a logo or another view. */
  leading?: ReactNode;
  /** Content at the right edge. */
  children?: ReactNode;
};

/** A static row. `LinkRow`, `ToggleRow` and `RadioRow` make it interactive. */
export default function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  children,
}: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <ThemedIcon icon={icon} color={iconColor} />}
      {leading}
      <View style={styles.texts}>
        <ThemedText weight="medium">{title}</ThemedText>
        {subtitle ? (
          <ThemedText variant="bodySmall" color="textSecondary">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.x3,
    minHeight: sizes.row - space.x1,
    paddingHorizontal: space.x3,
  },
  texts: { flex: 1, gap: 2, paddingVertical: space.x2 },
});

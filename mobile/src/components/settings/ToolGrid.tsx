import Calculator from 'lucide-react-native/icons/calculator';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { palette, radii, sizes, space, tints } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsWideLayout } from '../hooks/useIsWideLayout';

/** Below this window width, a long word does not fit beside its icon. */
const MIN_INLINE_LABEL_WIDTH = 360;

const TOOLS = [
  { route: 'Widgets', icon: LayoutDashboard },
  { route: 'Calculator', icon: Calculator },
  { route: 'News', icon: Newspaper },
  { route: 'Listings', icon: Sparkles },
] as const;

export default function ToolGrid(): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_INLINE_LABEL_WIDTH * fontScale;
  const tools = isTv ? TOOLS.filter(({ route }) => route !== 'Widgets') : TOOLS;
  return (
    <View style={styles.grid}>
      {tools.map(({ route, icon }) => (
        <FocusPressable
          key={route}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, isWideLayout && styles.wideTile, isStacked && styles.stackedTile]}
        >
          <View style={styles.icon}>
            <ThemedIcon icon={icon} color="accent" />
          </View>
          <ThemedText weight="medium" style={styles.label}>
            {t(`settings.tool.${route}`)}
          </ThemedText>
        </FocusPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  tile: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.x2,
    minHeight: sizes.row,
    paddingLeft: space.x3,
    paddingRight: space.x1,
    paddingVertical: space.x2,
  },
  wideTile: { flexBasis: '20%' },
  stackedTile: { flexDirection: 'column', paddingLeft: space.x1, paddingVertical: space.x3 },
  icon: { backgroundColor: tints.accent, borderRadius: radii.card, padding: space.x2 },
  label: { flexShrink: 1 },
});

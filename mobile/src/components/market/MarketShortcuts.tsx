import BellPlus from 'lucide-react-native/icons/bell-plus';
import Calculator from 'lucide-react-native/icons/calculator';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { radii, space, tints } from '../../theme';
import FocusPressable from '../common/FocusPressable';
import ThemedIcon from '../common/ThemedIcon';
import ThemedText from '../common/ThemedText';
import { useAppNavigation } from '../hooks/useAppNavigation';

const SHORTCUTS = [
  { name: 'widgets', route: 'Widgets', icon: LayoutDashboard },
  { name: 'alert', route: 'AlertForm', icon: BellPlus },
  { name: 'calculator', route: 'Calculator', icon: Calculator },
  { name: 'news', route: 'News', icon: Newspaper },
] as const;

export default function MarketShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTv } = useServices().device;
  return (
    <View style={styles.row}>
      {SHORTCUTS.filter(({ route }) => !isTv || route !== 'Widgets').map(
        ({ name, route, icon }) => (
          <FocusPressable
            key={name}
            onPress={() => navigation.navigate(route)}
            style={styles.shortcut}
          >
            <View style={styles.iconCircle}>
              <ThemedIcon icon={icon} color="accent" />
            </View>
            <ThemedText variant="bodySmall" weight="medium" align="center">
              {t(`market.shortcut.${name}`)}
            </ThemedText>
          </FocusPressable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcut: { alignItems: 'center', flex: 1, gap: space.x1, paddingVertical: space.x1 },
  iconCircle: { backgroundColor: tints.accent, borderRadius: radii.full, padding: space.x3 },
});

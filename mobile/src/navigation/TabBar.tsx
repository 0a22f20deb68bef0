import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import FocusPressable from '../components/common/FocusPressable';
import ThemedIcon from '../components/common/ThemedIcon';
import ThemedText from '../components/common/ThemedText';
import { useServices } from '../platform/ServicesContext';
import { palette, sizes, space, tints } from '../theme';
import { useTabBarEdge } from './useTabBarEdge';

const RAIL_ITEM_WIDTH = 84;

const TABS = [
  { name: 'Market', labelKey: 'common.tab.market', icon: Gauge },
  { name: 'Charts', labelKey: 'common.tab.charts', icon: ChartCandlestick },
  { name: 'Portfolio', labelKey: 'common.tab.portfolio', icon: Wallet },
  { name: 'Alerts', labelKey: 'common.tab.alerts', icon: Bell },
  { name: 'More', labelKey: 'common.tab.more', icon: LayoutGrid },
] as const;

/** A bottom bar on phones, and a side rail on tablets and TV. */
export default function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const selectedName = state.routes[state.index]?.name;
  const edge = useTabBarEdge(selectedName);
  if (edge === null) {
    return null;
  }
  const isRail = edge === 'left';

  function selectTab(name: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <SafeAreaView
      role="tablist"
      edges={['left', 'bottom', isRail ? 'top' : 'right']}
      style={[styles.container, isRail ? styles.rail : styles.bar]}
    >
      {TABS.map(({ name, labelKey, icon }, index) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accent' : 'textTertiary';
        return (
          <FocusPressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            hasTVPreferredFocus={isTv && index === 0}
            onPress={() => selectTab(name)}
            style={[
              styles.tab,
              isRail ? styles.railTab : styles.barTab,
              isRail && isSelected && styles.selectedRailTab,
            ]}
          >
            <ThemedIcon icon={icon} color={color} size={sizes.tabIcon} />
            <ThemedText
              variant="bodySmall"
              weight="medium"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(labelKey)}
            </ThemedText>
          </FocusPressable>
        );
      })}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: palette.background, borderColor: palette.surfaceRaised },
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  rail: {
    borderRightWidth: 1,
    gap: space.x2,
    justifyContent: 'center',
    paddingHorizontal: space.x2,
  },
  tab: { alignItems: 'center', gap: 2, justifyContent: 'center', minHeight: sizes.tabBar },
  barTab: { flex: 1 },
  railTab: { width: RAIL_ITEM_WIDTH },
  selectedRailTab: { backgroundColor: tints.accent },
});

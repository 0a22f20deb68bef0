import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { TabBarEdgeContext } from '../components/common/TabBarEdgeContext';
import { useIsWideLayout } from '../components/hooks/useIsWideLayout';
import type { TabRoutes } from '../config/routes';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import ChartsScreen from '../screens/charts/ChartsScreen';
import MarketScreen from '../screens/market/MarketScreen';
import PortfolioScreen from '../screens/portfolio/PortfolioScreen';
import MoreScreen from '../screens/settings/MoreScreen';
import { renderWithScreenFocus } from './ScreenFocusProvider';
import TabBar from './TabBar';
import { useTabBarEdge } from './useTabBarEdge';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabBarEdgeProvider({ children }: { children: ReactNode }): ReactElement {
  return <TabBarEdgeContext value={useTabBarEdge(useRoute().name)}>{children}</TabBarEdgeContext>;
}

function renderTabScreen({ children }: { children: ReactNode }): ReactElement {
  return <TabBarEdgeProvider>{renderWithScreenFocus({ children })}</TabBarEdgeProvider>;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export default function TabNavigator(): ReactElement {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabScreen}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Market" getComponent={() => MarketScreen} />
      <Tab.Screen name="Charts" getComponent={() => ChartsScreen} />
      <Tab.Screen name="Portfolio" getComponent={() => PortfolioScreen} />
      <Tab.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}

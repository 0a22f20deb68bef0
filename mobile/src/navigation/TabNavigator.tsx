import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { TabBarEdgeContext } from '../components/common/TabBarEdgeContext';
import { useIsWideLayout } from '../components/hooks/useIsWideLayout';
import type { TabRoutes } from '../config/routes';
import { renderWithScreenFocus } from './ScreenFocusProvider';
import { SCREENS } from './screens';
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
      {SCREENS.Market && <Tab.Screen name="Market" component={SCREENS.Market} />}
      {SCREENS.Charts && <Tab.Screen name="Charts" component={SCREENS.Charts} />}
      {SCREENS.Portfolio && <Tab.Screen name="Portfolio" component={SCREENS.Portfolio} />}
      {SCREENS.Alerts && <Tab.Screen name="Alerts" component={SCREENS.Alerts} />}
      {SCREENS.More && <Tab.Screen name="More" component={SCREENS.More} />}
    </Tab.Navigator>
  );
}

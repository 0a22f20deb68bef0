import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DeepLinkCountContext } from '../components/common/DeepLinkCountContext';
import type { StackRoutes } from '../config/routes';
import AlertFormScreen from '../screens/alerts/AlertFormScreen';
import BackupScreen from '../screens/backup/BackupScreen';
import CalculatorScreen from '../screens/calculator/CalculatorScreen';
import ListingsScreen from '../screens/listings/ListingsScreen';
import WatchlistEditorScreen from '../screens/market/WatchlistEditorScreen';
import ArticleScreen from '../screens/news/ArticleScreen';
import NewsScreen from '../screens/news/NewsScreen';
import HoldingFormScreen from '../screens/portfolio/HoldingFormScreen';
import BackgroundHealthScreen from '../screens/refresh/BackgroundHealthScreen';
import RefreshSettingsScreen from '../screens/refresh/RefreshSettingsScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import BubbleSettingsScreen from '../screens/settings/BubbleSettingsScreen';
import LicensesScreen from '../screens/settings/LicensesScreen';
import RemoveAdsScreen from '../screens/settings/RemoveAdsScreen';
import WidgetEditorScreen from '../screens/widgets/WidgetEditorScreen';
import WidgetsScreen from '../screens/widgets/WidgetsScreen';
import { renderWithScreenFocus } from './ScreenFocusProvider';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

type Props = { deepLinkCount: number };

/** With Metro's inline requires, `getComponent` loads a screen's modules when it first opens. */
export default function StackNavigator({ deepLinkCount }: Props): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderWithScreenFocus} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">
        {() => (
          <DeepLinkCountContext value={deepLinkCount}>
            <TabNavigator />
          </DeepLinkCountContext>
        )}
      </Stack.Screen>
      <Stack.Screen name="WatchlistEditor" getComponent={() => WatchlistEditorScreen} />
      <Stack.Screen name="RefreshSettings" getComponent={() => RefreshSettingsScreen} />
      <Stack.Screen name="BackgroundHealth" getComponent={() => BackgroundHealthScreen} />
      <Stack.Screen name="Widgets" getComponent={() => WidgetsScreen} />
      <Stack.Screen name="Listings" getComponent={() => ListingsScreen} />
      <Stack.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Stack.Screen name="News" getComponent={() => NewsScreen} />
      <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
      <Stack.Screen name="BubbleSettings" getComponent={() => BubbleSettingsScreen} />
      <Stack.Screen name="RemoveAds" getComponent={() => RemoveAdsScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="AlertForm" getComponent={() => AlertFormScreen} />
        <Stack.Screen
          name="HoldingForm"
          getComponent={() => HoldingFormScreen}
          // Without an id, the link to a new holding would reuse the open form of another.
          getId={({ params }) => params?.holdingId ?? 'new'}
        />
        <Stack.Screen name="WidgetEditor" getComponent={() => WidgetEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '../config/routes';
import { renderWithScreenFocus } from './ScreenFocusProvider';
import { SCREENS } from './screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export default function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderWithScreenFocus} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SCREENS.WatchlistEditor && (
        <Stack.Screen name="WatchlistEditor" component={SCREENS.WatchlistEditor} />
      )}
      {SCREENS.RefreshSettings && (
        <Stack.Screen name="RefreshSettings" component={SCREENS.RefreshSettings} />
      )}
      {SCREENS.BackgroundHealth && (
        <Stack.Screen name="BackgroundHealth" component={SCREENS.BackgroundHealth} />
      )}
      {SCREENS.Widgets && <Stack.Screen name="Widgets" component={SCREENS.Widgets} />}
      {SCREENS.Listings && <Stack.Screen name="Listings" component={SCREENS.Listings} />}
      {SCREENS.Calculator && <Stack.Screen name="Calculator" component={SCREENS.Calculator} />}
      {SCREENS.News && <Stack.Screen name="News" component={SCREENS.News} />}
      {SCREENS.Article && <Stack.Screen name="Article" component={SCREENS.Article} />}
      {SCREENS.BubbleSettings && (
        <Stack.Screen name="BubbleSettings" component={SCREENS.BubbleSettings} />
      )}
      {SCREENS.RemoveAds && <Stack.Screen name="RemoveAds" component={SCREENS.RemoveAds} />}
      {SCREENS.Backup && <Stack.Screen name="Backup" component={SCREENS.Backup} />}
      {SCREENS.About && <Stack.Screen name="About" component={SCREENS.About} />}
      {SCREENS.Licenses && <Stack.Screen name="Licenses" component={SCREENS.Licenses} />}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        {SCREENS.AlertForm && <Stack.Screen name="AlertForm" component={SCREENS.AlertForm} />}
        {SCREENS.HoldingForm && <Stack.Screen name="HoldingForm" component={SCREENS.HoldingForm} />}
        {SCREENS.WidgetEditor && (
          <Stack.Screen name="WidgetEditor" component={SCREENS.WidgetEditor} />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}

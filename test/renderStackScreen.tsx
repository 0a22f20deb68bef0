import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderWithProviders } from './renderApp';
import type { TestApp } from './TestApp';

const Stack = createNativeStackNavigator();

/** Renders the route `name` in a navigator that has only `screens`. */
export function renderStackScreen(app: TestApp, screens, name: string, params?: object) {
  return renderWithProviders(
    app,
    <NavigationContainer initialState={{ routes: [{ name, params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([screenName, component]) => (
          <Stack.Screen key={screenName} name={screenName} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

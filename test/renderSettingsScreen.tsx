import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { refreshScreens } from '../mobile/src/screens/refresh/routes';
import { settingsScreens } from '../mobile/src/screens/settings/routes';
import { advanceTime, renderWithProviders } from './renderApp';
import type { TestApp } from './TestApp';

const Stack = createNativeStackNavigator();

/** Presses a control and runs the work that it starts. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Renders `routeName` without the other tabs, which would dominate a test's duration. */
export function renderSettingsScreen(app: TestApp, routeName: string) {
  return renderWithProviders(
    app,
    <NavigationContainer>
      <Stack.Navigator initialRouteName={routeName} screenOptions={{ headerShown: false }}>
        {Object.entries({ ...refreshScreens, ...settingsScreens }).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

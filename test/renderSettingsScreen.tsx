import { fireEvent, screen } from '@testing-library/react-native';
import BackgroundHealth from '../mobile/src/screens/refresh/BackgroundHealthScreen';
import RefreshSettings from '../mobile/src/screens/refresh/RefreshSettingsScreen';
import About from '../mobile/src/screens/settings/AboutScreen';
import BubbleSettings from '../mobile/src/screens/settings/BubbleSettingsScreen';
import Licenses from '../mobile/src/screens/settings/LicensesScreen';
import More from '../mobile/src/screens/settings/MoreScreen';
import RemoveAds from '../mobile/src/screens/settings/RemoveAdsScreen';
import Backup from '../mobile/src/screens/backup/BackupScreen';
import { advanceTime } from './renderApp';
import { renderStackScreen } from './renderStackScreen';
import type { TestApp } from './TestApp';

const SETTINGS_SCREENS = {
  BackgroundHealth,
  RefreshSettings,
  About,
  BubbleSettings,
  Licenses,
  More,
  RemoveAds,
  Backup,
};

/** Presses a control and runs the work that it starts. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Renders `routeName` without the other tabs, which would dominate a test's duration. */
export function renderSettingsScreen(app: TestApp, routeName: string) {
  return renderStackScreen(app, SETTINGS_SCREENS, routeName);
}

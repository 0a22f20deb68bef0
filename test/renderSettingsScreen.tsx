import BackgroundHealth from '../mobile/src/screens/refresh/BackgroundHealthScreen';
import RefreshSettings from '../mobile/src/screens/refresh/RefreshSettingsScreen';
import About from '../mobile/src/screens/settings/AboutScreen';
import BubbleSettings from '../mobile/src/screens/settings/BubbleSettingsScreen';
import Licenses from '../mobile/src/screens/settings/LicensesScreen';
import More from '../mobile/src/screens/settings/MoreScreen';
import RemoveAds from '../mobile/src/screens/settings/RemoveAdsScreen';
import Backup from '../mobile/src/screens/backup/BackupScreen';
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

/** Renders `routeName` without the other tabs, which would dominate a test's duration. */
export function renderSettingsScreen(app: TestApp, routeName: string) {
  return renderStackScreen(app, SETTINGS_SCREENS, routeName);
}

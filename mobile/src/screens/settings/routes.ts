import type { AreaScreens } from '../../config/routes';
import BackupScreen from '../backup/BackupScreen';
import AboutScreen from './AboutScreen';
import BubbleSettingsScreen from './BubbleSettingsScreen';
import LicensesScreen from './LicensesScreen';
import MoreScreen from './MoreScreen';
import RemoveAdsScreen from './RemoveAdsScreen';

export const settingsScreens: AreaScreens = {
  About: AboutScreen,
  Backup: BackupScreen,
  BubbleSettings: BubbleSettingsScreen,
  Licenses: LicensesScreen,
  More: MoreScreen,
  RemoveAds: RemoveAdsScreen,
};

import type { AreaScreens } from '../../config/routes';
import AboutScreen from './AboutScreen';
import BubbleSettingsScreen from './BubbleSettingsScreen';
import LicensesScreen from './LicensesScreen';
import MoreScreen from './MoreScreen';
import RemoveAdsScreen from './RemoveAdsScreen';

export const settingsScreens: AreaScreens = {
  About: AboutScreen,
  BubbleSettings: BubbleSettingsScreen,
  Licenses: LicensesScreen,
  More: MoreScreen,
  RemoveAds: RemoveAdsScreen,
};

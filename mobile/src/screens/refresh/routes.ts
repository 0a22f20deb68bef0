import type { AreaScreens } from '../../config/routes';
import BackgroundHealthScreen from './BackgroundHealthScreen';
import RefreshSettingsScreen from './RefreshSettingsScreen';

export const refreshScreens: AreaScreens = {
  BackgroundHealth: BackgroundHealthScreen,
  RefreshSettings: RefreshSettingsScreen,
};

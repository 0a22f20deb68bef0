import notifee from '@notifee/react-native';
import type { BackgroundRestrictions } from '../BackgroundRestrictions';
import NativeSystem from './specs/NativeSystem';

export const backgroundRestrictions: BackgroundRestrictions = {
  async getStatus() {
    const restrictions = await NativeSystem.getRestrictions();
    const powerManager = await notifee.getPowerManagerInfo();
    return { ...restrictions, hasVendorSettings: Boolean(powerManager.activity) };
  },
  async openSettings(page) {
    if (page === 'vendor') {
      await notifee.openPowerManagerSettings();
    } else if (!(await NativeSystem.openSettingsPage(page))) {
      throw new Error(`No activity handles the settings page ${page}`);
    }
  },
};

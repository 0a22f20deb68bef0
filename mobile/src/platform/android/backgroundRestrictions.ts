import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundRestrictions } from '../BackgroundRestrictions';
import NativeSystem from './specs/NativeSystem';

export const backgroundRestrictions: BackgroundRestrictions = {
  async getStatus() {
    const restrictions = await NativeSystem.getRestrictions();
    const powerManager = await notifee.getPowerManagerInfo();
    return {
      ...restrictions,
      // A TV has no battery, and its battery optimization page is an empty activity.
      isBatteryOptimized: restrictions.isBatteryOptimized && !Platform.isTV,
      hasVendorSettings: Boolean(powerManager.activity),
    };
  },
  async openSettings(page) {
    if (page === 'vendor') {
      await notifee.openPowerManagerSettings();
    } else if (!(await NativeSystem.openSettingsPage(page))) {
      throw new Error(`No activity handles the settings page ${page}`);
    }
  },
};

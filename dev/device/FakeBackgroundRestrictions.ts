import type {
  BackgroundRestrictions,
  RestrictionSettingsPage,
  RestrictionStatus,
} from '../../mobile/src/platform/BackgroundRestrictions';

export class FakeBackgroundRestrictions implements BackgroundRestrictions {
  /** The defaults of a new install on Android 14. */
  status: RestrictionStatus = {
    canScheduleExactAlarms: false,
    isBatteryOptimized: true,
    isBackgroundRestricted: false,
    isDataSaverRestricted: false,
    hasVendorSettings: false,
  };
  openedPages: RestrictionSettingsPage[] = [];

  async getStatus(): Promise<RestrictionStatus> {
    return { ...this.status };
  }

  async openSettings(page: RestrictionSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}

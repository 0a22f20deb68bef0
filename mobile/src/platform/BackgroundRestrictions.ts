export type RestrictionStatus = {
  canScheduleExactAlarms: boolean;
  isBatteryOptimized: boolean;
  /** The user set the app's battery usage to Restricted. */
  isBackgroundRestricted: boolean;
  isDataSaverRestricted: boolean;
  /** The device maker has its own power manager page. */
  hasVendorSettings: boolean;
};

export type RestrictionSettingsPage =
  'exactAlarms' | 'batteryOptimization' | 'appDetails' | 'dataSaver' | 'vendor';

export interface BackgroundRestrictions {
  getStatus(): Promise<RestrictionStatus>;
  openSettings(page: RestrictionSettingsPage): Promise<void>;
}

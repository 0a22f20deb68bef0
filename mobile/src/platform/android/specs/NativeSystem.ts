import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Restrictions = {
  canScheduleExactAlarms: boolean;
  isBatteryOptimized: boolean;
  isBackgroundRestricted: boolean;
  isDataSaverRestricted: boolean;
};

export interface Spec extends TurboModule {
  /** The Gradle property `backendUrl`. */
  getBackendUrl(): string;
  getResumedActivity(): 'main' | 'configurator' | null;
  /** Returns the deep link of the main activity's newest intent once, and null afterwards. */
  takeIntentUrl(): string | null;
  canDrawOverlays(): Promise<boolean>;
  getRestrictions(): Promise<Restrictions>;
  /** Both fall back to the app's details page, and resolve to false when the device has neither. */
  openSettingsPage(page: string): Promise<boolean>;
  openNotificationSettings(channelId: string | null): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GoldwickSystem');

import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The lengths are the launcher's widget options in dp, and 0 when it reports none. */
export type LauncherWidget = {
  widgetId: number;
  providerStyle: string;
  minWidth: number;
  maxWidth: number;
  minHeight: number;
  maxHeight: number;
};

export interface Spec extends TurboModule {
  listWidgets(): Promise<LauncherWidget[]>;
  /** A widget without a stored record shows "Tap to set up". */
  drawStoredRecords(widgetIds: number[]): Promise<void>;
  requestPin(style: string): Promise<boolean>;
  finishConfiguration(isSaved: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GoldwickWidgets');

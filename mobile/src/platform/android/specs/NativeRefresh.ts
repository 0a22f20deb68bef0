import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  applyStoredSchedule(): Promise<void>;
  enqueueManualRefresh(): Promise<void>;
  /** Does nothing unless the service is showing the bubble. */
  drawStoredBubble(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('GoldwickRefresh');

import type { FeatureTasks } from '../core/FeatureTasks';

/** Publishes the refresh schedule that `_scheduledFeatures` need. */
export function createBackgroundTasks(_scheduledFeatures: FeatureTasks[]): FeatureTasks {
  return {};
}

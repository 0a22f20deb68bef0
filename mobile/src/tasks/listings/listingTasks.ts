import type { FeatureTasks } from '../core/FeatureTasks';

export const listingTasks: FeatureTasks = {};

import type { FeatureTasks } from '../core/FeatureTasks';

export const billingTasks: FeatureTasks = {};

import type { FeatureTasks } from '../core/FeatureTasks';

export const alertTasks: FeatureTasks = {};

import type { FeatureTasks } from '../core/FeatureTasks';

export const widgetTasks: FeatureTasks = {};

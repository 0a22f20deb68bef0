import type { FeatureTasks } from '../core/FeatureTasks';

export const portfolioTasks: FeatureTasks = {};

import type { FeatureTasks } from '../core/FeatureTasks';

export const bubbleTasks: FeatureTasks = {};

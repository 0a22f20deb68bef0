import { alertTasks } from './alerts/alertTasks';
import { createBackgroundTasks } from './background/backgroundTasks';
import { billingTasks } from './billing/billingTasks';
import { bubbleTasks } from './bubble/bubbleTasks';
import type { FeatureTasks } from './core/FeatureTasks';
import { firstRunTasks } from './core/firstRun';
import { languageTasks } from './core/language';
import { notificationTasks } from './core/notifications';
import { listingTasks } from './listings/listingTasks';
import { portfolioTasks } from './portfolio/portfolioTasks';
import { widgetTasks } from './widgets/widgetTasks';

const SCHEDULED_FEATURES = [alertTasks, widgetTasks, portfolioTasks, listingTasks, bubbleTasks];

export const FEATURES: FeatureTasks[] = [
  ...SCHEDULED_FEATURES,
  createBackgroundTasks(SCHEDULED_FEATURES),
  firstRunTasks,
  languageTasks,
  notificationTasks,
  billingTasks,
];

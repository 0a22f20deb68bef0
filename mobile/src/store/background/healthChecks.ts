import { createSelector } from '@reduxjs/toolkit';
import { requiresExactAlarms } from '../../domain/background/refreshRules';
import type { Settings } from '../../domain/settings';
import type {
  RestrictionSettingsPage,
  RestrictionStatus,
} from '../../platform/BackgroundRestrictions';
import type { NotificationStatus } from '../../platform/Notifier';
import type { RootState } from '../types';

/** `advice` marks a system default that can delay cycles; `problem` marks one that blocks a feature. */
type HealthCheck = { name: string } & (
  | { severity: 'ok' }
  | { severity: 'advice' | 'problem'; page: RestrictionSettingsPage | 'notifications' }
);

export const HEALTH_CHECKS = {
  notificationsOn: { name: 'notifications', severity: 'ok' },
  notificationsOff: { name: 'notifications', severity: 'problem', page: 'notifications' },
  channelOff: { name: 'notifications', severity: 'problem', page: 'notifications' },
  batteryUnrestricted: { name: 'battery', severity: 'ok' },
  batteryOptimized: { name: 'battery', severity: 'advice', page: 'batteryOptimization' },
  batteryRestricted: { name: 'battery', severity: 'problem', page: 'appDetails' },
  exactAlarmsAllowed: { name: 'exactAlarms', severity: 'ok' },
  exactAlarmsUnused: { name: 'exactAlarms', severity: 'ok' },
  exactAlarmsDenied: { name: 'exactAlarms', severity: 'problem', page: 'exactAlarms' },
  dataSaverOff: { name: 'dataSaver', severity: 'ok' },
  dataSaverOn: { name: 'dataSaver', severity: 'problem', page: 'dataSaver' },
  vendorUnknown: { name: 'vendor', severity: 'advice', page: 'vendor' },
} as const satisfies Record<string, HealthCheck>;
export type HealthState = keyof typeof HEALTH_CHECKS;

function getNotificationState({ isPermitted, blockedChannels }: NotificationStatus): HealthState {
  if (!isPermitted) {
    return 'notificationsOff';
  }
  return blockedChannels.length > 0 ? 'channelOff' : 'notificationsOn';
}

function getBatteryState(status: RestrictionStatus): HealthState {
  if (status.isBackgroundRestricted) {
    return 'batteryRestricted';
  }
  return status.isBatteryOptimized ? 'batteryOptimized' : 'batteryUnrestricted';
}

function getExactAlarmState(status: RestrictionStatus, settings: Settings): HealthState {
  if (status.canScheduleExactAlarms) {
    return 'exactAlarmsAllowed';
  }
  return requiresExactAlarms(settings) ? 'exactAlarmsDenied' : 'exactAlarmsUnused';
}

/** Returns one state per system setting; none until the settings have been read. */
export const selectHealthStates = createSelector(
  [
    (state: RootState) => state.session.notificationStatus,
    (state: RootState) => state.backgroundSession.restrictionStatus,
    (state: RootState) => state.settings,
  ],
  (notificationStatus, restrictionStatus, settings): HealthState[] => {
    if (!notificationStatus || !restrictionStatus) {
      return [];
    }
    const states: HealthState[] = [
      getNotificationState(notificationStatus),
      getBatteryState(restrictionStatus),
      getExactAlarmState(restrictionStatus, settings),
      restrictionStatus.isDataSaverRestricted ? 'dataSaverOn' : 'dataSaverOff',
    ];
    return restrictionStatus.hasVendorSettings ? [...states, 'vendorUnknown'] : states;
  },
);

export function selectHasHealthProblem(state: RootState): boolean {
  return selectHealthStates(state).some(
    healthState => HEALTH_CHECKS[healthState].severity === 'problem',
  );
}

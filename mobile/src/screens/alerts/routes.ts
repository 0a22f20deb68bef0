import type { AreaScreens } from '../../config/routes';
import AlertFormScreen from './AlertFormScreen';
import AlertsScreen from './AlertsScreen';

export const alertScreens: AreaScreens = { Alerts: AlertsScreen, AlertForm: AlertFormScreen };

import type { AreaScreens } from '../../config/routes';

export const widgetScreens: AreaScreens = {};

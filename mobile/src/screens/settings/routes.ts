import type { AreaScreens } from '../../config/routes';

export const settingsScreens: AreaScreens = {};

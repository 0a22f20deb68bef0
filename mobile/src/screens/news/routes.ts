import type { AreaScreens } from '../../config/routes';

export const newsScreens: AreaScreens = {};

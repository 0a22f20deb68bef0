import type { AreaScreens } from '../../config/routes';

export const refreshScreens: AreaScreens = {};

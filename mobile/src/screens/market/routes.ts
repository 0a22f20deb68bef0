import type { AreaScreens } from '../../config/routes';

export const marketScreens: AreaScreens = {};

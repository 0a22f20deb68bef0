import type { AreaScreens } from '../../config/routes';

export const alertScreens: AreaScreens = {};

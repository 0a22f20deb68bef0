import type { AreaScreens } from '../../config/routes';

export const chartScreens: AreaScreens = {};

import type { AreaScreens } from '../../config/routes';

export const portfolioScreens: AreaScreens = {};

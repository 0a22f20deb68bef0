import type { AreaScreens } from '../../config/routes';

export const calculatorScreens: AreaScreens = {};

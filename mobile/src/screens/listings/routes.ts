import type { AreaScreens } from '../../config/routes';

export const listingScreens: AreaScreens = {};

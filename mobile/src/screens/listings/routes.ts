import type { AreaScreens } from '../../config/routes';
import ListingsScreen from './ListingsScreen';

export const listingScreens: AreaScreens = { Listings: ListingsScreen };

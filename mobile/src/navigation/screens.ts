import type { AreaScreens } from '../config/routes';
import { alertScreens } from '../screens/alerts/routes';
import { calculatorScreens } from '../screens/calculator/routes';
import { chartScreens } from '../screens/charts/routes';
import { listingScreens } from '../screens/listings/routes';
import { marketScreens } from '../screens/market/routes';
import { newsScreens } from '../screens/news/routes';
import { portfolioScreens } from '../screens/portfolio/routes';
import { refreshScreens } from '../screens/refresh/routes';
import { settingsScreens } from '../screens/settings/routes';
import { widgetScreens } from '../screens/widgets/routes';

export const SCREENS: AreaScreens = {
  ...alertScreens,
  ...calculatorScreens,
  ...chartScreens,
  ...listingScreens,
  ...marketScreens,
  ...newsScreens,
  ...portfolioScreens,
  ...refreshScreens,
  ...settingsScreens,
  ...widgetScreens,
};

import type { AreaScreens } from '../../config/routes';
import HoldingFormScreen from './HoldingFormScreen';
import PortfolioScreen from './PortfolioScreen';

export const portfolioScreens: AreaScreens = {
  HoldingForm: HoldingFormScreen,
  Portfolio: PortfolioScreen,
};

import type { AreaScreens } from '../../config/routes';
import MarketScreen from './MarketScreen';
import WatchlistEditorScreen from './WatchlistEditorScreen';

export const marketScreens: AreaScreens = {
  Market: MarketScreen,
  WatchlistEditor: WatchlistEditorScreen,
};

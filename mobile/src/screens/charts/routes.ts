import type { AreaScreens } from '../../config/routes';
import ChartsScreen from './ChartsScreen';

export const chartScreens: AreaScreens = { Charts: ChartsScreen };

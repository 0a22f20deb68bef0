import type { AreaScreens } from '../../config/routes';
import CalculatorScreen from './CalculatorScreen';

export const calculatorScreens: AreaScreens = { Calculator: CalculatorScreen };

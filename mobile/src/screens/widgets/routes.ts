import type { AreaScreens } from '../../config/routes';
import WidgetEditorScreen from './WidgetEditorScreen';
import WidgetsScreen from './WidgetsScreen';

export const widgetScreens: AreaScreens = {
  Widgets: WidgetsScreen,
  WidgetEditor: WidgetEditorScreen,
};

import { renderPage } from '../renderPage';
import WidgetSheet from './WidgetSheet';

renderPage(<WidgetSheet />);

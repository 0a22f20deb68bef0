import { createRoot } from 'react-dom/client';
import WidgetSheet from './WidgetSheet';

const container = document.getElementById('root');
if (!container) {
  throw new Error('widgetSheet.html must contain an element with the id "root"');
}
createRoot(container).render(<WidgetSheet />);

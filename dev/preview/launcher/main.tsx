import { startPreviewHost } from '../host/startPreviewHost';
import { renderPage } from '../renderPage';
import LauncherPage from './LauncherPage';

renderPage(<LauncherPage host={startPreviewHost()} />);

import { saveChange } from '../../../mobile/src/store/persistence/saveChange';
import { AppRuntime } from '../../../mobile/src/tasks/AppRuntime';
import AdPlaceholder from '../../AdPlaceholder';
import { callBackendControl } from '../../backend/BackendControls';
import { getDeviceServices } from '../../device/getDeviceServices';
import { seedSampleData } from '../../sampleData/seedSampleData';
import { installClockOffset } from '../host/installClockOffset';
import type { PreviewHost } from '../host/PreviewHost';
import { startPreviewHost } from '../host/startPreviewHost';
import { renderPage } from '../renderPage';
import ActivityStack from './ActivityStack';
import ArticleFrame from './ArticleFrame';
import { browserDocumentPicker } from './browserDocumentPicker';
import { createBrowserSharer } from './createBrowserSharer';
import CssGradient from './CssGradient';
import { createNetworkServices } from './networkServices';

function connectToHost(): PreviewHost {
  const launcherHost = window.parent.goldwick;
  if (!launcherHost) {
    return startPreviewHost();
  }
  installClockOffset(() => launcherHost.clockOffsetMs);
  return launcherHost;
}

async function startAppProcess(host: PreviewHost): Promise<void> {
  await host.clockSynchronization;
  const { device } = host;
  const runtime = new AppRuntime({
    ...getDeviceServices(device),
    ...createNetworkServices(host),
    sharer: createBrowserSharer(host),
    documentPicker: browserDocumentPicker,
    logger: { logError: console.error },
    pushReceiver: host.pushReceiver,
    billing: host.billing,
    AdSlot: AdPlaceholder,
    ArticleWebView: ArticleFrame,
    LinearGradient: CssGradient,
  });
  device.attachProcess(event => runtime.runBackgroundEvent(event));
  if (host.needsSampleData) {
    host.needsSampleData = false;
    await callBackendControl(host.backendUrl, 'seedSampleListings');
    await seedSampleData(await runtime.getStore(), device);
  }
  renderPage(<ActivityStack runtime={runtime} device={device} />);

  await device.sendEvent({ type: 'systemChanged' });
  const store = await runtime.getStore();
  host.appProcess = { store, saveChange: action => store.dispatch(saveChange(action)) };
}

void startAppProcess(connectToHost());

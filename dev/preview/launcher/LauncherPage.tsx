import { useEffect, useReducer, type ReactElement } from 'react';
import type { PreviewHost } from '../host/PreviewHost';
import AppWindow from './AppWindow';
import DeviceControls from './DeviceControls';
import HomeScreen from './HomeScreen';
import ListingControls from './ListingControls';
import MarketControls from './MarketControls';
import NotificationList from './NotificationList';
import PermissionControls from './PermissionControls';
import ShareSheet from './ShareSheet';
import WidgetControls from './WidgetControls';

const RENDER_INTERVAL_MS = 200;

type Props = { host: PreviewHost };

/** The stand-ins are plain mutable objects, so the page renders on a timer and after each input. */
export default function LauncherPage({ host }: Props): ReactElement {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main onClick={renderAgain} onChange={renderAgain}>
      <HomeScreen device={host.device} />
      <AppWindow host={host} />
      <fieldset className="controls" disabled={host.appProcess === null}>
        <NotificationList device={host.device} />
        <WidgetControls device={host.device} />
        <MarketControls host={host} />
        <ListingControls host={host} />
        <DeviceControls host={host} />
        <PermissionControls host={host} />
        <ShareSheet items={host.sharedItems} />
      </fieldset>
    </main>
  );
}

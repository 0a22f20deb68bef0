import type { ReactElement } from 'react';
import type { SimulatedDevice } from '../../device/SimulatedDevice';
import PaintedDisplayList from './PaintedDisplayList';

type Props = { device: SimulatedDevice };

export default function PriceBubble({ device }: Props): ReactElement | null {
  const { scheduler, overlay } = device;
  const isShown =
    scheduler.schedule?.bubbleEnabled &&
    scheduler.isServiceRunning() &&
    overlay.permission === 'granted';
  if (!isShown || !overlay.displayList) {
    return null;
  }
  const action = overlay.displayList.tapActions.body;
  return (
    <div className="bubble" role="group" aria-label="Bubble">
      <button onClick={() => action?.kind === 'openLink' && device.openDeepLink(action.url)}>
        <PaintedDisplayList displayList={overlay.displayList} photoPicker={device.photoPicker} />
      </button>
      <button
        aria-label="Dismiss bubble"
        onClick={() => device.sendEvent({ type: 'bubbleDismissed' })}
      >
        ×
      </button>
    </div>
  );
}

import { useCallback, useEffect, useSyncExternalStore, type ReactElement } from 'react';
import ConfiguratorRoot from '../../../mobile/src/app/ConfiguratorRoot';
import MainRoot from '../../../mobile/src/app/MainRoot';
import type { AppRuntime } from '../../../mobile/src/tasks/AppRuntime';
import type { SimulatedDevice } from '../../device/SimulatedDevice';

type Props = { runtime: AppRuntime; device: SimulatedDevice };

/** Both roots in one JS runtime, as on Android. The Escape key is the back button. */
export default function ActivityStack({ runtime, device }: Props): ReactElement {
  const subscribe = useCallback(
    (listener: () => void) => device.activityMonitor.subscribe(listener),
    [device],
  );
  const widgetId = useSyncExternalStore(subscribe, () => device.configuration?.widgetId);

  useEffect(() => {
    const handleKeyDown = ({ key }: KeyboardEvent): void => {
      // An open modal handles Escape itself.
      if (key === 'Escape' && !document.querySelector('[aria-modal]')) {
        device.backButton.pressBack();
      }
    };
    addEventListener('keydown', handleKeyDown, true);
    return () => removeEventListener('keydown', handleKeyDown, true);
  }, [device]);

  return (
    <>
      <div className="activity" inert={widgetId !== undefined}>
        <MainRoot runtime={runtime} />
      </div>
      {widgetId !== undefined && (
        <div className="activity">
          <ConfiguratorRoot key={widgetId} runtime={runtime} widgetId={widgetId} />
        </div>
      )}
    </>
  );
}

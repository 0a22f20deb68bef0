import type { ReactElement } from 'react';
import type { TapTarget } from '../../../mobile/src/domain/displayList';
import type { PlacedWidget } from '../../../mobile/src/platform/WidgetHost';
import type { SimulatedDevice } from '../../device/SimulatedDevice';
import PaintedDisplayList from './PaintedDisplayList';

const TAP_TARGETS: TapTarget[] = ['body', 'center', 'privacy', 'refresh', 'settings'];

type Props = { device: SimulatedDevice; widget: PlacedWidget };

export default function HomeScreenWidget({
  device,
  widget: { widgetId, portraitSize },
}: Props): ReactElement {
  const displayList = device.widgetHost.records[widgetId]?.portrait;
  return (
    <div className="widget" role="group" aria-label={`Widget ${widgetId}`} style={portraitSize}>
      {displayList && (
        <PaintedDisplayList displayList={displayList} photoPicker={device.photoPicker} />
      )}
      {TAP_TARGETS.map(target => {
        const action = displayList?.tapActions[target];
        return (
          action && (
            <button
              key={target}
              data-target={target}
              title={action.label}
              aria-label={action.label}
              onClick={() => device.tapWidget(widgetId, target)}
            />
          )
        );
      })}
    </div>
  );
}

import { useState, type ReactElement } from 'react';
import { WIDGET_STYLES, type WidgetStyle } from '../../../mobile/src/domain/widgetConfig';
import { WIDGET_SIZES } from '../../../mobile/src/domain/widgetSizes';
import type { SimulatedDevice } from '../../device/SimulatedDevice';
import ControlPanel from './ControlPanel';
import SelectControl from './SelectControl';

const MAX_SIZE = { width: 356, height: 480 };

type Props = { device: SimulatedDevice };

export default function WidgetControls({ device }: Props): ReactElement {
  const [style, setStyle] = useState<WidgetStyle>('standard');
  return (
    <ControlPanel title="Widgets">
      <div className="row">
        <SelectControl
          label="Widget style"
          values={WIDGET_STYLES}
          value={style}
          onChange={setStyle}
        />
        <button disabled={device.configuration !== null} onClick={() => device.placeWidget(style)}>
          Add widget
        </button>
      </div>
      {device.widgetHost.placedWidgets.map(({ widgetId, providerStyle, portraitSize }) => (
        <div className="row" key={widgetId}>
          <span className="widget-name">{`${widgetId} ${providerStyle}`}</span>
          {(['width', 'height'] as const).map(dimension => (
            <input
              key={dimension}
              type="range"
              title={`${dimension}: ${portraitSize[dimension]} dp`}
              aria-label={`Widget ${widgetId} ${dimension}`}
              min={WIDGET_SIZES[providerStyle].minSize[dimension]}
              max={MAX_SIZE[dimension]}
              value={portraitSize[dimension]}
              onChange={event =>
                device.resizeWidget(widgetId, {
                  ...portraitSize,
                  [dimension]: event.target.valueAsNumber,
                })
              }
            />
          ))}
          <button
            aria-label={`Remove widget ${widgetId}`}
            onClick={() => device.removeWidget(widgetId)}
          >
            Remove
          </button>
        </div>
      ))}
    </ControlPanel>
  );
}

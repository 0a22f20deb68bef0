import type { ReactElement } from 'react';
import type { PreviewHost } from '../host/PreviewHost';
import CheckboxControl from './CheckboxControl';
import ControlPanel from './ControlPanel';

const RESTRICTION_LABELS = [
  ['canScheduleExactAlarms', 'Allow exact alarms'],
  ['isBatteryOptimized', 'Optimize battery'],
  ['isBackgroundRestricted', 'Restrict background'],
  ['isDataSaverRestricted', 'Data Saver'],
] as const;

type Props = { host: PreviewHost };

export default function PermissionControls({ host }: Props): ReactElement {
  const { notifier, overlay, backgroundRestrictions, widgetHost } = host.device;
  return (
    <ControlPanel title="Permissions">
      <div className="row">
        {Object.entries({ 'Deny notifications': notifier, 'Deny overlay': overlay }).map(
          ([label, service]) => (
            <CheckboxControl
              key={label}
              label={label}
              isChecked={service.permission === 'denied'}
              onChange={isDenied => {
                service.permission = isDenied ? 'denied' : 'granted';
                host.returnFromSystemSettings();
              }}
            />
          ),
        )}
        {RESTRICTION_LABELS.map(([field, label]) => (
          <CheckboxControl
            key={field}
            label={label}
            isChecked={backgroundRestrictions.status[field]}
            onChange={isChecked => {
              backgroundRestrictions.status[field] = isChecked;
              host.returnFromSystemSettings();
            }}
          />
        ))}
        <CheckboxControl
          label="Launcher can pin"
          isChecked={widgetHost.canPin}
          onChange={isChecked => (widgetHost.canPin = isChecked)}
        />
      </div>
    </ControlPanel>
  );
}

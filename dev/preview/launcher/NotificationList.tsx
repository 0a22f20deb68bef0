import type { ReactElement } from 'react';
import type { SimulatedDevice } from '../../device/SimulatedDevice';
import ControlPanel from './ControlPanel';

type Props = { device: SimulatedDevice };

export default function NotificationList({ device }: Props): ReactElement {
  const { notifier, scheduler } = device;
  const serviceText = scheduler.isServiceRunning() && scheduler.schedule?.notificationText;
  return (
    <ControlPanel title="Notifications">
      {serviceText && (
        <div className="notification" role="status" aria-label="Foreground service">
          <strong>{serviceText.serviceTitle}</strong>
          {serviceText.serviceBody}
        </div>
      )}
      {!serviceText && notifier.displayed.length === 0 && <p>None</p>}
      <ul>
        {notifier.displayed.map(({ id, title, body, channel, url }) => (
          <li key={id}>
            <button
              className="notification"
              onClick={() => {
                notifier.dismissNotification(id);
                device.openDeepLink(url);
              }}
            >
              <small>{notifier.channelNames[channel]}</small>
              <strong>{title}</strong>
              {body}
            </button>
          </li>
        ))}
      </ul>
    </ControlPanel>
  );
}

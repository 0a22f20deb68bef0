import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@goldwick/market-data';
import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { STORE_RESPONSES } from '../../../test/FakeBilling';
import type { PreviewHost } from '../host/PreviewHost';
import CheckboxControl from './CheckboxControl';
import ControlPanel from './ControlPanel';
import SelectControl from './SelectControl';

const CLOCK_STEPS_MS = { '+30 s': 30 * SECOND_MS, '+15 min': 15 * MINUTE_MS, '+5 h': 5 * HOUR_MS };

type Props = { host: PreviewHost };

function getDurationUntilMs(clockTime: string): number {
  const now = Date.now();
  const todayTime = parse(clockTime, 'HH:mm', now).getTime();
  return (todayTime > now ? todayTime : addDays(todayTime, 1).getTime()) - now;
}

export default function DeviceControls({ host }: Props): ReactElement {
  const [clockTime, setClockTime] = useState('23:00');
  const { device, billing } = host;
  return (
    <ControlPanel title="Device">
      <div className="row">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => host.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <input
          type="time"
          aria-label="Clock time"
          value={clockTime}
          onChange={event => setClockTime(event.target.value)}
        />
        <button
          disabled={clockTime === ''}
          onClick={() => host.advanceClock(getDurationUntilMs(clockTime))}
        >
          Set clock
        </button>
      </div>
      <div className="row">
        <button
          disabled={device.activityMonitor.getResumedActivity() !== 'main'}
          onClick={() => device.activityMonitor.setResumedActivity(null)}
        >
          Close app
        </button>
        <button onClick={() => host.rebootDevice()}>Reboot</button>
        <button onClick={() => host.reinstallApp()}>Reinstall</button>
      </div>
      <div className="row">
        <CheckboxControl
          label="Airplane mode"
          isChecked={!device.isOnline}
          onChange={isChecked => (device.isOnline = !isChecked)}
        />
        <CheckboxControl
          label="Screen off"
          isChecked={!device.scheduler.isScreenOn}
          onChange={isChecked => (device.scheduler.isScreenOn = !isChecked)}
        />
        <CheckboxControl
          label="Storage full"
          isChecked={device.storage.isWriteFailing}
          onChange={isChecked => (device.storage.isWriteFailing = isChecked)}
        />
        <SelectControl
          label="Store response"
          values={STORE_RESPONSES}
          value={billing.storeResponse}
          onChange={response => (billing.storeResponse = response)}
        />
        <SelectControl
          label="Photo picker"
          values={['picked', 'cancelled', 'failed']}
          value={device.photoPicker.outcome}
          onChange={outcome => (device.photoPicker.outcome = outcome)}
        />
      </div>
    </ControlPanel>
  );
}

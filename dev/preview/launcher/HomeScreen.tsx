import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { SimulatedDevice } from '../../device/SimulatedDevice';
import HomeScreenWidget from './HomeScreenWidget';
import PriceBubble from './PriceBubble';

type Props = { device: SimulatedDevice };

export default function HomeScreen({ device }: Props): ReactElement {
  const { placedWidgets } = device.widgetHost;
  return (
    <section className="phone home-screen" aria-label="Home screen">
      <header>
        <time>{format(Date.now(), 'HH:mm')}</time>
        <span>{device.isOnline ? format(Date.now(), 'EEE, MMM d') : 'Airplane mode'}</span>
      </header>
      <div className="widgets">
        {placedWidgets.length === 0 && <p>No widgets yet. Add one with the controls.</p>}
        {placedWidgets.map(widget => (
          <HomeScreenWidget key={widget.widgetId} device={device} widget={widget} />
        ))}
      </div>
      <PriceBubble device={device} />
    </section>
  );
}

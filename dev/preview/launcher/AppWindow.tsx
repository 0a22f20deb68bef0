import type { ReactElement } from 'react';
import type { PreviewHost } from '../host/PreviewHost';

type Props = { host: PreviewHost };

export default function AppWindow({ host }: Props): ReactElement {
  const { activityMonitor } = host.device;
  const isClosed = activityMonitor.getResumedActivity() === null;
  return (
    <section className="phone" aria-label="App">
      <iframe key={host.processId} title="Goldwick" src="/" inert={isClosed} />
      {isClosed && (
        <div className="closed-app">
          <p>Goldwick is closed</p>
          <button onClick={() => activityMonitor.setResumedActivity('main')}>Open app</button>
        </div>
      )}
    </section>
  );
}

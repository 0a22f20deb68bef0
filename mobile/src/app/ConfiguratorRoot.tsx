import type { ReactElement } from 'react';
import ConfiguratorActivityScreen from '../screens/widgets/ConfiguratorActivityScreen';
import type { AppRuntime } from '../tasks/AppRuntime';
import RootProviders from './RootProviders';

type Props = { runtime: AppRuntime; widgetId: number };

/** The root component of the widget configuration activity. */
export default function ConfiguratorRoot({ runtime, widgetId }: Props): ReactElement {
  return (
    <RootProviders runtime={runtime} activity="configurator">
      <ConfiguratorActivityScreen key={widgetId} widgetId={widgetId} />
    </RootProviders>
  );
}

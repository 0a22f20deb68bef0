import type { ReactElement } from 'react';
import { usePolling } from '../components/hooks/usePolling';
import { SCREEN_POLLING_INTERVAL_MS } from '../components/hooks/usePricePolling';
import NavigationRoot from '../navigation/NavigationRoot';
import type { AppRuntime } from '../tasks/AppRuntime';
import { runForegroundCycleIfDue } from '../tasks/runBackgroundCycle';
import RootProviders from './RootProviders';
import StorageReportSheet from './StorageReportSheet';

type Props = { runtime: AppRuntime };

function BackgroundCyclePoller(): null {
  usePolling(runForegroundCycleIfDue(), SCREEN_POLLING_INTERVAL_MS);
  return null;
}

/** The root component of the main activity. */
export default function MainRoot({ runtime }: Props): ReactElement {
  return (
    <RootProviders runtime={runtime} activity="main">
      <NavigationRoot />
      <BackgroundCyclePoller />
      <StorageReportSheet />
    </RootProviders>
  );
}

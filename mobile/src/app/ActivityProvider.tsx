import type { ReactElement, ReactNode } from 'react';
import { useAppSelector } from '../components/hooks/storeHooks';
import { ActivityResumedContext } from '../components/hooks/useIsVisible';
import type { ActivityName } from '../platform/ActivityMonitor';

type Props = { activity: ActivityName; children: ReactNode };

export default function ActivityProvider({ activity, children }: Props): ReactElement {
  const isResumed = useAppSelector(state => state.session.resumedActivity === activity);
  return <ActivityResumedContext value={isResumed}>{children}</ActivityResumedContext>;
}

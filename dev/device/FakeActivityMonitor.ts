import type { ActivityMonitor, ActivityName } from '../../mobile/src/platform/ActivityMonitor';
import { ListenerSet } from './ListenerSet';

export class FakeActivityMonitor extends ListenerSet<() => void> implements ActivityMonitor {
  private resumedActivity: ActivityName | null = null;

  getResumedActivity(): ActivityName | null {
    return this.resumedActivity;
  }

  setResumedActivity(activity: ActivityName | null): void {
    this.resumedActivity = activity;
    this.listeners.forEach(listener => listener());
  }
}

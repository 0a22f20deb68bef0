import type { DisplayList } from '../domain/displayList';

/** The floating bubble. `RefreshSchedule.bubbleEnabled` decides whether it is shown. */
export interface Overlay {
  hasPermission(): Promise<boolean>;
  /** Opens the system page, and resolves to the permission's state when the user returns. */
  requestPermission(): Promise<boolean>;
  /** Stores and draws `displayList`. A tap runs its `body` action. */
  publishDisplayList(displayList: DisplayList): Promise<void>;
}

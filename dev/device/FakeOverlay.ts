import type { DisplayList } from '../../mobile/src/domain/displayList';
import type { Overlay } from '../../mobile/src/platform/Overlay';

export class FakeOverlay implements Overlay {
  /** Opening the system page turns `notRequested` into `granted`. */
  permission: 'notRequested' | 'granted' | 'denied' = 'notRequested';
  displayList: DisplayList | null = null;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'notRequested') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async publishDisplayList(displayList: DisplayList): Promise<void> {
    this.displayList = displayList;
  }
}

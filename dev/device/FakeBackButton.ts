import type { BackButton } from '../../mobile/src/platform/BackButton';
import { ListenerSet } from './ListenerSet';

export class FakeBackButton extends ListenerSet<() => boolean> implements BackButton {
  /** Returns true when a handler consumed the press. */
  pressBack(): boolean {
    return [...this.listeners].reverse().some(handler => handler());
  }
}

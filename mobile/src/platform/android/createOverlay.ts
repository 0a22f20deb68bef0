import { AppState } from 'react-native';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { Overlay } from '../Overlay';
import { BUBBLE_KEY } from './nativeNames';
import NativeRefresh from './specs/NativeRefresh';
import NativeSystem from './specs/NativeSystem';

/** The system page returns no result, so this waits until the app is active again. */
function visitPermissionPage(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        finishVisit();
      }
    });
    function finishVisit(): void {
      subscription.remove();
      resolve();
    }
    NativeSystem.openSettingsPage('overlay').then(isOpen => {
      if (!isOpen) {
        finishVisit();
      }
    }, finishVisit);
  });
}

export function createOverlay(storage: KeyValueStorage): Overlay {
  return {
    hasPermission: () => NativeSystem.canDrawOverlays(),
    async requestPermission() {
      await visitPermissionPage();
      return NativeSystem.canDrawOverlays();
    },
    async publishDisplayList(displayList) {
      await storage.setMany({ [BUBBLE_KEY]: JSON.stringify(displayList) });
      NativeRefresh.drawStoredBubble();
    },
  };
}

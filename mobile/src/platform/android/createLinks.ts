import notifee, { EventType, type Event } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Links } from '../Links';
import { DeepLinkDispatcher } from './DeepLinkDispatcher';
import NativeSystem from './specs/NativeSystem';

/** Must run while the entry module loads, because Notifee needs its background handler by then. */
export function createLinks(): Links {
  // Linking.getInitialURL is not used: it repeats an old link, and may read the configurator's intent.
  const dispatcher = new DeepLinkDispatcher({
    takeIntentUrl: () => NativeSystem.takeIntentUrl(),
    getInitialNotificationData: async () =>
      (await notifee.getInitialNotification())?.notification.data,
  });

  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      dispatcher.handleNotificationPress(detail.notification?.data);
    }
  }

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);
  Linking.addEventListener('url', () => dispatcher.handleNewIntent());

  return {
    getInitialUrl: () => dispatcher.getInitialUrl(),
    subscribe: listener => dispatcher.subscribe(listener),
    openExternalUrl: url => Linking.openURL(url),
  };
}

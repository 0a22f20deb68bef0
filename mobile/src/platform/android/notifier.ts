import notifee, {
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import uuid from 'react-native-uuid';
import { palette } from '../../theme';
import type { NotificationChannel, NotificationRequest, Notifier } from '../Notifier';
import type { NotificationData } from './DeepLinkDispatcher';
import { escapeHtml } from './escapeHtml';
import NativeSystem from './specs/NativeSystem';

const CHANNELS: NotificationChannel[] = ['alertSound', 'alertVibrate', 'alertBoth', 'listings'];

/** Android silently drops a post once an app displays 50 notifications, or 24 on some devices. */
const MAX_DISPLAYED_COUNT = 20;

// A Notifee channel is silent unless it has a sound, and vibrates unless told not to.
const SOUND = { sound: 'default', vibration: false };
const VIBRATION = { vibration: true, vibrationPattern: [10, 400, 200, 400] };

/** Android fixes a channel's behaviour when it is created, so a change here needs a new id. */
const CHANNEL_SETTINGS: Record<NotificationChannel, Omit<AndroidChannel, 'name'>> = {
  alertSound: { id: 'alertSound.v1', importance: AndroidImportance.HIGH, ...SOUND },
  alertVibrate: { id: 'alertVibrate.v1', importance: AndroidImportance.HIGH, ...VIBRATION },
  alertBoth: { id: 'alertBoth.v1', importance: AndroidImportance.HIGH, ...SOUND, ...VIBRATION },
  listings: { id: 'listings.v1', importance: AndroidImportance.DEFAULT, ...SOUND },
};

function buildNotification({ id, channel, title, body, url }: NotificationRequest): Notification {
  const settings = CHANNEL_SETTINGS[channel];
  const data: NotificationData = { url, postId: uuid.v4() };
  // Notifee parses the title, the body and the expanded text as HTML.
  const bodyHtml = escapeHtml(body);
  return {
    id,
    title: escapeHtml(title),
    body: bodyHtml,
    data,
    android: {
      channelId: settings.id,
      smallIcon: 'ic_notification',
      color: palette.accent,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'com.goldwick.MainActivity' },
      style: body === '' ? undefined : { type: AndroidStyle.BIGTEXT, text: bodyHtml },
      // Android 7 has no channels, and takes these three from the notification.
      importance: settings.importance,
      defaults: [settings.sound ? AndroidDefaults.SOUND : AndroidDefaults.LIGHTS],
      vibrationPattern: settings.vibrationPattern,
    },
  };
}

/** Leaves room for the notification `newId`. Those that Kotlin posted are not counted. */
async function cancelOldestNotifications(newId: string): Promise<void> {
  const channelIds = CHANNELS.map(channel => CHANNEL_SETTINGS[channel].id);
  const oldestIds = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) => channelIds.includes(notification.android?.channelId ?? ''))
    .filter(({ id }) => id !== newId)
    // `date` holds epoch milliseconds.
    .sort((first, second) => Number(second.date) - Number(first.date))
    .slice(MAX_DISPLAYED_COUNT - 1)
    .flatMap(({ id }) => id ?? []);
  if (oldestIds.length > 0) {
    await notifee.cancelDisplayedNotifications(oldestIds);
  }
}

export const notifier: Notifier = {
  registerChannels: channelNames =>
    notifee.createChannels(
      CHANNELS.map(channel => ({ ...CHANNEL_SETTINGS[channel], name: channelNames[channel] })),
    ),
  async postNotification(request) {
    // A failure here must not cost the new notification.
    await cancelOldestNotifications(request.id).catch(() => {});
    await notifee.displayNotification(buildNotification(request));
  },
  async getStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const systemChannels = await notifee.getChannels();
    const blockedIds = systemChannels.filter(({ blocked }) => blocked).map(({ id }) => id);
    return {
      isPermitted: authorizationStatus === AuthorizationStatus.AUTHORIZED,
      blockedChannels: CHANNELS.filter(channel =>
        blockedIds.includes(CHANNEL_SETTINGS[channel].id),
      ),
    };
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  // Notifee's own function crashes the app on a device without the page, such as a TV.
  async openSettings(channel) {
    const channelId = channel ? CHANNEL_SETTINGS[channel].id : null;
    if (!(await NativeSystem.openNotificationSettings(channelId))) {
      throw new Error('No activity handles the notification settings page');
    }
  },
};

import { AppRegistry, AppState, Platform } from 'react-native';
import type { AppServices } from '../../mobile/src/platform/AppServices';
import type { NotificationRequest } from '../../mobile/src/platform/Notifier';
import { installNativeModules, nativeModules } from './nativeModules';

const {
  GoldwickFiles,
  GoldwickSystem,
  NotifeeApiModule,
  RNCImageCropPicker,
  RNDocumentPicker,
  RNShare,
} = nativeModules;

const REQUEST: NotificationRequest = {
  id: 'alert-1',
  channel: 'alertBoth',
  title: '<b>ABC</b>/USDT',
  body: 'Price < 5',
  url: 'goldwick://alerts',
};

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
let services: AppServices;

beforeAll(() => {
  installNativeModules();
  const {
    createAndroidServices,
  } = require('../../mobile/src/platform/android/createAndroidServices');
  services = createAndroidServices({ pushReceiver: null, billing: null, AdSlot: null });
});

describe('notifier', () => {
  test('creates each channel with the sound and vibration of its name', async () => {
    await services.notifier.registerChannels({
      alertSound: 'Sound',
      alertVibrate: 'Vibrate',
      alertBoth: 'Both',
      listings: 'Listings',
    });

    expect(NotifeeApiModule.createChannels.mock.lastCall?.[0]).toMatchObject([
      { name: 'Sound', sound: 'default', vibration: false },
      { name: 'Vibrate', vibration: true },
      { name: 'Both', sound: 'default', vibration: true },
      { name: 'Listings', sound: 'default', vibration: false },
    ]);
  });

  test.each(['alertSound', 'alertVibrate', 'alertBoth', 'listings'] as const)(
    "passes Notifee's validation on the %s channel",
    async channel => {
      await services.notifier.postNotification({ ...REQUEST, channel });

      expect(NotifeeApiModule.displayNotification.mock.lastCall?.[0]).toMatchObject({
        id: 'alert-1',
        android: { channelId: `${channel}.v1`, onlyAlertOnce: true },
      });
    },
  );

  test('escapes markup in the title, the body and the expanded text', async () => {
    await services.notifier.postNotification(REQUEST);

    expect(NotifeeApiModule.displayNotification.mock.lastCall?.[0]).toMatchObject({
      title: '&lt;b&gt;ABC&lt;/b&gt;/USDT',
      body: 'Price &lt; 5',
      android: { style: { text: 'Price &lt; 5' } },
    });
  });

  test('cancels its oldest notification before it would display a 21st', async () => {
    const alerts = Array.from({ length: 20 }, (_, index) => ({
      id: `displayed-${index}`,
      date: String(1000 - index),
      notification: { android: { channelId: 'alertBoth.v1' } },
    }));
    const service = { id: '1', date: '1', notification: { android: { channelId: 'service.v1' } } };
    NotifeeApiModule.getDisplayedNotifications.mockResolvedValueOnce([service, ...alerts]);

    await services.notifier.postNotification(REQUEST);

    expect(NotifeeApiModule.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids)).toEqual([
      ['displayed-19'],
    ]);
  });

  test('posts even when the displayed notifications cannot be read', async () => {
    NotifeeApiModule.getDisplayedNotifications.mockRejectedValueOnce(
      new Error('Simulated failure'),
    );

    await services.notifier.postNotification({ ...REQUEST, id: 'alert-2' });

    expect(NotifeeApiModule.displayNotification.mock.lastCall?.[0]).toMatchObject({
      id: 'alert-2',
    });
  });

  test('reports a channel that the user blocked', async () => {
    NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 1 });
    NotifeeApiModule.getChannels.mockResolvedValueOnce([
      { id: 'alertBoth.v1', blocked: false },
      { id: 'listings.v1', blocked: true },
    ]);

    expect(await services.notifier.getStatus()).toEqual({
      isPermitted: true,
      blockedChannels: ['listings'],
    });
  });

  test.each([
    ['listings', 'listings.v1'],
    [undefined, null],
  ] as const)('opens the settings of channel %s with the id %s', async (channel, expectedId) => {
    GoldwickSystem.openNotificationSettings.mockResolvedValueOnce(true);

    await services.notifier.openSettings(channel);

    expect(GoldwickSystem.openNotificationSettings).toHaveBeenLastCalledWith(expectedId);
  });

  test('rejects on a device without a settings page', async () => {
    GoldwickSystem.openNotificationSettings.mockResolvedValueOnce(false);

    await expect(services.notifier.openSettings()).rejects.toThrow('No activity handles');
  });

  test('delivers the link of a notification pressed in the background', async () => {
    const listener = jest.fn();
    services.links.subscribe(listener);
    await services.notifier.postNotification(REQUEST);
    const notification = NotifeeApiModule.displayNotification.mock.lastCall?.[0];
    const getTask = new Map(registerHeadlessTask.mock.calls).get('app.notifee.notification-event');
    const pressEvent = { type: 1, detail: { notification } };

    await getTask?.()(pressEvent);

    expect(listener.mock.calls).toEqual([['goldwick://alerts']]);
  });
});

describe('backgroundRestrictions', () => {
  test.each([
    [true, false],
    [false, true],
  ])('reports isBatteryOptimized as %s when isTV is %s', async (expected, isTv) => {
    const isTvGetter = jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(isTv);
    GoldwickSystem.getRestrictions.mockResolvedValueOnce({ isBatteryOptimized: true });

    const { isBatteryOptimized } = await services.backgroundRestrictions.getStatus();
    isTvGetter.mockRestore();

    expect(isBatteryOptimized).toBe(expected);
  });
});

describe('overlay', () => {
  test('reads the permission after the user returns from the system page', async () => {
    GoldwickSystem.openSettingsPage.mockResolvedValue(true);
    GoldwickSystem.canDrawOverlays.mockResolvedValue(false);
    const request = services.overlay.requestPermission();
    await new Promise(resolve => setImmediate(() => resolve(undefined)));

    GoldwickSystem.canDrawOverlays.mockResolvedValue(true);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(await request).toBe(true);
  });

  test('is denied at once on a device without the system page', async () => {
    GoldwickSystem.openSettingsPage.mockResolvedValue(false);
    GoldwickSystem.canDrawOverlays.mockResolvedValue(false);

    expect(await services.overlay.requestPermission()).toBe(false);
  });
});

describe('photoPicker', () => {
  test.each([
    [2, { width: 1080, height: 540 }],
    [0.5, { width: 540, height: 1080 }],
  ])('crops an aspect ratio of %s to %j', async (aspectRatio, expectedSize) => {
    RNCImageCropPicker.openPicker.mockResolvedValueOnce({ path: 'file:///crop.jpg' });

    await services.photoPicker.pickPhoto(aspectRatio);

    expect(RNCImageCropPicker.openPicker.mock.lastCall?.[0]).toMatchObject(expectedSize);
  });

  test('resolves to null when the user cancels', async () => {
    RNCImageCropPicker.openPicker.mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' });

    expect(await services.photoPicker.pickPhoto(1)).toBeNull();
  });
});

describe('documentPicker', () => {
  test('reports a cancelled picker', async () => {
    RNDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await services.documentPicker.pickTextDocument(10)).toEqual({ status: 'cancelled' });
  });

  test('reports a document that Kotlin stopped reading as too large', async () => {
    RNDocumentPicker.pick.mockResolvedValueOnce([{ uri: 'content://files/1', type: 'text/plain' }]);
    GoldwickFiles.readDocument.mockResolvedValueOnce(null);

    expect(await services.documentPicker.pickTextDocument(10)).toEqual({ status: 'tooLarge' });
  });
});

describe('sharer', () => {
  test('shares JSON as the file that Kotlin wrote', async () => {
    await services.sharer.shareJsonFile('{}', 'backup.json');

    expect(RNShare.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: 'file:///cache/shared/backup.json',
        type: 'application/json',
      }),
    );
  });

  test('resolves when the user dismisses the sheet', async () => {
    await expect(
      services.sharer.shareLink('https://news.invalid/1', 'News'),
    ).resolves.toBeUndefined();
  });
});

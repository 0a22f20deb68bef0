import { NativeModules } from 'react-native';
import type { Spec as FilesSpec } from '../../mobile/src/platform/android/specs/NativeFiles';
import type { Spec as RefreshSpec } from '../../mobile/src/platform/android/specs/NativeRefresh';
import type { Spec as SystemSpec } from '../../mobile/src/platform/android/specs/NativeSystem';
import type { Spec as WidgetsSpec } from '../../mobile/src/platform/android/specs/NativeWidgets';

/** Keyed by `<database name>/<key>`. */
export const storedValues = new Map<string, string>();

const GoldwickFiles = {
  importPhoto: jest.fn(async () => 'photo.jpg'),
  getPhotoUri: jest.fn(),
  listPhotos: async () => [],
  deletePhoto: jest.fn(),
  writeSharedText: async fileName => `file:///cache/shared/${fileName}`,
  writeSharedBytes: jest.fn(),
  readDocument: jest.fn(),
} satisfies FilesSpec;

const GoldwickRefresh = {
  applyStoredSchedule: jest.fn(),
  enqueueManualRefresh: jest.fn(),
  drawStoredBubble: jest.fn(),
} satisfies RefreshSpec;

const GoldwickSystem = {
  getBackendUrl: () => 'https://backend.invalid',
  getResumedActivity: () => null,
  takeIntentUrl: jest.fn(),
  canDrawOverlays: jest.fn(),
  getRestrictions: jest.fn(),
  openSettingsPage: jest.fn(),
  openNotificationSettings: jest.fn(),
} satisfies SystemSpec;

const GoldwickWidgets = {
  listWidgets: async () => [],
  drawStoredRecords: jest.fn(),
  requestPin: jest.fn(),
  finishConfiguration: jest.fn(),
} satisfies WidgetsSpec;

/** The native halves of the app's modules and of its libraries. Their JS halves run unchanged. */
export const nativeModules = {
  GoldwickFiles,
  GoldwickRefresh,
  GoldwickSystem,
  GoldwickWidgets,
  NotifeeApiModule: {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn(async (_channels: unknown) => {}),
    displayNotification: jest.fn(async (_notification: unknown) => {}),
    cancelAllNotificationsWithIds: jest.fn(),
    getChannels: jest.fn(),
    getDisplayedNotifications: jest.fn(async (): Promise<unknown[]> => []),
    getNotificationSettings: jest.fn(),
    getPowerManagerInfo: async () => ({ activity: null }),
  },
  RNAsyncStorage: {
    getValues: async (database: string, keys: string[]) =>
      keys.map(key => ({ key, value: storedValues.get(`${database}/${key}`) ?? null })),
    setValues: async (database: string, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => storedValues.set(`${database}/${key}`, value)),
    removeValues: async (database: string, keys: string[]) =>
      keys.forEach(key => storedValues.delete(`${database}/${key}`)),
  },
  RNCImageCropPicker: { openPicker: jest.fn() },
  RNCWebViewModule: {},
  RNDocumentPicker: { pick: jest.fn() },
  RNHapticFeedback: {},
  RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }], uses24HourClock: () => true },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: false, message: 'CANCELED' })),
  },
  RNViewShot: {},
};

/** Call before loading any module that looks up its native half. */
export function installNativeModules(): void {
  Object.assign(NativeModules, nativeModules);
}

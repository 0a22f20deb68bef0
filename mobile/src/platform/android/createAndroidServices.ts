import { buildExchangeRecord, createMarketSource } from '@goldwick/market-data';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState, BackHandler, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, uses24HourClock } from 'react-native-localize';
import { createBackendClient } from '../../api/createBackendClient';
import type { ActivityMonitor } from '../ActivityMonitor';
import type { AppServices } from '../AppServices';
import type { BackButton } from '../BackButton';
import type { Device } from '../Device';
import ArticleWebView from './ArticleWebView';
import { backgroundRestrictions } from './backgroundRestrictions';
import { createLinks } from './createLinks';
import { createOverlay } from './createOverlay';
import { createScheduler } from './createScheduler';
import { createWidgetHost } from './createWidgetHost';
import { documentPicker } from './documentPicker';
import LinearGradient from './LinearGradient';
import { DATABASE_NAME } from './nativeNames';
import { notifier } from './notifier';
import { photoPicker } from './photoPicker';
import { sharer } from './sharer';
import NativeSystem from './specs/NativeSystem';
import NativeWidgets from './specs/NativeWidgets';

type VendorServices = Pick<AppServices, 'pushReceiver' | 'billing' | 'AdSlot'>;

const activityMonitor: ActivityMonitor = {
  getResumedActivity: () => NativeSystem.getResumedActivity(),
  subscribe(listener) {
    // AppState reports every pause and resume of either activity.
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
};

const backButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};

const device: Device = {
  isTv: Platform.isTV,
  getLocale: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    uses24HourClock: uses24HourClock(),
  }),
};

export function createAndroidServices(vendorServices: VendorServices): AppServices {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    ...vendorServices,
    storage,
    marketSources: buildExchangeRecord(createMarketSource),
    backendClient: createBackendClient(NativeSystem.getBackendUrl()),
    notifier,
    widgetHost: createWidgetHost(storage, NativeWidgets),
    scheduler: createScheduler(storage),
    backgroundRestrictions,
    overlay: createOverlay(storage),
    haptics: { playTick: () => trigger('contextClick') },
    photoPicker,
    sharer,
    documentPicker,
    device,
    activityMonitor,
    backButton,
    links: createLinks(),
    logger: { logError: (message, error) => console.error(message, error) },
    ArticleWebView,
    LinearGradient,
  };
}

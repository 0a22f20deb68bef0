// The entry of debug builds: index.js, with stand-ins for push, billing and ads.
import 'intl-pluralrules';
import AdPlaceholder from '../dev/AdPlaceholder';
import { createDevPushReceiver } from '../dev/push/createDevPushReceiver';
import { FakeBilling } from '../test/FakeBilling';
import { registerApp } from './src/app/registerApp';
import { createAndroidServices } from './src/platform/android/createAndroidServices';
import NativeSystem from './src/platform/android/specs/NativeSystem';

registerApp(
  createAndroidServices({
    pushReceiver: createDevPushReceiver(NativeSystem.getBackendUrl()),
    billing: new FakeBilling(),
    AdSlot: AdPlaceholder,
  }),
);

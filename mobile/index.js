// Hermes has no Intl.PluralRules, and i18next reads it when it loads.
import 'intl-pluralrules';
import { registerApp } from './src/app/registerApp';
import { createAndroidServices } from './src/platform/android/createAndroidServices';

// Null turns a feature off. docs/vendors.md shows how to supply each.
registerApp(createAndroidServices({ pushReceiver: null, billing: null, AdSlot: null }));

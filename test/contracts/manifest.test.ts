import { DEEP_LINK_PREFIX } from '../../mobile/src/config/deepLinks';
import {
  findCaptures,
  listAndroidFiles,
  readAndroidFile,
  readMobileSource,
} from './androidSources';
import { findDescendants, findNamedElement, getNames, readAndroidXml } from './androidXml';

const COMPONENT_CLASS_PATTERN =
  /^class (\w+) : \w*(?:Application|Activity|Service|Receiver|Provider)\(/gm;

const manifest = readAndroidXml('AndroidManifest.xml');
const mainActivity = findNamedElement(manifest, 'activity', '.MainActivity');
const configurator = findNamedElement(manifest, 'activity', '.widget.WidgetConfigurationActivity');
const ownComponents = findDescendants(manifest, 'activity', 'service', 'receiver').filter(
  ({ attributes }) => attributes.name?.startsWith('.'),
);

/** Returns class names relative to `com.goldwick`, as the manifest writes them. */
function listComponentClasses(): string[] {
  return listAndroidFiles('.kt')
    .map(readAndroidFile)
    .flatMap(source => {
      const [subpackage] = findCaptures(source, /^package com\.goldwick(.*)/gm);
      return findCaptures(source, COMPONENT_CLASS_PATTERN).map(name => `${subpackage}.${name}`);
    })
    .sort();
}

test('declares exactly the component classes of the Kotlin sources', () => {
  const declaredNames = getNames([...findDescendants(manifest, 'application'), ...ownComponents]);

  expect(declaredNames).toEqual(listComponentClasses());
});

test('requests only the permissions that the app uses', () => {
  expect(getNames(findDescendants(manifest, 'uses-permission'))).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('exports only the two activities', () => {
  const exported = ownComponents.filter(({ attributes }) => attributes.exported !== 'false');

  expect(getNames(exported)).toEqual(['.MainActivity', '.widget.WidgetConfigurationActivity']);
});

test('declares the service as specialUse with a subtype', () => {
  const service = findNamedElement(manifest, 'service', '.refresh.RefreshService');

  expect(service.attributes.foregroundServiceType).toBe('specialUse');
  expect(getNames(service.children)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
});

test('receives every broadcast after which the schedule must be applied again', () => {
  const receiver = findNamedElement(manifest, 'receiver', '.refresh.SystemEventReceiver');

  expect(getNames(findDescendants(receiver, 'action'))).toEqual([
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.LOCALE_CHANGED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.TIME_SET',
  ]);
});

test.each([
  'android.hardware.camera',
  'android.hardware.touchscreen',
  'android.software.app_widgets',
  'android.software.leanback',
])('installs on a device without %s', feature => {
  expect(findNamedElement(manifest, 'uses-feature', feature).attributes.required).toBe('false');
});

test('lists the main activity in the TV launcher', () => {
  expect(getNames(findDescendants(mainActivity, 'category'))).toContain(
    'android.intent.category.LEANBACK_LAUNCHER',
  );
});

test('routes the deep-link scheme to the main activity', () => {
  const [data] = findDescendants(mainActivity, 'data');

  expect(`${data?.attributes.scheme}://`).toBe(DEEP_LINK_PREFIX);
});

test('declares the activity that a notification launches', () => {
  const notifierSource = readMobileSource('platform/android/notifier.ts');

  expect(findCaptures(notifierSource, /launchActivity: 'com\.goldwick(.+?)'/g)).toEqual([
    mainActivity.attributes.name,
  ]);
});

test('keeps the configurator in standard launch mode, so that the launcher gets its result', () => {
  expect(configurator.attributes.launchMode).toBeUndefined();
});

test('gives both activities the same configChanges', () => {
  expect(configurator.attributes.configChanges).toBe(mainActivity.attributes.configChanges);
});

import { AGGRESSIVE_INTERVAL_MS } from '../../mobile/src/domain/settings';
import * as nativeNames from '../../mobile/src/platform/android/nativeNames';
import { backgroundEventSchema } from '../../mobile/src/platform/backgroundEvent';
import {
  findCaptures,
  findKotlinFunction,
  findWhenBranches,
  readAllKotlin,
  readAndroidFile,
  readKotlinFile,
  readMobileSource,
} from './androidSources';

const kotlinSource = readAllKotlin();

function findTypeAlias(relativePath: string, name: string): string {
  const pattern = new RegExp(`type ${name} =(.+?)\n\n`, 'gs');
  return findCaptures(readMobileSource(relativePath), pattern).join();
}

function findMapKeys(source: string): string[] {
  return findCaptures(source, /"(\w+)" to /g);
}

test.each(Object.entries(nativeNames))('the Kotlin constant %s is "%s"', (name, expectedValue) => {
  const pattern = new RegExp(`const val ${name} = "(.*)"`, 'g');

  expect(findCaptures(kotlinSource, pattern)).toEqual([expectedValue]);
});

test('the service ticks at the aggressive interval', () => {
  const [literal = ''] = findCaptures(kotlinSource, /const val TICK_INTERVAL_MS = ([\d_]+)L/g);

  expect(Number(literal.replace(/_/g, ''))).toBe(AGGRESSIVE_INTERVAL_MS);
});

test('Kotlin sends every background event except pushReceived, with its declared fields', () => {
  const sentEvents = [...kotlinSource.matchAll(/BackgroundEvent\("(\w+)"(.*)\)/g)].map(
    ([, type, fields = '']) => [type, ['type', ...findMapKeys(fields)].sort()],
  );
  const declaredEvents = backgroundEventSchema.options
    .filter(({ shape }) => shape.type.value !== 'pushReceived')
    .map(({ shape }) => [shape.type.value, Object.keys(shape).sort()]);

  expect(Object.fromEntries(sentEvents)).toEqual(Object.fromEntries(declaredEvents));
});

test('Kotlin has the declared refresh triggers', () => {
  const [refreshSchema] = backgroundEventSchema.options;
  const triggers = findCaptures(
    readKotlinFile('refresh/BackgroundEvent.kt'),
    / [A-Z]+\("(\w+)"\)/g,
  );

  expect(triggers).toEqual([...refreshSchema.shape.trigger.options].sort());
});

test('the activities report the values of ActivityName', () => {
  const alias = findTypeAlias('platform/ActivityMonitor.ts', 'ActivityName');

  expect(findCaptures(kotlinSource, /BaseReactActivity\("(\w+)"\)/g)).toEqual(
    findCaptures(alias, /'(\w+)'/g),
  );
});

test('Kotlin opens the overlay page and every restriction page that Notifee does not', () => {
  const alias = findTypeAlias('platform/BackgroundRestrictions.ts', 'RestrictionSettingsPage');
  const restrictionPages = findCaptures(alias, /'(\w+)'/g).filter(page => page !== 'vendor');

  expect(findWhenBranches(findKotlinFunction(kotlinSource, 'createSettingsIntent'))).toEqual(
    [...restrictionPages, 'overlay'].sort(),
  );
});

test.each([
  ['describeWidget', 'LauncherWidget', 'NativeWidgets'],
  ['getRestrictions', 'Restrictions', 'NativeSystem'],
])('the Kotlin function %s returns the fields of %s', (functionName, typeName, specName) => {
  const alias = findTypeAlias(`platform/android/specs/${specName}.ts`, typeName);

  expect(findMapKeys(findKotlinFunction(kotlinSource, functionName))).toEqual(
    findCaptures(alias, /(\w+):/g),
  );
});

test('the C++ source exports the JNI name of the external Kotlin function', () => {
  const [name] = findCaptures(readKotlinFile('refresh/HermesTimeZone.kt'), /external fun (\w+)/g);

  expect(readAndroidFile('cpp/HermesTimeZone.cpp')).toContain(
    `Java_com_goldwick_refresh_HermesTimeZone_${name}(`,
  );
});

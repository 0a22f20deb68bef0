import { XMLValidator } from 'fast-xml-parser';
import path from 'node:path';
import { LANGUAGES } from '../../mobile/src/domain/settings';
import { palette } from '../../mobile/src/theme';
import {
  convertToSnakeCase,
  findCaptures,
  listAndroidFiles,
  readAllKotlin,
  readAndroidFile,
  readMobileSource,
} from './androidSources';
import { findDescendants, getNames, readAndroidXml, type XmlElement } from './androidXml';

const xmlPaths = listAndroidFiles('.xml');
const xmlSource = xmlPaths.map(readAndroidFile).join('\n');

/** Returns the resources of one file as `<type>/<name>`. */
function listFileResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  const values = findDescendants(readAndroidXml(filePath), 'color', 'dimen', 'string', 'style');
  return values.map(({ tag, attributes }) => `${tag}/${attributes.name}`);
}

function readStrings(directoryName: string): XmlElement[] {
  return findDescendants(readAndroidXml(`res/${directoryName}/strings.xml`), 'string');
}

function getValuesDirectoryName(language: string): string {
  return language.includes('-') ? `values-b+${language.replace('-', '+')}` : `values-${language}`;
}

const definedResources = [
  ...[...xmlPaths, ...listAndroidFiles('.png')].flatMap(listFileResources),
  ...findCaptures(xmlSource, /@\+(id\/\w+)/g),
];

function findUndefinedResources(references: string[]): string[] {
  return references.filter(reference => !definedResources.includes(reference));
}

test('every XML file is well-formed', () => {
  const malformedPaths = xmlPaths.filter(
    filePath => XMLValidator.validate(readAndroidFile(filePath)) !== true,
  );

  expect(malformedPaths).toEqual([]);
});

test('every resource that XML refers to exists', () => {
  // Names that start with abc_ belong to AppCompat.
  const references = findCaptures(xmlSource, /@(?!\w+\/abc_)(\w+\/\w+)/g);

  expect(findUndefinedResources(references)).toEqual([]);
});

test('every resource that Kotlin refers to exists', () => {
  const references = findCaptures(readAllKotlin(), /(?<![\w.])R\.(\w+\.\w+)/g);

  expect(findUndefinedResources(references.map(name => name.replace('.', '/')))).toEqual([]);
});

test('the icon that Notifee looks up by name exists', () => {
  const notifierSource = readMobileSource('platform/android/notifier.ts');
  const [iconName] = findCaptures(notifierSource, /smallIcon: '(\w+)'/g);

  expect(definedResources).toContain(`drawable/${iconName}`);
});

test('every colour equals the theme token of the same name', () => {
  const tokens = Object.entries(palette).map(([name, color]) => [convertToSnakeCase(name), color]);
  const colors = findDescendants(readAndroidXml('res/values/colors.xml'), 'color').map(
    ({ attributes, text }) => [attributes.name, text],
  );

  expect(tokens).toEqual(expect.arrayContaining(colors));
});

test('no string has an unescaped apostrophe, which aapt2 rejects', () => {
  expect(findCaptures(xmlSource, /<string .*?>(.*(?<!\\)'.*)</g)).toEqual([]);
});

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'every string is translated to %s',
  language => {
    const translatable = readStrings('values').filter(
      ({ attributes }) => attributes.translatable !== 'false',
    );

    expect(getNames(readStrings(getValuesDirectoryName(language)))).toEqual(getNames(translatable));
  },
);

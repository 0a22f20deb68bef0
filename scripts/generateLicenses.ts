import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'src/config/generated/licenses.json');

/** Development dependencies whose artwork is copied into the app. */
const ASSET_PACKAGES = ['@iconify-json/token-branded', '@web3icons/core'];

const APACHE_NOTICE =
  'Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0';

/** Gradle dependencies, which have no package.json. */
const ANDROID_LIBRARIES = [
  { name: 'AndroidX', copyright: 'Copyright The Android Open Source Project' },
  { name: 'Kotlin', copyright: 'Copyright JetBrains s.r.o. and contributors' },
].map(library => ({ ...library, license: 'Apache-2.0', text: APACHE_NOTICE }));

/** Declared as dependencies of React Native and its libraries, but run only at build time. */
const BUILD_TOOL_PATTERN =
  /^(@types\/|@jridgewell\/|@babel\/(?!runtime$)|babel-|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|convert-source-map|hermes-compiler|metro-source-map|tinyglobby|ws|yargs)$)/;
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^\s*Copyright (\(c\)|©|\d{4}).*$/gim;

const manifestSchema = z.object({
  name: z.string(),
  private: z.boolean().default(false),
  license: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

type Library = { name: string; license: string; copyright: string; text: string };

function findPackageDirectory(name: string, fromDirectory: string): string {
  const packageDirectory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(packageDirectory)) {
    return packageDirectory;
  }
  if (fromDirectory === path.dirname(fromDirectory)) {
    throw new Error(`Package ${name} is not installed`);
  }
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** Separates the copyright lines and unwraps the rest, so that packages can share one text. */
function readLicenseFile(directory: string): Pick<Library, 'copyright' | 'text'> {
  const fileName = readdirSync(directory).find(name => LICENSE_FILE_PATTERN.test(name));
  const content = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  const copyrightLines = content.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = content
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/^#+/, '').replace(/\s+/g, ' ').trim());
  return {
    copyright: copyrightLines.map(line => line.trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function collectLibraries(): Library[] {
  const libraries = new Map<string, Library>();
  const directories = new Set([
    MOBILE_DIRECTORY,
    ...ASSET_PACKAGES.map(name => findPackageDirectory(name, MOBILE_DIRECTORY)),
  ]);
  // Iterating a Set also visits the entries that the loop adds.
  for (const directory of directories) {
    const manifestJson = readFileSync(path.join(directory, 'package.json'), 'utf8');
    const { name, license, ...manifest } = manifestSchema.parse(JSON.parse(manifestJson));
    if (license) {
      libraries.set(name, { name, license, ...readLicenseFile(directory) });
    } else if (!manifest.private) {
      throw new Error(`Package ${name} declares no license`);
    }
    Object.keys(manifest.dependencies)
      .filter(dependency => !BUILD_TOOL_PATTERN.test(dependency))
      .forEach(dependency => directories.add(findPackageDirectory(dependency, directory)));
  }
  return [...libraries.values(), ...ANDROID_LIBRARIES];
}

/** For a package without a license file: the most frequent text of `license`, then the longest. */
function findStandardText(license: string, libraries: Library[]): string {
  const texts = libraries
    .filter(item => item.license === license && item.text)
    .map(item => item.text);
  const countUses = (text: string): number => texts.filter(other => other === text).length;
  const [standardText] = [...texts].sort(
    (first, second) => countUses(second) - countUses(first) || second.length - first.length,
  );
  if (!standardText) {
    throw new Error(`No installed package contains the text of license ${license}`);
  }
  return standardText;
}

/** Writes the libraries that ship in the app. Each distinct license text is stored once. */
export function generateLicenses(): void {
  const collectedLibraries = collectLibraries();
  const texts: string[] = [];
  const libraries = collectedLibraries
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map(({ text, ...library }) => {
      const licenseText = text || findStandardText(library.license, collectedLibraries);
      if (!texts.includes(licenseText)) {
        texts.push(licenseText);
      }
      return { ...library, textIndex: texts.indexOf(licenseText) };
    });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ libraries, texts })}\n`);
}

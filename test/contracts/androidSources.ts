import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');
const MAIN_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src/main');

/** Returns paths relative to the main source set. */
export function listAndroidFiles(extension: string): string[] {
  return readdirSync(MAIN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith(extension))
    .sort();
}

export function readAndroidFile(relativePath: string): string {
  return readFileSync(path.join(MAIN_DIRECTORY, relativePath), 'utf8');
}

export function readKotlinFile(pathInPackage: string): string {
  return readAndroidFile(`java/com/goldwick/${pathInPackage}`);
}

export function readAllKotlin(): string {
  return listAndroidFiles('.kt').map(readAndroidFile).join('\n');
}

export function readMobileSource(relativePath: string): string {
  return readFileSync(path.join(MOBILE_DIRECTORY, 'src', relativePath), 'utf8');
}

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
export function findCaptures(source: string, pattern: RegExp): string[] {
  return [...new Set([...source.matchAll(pattern)].map(match => match[1] ?? ''))].sort();
}

/** Returns the text of the function `name`, up to the first blank line. */
export function findKotlinFunction(source: string, name: string): string {
  const match = new RegExp(`fun (?:<T> )?${name}\\((.*?)(?:\n\n|$)`, 's').exec(source);
  if (!match?.[1]) {
    throw new Error(`Kotlin function ${name} was not found`);
  }
  return match[1];
}

/** Returns the string literals that are branch conditions of a `when` in `source`. */
export function findWhenBranches(source: string): string[] {
  return findCaptures(source, /"(\w+)" ->/g);
}

export function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

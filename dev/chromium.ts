import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(delimiter).map(directory => join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Playwright's launch options for the system's Chromium. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

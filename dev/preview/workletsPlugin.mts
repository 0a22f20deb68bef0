import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PATH =
  /\/(mobile\/src|dev\/preview|node_modules\/react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/;
const WORKLET_CODE = /worklet|react-native-reanimated|react-native-gesture-handler/;
// Babel takes most of an uncached build's time.
const CACHE_DIRECTORY = join(import.meta.dirname, '../../node_modules/.cache/worklets');

async function transformWorklets(code: string, filename: string): Promise<string> {
  const cachePath = join(CACHE_DIRECTORY, hash('sha1', filename + code));
  if (!existsSync(cachePath)) {
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [
        ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
      ],
    });
    writeFileSync(cachePath, result?.code ?? code);
  }
  return readFileSync(cachePath, 'utf8');
}

/** Without this transform, animated values never update. */
export function createWorkletsPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_PATH, code: WORKLET_CODE },
      handler: async (code, filename) => ({
        code: await transformWorklets(code, filename),
        map: null,
      }),
    },
  };
}

import { join } from 'node:path';

export const VITE_CONFIG_PATH = join(__dirname, 'vite.config.mts');

/** Builds the preview for production and serves it on a free port. `url` ends with a slash. */
export async function startBuiltPreview(): Promise<{ url: string; close: () => Promise<void> }> {
  const { build, preview } = await import('vite');
  const config = { configFile: VITE_CONFIG_PATH, logLevel: 'error' } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return { url: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}

import { startFakeBackend } from './backend/startFakeBackend';
import { startRealBackend } from './backend/startRealBackend';
import { VITE_CONFIG_PATH } from './preview/startBuiltPreview';
import { startExchangeSimulator } from './simulator/startExchangeSimulator';

/** Debug builds of the Android app expect the backend on this port. */
const DEFAULT_BACKEND_PORT = 8787;

async function startDevServers(): Promise<void> {
  const { createServer } = await import('vite');
  const databaseUrl = process.env.DATABASE_URL;
  const simulator = await startExchangeSimulator();
  const backendOptions = {
    simulatorUrl: simulator.url,
    port: Number(process.env.BACKEND_PORT ?? DEFAULT_BACKEND_PORT),
  };
  const backend = databaseUrl
    ? await startRealBackend({ ...backendOptions, databaseUrl })
    : await startFakeBackend(backendOptions);

  process.env.VITE_SIMULATOR_URL = simulator.url;
  process.env.VITE_BACKEND_URL = backend.url;
  const viteServer = await createServer({ configFile: VITE_CONFIG_PATH, clearScreen: false });
  await viteServer.listen();
  const previewUrl = viteServer.resolvedUrls?.local[0];

  console.log(`
Goldwick is running. Ctrl-C stops it.

  App                 ${previewUrl}
  Launcher            ${previewUrl}launcher
  Fresh install       ${previewUrl}launcher?seed=empty
  Exchange simulator  ${simulator.url}
  Backend             ${backend.url} (${databaseUrl ? 'real, on DATABASE_URL' : 'fake; set DATABASE_URL for the real one'})
`);
}

startDevServers().catch((error: Error) => {
  console.error(`npm run dev failed: ${error.message}`);
  process.exit(1);
});

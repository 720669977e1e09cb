import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createControlApi } from './control/api';
import { startLocalProviders } from './control/local-providers';
import { spawnExpo } from './expo-cli';
import { listenOnLoopback } from './servers/common/listen';
import { writeVendorFiles } from './vendor-files';

/** Stable, because connected accounts and the browser's storage are tied to their origins. */
const APP_PORT = Number(process.env.TARN_PORT ?? 8400);
const CONTROL_PORT = APP_PORT + 1;
const FIRST_PROVIDER_PORT = APP_PORT + 2;
const APP_URL = `http://localhost:${APP_PORT}`;
const POLL_INTERVAL_MS = 500;

async function startServers(): Promise<string> {
  // Expo would offer another port instead of failing, so its port is tested first.
  const probe = await listenOnLoopback(() => undefined, APP_PORT);
  await probe.close();
  const control = await startLocalProviders({
    dataDirectory: path.join(__dirname, '.data'),
    firstPort: FIRST_PROVIDER_PORT,
  });
  return (await listenOnLoopback(createControlApi(control), CONTROL_PORT)).origin;
}

/** This process, and with it every server, exits together with Expo. */
function startExpo(controlOrigin: string): void {
  const expo = spawnExpo(['start', '--localhost', '--port', String(APP_PORT)], {
    EXPO_PUBLIC_CONTROL_ORIGIN: controlOrigin,
    // Metro cannot serve a lazy bundle whose entry file is outside dev/.
    EXPO_NO_METRO_LAZY: '1',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => expo.kill());
}

async function fetchWhenListening(url: string | URL): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS);
  }
}

async function buildBundle(): Promise<void> {
  const html = await (await fetchWhenListening(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${APP_URL} has no script`);
  const response = await fetchWhenListening(new URL(bundlePath, APP_URL));
  await response.arrayBuffer();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}`);
}

function describeFailure(error: NodeJS.ErrnoException & { port?: number }): unknown {
  if (error.code !== 'EADDRINUSE') return error;
  return (
    `Port ${error.port} is in use. Stop the program that holds it (another "npm run dev"?), ` +
    'or set TARN_PORT to the first of eight free ports.'
  );
}

async function main(): Promise<void> {
  const [controlOrigin] = await Promise.all([startServers(), writeVendorFiles()]);
  startExpo(controlOrigin);
  await buildBundle();
  console.log(`
  Tarn is ready.

    Empty app         ${APP_URL}
    With the sample   ${APP_URL}/?sample

  Press Ctrl-C to stop.
`);
}

main().catch((error) => {
  console.error(describeFailure(error));
  process.exit(1);
});

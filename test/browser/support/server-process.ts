// The child process of one Playwright worker. It runs the local providers, serves the web build
// and the control API on one origin, and sends that origin to its parent.
import express from 'express';
import { createControlApi } from '../../../dev/control/api';
import { startLocalProviders } from '../../../dev/control/local-providers';
import { listenOnLoopback } from '../../../dev/servers/common/listen';
import { WEB_BUILD_DIRECTORY } from './web-build';

async function main(dataDirectory: string) {
  const app = createControlApi(await startLocalProviders({ dataDirectory }));
  app.use(express.static(WEB_BUILD_DIRECTORY));
  app.get('/oauth-callback', (_request, response) =>
    response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }),
  );
  process.send?.((await listenOnLoopback(app)).origin);
}

process.on('disconnect', () => process.exit());
void main(process.argv[2]);

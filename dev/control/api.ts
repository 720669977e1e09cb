import express, { type Express, type RequestHandler } from 'express';
import { allowLoopbackOrigins, LOOPBACK_ORIGIN } from '../servers/common/cors';
import type { ServerControl } from './server-control';

/** Checks `Host` as well as `Origin`, because DNS rebinding can point any name at loopback. */
const requireLoopbackCaller: RequestHandler = (request, response, next) => {
  const { host, origin = `http://${host}` } = request.headers;
  if (LOOPBACK_ORIGIN.test(`http://${host}`) && LOOPBACK_ORIGIN.test(origin)) next();
  else response.status(403).type('text').send('The control API accepts only loopback callers');
};

/** Serves each method of `control` as `POST /control/<method>` with a JSON array of arguments. */
export function createControlApi(control: ServerControl): Express {
  const app = express().use(
    '/control',
    requireLoopbackCaller,
    allowLoopbackOrigins,
    express.json(),
  );
  for (const [name, method] of Object.entries(control)) {
    app.post(`/control/${name}`, async (request, response) => {
      try {
        const result: unknown = await method(...request.body);
        if (result instanceof Uint8Array) response.type('bin').send(Buffer.from(result));
        else response.json(result ?? null);
      } catch (error) {
        response.status(400).type('text').send(String(error));
      }
    });
  }
  return app;
}

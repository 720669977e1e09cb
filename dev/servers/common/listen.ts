import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackListener {
  origin: string;
  close(): Promise<void>;
}

/** Serves `handler`, such as an Express app, on an ephemeral loopback port. */
export async function listenOnLoopback(handler: RequestListener): Promise<LoopbackListener> {
  // Clients close idle connections. A server-side timeout could close one just as it is reused.
  const server = createServer({ keepAliveTimeout: 0, requestTimeout: 0 }, handler);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

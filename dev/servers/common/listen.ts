import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackListener {
  origin: string;
  close(): Promise<void>;
}

/** Serves `handler`, such as an Express app, on loopback. Port 0 selects an ephemeral one. */
export async function listenOnLoopback(
  handler: RequestListener,
  port = 0,
): Promise<LoopbackListener> {
  // Clients close idle connections. A server-side timeout could close one just as it is reused.
  const server = createServer({ keepAliveTimeout: 0, requestTimeout: 0 }, handler);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

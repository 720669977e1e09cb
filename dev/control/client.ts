import { createRemoteObject } from './remote-object';
import type { ServerControl } from './server-control';

/** Calls the control API at `origin`, from a browser or from Node. */
export function createControlClient(origin: string): ServerControl {
  return createRemoteObject<ServerControl>(async (name, args) => {
    const response = await fetch(`${origin}/control/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(args),
    });
    if (!response.ok) throw new Error(`${name} failed: ${await response.text()}`);
    if (response.headers.get('Content-Type') === 'application/octet-stream') {
      return new Uint8Array(await response.arrayBuffer());
    }
    return response.json();
  });
}

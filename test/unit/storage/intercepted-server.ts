import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  createRandomSource,
  nativeCrypto,
  startLocalFixture,
} from '../../contract/storage-fixture';

/**
 * Runs a local server for the current suite. The returned function opens a connection whose
 * requests go to `intercept` first, and on to the server if that returns nothing.
 */
export function setUpInterceptedServer(startServer, createDescriptor) {
  let fixture;
  beforeAll(async () => {
    fixture = await startLocalFixture(startServer, () =>
      createDescriptor({ fetch, crypto: nativeCrypto }),
    );
  });
  beforeEach(() => fixture.server.reset());
  afterAll(() => fixture.close());

  return function openConnection(intercept = (_request) => undefined, credentialOverrides = {}) {
    const { server, account } = fixture;
    const requests = [];
    const savedCredentials = {};
    const descriptor = createDescriptor({
      crypto: nativeCrypto,
      async fetch(url, init) {
        requests.push({ url, ...init });
        return (await intercept({ url, ...init })) ?? globalThis.fetch(url, init);
      },
    });
    const connection = descriptor.openConnection(
      { ...account.credentials, ...credentialOverrides },
      async (credentials) => void Object.assign(savedCredentials, credentials),
    );
    return {
      ...connection,
      server,
      accountId: account.id,
      requests,
      savedCredentials,
      putObject: (path, sizeBytes = 100) =>
        connection.storage.putChunk({ path, source: createRandomSource(sizeBytes) }),
      listStoredPaths: async () =>
        (await server.listObjects(account.id)).map(({ path }) => path).sort(),
    };
  };
}

import * as nodeCrypto from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNativeCrypto } from '../../adapters/crypto/native-crypto';
import type { AccountFault, LocalServer, LocalServerOptions } from '../../dev/servers/local-server';
import type { Connection, ProviderDescriptor } from '../../src/ports/providers';
import type { ByteRange } from '../../src/ports/storage';

export const nativeCrypto = createNativeCrypto(nodeCrypto);

/** One account on a running server. */
export interface StorageFixture {
  /** A new connection that shares no client state with earlier ones, as after an app restart. */
  openConnection(): Connection;
  setFault?(fault: AccountFault | null): unknown;
  /** Expires every unfinished upload on the server. */
  expireUploads?(): unknown;
  /** Opens a public link without credentials. Defaults to `fetch`. */
  fetchLink?(url: string): Promise<Response>;
  close?(): unknown;
}

/** Starts a local server on a temporary directory, and connects to its first account. */
export async function startLocalFixture<Server extends LocalServer>(
  startServer: (options: LocalServerOptions) => Promise<Server>,
  createDescriptor: (server: Server) => ProviderDescriptor,
) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'tarn-contract-'));
  const server = await startServer({ dataDirectory });
  const [account] = server.accounts;
  let { credentials } = account;
  return {
    server,
    account,
    openConnection: () =>
      createDescriptor(server).openConnection(credentials, async (rotatedCredentials) => {
        credentials = rotatedCredentials;
      }),
    setFault: (fault: AccountFault | null) => server.setFault(account.id, fault),
    async close() {
      await server.close();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

/** A source of random bytes that records the ranges read from it. */
export function createRandomSource(sizeBytes: number) {
  const bytes = new Uint8Array(nodeCrypto.randomBytes(sizeBytes));
  const readRanges: ByteRange[] = [];
  return {
    bytes,
    sizeBytes,
    readRanges,
    async read(range: ByteRange) {
      readRanges.push(range);
      return bytes.slice(range.offset, range.offset + range.length);
    },
  };
}

/** Compares quickly, and keeps a failed assertion's output short. */
export function summarizeBytes(bytes: Uint8Array) {
  return { length: bytes.length, sha256: nodeCrypto.hash('sha256', bytes) };
}

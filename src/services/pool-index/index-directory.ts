import { concatBytes } from '@noble/hashes/utils.js';
import type { Connection } from '../../ports/providers';
import { isStorageError, type RemoteObject } from '../../ports/storage';
import { createByteSource, MIB, splitRange } from '../../utils/bytes';
import { EngineError, ignoreExpectedError } from '../common/errors';
import { MAX_INDEX_PAGE_BYTES } from '../common/limits';
import type { IndexDependencies } from './index-dependencies';
import {
  createFileName,
  decodeIndexFile,
  decryptBody,
  encodeIndexFile,
  getFileType,
  type IndexFile,
  type IndexFileType,
} from './index-file';

export const INDEX_REQUEST_CONCURRENCY = 4;
export const QUARANTINE_PREFIX = 'damaged-';
const READ_RANGE_BYTES = 4 * MIB;

/** The requests to one pool's index directory on one account. */
export class IndexDirectory {
  private readonly path: string;

  constructor(
    private readonly deps: IndexDependencies,
    private readonly accountId: string,
    poolId: string,
    private readonly signal: AbortSignal,
  ) {
    this.path = `${poolId}/index`;
  }

  async listObjects(): Promise<{ files: RemoteObject[]; quarantinedFiles: RemoteObject[] }> {
    const { objects } = await this.sendRequest(({ storage }) =>
      storage.list(this.path, this.signal),
    );
    return {
      files: objects.filter(({ name }) => getFileType(name)),
      quarantinedFiles: objects.filter(({ name }) => name.startsWith(QUARANTINE_PREFIX)),
    };
  }

  async hasObject(remoteId: string): Promise<boolean> {
    return (await this.sendRequest(({ storage }) => storage.stat(remoteId, this.signal))) !== null;
  }

  async readBytes({ remoteId, sizeBytes }: RemoteObject): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    for (const range of splitRange(0, sizeBytes, READ_RANGE_BYTES)) {
      pieces.push(
        await this.sendRequest(({ storage }) => storage.getChunk(remoteId, range, this.signal)),
      );
    }
    return concatBytes(...pieces);
  }

  /** Returns null for a damaged file, and throws `updateNeeded` for one of a later format. */
  async readFile(object: RemoteObject): Promise<IndexFile | null> {
    if (object.sizeBytes > MAX_INDEX_PAGE_BYTES) return null;
    return decodeIndexFile(this.deps.ports.crypto, object.name, await this.readBytes(object));
  }

  /** Like `readFile`, but returns the decrypted body. */
  async readBody(object: RemoteObject): Promise<Uint8Array | null> {
    const file = await this.readFile(object);
    return file && decryptBody(this.deps.ports.crypto, this.deps.keyring, file);
  }

  /** Encrypts `body` if the pool has a password. Throws while that password is needed. */
  encodeFile(type: IndexFileType, body: Uint8Array): { name: string; bytes: Uint8Array } {
    const { ports, catalog, keyring } = this.deps;
    const key = type === 'keys' ? null : keyring.getIndexKey();
    const name = createFileName(ports.crypto, type, key);
    return {
      name,
      bytes: encodeIndexFile(ports.crypto, { name, hasFiles: catalog.hasFiles(), key }, body),
    };
  }

  /** Resolves once the provider has confirmed the size, and the hash where it gives one. */
  writeBytes(name: string, bytes: Uint8Array): Promise<RemoteObject> {
    const { signal } = this;
    const path = `${this.path}/${name}`;
    let checkpoint: string | null = null;
    const onCheckpoint = async (value: string) => {
      checkpoint = value;
    };
    return this.sendRequest(async ({ storage, createHasher }) => {
      const source = createByteSource(bytes);
      const object = await storage.putChunk({ path, source, checkpoint, onCheckpoint, signal });
      const hasher = object.hash === null ? undefined : createHasher?.();
      hasher?.update(bytes);
      if (object.sizeBytes !== bytes.length || (hasher && hasher.digest() !== object.hash)) {
        throw new EngineError('verificationFailed');
      }
      return object;
    }).catch(async (error: unknown) => {
      // Some servers keep the part that arrived. If it stays, it is later removed as damaged.
      if (!isStorageError(error, 'unreachable')) {
        await this.sendRequest(({ storage }) => storage.delete({ path, checkpoint }, signal)).catch(
          ignoreExpectedError(this.deps.ports),
        );
      }
      throw error;
    });
  }

  deleteObject(remoteId: string): Promise<void> {
    return this.sendRequest(({ storage }) => storage.delete({ remoteId }, this.signal));
  }

  private sendRequest<T>(request: (connection: Connection) => Promise<T>): Promise<T> {
    return this.deps.accounts.withConnection(this.accountId, request, { signal: this.signal });
  }
}

import * as nodeCrypto from 'node:crypto';
import { createNativeCrypto } from '../../adapters/crypto/native-crypto';
import type { CryptoPrimitives } from '../../src/ports/crypto';
import { PROVIDER_TYPES, type ProviderDescriptor } from '../../src/ports/providers';
import { ROOT_FOLDER_ID } from '../../src/services/catalog/model';
import { createEngine, type Engine } from '../../src/services/engine';
import type { UploadRequest } from '../../src/services/transfers/transfer';
import { createFakePorts, type FakePorts } from '../fakes/fake-ports';
import { joinUri } from '../fakes/memory-file-system';
import type { MemoryProvider } from '../fakes/memory-provider';
import { AppProcess } from './app-process';

/** Real primitives with a cheap, synchronous scrypt. */
export const testCrypto: CryptoPrimitives = {
  ...createNativeCrypto(nodeCrypto),
  deriveKey: async (password, salt) => nodeCrypto.scryptSync(password, salt, 32, { N: 16 }),
};

/** A device that runs the real engine over in-memory accounts, and can be killed and restarted. */
export class TestDevice {
  readonly ports: FakePorts;
  engine: Engine;
  process: AppProcess;
  private nextFileNumber = 1;

  constructor(
    readonly providers: MemoryProvider[],
    crypto = testCrypto,
  ) {
    const descriptors = PROVIDER_TYPES.map((type): ProviderDescriptor => ({
      type,
      signIn: { kind: 'form' },
      openConnection: (credentials) => providers[credentials.providerIndex].openConnection(),
    }));
    this.ports = createFakePorts(crypto, descriptors);
    // Text recognition makes requests of its own, so a test turns it on if it needs it.
    const preferences = { textRecognitionEnabled: false };
    this.ports.keyValue.values.set('preferences', JSON.stringify(preferences));
  }

  /** Kills the running process, if any, and starts a new one on the same storage. */
  async restart(killAtStep = Infinity) {
    this.process?.kill();
    this.process = new AppProcess();
    this.process.killAtStep = killAtStep;
    this.engine = createEngine(this.process.wrapPorts(this.ports));
    // Uploads begin only after the index has been read.
    const startup = this.engine.start().then(() => this.engine.poolIndex.sync());
    await Promise.race([startup, this.process.killed]);
  }

  /** Truncates the stored values whose keys match `keyPattern` while no process is running. */
  async restartWithCorruptValues(keyPattern: RegExp) {
    this.process.kill();
    const { values } = this.ports.keyValue;
    const keys = [...values.keys()].filter((key) => keyPattern.test(key));
    if (keys.length === 0) throw new Error(`No stored key matches ${keyPattern}`);
    for (const key of keys) values.set(key, values.get(key).slice(0, -5));
    await this.restart();
  }

  /** Returns the account's id. */
  async connectAccount(provider: MemoryProvider, options = {}) {
    const providerIndex = String(this.providers.indexOf(provider));
    const account = await this.engine.accounts.connectAccount({
      type: provider.type,
      credentials: { providerIndex },
      identity: `user-${providerIndex}`,
      displayName: `Account ${providerIndex}`,
      ...options,
    });
    await this.engine.poolIndex.sync();
    return account.id;
  }

  async enqueueUpload(name: string, bytes: Uint8Array, options: Partial<UploadRequest> = {}) {
    const sourceUri = joinUri('file:///device', String(this.nextFileNumber++), name);
    this.ports.files.setFile(sourceUri, bytes);
    const request = { sourceUri, name, folderId: ROOT_FOLDER_ID, sizeBytes: bytes.length };
    const [id] = await this.engine.transfers.enqueueUploads([{ ...request, ...options }]);
    return this.getTransfer(id);
  }

  /** Uploads to the end and returns the catalog's file. */
  async uploadFile(name: string, bytes: Uint8Array, options: Partial<UploadRequest> = {}) {
    const { id } = await this.enqueueUpload(name, bytes, options);
    const { fileId } = await this.engine.transfers.waitForTransfer(id);
    return this.engine.catalog.getFile(fileId);
  }

  async downloadFile(fileId: string, versionId?: string) {
    const uri = this.ports.files.getAppUri('cache', `download-${this.nextFileNumber++}`);
    const request = { fileId, versionId, destination: { kind: 'appFile', uri } } as const;
    const [id] = await this.engine.transfers.enqueueDownloads([request]);
    await this.engine.transfers.waitForTransfer(id);
    return this.ports.files.getBytes(uri);
  }

  /** Adds a device file with `bytes`, which the ledger records as having the hash `sha256`. */
  async addOriginalFile(sha256: string, bytes: Uint8Array) {
    const uri = joinUri('file:///device', String(this.nextFileNumber++), 'original');
    this.ports.files.setFile(uri, bytes);
    const stat = await this.ports.files.statFile(uri);
    await this.engine.ledger.ensureLoaded();
    this.engine.ledger.recordFile(
      { ...stat, type: 'file', key: uri, uri, name: 'original', directoryNames: [] },
      { contents: [{ sha256, sizeBytes: bytes.length }] },
    );
  }

  getTransfer(transferId: string) {
    return this.engine.transfers.list.getTransfer(transferId);
  }

  /** For each chunk of the current version, the ids of the accounts that hold it. */
  getReplicaAccountIds(fileId: string) {
    const [version] = this.engine.catalog.getVersions(fileId);
    return version.chunks.map((chunk) => chunk.replicas.map((replica) => replica.accountId));
  }
}

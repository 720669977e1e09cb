import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import PQueue from 'p-queue';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../ports';
import type { Emitter } from '../../utils/emitter';
import type { Alert } from '../alerts';
import type { Catalog } from '../catalog/catalog';
import { EngineError, isEngineError } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import {
  createKeyFile,
  isSuccessor,
  keyFileSchema,
  mergeKeyFiles,
  normalizePassword,
  openWithKey,
  openWithPassword,
  selectNewestKeyFiles,
  type KeyFile,
  type OpenKeyFile,
} from './keyring-file';

export interface PoolKey {
  id: string;
  key: Uint8Array;
}

export interface KeyringState {
  /** `none`: the pool has never had a password. `unavailable`: the secure store failed for now. */
  status: 'none' | 'unlocked' | 'locked' | 'unavailable';
  /** Whether new files are encrypted. The index stays encrypted either way. */
  isEnabled: boolean;
  /** The key file that every account should hold. */
  keyFile: KeyFile | null;
}

interface KeyringDependencies {
  ports: Pick<Ports, 'crypto' | 'keyValue' | 'secrets'>;
  catalog: Catalog;
  alerts: Emitter<Alert>;
}

const SETTINGS_ROW_ID = 'pool';
const settingsSchema = z.object({ isEnabled: z.boolean() });

const savedSchema = z.object({
  keyFile: keyFileSchema.nullable().catch(null),
  /** By account id. Saved, so that a restart does not resume writing with a superseded key. */
  lockedFiles: z.record(z.string(), z.array(keyFileSchema)).catch({}),
});

function getSecretName(keyId: string): string {
  return `pool-key.${keyId}`;
}

function throwKeysUnavailable(): never {
  throw new EngineError('keysUnavailable');
}

/** The pool's keys. The secure store holds the write key, which opens the rest from the key file. */
export class Keyring {
  readonly store = createStore<KeyringState>(() => ({
    status: 'none',
    isEnabled: false,
    keyFile: null,
  }));

  private readonly saved;
  private readonly settings;
  private readonly queue = new PQueue({ concurrency: 1 });
  private current: OpenKeyFile | null = null;
  private isSecureStoreFailing = false;

  constructor(private readonly deps: KeyringDependencies) {
    this.saved = createPersistedStore(deps.ports.keyValue, 'keyring', savedSchema);
    this.settings = deps.catalog.getTable('encryption', settingsSchema);
  }

  async load(): Promise<void> {
    await this.saved.load();
    await this.queue.add(() => this.openWithStoredKeys([]));
    this.settings.changes.subscribe(() => this.updateStore());
    this.updateStore();
  }

  /** The key for new files, or null when encryption is off. Throws while the keys are not open. */
  getWriteKey(): PoolKey | null {
    const key = this.getIndexKey();
    return this.store.getState().isEnabled ? key : null;
  }

  /** The key for the index and its export, or null if the pool has never had a password. */
  getIndexKey(): PoolKey | null {
    const { status } = this.store.getState();
    if (status === 'locked' || status === 'unavailable') throw new EngineError('passwordNeeded');
    return this.current && { id: this.current.file.keyId, key: this.current.writeKey };
  }

  findKey(keyId: string): Uint8Array | undefined {
    return this.current?.keys.get(keyId);
  }

  getKey(keyId: string): Uint8Array {
    const key = this.findKey(keyId);
    if (!key) throw new EngineError('passwordNeeded');
    return key;
  }

  /** Gives the pool its first password and turns encryption on. */
  async setUp(password: string): Promise<void> {
    if (this.store.getState().status !== 'none') throw new EngineError('passwordAlreadySet');
    await this.addWriteKey(password);
    this.settings.updateRow(SETTINGS_ROW_ID, { isEnabled: true });
  }

  /** The status stays `locked` if another device set a different password at the same time. */
  async unlock(password: string): Promise<void> {
    if (this.store.getState().status === 'unlocked') return;
    await this.addKeys(await this.openKeyFiles(this.listLockedFiles(), password));
  }

  /** Adds a write key that the old password cannot open. Every earlier key is kept. */
  async changePassword(currentPassword: string, newPassword: string): Promise<void> {
    await this.verifyPassword(currentPassword);
    await this.addWriteKey(newPassword);
  }

  /** Turns the encryption of new files off, or on again. */
  async setEnabled(isEnabled: boolean, password: string): Promise<void> {
    await this.verifyPassword(password);
    this.settings.updateRow(SETTINGS_ROW_ID, { isEnabled });
    await this.deps.catalog.flush();
  }

  /** Opens the newest of `files` with a known key, or else with `password`. Changes nothing. */
  async openKeyFiles(files: KeyFile[], password?: string): Promise<OpenKeyFile> {
    const { crypto } = this.deps.ports;
    if (files.length === 0) throw new EngineError('keysMissing');
    for (const file of selectNewestKeyFiles(files)) {
      const key = this.findKey(file.keyId);
      const opened = key
        ? openWithKey(crypto, file, key)
        : password !== undefined && (await openWithPassword(crypto, file, password));
      if (opened) return opened;
    }
    throw new EngineError(password === undefined ? 'passwordNeeded' : 'passwordWrong');
  }

  async addKeys(opened: OpenKeyFile): Promise<void> {
    await this.queue.add(() => this.mergeKeys(opened));
  }

  /** Records the key files that an account now holds. One that no stored key opens locks the pool. */
  async observeKeyFiles(accountId: string, files: KeyFile[]): Promise<void> {
    await this.queue.add(async () => {
      await this.openWithStoredKeys(files);
      const { [accountId]: previous = [], ...others } = this.saved.getState().lockedFiles;
      const locked = files.filter(({ keyId }) => !this.findKey(keyId));
      if (previous.length + locked.length === 0) return;
      await this.saved.update({ lockedFiles: { ...others, [accountId]: locked } });
    });
    this.updateStore();
  }

  /** Forgets the key files of accounts that are no longer signed in. */
  async retainAccounts(accountIds: string[]): Promise<void> {
    const entries = Object.entries(this.saved.getState().lockedFiles);
    const retained = entries.filter(([accountId]) => accountIds.includes(accountId));
    if (retained.length === entries.length) return;
    await this.saved.update({ lockedFiles: Object.fromEntries(retained) });
    this.updateStore();
  }

  private listLockedFiles(): KeyFile[] {
    const { keyFile, lockedFiles } = this.saved.getState();
    const files = Object.values(lockedFiles)
      .flat()
      .concat(keyFile ?? []);
    return files.filter(({ keyId }) => !this.findKey(keyId));
  }

  private async verifyPassword(password: string): Promise<void> {
    const { status, keyFile } = this.store.getState();
    if (status === 'unavailable') throwKeysUnavailable();
    if (status !== 'unlocked' || !keyFile) throw new EngineError('passwordNeeded');
    const opened = await openWithPassword(this.deps.ports.crypto, keyFile, password);
    if (!opened) throw new EngineError('passwordWrong');
  }

  private async addWriteKey(password: string): Promise<void> {
    if (normalizePassword(password) === '') throw new EngineError('passwordEmpty');
    await this.addKeys(await createKeyFile(this.deps.ports.crypto, password));
  }

  private async openWithStoredKeys(files: KeyFile[]): Promise<void> {
    const { keyFile } = this.saved.getState();
    try {
      for (const file of keyFile ? [keyFile, ...files] : files) {
        const key = this.findKey(file.keyId) ?? (await this.readStoredKey(file.keyId));
        const opened = key && openWithKey(this.deps.ports.crypto, file, key);
        if (!opened) continue;
        if (file === keyFile) this.current ??= opened;
        else await this.mergeKeys(opened);
      }
      this.isSecureStoreFailing = false;
    } catch (error) {
      if (!isEngineError(error, 'keysUnavailable')) throw error;
      this.isSecureStoreFailing = true;
    }
  }

  private async readStoredKey(keyId: string): Promise<Uint8Array | null> {
    const hex = await this.deps.ports.secrets
      .getSecret(getSecretName(keyId))
      .catch(throwKeysUnavailable);
    return hex === null ? null : hexToBytes(hex);
  }

  private async mergeKeys(opened: OpenKeyFile): Promise<void> {
    const { crypto, secrets } = this.deps.ports;
    const previous = this.current;
    let next = opened;
    if (previous) {
      const isWinner = !previous.keys.has(opened.file.keyId) || isSuccessor(opened, previous);
      next = isWinner
        ? mergeKeyFiles(crypto, opened, previous)
        : mergeKeyFiles(crypto, previous, opened);
    }
    if (next === previous) return;

    // A key encrypts nothing until it would survive a restart.
    await secrets
      .setSecret(getSecretName(next.file.keyId), bytesToHex(next.writeKey))
      .catch(throwKeysUnavailable);
    await this.saveKeyFile(next.file);
    this.current = next;
    this.updateStore();
    if (previous && previous.file.keyId !== next.file.keyId) {
      // If this fails, the secure store merely keeps a key that the new one also opens.
      await secrets.removeSecret(getSecretName(previous.file.keyId)).catch(() => undefined);
    }
  }

  /** Reverts on failure: a key file that is kept but not open would lock the pool. */
  private async saveKeyFile(keyFile: KeyFile): Promise<void> {
    const previousFile = this.saved.getState().keyFile;
    try {
      await this.saved.update({ keyFile });
    } catch (error) {
      await this.saved.update({ keyFile: previousFile });
      throw error;
    }
  }

  private getStatus(): KeyringState['status'] {
    const lacksKeys = !this.current && this.settings.getRow(SETTINGS_ROW_ID) !== undefined;
    if (lacksKeys || this.listLockedFiles().length > 0) {
      return this.isSecureStoreFailing ? 'unavailable' : 'locked';
    }
    return this.current ? 'unlocked' : 'none';
  }

  private updateStore(): void {
    const previous = this.store.getState();
    const status = this.getStatus();
    const isEnabled =
      status !== 'none' && (this.settings.getRow(SETTINGS_ROW_ID)?.isEnabled ?? true);
    const keyFile = this.current?.file ?? null;
    if (
      status === previous.status &&
      isEnabled === previous.isEnabled &&
      keyFile === previous.keyFile
    )
      return;
    this.store.setState({ status, isEnabled, keyFile });
    if (status === 'locked' && previous.status !== 'locked') {
      this.deps.alerts.emit({ kind: 'passwordNeeded' });
    }
  }
}

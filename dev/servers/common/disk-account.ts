import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import type { Request, Response } from 'express';
import type { AccountFault, LocalServer, StoredObject } from '../local-server';
import { ExternalUsage } from './external-usage';

const ROOT_PREFIX = 'Tarn/';

interface DiskLayout {
  directory: string;
  /** What the server appends to a key to name the file with the object's content. */
  contentSuffix?: string;
  /** Likewise for the file in which it caches the object's hash. */
  hashSuffix?: string;
}

/** An account whose objects a third-party server keeps as files, with its quota and fault. */
export class DiskAccount {
  fault: AccountFault | null = null;
  quotaBytes: number | null;
  readonly externalUsage: ExternalUsage;
  /** By key. Includes uploads in progress, so that concurrent ones cannot exceed the quota. */
  private readonly objectSizes = new Map<string, number>();

  constructor(
    readonly id: string,
    private readonly defaultQuotaBytes: number | null,
    private readonly layout: DiskLayout,
  ) {
    this.quotaBytes = defaultQuotaBytes;
    mkdirSync(layout.directory, { recursive: true });
    this.externalUsage = new ExternalUsage(`${layout.directory}.external-usage`);
    for (const { path, sizeBytes } of this.listObjects()) {
      this.objectSizes.set(ROOT_PREFIX + path, sizeBytes);
    }
  }

  getUsedBytes(): number {
    return [...this.objectSizes.values()].reduce(
      (sum, sizeBytes) => sum + sizeBytes,
      this.externalUsage.getBytes(),
    );
  }

  /** Returns the fault with which to reject a request for `key`, or else tracks its effect on usage. */
  admitRequest(key: string, request: Request, response: Response): AccountFault | null {
    if (this.fault !== null && this.fault !== 'full') return this.fault;
    if (request.method === 'PUT') {
      const sizeBytes = Number(request.get('content-length') ?? 0);
      const requiredBytes = this.getUsedBytes() - (this.objectSizes.get(key) ?? 0) + sizeBytes;
      if (this.fault === 'full' || requiredBytes > (this.quotaBytes ?? Infinity)) return 'full';
      this.objectSizes.set(key, sizeBytes);
    }
    if (['PUT', 'POST', 'DELETE'].includes(request.method)) {
      response.once('close', () => this.objectSizes.set(key, this.readSize(key) ?? 0));
    }
    return null;
  }

  listObjects(): StoredObject[] {
    const { directory, contentSuffix = '' } = this.layout;
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map((filePath) => filePath.split(sep).join('/'))
      .filter((filePath) => filePath.startsWith(ROOT_PREFIX) && filePath.endsWith(contentSuffix))
      .flatMap((filePath) => {
        const key = filePath.slice(0, filePath.length - contentSuffix.length);
        const sizeBytes = this.readSize(key);
        return sizeBytes === null ? [] : { path: key.slice(ROOT_PREFIX.length), sizeBytes };
      });
  }

  async readObject(path: string): Promise<Uint8Array> {
    return new Uint8Array(await readFile(this.getFilePath(ROOT_PREFIX + path)));
  }

  async deleteObject(path: string): Promise<void> {
    await rm(this.getFilePath(ROOT_PREFIX + path));
    this.objectSizes.delete(ROOT_PREFIX + path);
  }

  async corruptObject(path: string): Promise<void> {
    const key = ROOT_PREFIX + path;
    const content = await readFile(this.getFilePath(key));
    const offset = Math.floor(content.length / 2);
    content.writeUInt8(content.readUInt8(offset) ^ 1, offset);
    await writeFile(this.getFilePath(key), content);
    const { hashSuffix } = this.layout;
    if (hashSuffix) await rm(this.getFilePath(key, hashSuffix), { force: true });
  }

  async backdateObject(path: string, ageMs: number): Promise<void> {
    const time = new Date(Date.now() - ageMs);
    await utimes(this.getFilePath(ROOT_PREFIX + path), time, time);
  }

  async reset(): Promise<void> {
    this.fault = null;
    this.quotaBytes = this.defaultQuotaBytes;
    await rm(this.layout.directory, { recursive: true, force: true, maxRetries: 3 });
    await mkdir(this.layout.directory, { recursive: true });
    this.objectSizes.clear();
    this.externalUsage.setBytes(0);
  }

  private getFilePath(key: string, suffix = this.layout.contentSuffix ?? ''): string {
    const { directory } = this.layout;
    const filePath = join(directory, key + suffix);
    if (!filePath.startsWith(directory + sep)) throw new Error(`Key ${key} is outside the account`);
    return filePath;
  }

  /** Null unless `key` names a file. */
  private readSize(key: string): number | null {
    try {
      const stats = statSync(this.getFilePath(key));
      return stats.isFile() ? stats.size : null;
    } catch {
      return null;
    }
  }
}

export function createDiskControls(
  accounts: DiskAccount[],
): Omit<LocalServer, 'origin' | 'accounts' | 'close'> {
  function getAccount(accountId: string): DiskAccount {
    const account = accounts.find(({ id }) => id === accountId);
    if (!account) throw new Error(`Unknown accountId: ${accountId}`);
    return account;
  }

  return {
    getFault: (accountId) => getAccount(accountId).fault,
    async setFault(accountId, fault) {
      getAccount(accountId).fault = fault;
    },
    async setQuota(accountId, quotaBytes) {
      getAccount(accountId).quotaBytes = quotaBytes;
    },
    setExternalUsage: async (accountId, usedBytes) =>
      getAccount(accountId).externalUsage.setBytes(usedBytes),
    listObjects: async (accountId) => getAccount(accountId).listObjects(),
    readObject: (accountId, path) => getAccount(accountId).readObject(path),
    deleteObject: (accountId, path) => getAccount(accountId).deleteObject(path),
    corruptObject: (accountId, path) => getAccount(accountId).corruptObject(path),
    backdateObject: (accountId, path, ageMs) => getAccount(accountId).backdateObject(path, ageMs),
    async reset() {
      await Promise.all(accounts.map((account) => account.reset()));
    },
  };
}

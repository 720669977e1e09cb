import { z } from 'zod';
import type { RemoteObject } from '../../ports/storage';
import { CoalescedTask } from '../../utils/coalesced-task';
import { parseJson } from '../../utils/json';
import type { RecordEntry } from '../catalog/record-entry';
import { EngineError } from '../common/errors';
import { keyFileSchema } from '../encryption/keyring-file';
import type { IndexDependencies } from './index-dependencies';
import { IndexDirectory } from './index-directory';
import { isPlaintextName, type IndexFileType } from './index-file';

export const snapshotSchema = z.object({
  pages: z.array(z.string()),
  /** The files whose records the pages include. */
  absorbed: z.array(z.string()),
});

const mergedFileSchema = z.object({
  remoteId: z.string(),
  sizeBytes: z.number(),
  hash: z.string().nullable(),
  snapshot: snapshotSchema.optional(),
  keyFile: keyFileSchema.optional(),
});

const savedSchema = z.object({
  poolId: z.string(),
  cacheId: z.string(),
  /** Exposes a catalog cache that was rolled back, as by restoring a backup of the device. */
  catalogSequence: z.int(),
  publishedSequence: z.int(),
  mergedFiles: z.array(z.tuple([z.string(), mergedFileSchema])),
});

export type MergedFile = z.infer<typeof mergedFileSchema>;
export type FileContent = Pick<MergedFile, 'snapshot' | 'keyFile'>;

/** What this device knows of the pool's index on one account. */
export class AccountIndex {
  readonly directory: IndexDirectory;
  /** The account holds every record whose sequence number is at most this. */
  publishedSequence = 0;
  /** `publishedSequence` as it was before the latest complete read of the account. */
  confirmedSequence = 0;
  /** The account took every change up to this one, or refused it for being full. */
  offeredSequence = 0;
  /** `offeredSequence` as it was before the latest read of the account. */
  deletableSequence = 0;
  /** The monotonic time at which the account last refused the index for being full. */
  refusedAt = -Infinity;
  /** By name: the files that this device wrote or has merged. */
  mergedFiles = new Map<string, MergedFile>();
  /** Records beyond `publishedSequence` that were read from the account and need no publishing. */
  readonly receivedSequences = new Map<RecordEntry, number>();
  /** By name: the monotonic time since which each file has read as damaged, at its present size. */
  readonly damagedFiles = new Map<string, { sizeBytes: number; detectedAt: number }>();
  /** The files that this device is writing now. */
  readonly pendingNames = new Set<string>();
  /** The unencrypted files that may be merged although the pool has a password. */
  readonly approvedNames = new Set<string>();
  /** The unencrypted files that wait for the user's approval. */
  unapprovedNames: string[] = [];
  /** From the latest read. */
  listing: Awaited<ReturnType<IndexDirectory['listObjects']>> = { files: [], quarantinedFiles: [] };

  private readonly storageKey: string;
  private savedJson: string | null | undefined;
  private readonly saveTask = new CoalescedTask(() => this.writeState());

  constructor(
    readonly deps: IndexDependencies,
    readonly accountId: string,
    readonly poolId: string,
    readonly signal: AbortSignal,
  ) {
    this.directory = new IndexDirectory(deps, accountId, poolId, signal);
    this.storageKey = `pool-index.account.${accountId}`;
  }

  /** Does nothing after the first success. */
  async load(): Promise<void> {
    if (this.savedJson !== undefined) return;
    const [json = null] = await this.deps.ports.keyValue.getMany([this.storageKey]);
    this.savedJson = json;
    const saved = savedSchema.safeParse(parseJson(json ?? '')).data;
    const { cacheId, loadedSequence } = this.deps.catalog.records;
    if (saved?.poolId !== this.poolId || saved.cacheId !== cacheId) return;
    if (saved.catalogSequence > loadedSequence) return;
    this.publishedSequence = this.offeredSequence = saved.publishedSequence;
    this.mergedFiles = new Map(saved.mergedFiles);
  }

  save(): Promise<void> {
    return this.saveTask.requestRun();
  }

  /** Makes the next sync read every file again and publish whatever the account turns out to lack. */
  resetProgress(): void {
    for (const name of this.mergedFiles.keys()) {
      if (isPlaintextName(name)) this.approvedNames.add(name);
    }
    this.publishedSequence = this.confirmedSequence = 0;
    this.offeredSequence = this.deletableSequence = 0;
    this.mergedFiles.clear();
    this.receivedSequences.clear();
  }

  markMerged({ name, remoteId, sizeBytes, hash }: RemoteObject, content: FileContent): void {
    this.mergedFiles.set(name, { remoteId, sizeBytes, hash, ...content });
    this.damagedFiles.delete(name);
  }

  /** The files made redundant by a listed snapshot whose pages are all listed and undamaged. */
  collectAbsorbedNames(): Set<string> {
    const names = new Set(this.listing.files.map(({ name }) => name));
    const isIntact = (name: string) => names.has(name) && !this.damagedFiles.has(name);
    const snapshots = Array.from(names).flatMap(
      (name) => this.mergedFiles.get(name)?.snapshot ?? [],
    );
    return new Set(
      snapshots.flatMap(({ pages, absorbed }) => (pages.every(isIntact) ? absorbed : [])),
    );
  }

  /** False while the account lacks the key file that opens what this device would write. */
  hasWriteKey(): boolean {
    const key = this.deps.keyring.getIndexKey();
    return (
      !key || Array.from(this.mergedFiles.values()).some(({ keyFile }) => keyFile?.keyId === key.id)
    );
  }

  async writeFile(
    type: IndexFileType,
    body: Uint8Array,
    { shouldReadBack = false, ...content }: FileContent & { shouldReadBack?: boolean } = {},
  ): Promise<RemoteObject> {
    if (type !== 'keys' && !this.hasWriteKey()) throw new EngineError('poolNotReady');
    const { name, bytes } = this.directory.encodeFile(type, body);
    this.pendingNames.add(name);
    try {
      const object = await this.directory.writeBytes(name, bytes);
      if (shouldReadBack && !(await this.directory.readBody(object))) {
        await this.directory.deleteObject(object.remoteId);
        throw new EngineError('verificationFailed');
      }
      this.markMerged(object, content);
      return object;
    } finally {
      this.pendingNames.delete(name);
    }
  }

  private async writeState(): Promise<void> {
    const { catalog, ports } = this.deps;
    const json = JSON.stringify({
      poolId: this.poolId,
      cacheId: catalog.records.cacheId,
      catalogSequence: catalog.records.sequence,
      publishedSequence: this.publishedSequence,
      mergedFiles: Array.from(this.mergedFiles),
    });
    if (json === this.savedJson) return;
    // A file counts as merged only once its records would survive a restart.
    await catalog.flush();
    await ports.keyValue.setMany([[this.storageKey, json]]);
    this.savedJson = json;
  }
}

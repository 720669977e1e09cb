import type { Ports } from '../../ports';
import type { IncompleteReason } from '../../ports/media-library';
import { getOrCreate } from '../../utils/maps';
import { parseJson } from '../../utils/json';
import { createThrottle } from '../../utils/throttle';
import { BatchedWriter } from '../common/batched-writer';
import type { ErrorInfo } from '../common/errors';
import { createTimeSlicer } from '../common/time-slicer';
import type { Service } from '../core';
import { getKeyPrefix, type DeviceFile, type DeviceSource } from './device-file';
import type { Content } from './open-file';

const KEY_PREFIX = 'local-seen/';
const PAGE_LENGTH = 250;
const PAGES_PER_READ = 8;
const SAVE_DELAY_MS = 2000;

/** What was learnt the last time that a device file was read. */
export interface LocalSeen {
  key: string;
  /** The asset id or the file URI. */
  location: { assetId: string } | { uri: string };
  modifiedAt: number;
  /** The size of the primary resource. Null for an asset that could not be opened. */
  sizeBytes: number | null;
  /** One for each resource. Empty if the file has not been hashed. */
  contents: Content[];
  incompleteReason?: IncompleteReason;
  /** Why the last backup attempt failed. */
  error?: ErrorInfo;
  /** The pool file that a backup last stored this file as, and the content that it stored. */
  upload?: { fileId: string; sha256: string };
  /** Set if the pool's file also stands for a deleted local file, so an edit must not replace it. */
  isPinned?: true;
  /** Set if the user asked for a backup although the content was deleted from the pool. */
  isRequested?: true;
}

type LocalSeenFields = Partial<Omit<LocalSeen, 'key' | 'location' | 'modifiedAt'>>;

/**
 * A persistent cache of the hashes of the device's files. Only the catalog says what is stored, so
 * a lost entry costs one more read of a file and never a missed or repeated upload.
 */
export class Ledger implements Service {
  private readonly pages = new Map<number, Map<string, LocalSeen>>();
  private readonly pageIndexByKey = new Map<string, number>();
  /** May list keys whose content has since changed. */
  private readonly keysByHash = new Map<string, string[]>();
  private readonly dirtyPageIndexes = new Set<number>();
  private lastPageIndex = 0;
  private loading: Promise<void> | undefined;
  private readonly writer: BatchedWriter;
  private readonly save = createThrottle(
    () => this.flush().catch(this.ports.reportCrash),
    SAVE_DELAY_MS,
  );

  constructor(private readonly ports: Ports) {
    this.writer = new BatchedWriter(ports.keyValue);
  }

  /** Must resolve before any other method is called. Not part of startup, which it would delay. */
  ensureLoaded(): Promise<void> {
    this.loading ??= this.loadPages().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  stop(): Promise<void> {
    return this.flush();
  }

  /** The entry under `key`, which may describe earlier content. */
  getEntry(key: string): LocalSeen | undefined {
    return this.pages.get(this.pageIndexByKey.get(key) ?? -1)?.get(key);
  }

  /** The file's entry, if its size and modification time still match. */
  getCurrentEntry(file: DeviceFile): LocalSeen | undefined {
    const entry = this.getEntry(file.key);
    const isCurrent =
      entry?.modifiedAt === file.modifiedAt &&
      (file.type === 'asset' || entry.sizeBytes === file.sizeBytes);
    return isCurrent ? entry : undefined;
  }

  findEntriesByHash(sha256: string): LocalSeen[] {
    return (this.keysByHash.get(sha256) ?? [])
      .flatMap((key) => this.getEntry(key) ?? [])
      .filter(({ contents }) => contents.some((content) => content.sha256 === sha256));
  }

  /** Replaces what is known of the file's content, and keeps its link to the pool. */
  recordFile(file: DeviceFile, fields: LocalSeenFields): LocalSeen {
    const { upload, isPinned, isRequested } = this.getEntry(file.key) ?? {};
    const entry: LocalSeen = {
      key: file.key,
      location: file.type === 'asset' ? { assetId: file.asset.id } : { uri: file.uri },
      modifiedAt: file.modifiedAt,
      sizeBytes: file.type === 'file' ? file.sizeBytes : null,
      contents: [],
      upload,
      isPinned,
      isRequested,
      ...fields,
    };
    this.setEntry(entry);
    return entry;
  }

  updateEntry(key: string, patch: LocalSeenFields): void {
    const entry = this.getEntry(key);
    if (entry) this.setEntry({ ...entry, ...patch });
  }

  removeEntry(key: string): void {
    const pageIndex = this.pageIndexByKey.get(key);
    if (pageIndex === undefined) return;
    this.pageIndexByKey.delete(key);
    this.pages.get(pageIndex)?.delete(key);
    this.markDirty(pageIndex);
  }

  /** Forgets the files that a complete scan of `source` did not find. */
  removeAbsentEntries(source: DeviceSource, foundKeys: ReadonlySet<string>): void {
    // Keys do not name their collection.
    if (source.type === 'media' && source.collection !== 'all') return;
    const keyPrefix = getKeyPrefix(source);
    for (const key of this.pageIndexByKey.keys()) {
      if (!foundKeys.has(key) && key.startsWith(keyPrefix)) this.removeEntry(key);
    }
  }

  async flush(): Promise<void> {
    this.save.cancel();
    const writes = Array.from(this.dirtyPageIndexes, (pageIndex) =>
      this.writer.writeJson(KEY_PREFIX + pageIndex, () => {
        const page = this.pages.get(pageIndex);
        return page?.size ? [...page.values()] : null;
      }),
    );
    this.dirtyPageIndexes.clear();
    await Promise.all([...writes, this.writer.flush()]);
  }

  /** New entries fill the last page, so that a first backup rewrites one page at a time. */
  private setEntry(entry: LocalSeen): void {
    if ((this.pages.get(this.lastPageIndex)?.size ?? 0) >= PAGE_LENGTH) this.lastPageIndex++;
    const pageIndex = this.pageIndexByKey.get(entry.key) ?? this.lastPageIndex;
    this.addToPage(pageIndex, entry);
    this.markDirty(pageIndex);
  }

  private addToPage(pageIndex: number, entry: LocalSeen): void {
    getOrCreate(this.pages, pageIndex, () => new Map()).set(entry.key, entry);
    this.pageIndexByKey.set(entry.key, pageIndex);
    for (const { sha256 } of entry.contents) {
      const keys = getOrCreate(this.keysByHash, sha256, () => []);
      if (keys.at(-1) !== entry.key) keys.push(entry.key);
    }
  }

  private markDirty(pageIndex: number): void {
    this.dirtyPageIndexes.add(pageIndex);
    this.save.schedule();
  }

  private async loadPages(): Promise<void> {
    const { keyValue, clock } = this.ports;
    const yieldIfDue = createTimeSlicer(clock);
    const pageIndexes = (await keyValue.listKeys())
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => Number(key.slice(KEY_PREFIX.length)))
      .sort((left, right) => left - right);
    this.lastPageIndex = pageIndexes.at(-1) ?? 0;

    for (let start = 0; start < pageIndexes.length; start += PAGES_PER_READ) {
      const batch = pageIndexes.slice(start, start + PAGES_PER_READ);
      const values = await keyValue.getMany(batch.map((pageIndex) => KEY_PREFIX + pageIndex));
      for (const [batchIndex, pageIndex] of batch.entries()) {
        const entries = (parseJson(values[batchIndex] ?? '[]') ?? []) as LocalSeen[];
        for (const entry of entries) {
          // An interrupted save can leave an older entry for this key in an earlier page.
          this.removeEntry(entry.key);
          this.addToPage(pageIndex, entry);
        }
        await yieldIfDue();
      }
    }
  }
}

import type { Ports } from '../../ports';
import type { IncompleteReason } from '../../ports/media-library';
import { getOrCreate } from '../../utils/maps';
import { parseJson } from '../../utils/json';
import { createThrottle } from '../../utils/throttle';
import { forEachInSlices, yieldIfDue } from '../../utils/time-slicer';
import { BatchedWriter } from '../common/batched-writer';
import type { ErrorInfo } from '../common/errors';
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
  /** Set if the system did not delete the file. Only the user tries again. */
  hasDeletionFailed?: true;
}

type LocalSeenFields = Partial<Omit<LocalSeen, 'key' | 'location' | 'modifiedAt'>>;

interface Slot {
  entry: LocalSeen;
  pageIndex: number;
}

function listHashes({ contents, upload }: LocalSeen): string[] {
  const hashes = contents.map(({ sha256 }) => sha256);
  return upload ? [...hashes, upload.sha256] : hashes;
}

/**
 * A persistent cache of the hashes of the device's files. Only the catalog says what is stored, so
 * a lost entry costs one more read of a file and never a missed or repeated upload.
 */
export class Ledger implements Service {
  private readonly slotsByKey = new Map<string, Slot>();
  /** May list slots that have since been removed. */
  private readonly pages = new Map<number, Slot[]>();
  /** May list keys whose content has since changed. */
  private readonly keysByHash = new Map<string, string[]>();
  private readonly dirtyPageIndexes = new Set<number>();
  private lastPageIndex = 0;
  private loading: Promise<void> | undefined;
  private hashIndexing: Promise<void> | undefined;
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
    return this.slotsByKey.get(key)?.entry;
  }

  /** The file's entry, if its size and modification time still match. */
  getCurrentEntry(file: DeviceFile): LocalSeen | undefined {
    const entry = this.getEntry(file.key);
    const isCurrent =
      entry?.modifiedAt === file.modifiedAt &&
      (file.type === 'asset' || entry.sizeBytes === file.sizeBytes);
    return isCurrent ? entry : undefined;
  }

  async findEntriesByHash(sha256: string): Promise<LocalSeen[]> {
    return (await this.listIndexedEntries(sha256)).filter(({ contents }) =>
      contents.some((content) => content.sha256 === sha256),
    );
  }

  /** Pins each file that has this content, or had it at its last backup. */
  async pinEntries(sha256: string): Promise<void> {
    for (const entry of await this.listIndexedEntries(sha256)) {
      if (listHashes(entry).includes(sha256)) this.updateEntry(entry.key, { isPinned: true });
    }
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
    const slot = this.slotsByKey.get(key);
    if (!slot) return;
    this.slotsByKey.delete(key);
    this.markDirty(slot.pageIndex);
  }

  /** Forgets the files that a complete scan of `source` did not find. */
  removeAbsentEntries(source: DeviceSource, foundKeys: ReadonlySet<string>): void {
    // Keys do not name their collection.
    if (source.type === 'media' && source.collection !== 'all') return;
    const keyPrefix = getKeyPrefix(source);
    for (const key of this.slotsByKey.keys()) {
      if (!foundKeys.has(key) && key.startsWith(keyPrefix)) this.removeEntry(key);
    }
  }

  async flush(): Promise<void> {
    this.save.cancel();
    const writes = Array.from(this.dirtyPageIndexes, (pageIndex) =>
      this.writer.writeJson(KEY_PREFIX + pageIndex, () => {
        const slots = this.pages
          .get(pageIndex)
          ?.filter((slot) => this.slotsByKey.get(slot.entry.key) === slot);
        return slots?.length ? slots.map(({ entry }) => entry) : null;
      }),
    );
    this.dirtyPageIndexes.clear();
    await Promise.all([...writes, this.writer.flush()]);
  }

  /** New entries fill the last page, so that a first backup rewrites one page at a time. */
  private setEntry(entry: LocalSeen): void {
    if ((this.pages.get(this.lastPageIndex)?.length ?? 0) >= PAGE_LENGTH) this.lastPageIndex++;
    const slot = this.slotsByKey.get(entry.key) ?? this.addSlot(entry, this.lastPageIndex);
    slot.entry = entry;
    this.indexHashes(entry);
    this.markDirty(slot.pageIndex);
  }

  private addSlot(entry: LocalSeen, pageIndex: number): Slot {
    const slot = { entry, pageIndex };
    getOrCreate(this.pages, pageIndex, () => []).push(slot);
    this.slotsByKey.set(entry.key, slot);
    return slot;
  }

  private async listIndexedEntries(sha256: string): Promise<LocalSeen[]> {
    // A scan needs no such index, so the loaded entries join it on first use.
    this.hashIndexing ??= forEachInSlices(
      this.ports.clock,
      [...this.slotsByKey.values()],
      ({ entry }) => this.indexHashes(entry),
    );
    await this.hashIndexing;
    return (this.keysByHash.get(sha256) ?? []).flatMap((key) => this.getEntry(key) ?? []);
  }

  private indexHashes(entry: LocalSeen): void {
    for (const sha256 of listHashes(entry)) {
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
        for (const entry of entries) this.addSlot(entry, pageIndex);
        await yieldIfDue(clock);
      }
    }
  }
}

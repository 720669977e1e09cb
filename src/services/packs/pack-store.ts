import { equalBytes } from '@noble/ciphers/utils.js';
import { millisecondsInMinute } from 'date-fns/constants';
import type { AppDirectory } from '../../ports/file-system';
import type { ByteRange } from '../../ports/storage';
import { sleep, throwIfAborted } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { createThrottle } from '../../utils/throttle';
import { yieldIfDue } from '../../utils/time-slicer';
import { ignoreExpectedError } from '../common/errors';
import { FileCache } from '../common/file-cache';
import type { Core, Service } from '../core';
import { compactPacks } from './compact-packs';
import {
  decodePackHeader,
  HEADER_RANGE,
  MAX_PACK_BYTES,
  MAX_PACK_VALUE_COUNT,
  type PackValues,
} from './pack-format';
import { getValueKey, PackIndex } from './pack-index';
import { PackTransfers, type ReadOptions } from './pack-transfers';
import { PendingValues } from './pending-values';

const FLUSH_DELAY_MS = 20_000;
const BACKGROUND_FLUSH_TIMEOUT_MS = 15_000;
const COMPACTION_DELAY_MS = 5 * millisecondsInMinute;
const MAX_CACHED_HEADER_COUNT = 64;

interface PackStoreOptions {
  /** Part of the stored format: it names the pack files and their table. */
  kind: 'thumbnails' | 'text';
  /** Holds the local copies of packs. */
  directory: AppDirectory;
  maxCacheBytes: number;
}

/** A pack, or a value that is in no pack yet. */
export interface ValueSource {
  /** The pack's id, or the value's hash and length, since a longer value can replace it. */
  id: string;
  readValues(): Promise<PackValues>;
}

/**
 * Small values that are derived from file content, keyed by the content's SHA-256. They travel with
 * the pool in packs: immutable system files, so that two devices never write the same one.
 */
export class PackStore implements Service {
  /** Emits when a pack is added or removed. */
  readonly changes;

  private readonly index: PackIndex;
  private readonly pendingValues: PendingValues;
  private readonly cache: FileCache;
  private readonly packTransfers: PackTransfers;
  private readonly headersByPackId = new Map<string, Map<string, ByteRange>>();
  private readonly flushTask = new CoalescedTask(() => this.uploadPendingValues());
  private readonly compactionTask = new CoalescedTask(() => this.runCompaction());
  private readonly flushTimer = createThrottle(
    () => this.startTask(this.flushTask),
    FLUSH_DELAY_MS,
  );
  private readonly compactionTimer = createThrottle(
    () => this.startTask(this.compactionTask),
    COMPACTION_DELAY_MS,
  );
  private resumedUploadIds: string[] = [];
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly core: Core,
    { kind, directory, maxCacheBytes }: PackStoreOptions,
  ) {
    this.index = new PackIndex(core.catalog, kind);
    this.changes = this.index.changes;
    this.pendingValues = new PendingValues(core.ports, kind);
    this.cache = new FileCache(core.ports.files, [directory, 'packs', kind], maxCacheBytes);
    this.packTransfers = new PackTransfers(core, kind, this.index, this.cache);
    core.transfers.addUploadHook((recorded) => this.packTransfers.recordUpload(recorded));
  }

  async load(): Promise<void> {
    await Promise.all([this.pendingValues.load(), this.cache.load()]).catch(
      this.core.ports.reportCrash,
    );
    await this.index.load();
    this.resumedUploadIds = this.packTransfers.listUploadIds();
  }

  start(): void {
    const { ports, catalog, accounts, keyring } = this.core;
    const scheduleWork = () => {
      if (this.pendingValues.getCount() > 0) this.flushTimer.schedule();
      if (this.index.hasPacks()) this.compactionTimer.schedule();
    };
    this.subscriptions = [
      catalog.changes.subscribe(scheduleWork),
      accounts.availabilityChanges.subscribe(scheduleWork),
      keyring.store.subscribe(() => this.compactionTimer.flush()),
      ports.device.subscribe(({ isForeground }) => {
        scheduleWork();
        // Timers stop soon after the app leaves the foreground.
        if (!isForeground) this.flushTimer.flush();
      }),
    ];
    scheduleWork();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.flushTimer.cancel();
    this.compactionTimer.cancel();
  }

  /** The timeout keeps a paused or blocked upload from holding the run open. */
  async runBackgroundWork(signal: AbortSignal): Promise<void> {
    const { network } = this.core.ports.device.getState();
    if (network !== 'wifi' || this.pendingValues.getCount() === 0) return;
    await Promise.race([this.flush(), sleep(BACKGROUND_FLUSH_TIMEOUT_MS, signal)]);
  }

  /** Await this before calling `hasValue` for many files. */
  prepareLookups(): Promise<void> {
    return this.index.prepareLookups();
  }

  hasValue(sha256: string): boolean {
    return this.pendingValues.hasValue(sha256) || this.index.hasKey(getValueKey(sha256));
  }

  /** Supersedes an earlier value. Resolves once the value is durable on this device. */
  async putValue(sha256: string, value: Uint8Array): Promise<void> {
    await this.pendingValues.putValue(sha256, value);
    this.flushTimer.schedule();
  }

  async readValue(sha256: string, options: ReadOptions = {}): Promise<Uint8Array | null> {
    return (await this.pendingValues.readValue(sha256)) ?? this.readPackedValue(sha256, options);
  }

  listPackIds(): string[] {
    return this.index.listPackIds();
  }

  /** What can be read without a download, the latest first. Leaves out empty pending values. */
  listLocalSources(): ValueSource[] {
    const packSources = this.listPackIds()
      .filter((id) => this.cache.touchFile(id))
      .map((id) => ({ id, readValues: () => this.packTransfers.fetchPack(id, {}) }));
    const pendingSources = this.pendingValues
      .listHashes()
      .filter((sha256) => this.pendingValues.getSize(sha256) > 0)
      .map((sha256) => ({
        id: `${sha256}-${this.pendingValues.getSize(sha256)}`,
        readValues: async (): Promise<PackValues> => {
          const value = await this.readValue(sha256);
          return new Map(value && [[sha256, value]]);
        },
      }));
    return packSources.concat(pendingSources).reverse();
  }

  /** Deletes the decrypted local copies. They are downloaded again when they are next read. */
  deleteDecryptedPacks(): Promise<void> {
    return this.cache.deleteFiles((packId) => this.core.catalog.getFile(packId)?.encrypted ?? true);
  }

  /** Does nothing if the device has the pack. */
  async downloadPack(packId: string, options: ReadOptions): Promise<void> {
    await this.packTransfers.fetchPackUri(packId, options);
  }

  /** Downloads, on Wi-Fi, the packs that this device lacks. One that fails is left out. */
  async prefetchPacks(signal?: AbortSignal): Promise<void> {
    for (const packId of this.listPackIds()) {
      throwIfAborted(signal);
      await this.downloadPack(packId, { origin: 'system', signal }).catch(
        ignoreExpectedError(this.core.ports),
      );
    }
  }

  /** Resolves once the values put so far are in stored packs, which takes Wi-Fi. */
  flush(): Promise<void> {
    return this.flushTask.requestRun();
  }

  compact(): Promise<void> {
    return this.compactionTask.requestRun();
  }

  private startTask(task: CoalescedTask): void {
    task.requestRun().catch(ignoreExpectedError(this.core.ports));
  }

  private async readPackedValue(sha256: string, options: ReadOptions): Promise<Uint8Array | null> {
    await this.prepareLookups();
    const packId = this.index.findPackId(getValueKey(sha256));
    if (!packId) return null;
    const uri = await this.packTransfers.fetchPackUri(packId, options);
    const range = (await this.readHeader(packId, uri)).get(sha256);
    return range ? this.core.ports.files.readBytes(uri, range) : null;
  }

  /** False if the file is gone, or if another device or an interrupted run has stored the value. */
  private async needsUpload(sha256: string, value: Uint8Array): Promise<boolean> {
    await this.core.catalog.prepareLookups();
    if (this.core.catalog.findFilesByHash(sha256).length === 0) return false;
    const packedValue = await this.readPackedValue(sha256, { origin: 'system' }).catch(() => null);
    return !packedValue || !equalBytes(packedValue, value);
  }

  private async readHeader(packId: string, uri: string): Promise<Map<string, ByteRange>> {
    const header =
      this.headersByPackId.get(packId) ??
      decodePackHeader(await this.core.ports.files.readBytes(uri, HEADER_RANGE));
    if (this.headersByPackId.size >= MAX_CACHED_HEADER_COUNT) this.headersByPackId.clear();
    this.headersByPackId.set(packId, header);
    return header;
  }

  private async uploadPendingValues(): Promise<void> {
    const { transfers } = this.core;
    await Promise.allSettled(
      this.resumedUploadIds.splice(0).map((id) => transfers.waitForTransfer(id)),
    );

    const batch: PackValues = new Map();
    let batchBytes = 0;
    const uploadBatch = async () => {
      if (batch.size > 0) await this.packTransfers.uploadPack(batch);
      for (const [sha256, value] of batch) {
        await yieldIfDue(this.core.ports.clock);
        await this.pendingValues.removeValue(sha256, value);
      }
      batch.clear();
      batchBytes = 0;
    };
    for (const sha256 of this.pendingValues.listHashes()) {
      await yieldIfDue(this.core.ports.clock);
      const value = await this.pendingValues.readValue(sha256);
      if (!value) continue;
      if (!(await this.needsUpload(sha256, value))) {
        await this.pendingValues.removeValue(sha256, value);
        continue;
      }
      if (batch.size === MAX_PACK_VALUE_COUNT || batchBytes + value.length > MAX_PACK_BYTES) {
        await uploadBatch();
      }
      batch.set(sha256, value);
      batchBytes += value.length;
    }
    await uploadBatch();
  }

  private async runCompaction(): Promise<void> {
    await compactPacks(this.core, this.index, this.packTransfers);
    await this.cache.deleteFiles((packId) => !this.core.catalog.getFile(packId));
  }
}

import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { raceWithAbort, throwIfAborted } from '../../utils/async';
import { getOrCreate } from '../../utils/maps';
import { EngineError } from '../common/errors';
import { createTemporaryUri } from '../common/write-file';
import type { Core, Service } from '../core';
import type { Ledger } from '../device-files/ledger';
import { locateSource } from '../device-files/locate-source';
import type { Transfer, TransferOrigin } from '../transfers/transfer';
import { DownloadCache } from './download-cache';
import { copyVerifiedContent, getContentKey, type FileContent } from './file-content';
import { OfflineFiles } from './offline-files';

const TRANSFER_TAG = 'cache';

interface FetchOptions {
  versionId?: string;
  signal?: AbortSignal;
  /** Defaults to `preview`, which runs before all other transfers. */
  origin?: TransferOrigin;
  /** Called when the download is queued and whenever it changes. */
  onTransfer?: (transfer: Transfer) => void;
}

interface SharedFetch {
  result: Promise<string>;
  controller: AbortController;
  transferStore: StoreApi<Transfer | undefined>;
  callerCount: number;
}

/** Provides the content of pool files on the device, and downloads only what is not there yet. */
export class LocalCopies implements Service {
  readonly offlineFiles: OfflineFiles;

  private readonly cache: DownloadCache;
  /** Serialises cache operations, so that a lookup never sees a half-moved or half-deleted entry. */
  private readonly cacheQueue = new PQueue({ concurrency: 1 });
  private readonly fetchesByKey = new Map<string, SharedFetch>();

  constructor(
    private readonly core: Core,
    private readonly ledger: Ledger,
  ) {
    this.cache = new DownloadCache(core.ports.files);
    this.offlineFiles = new OfflineFiles(core, (fileId) => this.findLocalUri(fileId));
  }

  async load(): Promise<void> {
    await this.offlineFiles.load();
    await this.cache.load().catch(this.core.ports.reportCrash);
  }

  start(): void {
    const { transfers, ports } = this.core;
    // The callers of these downloads ended with the previous process.
    const orphans = transfers.list.listTransfers().filter(({ tag }) => tag === TRANSFER_TAG);
    transfers.cancelTransfers(orphans.map(({ id }) => id)).catch(ports.reportCrash);
    this.offlineFiles.start();
  }

  stop(): Promise<void> {
    this.abortFetches();
    return this.offlineFiles.stop();
  }

  /** Never downloads. The result may be the device's original, which only `ports.files` can read. */
  async findLocalUri(fileId: string, versionId?: string): Promise<string | null> {
    const content = this.getContent(fileId, versionId);
    if (!content) return null;
    return (await this.findAppUri(content)) ?? this.findSourceUri(content);
  }

  /** Resolves to a verified file in an app directory. Concurrent calls share one download. */
  async fetchLocalUri(fileId: string, options: FetchOptions = {}): Promise<string> {
    const { versionId, signal, origin = 'preview', onTransfer } = options;
    const content = this.getContent(fileId, versionId);
    if (!content) throw new EngineError('fileRemoved');
    throwIfAborted(signal);

    // A preview must not wait on a background download, so each origin has its own.
    const key = `${origin}/${getContentKey(content)}`;
    const sharedFetch = getOrCreate(this.fetchesByKey, key, () => this.startFetch(content, origin));
    const reportTransfer = (transfer: Transfer | undefined) => transfer && onTransfer?.(transfer);
    const unsubscribe = sharedFetch.transferStore.subscribe(reportTransfer);
    reportTransfer(sharedFetch.transferStore.getState());
    sharedFetch.callerCount++;
    try {
      return await raceWithAbort(sharedFetch.result, signal);
    } finally {
      unsubscribe();
      if (--sharedFetch.callerCount === 0) {
        sharedFetch.controller.abort();
        if (this.fetchesByKey.get(key) === sharedFetch) this.fetchesByKey.delete(key);
      }
    }
  }

  getCacheBytes(): number {
    return this.cache.getTotalBytes();
  }

  /** Also aborts the running fetches, which would otherwise refill the cache. */
  clearCache(): Promise<void> {
    this.abortFetches();
    return this.accessCache(() => this.cache.clear());
  }

  private abortFetches(): void {
    this.fetchesByKey.forEach(({ controller }) => controller.abort());
    this.fetchesByKey.clear();
  }

  private accessCache<T>(operation: () => Promise<T>): Promise<T> {
    return this.cacheQueue.add(operation, { throwOnTimeout: true });
  }

  private getContent(fileId: string, versionId?: string): FileContent | undefined {
    const { catalog } = this.core;
    const file = catalog.getFile(fileId);
    const version = versionId ? catalog.getVersion(fileId, versionId) : file;
    if (!file || !version) return undefined;
    return { id: fileId, name: file.name, sha256: version.sha256, sizeBytes: version.sizeBytes };
  }

  private async findAppUri(content: FileContent): Promise<string | null> {
    const offlineUri = await this.offlineFiles.findUri(content);
    return offlineUri ?? this.accessCache(() => this.cache.findUri(content));
  }

  private findSourceUri({ sha256 }: FileContent): Promise<string | null> {
    // A source that is no longer accessible only means that the file is downloaded.
    return locateSource(this.core.ports, this.ledger, sha256).catch(() => null);
  }

  private startFetch(content: FileContent, origin: TransferOrigin): SharedFetch {
    const controller = new AbortController();
    const transferStore = createStore<Transfer | undefined>(() => undefined);
    const options = { origin, signal: controller.signal, onTransfer: transferStore.setState };
    return { controller, transferStore, callerCount: 0, result: this.runFetch(content, options) };
  }

  private async runFetch(content: FileContent, options: FetchOptions): Promise<string> {
    const { ports } = this.core;
    const appUri = await this.findAppUri(content);
    if (appUri) return appUri;

    const temporaryUri = createTemporaryUri(ports);
    try {
      const sourceUri = await this.findSourceUri(content);
      const isCopied =
        sourceUri !== null && (await copyVerifiedContent(ports, content, sourceUri, temporaryUri));
      if (!isCopied) await this.downloadContent(content, temporaryUri, options);
      throwIfAborted(options.signal);
      return await this.accessCache(() => this.cache.addFile(content, temporaryUri));
    } finally {
      await ports.files.deleteEntry(temporaryUri);
    }
  }

  private async downloadContent(
    content: FileContent,
    uri: string,
    { origin, signal, onTransfer }: FetchOptions,
  ): Promise<void> {
    const { catalog, transfers } = this.core;
    throwIfAborted(signal);
    const version = catalog.getVersions(content.id).find(({ sha256 }) => sha256 === content.sha256);
    if (!version) throw new EngineError('fileRemoved');
    const [transferId = ''] = await transfers.enqueueDownloads([
      {
        fileId: content.id,
        versionId: version.id,
        destination: { kind: 'appFile', uri },
        origin,
        tag: TRANSFER_TAG,
      },
    ]);
    const reportChange = (transfer: Transfer | undefined) => {
      if (transfer?.id === transferId) onTransfer?.(transfer);
    };
    const unsubscribe = transfers.list.changes.subscribe(reportChange);
    reportChange(transfers.list.getTransfer(transferId));
    try {
      await transfers.waitForTransfer(transferId, signal);
    } catch (error) {
      await transfers.cancelTransfers([transferId]);
      throw error;
    } finally {
      unsubscribe();
    }
  }
}

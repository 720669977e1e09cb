import PQueue from 'p-queue';
import { raceWithAbort, throwIfAborted } from '../../utils/async';
import { getOrCreate } from '../../utils/maps';
import { SYSTEM_FOLDER_ID } from '../catalog/model';
import { EngineError } from '../common/errors';
import type { FileCache } from '../common/file-cache';
import { createId } from '../common/ids';
import { createTemporaryUri } from '../common/write-file';
import type { Core } from '../core';
import type { RecordedUpload } from '../transfers/upload/record-upload';
import {
  decodePack,
  decodePackHeader,
  encodePack,
  HEADER_RANGE,
  type PackValues,
} from './pack-format';
import { getValueKey, type PackIndex } from './pack-index';

/** Leaves the `preview` origin capacity for the file that the user opens. */
const DOWNLOAD_CONCURRENCY = 3;

export interface ReadOptions {
  /** `preview`, the default, is for what is on screen. `system` waits for Wi-Fi. */
  origin?: 'preview' | 'system';
  signal?: AbortSignal;
}

/** Every account holds every pack, so that a new device with any one account can read them. */
export function getPackCopyCount({ accounts }: Core): number {
  return Math.max(1, accounts.listAccounts().filter((account) => account.acceptsUploads).length);
}

/** Moves whole packs between the local cache and the pool. */
export class PackTransfers {
  private readonly downloadQueues = {
    preview: new PQueue({ concurrency: DOWNLOAD_CONCURRENCY }),
    system: new PQueue({ concurrency: DOWNLOAD_CONCURRENCY }),
  };
  private readonly downloadsByKey = new Map<
    string,
    { result: Promise<void>; callerCount: number }
  >();

  constructor(
    private readonly core: Core,
    private readonly kind: string,
    private readonly index: PackIndex,
    private readonly cache: FileCache,
  ) {}

  /** The pack uploads that a previous run left in the queue. */
  listUploadIds(): string[] {
    return this.core.transfers.list
      .listTransfers()
      .filter(({ tag }) => tag === this.getTag())
      .map(({ id }) => id);
  }

  /** Resolves once the pack is stored and indexed. The upload itself survives a restart. */
  async uploadPack(values: PackValues): Promise<void> {
    const { ports, transfers } = this.core;
    const bytes = encodePack(values);
    const sourceUri = createTemporaryUri(ports);
    await ports.files.writeBytes(sourceUri, 0, bytes);
    const fileId = `${this.kind}-${createId(ports.crypto)}`;
    const [transferId = ''] = await transfers.enqueueUploads([
      {
        fileId,
        name: `${fileId}.pack`,
        folderId: SYSTEM_FOLDER_ID,
        sourceUri,
        ownsSource: true,
        sizeBytes: bytes.length,
        copies: getPackCopyCount(this.core),
        origin: 'system',
        tag: this.getTag(),
      },
    ]);
    await transfers.waitForTransfer(transferId);
    if (!this.index.hasPack(fileId)) throw new Error('The uploaded pack was not indexed');
  }

  /** An upload hook, so that a crash cannot leave a stored pack out of the index. */
  async recordUpload({ upload, file }: RecordedUpload): Promise<void> {
    const { ports, catalog } = this.core;
    if (upload.tag !== this.getTag() || !(await ports.files.statFile(upload.sourceUri))) return;
    const header = decodePackHeader(await ports.files.readBytes(upload.sourceUri, HEADER_RANGE));
    this.index.addPack(file.id, [...header.keys()].map(getValueKey));
    await catalog.flush();
    await ports.files.moveFile(upload.sourceUri, this.cache.getUri(file.id));
    await this.cache.registerFile(file.id, file.sizeBytes);
  }

  async fetchPack(packId: string, options: ReadOptions): Promise<PackValues> {
    const { catalog, ports } = this.core;
    const file = catalog.getFile(packId);
    if (!file) throw new EngineError('fileRemoved');
    const uri = await this.fetchPackUri(packId, options);
    return decodePack(await ports.files.readBytes(uri, { offset: 0, length: file.sizeBytes }));
  }

  /** Concurrent calls share one download, which is skipped if all abort before it starts. */
  async fetchPackUri(packId: string, { origin = 'preview', signal }: ReadOptions): Promise<string> {
    const cachedUri = await this.cache.findUri(packId);
    if (cachedUri) return cachedUri;
    throwIfAborted(signal);

    const key = `${origin}/${packId}`;
    const runDownload = async () => {
      try {
        if (this.downloadsByKey.get(key)?.callerCount !== 0)
          await this.downloadPack(packId, origin);
      } finally {
        this.downloadsByKey.delete(key);
      }
    };
    const download = getOrCreate(this.downloadsByKey, key, () => ({
      result: this.downloadQueues[origin].add(runDownload),
      callerCount: 0,
    }));
    download.callerCount++;
    await raceWithAbort(download.result, signal).finally(() => download.callerCount--);
    return this.cache.getUri(packId);
  }

  private getTag(): string {
    return `pack/${this.kind}`;
  }

  private async downloadPack(packId: string, origin: ReadOptions['origin']): Promise<void> {
    const { transfers } = this.core;
    if (await this.cache.findUri(packId)) return;
    const [transferId = ''] = await transfers.enqueueDownloads([
      { fileId: packId, origin, destination: { kind: 'appFile', uri: this.cache.getUri(packId) } },
    ]);
    const { bytesTotal } = await transfers.waitForTransfer(transferId);
    await this.cache.registerFile(packId, bytesTotal);
  }
}

import { millisecondsInMinute } from 'date-fns/constants';
import pTimeout from 'p-timeout';
import { MIB } from '../../../utils/bytes';
import { isAccountUsable } from '../../accounts/account';
import type { FileItem } from '../../catalog/model';
import { createTemporaryUri } from '../../common/write-file';
import type { Core } from '../../core';
import type { Ledger } from '../../device-files/ledger';
import { deleteTemporaryResources } from '../../device-files/open-file';
import type { LocalCopies } from '../../local-copies/local-copies';

export const MAX_DOWNLOAD_BYTES = 32 * MIB;
const DOWNLOAD_TIMEOUT_MS = 10 * millisecondsInMinute;
const TRANSFER_TAG = 'text-recognition';

export interface OpenedContent {
  uri: string;
  /** Deletes a copy that was made only for this use. */
  close?: () => Promise<void>;
}

/** Provides plain content for one use. Its downloads bypass the cache, to evict no preview. */
export class ContentSource {
  constructor(
    private readonly core: Core,
    private readonly localCopies: LocalCopies,
    private readonly ledger: Ledger,
  ) {}

  /** Cancels the downloads that a previous run left in the queue. */
  cancelOrphanDownloads(): Promise<void> {
    const { transfers } = this.core;
    const orphans = transfers.list.listTransfers().filter(({ tag }) => tag === TRANSFER_TAG);
    return transfers.cancelTransfers(orphans.map(({ id }) => id));
  }

  async openLocalContent(file: FileItem): Promise<OpenedContent | null> {
    const uri = await this.localCopies.findLocalUri(file.id, file.currentVersionId);
    // An asset that is no longer accessible only means that the file is downloaded.
    return uri ? { uri } : this.exportAsset(file).catch(() => null);
  }

  /** False when a download would wait, which would hold up the files that need none. */
  canDownload(file: FileItem): boolean {
    const { ports, transfers, poolIndex, catalog, accounts } = this.core;
    if (ports.device.getState().network !== 'wifi') return false;
    if (transfers.controls.getState().isPausedAll) return false;
    // Until the index has been read, the pool may hold the text already.
    if (poolIndex.store.getState().status !== 'ready') return false;
    const chunks = catalog.getVersion(file.id, file.currentVersionId)?.chunks ?? [];
    return chunks.every(({ replicas }) =>
      replicas.some(
        ({ state, accountId }) =>
          state === 'stored' && isAccountUsable(accounts.getAccount(accountId)),
      ),
    );
  }

  async downloadContent(file: FileItem, signal: AbortSignal): Promise<OpenedContent> {
    const { ports, transfers } = this.core;
    const uri = createTemporaryUri(ports);
    const close = () => ports.files.deleteEntry(uri);
    const [transferId = ''] = await transfers.enqueueDownloads([
      {
        fileId: file.id,
        versionId: file.currentVersionId,
        destination: { kind: 'appFile', uri },
        origin: 'system',
        tag: TRANSFER_TAG,
      },
    ]);
    try {
      await pTimeout(transfers.waitForTransfer(transferId, signal), {
        milliseconds: DOWNLOAD_TIMEOUT_MS,
      });
      return { uri, close };
    } catch (error) {
      await transfers.cancelTransfers([transferId]);
      await close();
      throw error;
    }
  }

  /** On iOS the photo library hands out only temporary copies, which `findLocalUri` leaves out. */
  private async exportAsset({ sha256, sizeBytes }: FileItem): Promise<OpenedContent | null> {
    const { ports } = this.core;
    await this.ledger.ensureLoaded();
    for (const { location } of await this.ledger.findEntriesByHash(sha256)) {
      if ('uri' in location) continue;
      const result = await ports.mediaLibrary.openAsset(location.assetId, { allowNetwork: false });
      if (result.status !== 'opened') continue;
      const close = () => deleteTemporaryResources(ports, result.resources);
      for (const { uri } of result.resources) {
        if ((await ports.files.statFile(uri))?.sizeBytes === sizeBytes) return { uri, close };
      }
      await close();
    }
    return null;
  }
}

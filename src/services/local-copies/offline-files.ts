import PQueue from 'p-queue';
import type { Unsubscribe } from '../../ports/device';
import { forEachConcurrently } from '../../utils/concurrency';
import { Emitter } from '../../utils/emitter';
import { yieldIfDue } from '../../utils/time-slicer';
import type { CatalogChange } from '../catalog/catalog';
import type { FileItem } from '../catalog/model';
import { ignoreExpectedError } from '../common/errors';
import { createTemporaryUri } from '../common/write-file';
import type { Core, Service } from '../core';
import { getSharedDirectoryNames } from '../file-manager/shared-directories';
import { isFinished, type Download, type Transfer } from '../transfers/transfer';
import { copyVerifiedContent, getContentKey, type FileContent } from './file-content';
import { OfflineRecords, type OfflineCopy } from './offline-records';
import { deleteCopy, findIntactUri, listPrivateCopyFileIds, storeCopy } from './offline-storage';

const TRANSFER_TAG = 'offline';
/** Concurrent removals share one write of the records and one of the transfer queue. */
const REMOVAL_CONCURRENCY = 50;

/** `pending` means that the current version has not been downloaded yet. */
export type OfflineStatus = 'pending' | 'available';

/** Keeps the current version of chosen files on the device, under their current names. */
export class OfflineFiles implements Service {
  readonly changes = new Emitter();

  private readonly records: OfflineRecords;
  private readonly downloadsByFileId = new Map<string, Download>();
  /** Serialises every operation that moves or deletes a copy. */
  private readonly queue = new PQueue({ concurrency: 1 });
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: Core,
    private readonly findLocalUri: (fileId: string) => Promise<string | null>,
  ) {
    this.records = new OfflineRecords(core.ports.keyValue);
  }

  async load(): Promise<void> {
    await this.records.load();
    if (await this.records.hasCorruptPage()) {
      // A copy that lost its record is downloaded again, instead of staying on the device unlisted.
      await this.addRecords(await listPrivateCopyFileIds(this.core.ports.files));
    }
  }

  start(): void {
    const { catalog, transfers, preferences, ports } = this.core;
    transfers.list.listTransfers().forEach((transfer) => this.handleTransferChange(transfer));
    this.subscriptions = [
      transfers.list.changes.subscribe((transfer) => this.handleTransferChange(transfer)),
      catalog.changes.subscribe((change) => this.handleCatalogChange(change)),
      preferences.subscribe((state, previous) => {
        if (state.fileManagerEnabled !== previous.fileManagerEnabled) this.scheduleReconcile();
      }),
      ports.device.subscribe((state, previous) => {
        // The user may have deleted or edited a copy in the Files app.
        if (state.isForeground && !previous.isForeground && this.isShared())
          this.scheduleReconcile();
      }),
    ];
    this.scheduleReconcile();
  }

  stop(): Promise<void> {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    return this.queue.onIdle();
  }

  /** Omits trashed files, although their copies are kept until they are purged. */
  listLiveFiles(): FileItem[] {
    const { catalog } = this.core;
    const files = this.records.listFileIds().flatMap((id) => catalog.getFile(id) ?? []);
    return files.filter((file) => catalog.isFileLive(file));
  }

  getStatus(fileId: string): OfflineStatus | null {
    if (!this.records.hasFile(fileId)) return null;
    const copy = this.records.getCopy(fileId);
    const isCurrent = copy !== null && copy.sha256 === this.core.catalog.getFile(fileId)?.sha256;
    return isCurrent ? 'available' : 'pending';
  }

  async findUri({ id, sha256 }: FileContent): Promise<string | null> {
    const copy = this.records.getCopy(id);
    return copy?.sha256 === sha256 ? findIntactUri(this.core.ports.files, copy) : null;
  }

  /** Resolves once each file is stored or its download is queued. */
  addFiles(fileIds: string[]): Promise<void> {
    return this.queue.add(async () => {
      await this.addRecords(fileIds);
      this.changes.emit();
      await this.reconcileFiles(fileIds);
    });
  }

  removeFiles(fileIds: string[]): Promise<void> {
    return this.queue.add(() =>
      forEachConcurrently(fileIds, REMOVAL_CONCURRENCY, (fileId) => this.removeFile(fileId)),
    );
  }

  private async addRecords(fileIds: string[]): Promise<void> {
    const newIds = fileIds.filter((id) => !this.records.hasFile(id));
    await Promise.all(newIds.map((id) => this.records.setCopy(id, null)));
  }

  private isShared(): boolean {
    return getSharedDirectoryNames(this.core) !== null;
  }

  /** Null if the copy of `file` must be private. */
  private getSharedDirectoryName(file: FileItem): string | null {
    const names = getSharedDirectoryNames(this.core);
    return names && this.core.catalog.isFileLive(file) ? names.offline : null;
  }

  /** Holds verified content between its download and its offline location. */
  private getStagingUri(content: Pick<FileContent, 'id' | 'sha256'>): string {
    return this.core.ports.files.getAppUri('data', 'offline-staging', getContentKey(content));
  }

  private handleCatalogChange({ fileIds, folderIds }: CatalogChange): void {
    // Trashing or restoring a folder changes which copies the Files app may show.
    if (folderIds.length > 0 && this.isShared()) this.scheduleReconcile();
    else this.scheduleReconcile(fileIds.filter((id) => this.records.hasFile(id)));
  }

  private handleTransferChange(transfer: Transfer): void {
    if (transfer.tag !== TRANSFER_TAG || transfer.direction !== 'down') return;
    const { fileId } = transfer;
    if (!isFinished(transfer)) {
      this.downloadsByFileId.set(fileId, transfer);
      return;
    }
    this.downloadsByFileId.delete(fileId);
    if (transfer.state === 'done') {
      this.scheduleReconcile([fileId]);
      // The content is still staged only if it was superseded during the download.
      const stagingUri = this.getStagingUri({ id: fileId, sha256: transfer.sha256 });
      this.scheduleTask(() => this.core.ports.files.deleteEntry(stagingUri));
    } else if (transfer.sha256 === this.core.catalog.getFile(fileId)?.sha256) {
      // Without this, a download that the user cancelled would be queued again.
      if (this.records.hasFile(fileId)) this.scheduleTask(() => this.removeFile(fileId));
    }
  }

  private scheduleTask(task: () => Promise<void>): void {
    this.queue.add(task).catch(ignoreExpectedError(this.core.ports));
  }

  private scheduleReconcile(fileIds = this.records.listFileIds()): void {
    if (fileIds.length > 0)
      this.scheduleTask(() => this.reconcileFiles(fileIds, { wifiOnly: true }));
  }

  private async reconcileFiles(fileIds: string[], conditions: { wifiOnly?: boolean } = {}) {
    const { catalog, transfers, ports } = this.core;
    const missingIds: string[] = [];
    for (const fileId of fileIds.filter((id) => this.records.hasFile(id))) {
      await yieldIfDue(ports.clock);
      // A file that is neither known nor purged may return with the next index, so its copy stays.
      const file = catalog.getFile(fileId);
      if (catalog.isPurged(fileId)) await this.removeFile(fileId);
      else if (file && (await this.reconcileFile(file)) === 'missing') missingIds.push(fileId);
    }
    const missingFiles = missingIds.flatMap((id) => catalog.getFile(id) ?? []);
    if (missingFiles.length === 0) return;
    await transfers.enqueueDownloads(
      missingFiles.map((file) => ({
        ...conditions,
        fileId: file.id,
        versionId: file.currentVersionId,
        destination: { kind: 'appFile', uri: this.getStagingUri(file) },
        tag: TRANSFER_TAG,
      })),
    );
  }

  private async reconcileFile(file: FileItem): Promise<'stored' | 'downloading' | 'missing'> {
    await this.relocateCopy(file);
    if (this.downloadsByFileId.get(file.id)?.sha256 === file.sha256) return 'downloading';
    await this.cancelDownload(file.id);
    if (this.records.getCopy(file.id)?.sha256 === file.sha256) return 'stored';
    if (!(await this.stageLocalContent(file))) return 'missing';
    await this.commitStagedContent(file, this.getSharedDirectoryName(file));
    return 'stored';
  }

  /** Gives the existing copy, of whichever version, the file's current name and directory. */
  private async relocateCopy(file: FileItem): Promise<void> {
    const { files } = this.core.ports;
    const copy = this.records.getCopy(file.id);
    if (!copy) return;
    const uri = await findIntactUri(files, copy);
    if (!uri) return this.saveCopy(file.id, null);
    const sharedDirectoryName = this.getSharedDirectoryName(file);
    const directory = sharedDirectoryName ? 'shared' : 'data';
    if (copy.name === file.name && copy.directory === directory) return;
    // Going through staging also handles a rename that changes only the case of a letter.
    const content = { ...file, sha256: copy.sha256 };
    await files.moveFile(uri, this.getStagingUri(content));
    await this.commitStagedContent(content, sharedDirectoryName);
  }

  /** Resolves to true if the content is staged, by a finished download or from the device. */
  private async stageLocalContent(file: FileItem): Promise<boolean> {
    const { ports } = this.core;
    const stagingUri = this.getStagingUri(file);
    if (await ports.files.statFile(stagingUri)) return true;
    const localUri = await this.findLocalUri(file.id);
    if (!localUri) return false;
    const temporaryUri = createTemporaryUri(ports);
    const isCopied = await copyVerifiedContent(ports, file, localUri, temporaryUri);
    if (isCopied) await ports.files.moveFile(temporaryUri, stagingUri);
    return isCopied;
  }

  private async commitStagedContent(content: FileContent, sharedDirectoryName: string | null) {
    const { files } = this.core.ports;
    await deleteCopy(files, this.records.getCopy(content.id));
    const copy = await storeCopy(files, content, this.getStagingUri(content), sharedDirectoryName);
    await this.saveCopy(content.id, copy);
  }

  private async saveCopy(fileId: string, copy: OfflineCopy | null): Promise<void> {
    await this.records.setCopy(fileId, copy);
    this.changes.emit();
  }

  private async cancelDownload(fileId: string): Promise<void> {
    const download = this.downloadsByFileId.get(fileId);
    if (download) await this.core.transfers.cancelTransfers([download.id]);
  }

  private async removeFile(fileId: string): Promise<void> {
    await deleteCopy(this.core.ports.files, this.records.getCopy(fileId));
    await this.records.removeFile(fileId);
    this.changes.emit();
    await this.cancelDownload(fileId);
  }
}

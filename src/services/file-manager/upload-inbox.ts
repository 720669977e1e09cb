import { z } from 'zod';
import type { Unsubscribe } from '../../ports/device';
import { waitForAbort } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { createThrottle } from '../../utils/throttle';
import { deriveId } from '../catalog/derived-id';
import { ensureFolderPath } from '../catalog/folders';
import { ROOT_FOLDER_ID } from '../catalog/model';
import { deleteLocalCopies } from '../cleanup/delete-local-copies';
import { isFullyReplicated, isOnlyOnTelegram, type LocalCopy } from '../cleanup/local-copy';
import { computeReadBackBytes } from '../cleanup/verify-file';
import { ignoreExpectedError } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import type { Service } from '../core';
import type { DeviceFilesContext } from '../device-files/context';
import type { DirectoryFile } from '../device-files/device-file';
import { scanSource } from '../device-files/scan-source';
import { isFinished, type Transfer } from '../transfers/transfer';
import { getSharedDirectoryNames } from './shared-directories';

const TAG_PREFIX = 'inbox/';
const SCAN_DELAY_MS = 2000;

const stateSchema = z.object({
  /** The pool file that each finished upload produced, or null if the user cancelled it. */
  fileIdsByTag: z.record(z.string(), z.string().nullable()).catch({}),
});

interface InboxFile extends DirectoryFile {
  /** Changes whenever the file's path, size or modification time does. */
  tag: string;
}

/**
 * Uploads what the user saves into the app's directory in the iOS Files app. That may be the only
 * copy, so it is uploaded in place and removed only by `deleteLocalCopies`.
 */
export class UploadInbox implements Service {
  private readonly state;
  private readonly controller = new AbortController();
  private readonly scanTask = new CoalescedTask(() => this.processFiles());
  private readonly scan = createThrottle(() => void this.scanInbox(), SCAN_DELAY_MS);
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: DeviceFilesContext) {
    this.state = createPersistedStore(context.ports.keyValue, 'upload-inbox', stateSchema);
    context.transfers.addUploadHook(({ upload, file }) => this.recordOutcome(upload, file.id));
  }

  load(): Promise<void> {
    return this.state.load();
  }

  start(): void {
    const { ports, preferences, poolIndex, transfers } = this.context;
    const scheduleScan = () => getSharedDirectoryNames(this.context) && this.scan.schedule();
    this.subscriptions = [
      this.scan.cancel,
      ports.device.subscribe(scheduleScan),
      preferences.subscribe(scheduleScan),
      poolIndex.store.subscribe(
        (state, previous) => state.status !== previous.status && scheduleScan(),
      ),
      transfers.list.changes.subscribe((transfer) => {
        if (transfer.state === 'cancelled')
          this.recordOutcome(transfer, null).catch(ports.reportCrash);
        else if (transfer.state === 'done' && transfer.tag?.startsWith(TAG_PREFIX)) scheduleScan();
      }),
    ];
    scheduleScan();
  }

  stop(): Promise<void> {
    this.controller.abort();
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    return this.scanTask.waitUntilIdle();
  }

  runBackgroundWork(signal: AbortSignal): Promise<void> {
    return Promise.race([this.scanInbox(), waitForAbort(signal)]);
  }

  private scanInbox(): Promise<void> {
    return this.scanTask.requestRun().catch(ignoreExpectedError(this.context.ports));
  }

  private async recordOutcome({ tag }: Transfer, fileId: string | null): Promise<void> {
    if (!tag?.startsWith(TAG_PREFIX)) return;
    const { fileIdsByTag } = this.state.getState();
    await this.state.update({ fileIdsByTag: { ...fileIdsByTag, [tag]: fileId } });
  }

  private async retainOutcomes(shouldRetain: (tag: string) => boolean): Promise<void> {
    const outcomes = Object.entries(this.state.getState().fileIdsByTag);
    const retained = outcomes.filter(([tag]) => shouldRetain(tag));
    if (retained.length < outcomes.length)
      await this.state.update({ fileIdsByTag: Object.fromEntries(retained) });
  }

  private async listFiles(inboxName: string): Promise<InboxFile[]> {
    const { ports } = this.context;
    const uri = await ports.files.ensureDirectory(ports.files.getAppUri('shared'), inboxName);
    const files: InboxFile[] = [];
    await scanSource(
      ports,
      { type: 'directory', uri },
      {
        signal: this.controller.signal,
        onFile(file) {
          if (file.type !== 'file') return;
          const path = [...file.directoryNames, file.name];
          // The Files app keeps its trash, placeholders and partial copies under hidden names.
          if (path.some((name) => name.startsWith('.'))) return;
          const id = deriveId(ports.crypto, ...path, file.sizeBytes, file.modifiedAt);
          files.push({ ...file, tag: TAG_PREFIX + id });
        },
      },
    );
    return files;
  }

  private async processFiles(): Promise<void> {
    const { poolIndex, transfers } = this.context;
    const inboxName = getSharedDirectoryNames(this.context)?.inbox;
    if (!inboxName) return;
    const files = await this.listFiles(inboxName);
    const listedTags = new Set(files.map(({ tag }) => tag));
    await this.retainOutcomes((tag) => listedTags.has(tag));
    if (poolIndex.getWritablePoolId() === null) return;

    const unfinished = transfers.list.listTransfers().filter((transfer) => !isFinished(transfer));
    const queuedTags = new Set(unfinished.map(({ tag }) => tag));
    const idleFiles = files.filter(({ tag }) => !queuedTags.has(tag));
    const { fileIdsByTag } = this.state.getState();
    const newFiles = idleFiles.filter(({ tag }) => !(tag in fileIdsByTag));
    await this.enqueueFiles(newFiles, inboxName);
    await this.deleteStoredFiles(idleFiles);
  }

  /** The pool folder that receives `files` has the inbox's name. */
  private async enqueueFiles(files: InboxFile[], inboxName: string): Promise<void> {
    const { catalog, transfers } = this.context;
    if (files.length === 0) return;
    const requests = files.map(({ uri, name, sizeBytes, tag, directoryNames }) => {
      const folder = ensureFolderPath(catalog, ROOT_FOLDER_ID, [inboxName, ...directoryNames]);
      return { sourceUri: uri, name, sizeBytes, tag, folderId: folder.id };
    });
    await catalog.flush();
    await transfers.enqueueUploads(requests);
  }

  private findStoredCopy(file: InboxFile): LocalCopy | null {
    const { catalog } = this.context;
    const fileId = this.state.getState().fileIdsByTag[file.tag];
    const poolFile = fileId ? catalog.getFile(fileId) : undefined;
    if (!poolFile || !catalog.isFileLive(poolFile)) return null;
    const copy = { file, sizeBytes: file.sizeBytes, poolFiles: [poolFile] };
    const isSafe =
      isFullyReplicated(this.context, poolFile) && !isOnlyOnTelegram(this.context, copy);
    return isSafe ? copy : null;
  }

  /** A verification that downloads replicas waits for Wi-Fi. */
  private async canVerifyNow(copies: LocalCopy[]): Promise<boolean> {
    if (this.context.ports.device.getState().network === 'wifi') return true;
    const poolFiles = copies.flatMap((copy) => copy.poolFiles);
    return (await computeReadBackBytes(this.context, poolFiles)) === 0;
  }

  private async deleteStoredFiles(files: InboxFile[]): Promise<void> {
    const copies = files.flatMap((file) => this.findStoredCopy(file) ?? []);
    if (copies.length === 0 || !(await this.canVerifyNow(copies))) return;
    const { signal } = this.controller;
    const { deleted, kept } = await deleteLocalCopies(this.context, copies, { signal });
    // A file that is saved again, or edited without a new size or time, needs a new upload.
    const changed = kept.filter(({ reason }) => reason === 'changed').map(({ copy }) => copy);
    const staleFiles = new Set([...deleted, ...changed].map(({ file }) => file));
    const staleTags = new Set(files.filter((file) => staleFiles.has(file)).map(({ tag }) => tag));
    await this.retainOutcomes((tag) => !staleTags.has(tag));
  }
}

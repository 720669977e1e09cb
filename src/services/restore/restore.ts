import type { Unsubscribe } from '../../ports/device';
import { throwIfAborted } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { forEachInSlices } from '../../utils/time-slicer';
import type { Account } from '../accounts/account';
import { groupLiveFilesBySummary } from '../catalog/file-scan';
import type { Item } from '../catalog/items';
import { EngineError, ignoreExpectedError, isEngineError } from '../common/errors';
import { createId } from '../common/ids';
import type { Core, Service } from '../core';
import { LibraryContents } from '../transfers/download/library-contents';
import { getLocalNameKey } from '../transfers/download/local-names';
import { isFinished, type Download, type Transfer } from '../transfers/transfer';
import { listAwaitedAccountIds, listSignedOutAccountIds } from './awaited-accounts';
import type { PlannedDownload } from './directory-tree';
import { planRestore, type RestoreDestination } from './plan-restore';
import { RestoreLog, type RestoreEntry } from './restore-log';

function isOutstanding({ state }: RestoreEntry): boolean {
  return state === 'pending' || state === 'waiting';
}

/**
 * Saves pool files to the device through ordinary downloads. The log is the source of truth: each
 * outstanding entry that has no download gets one, after a restart and after every sign-in.
 */
export class Restore implements Service {
  readonly log: RestoreLog;

  private readonly enqueueTask = new CoalescedTask(() => this.enqueueOutstandingFiles());
  private controller = new AbortController();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly core: Core) {
    this.log = new RestoreLog(core.ports);
  }

  private get transferTag(): string {
    return `restore/${this.log.job?.id}`;
  }

  load(): Promise<void> {
    return this.log.load();
  }

  start(): void {
    const { accounts, transfers } = this.core;
    this.subscriptions = [
      transfers.list.changes.subscribe((transfer) => {
        if (this.isOwnDownload(transfer)) this.recordOutcome(transfer);
      }),
      accounts.availabilityChanges.subscribe(() => void this.continueRestore()),
    ];
    this.listUnfinishedDownloads().forEach((download) => this.recordOutcome(download));
    void this.continueRestore();
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.controller.abort();
    await this.enqueueTask.waitUntilIdle();
    await this.log.flush();
  }

  runBackgroundWork(): Promise<void> {
    return this.enqueueTask.waitUntilIdle();
  }

  /** The accounts to sign in to, each with the number of live files that wait on it. */
  async listAwaitedAccounts(): Promise<{ account: Account; fileCount: number }[]> {
    const { accounts, catalog } = this.core;
    const signedOutIds = listSignedOutAccountIds(accounts);
    const groups = await groupLiveFilesBySummary(catalog, (summary) =>
      listAwaitedAccountIds(summary, signedOutIds),
    );
    return accounts
      .listAccounts({ includeRemoved: true })
      .filter(({ id, isSignedIn, status }) => (status === 'removed' ? groups.has(id) : !isSignedIn))
      .map((account) => ({ account, fileCount: groups.get(account.id)?.files.length ?? 0 }));
  }

  /** Resolves once the restore is durable. Rejects with `deviceFull` before it writes anything. */
  async startRestore(items: Item[], destination: RestoreDestination): Promise<void> {
    if (this.log.listEntries(isOutstanding).length > 0) throw new EngineError('restoreRunning');
    const entries = await planRestore(this.core, items, destination);
    await this.clearReport();
    const directoryName = destination.kind === 'directory' ? destination.name : null;
    await this.log.beginJob({ id: createId(this.core.ports.crypto), directoryName }, entries);
    void this.continueRestore();
  }

  /** Cancels what is outstanding. The files that were saved, and the report, stay. */
  async stopRestore(): Promise<void> {
    const { ports, transfers } = this.core;
    this.controller.abort();
    await this.enqueueTask.waitUntilIdle();
    try {
      await transfers.cancelTransfers(this.listUnfinishedDownloads().map(({ id }) => id));
      await forEachInSlices(ports.clock, this.log.listEntries(isOutstanding), ({ id }) =>
        this.log.setOutcome(id, { state: 'cancelled' }),
      );
      await this.log.flush();
    } finally {
      this.controller = new AbortController();
    }
  }

  async retryFailedFiles(): Promise<void> {
    const failedEntries = this.log.listEntries(({ state }) => state === 'failed');
    await forEachInSlices(this.core.ports.clock, failedEntries, ({ id }) =>
      this.log.setOutcome(id, { state: 'pending' }),
    );
    await this.continueRestore();
  }

  async clearReport(): Promise<void> {
    await this.stopRestore();
    await this.log.clearJob();
  }

  private async continueRestore(): Promise<void> {
    if (!this.log.job) return;
    await this.enqueueTask.requestRun().catch(ignoreExpectedError(this.core.ports));
  }

  private isOwnDownload(transfer: Transfer): transfer is Download {
    return transfer.origin === 'restore' && transfer.tag === this.transferTag;
  }

  private listUnfinishedDownloads(): Download[] {
    return this.core.transfers.list
      .listTransfers()
      .filter((transfer) => this.isOwnDownload(transfer))
      .filter((download) => !isFinished(download));
  }

  private recordOutcome({ fileId, name, state, error, result }: Download): void {
    if (result) {
      const isRenamed = getLocalNameKey(result.savedName) !== getLocalNameKey(name);
      this.log.setOutcome(fileId, {
        state: result.wasAlreadyPresent ? 'skipped' : 'saved',
        savedName: isRenamed ? result.savedName : undefined,
      });
    } else if (error?.code === 'accountNotConnected' && this.isWaitingForAccount(fileId)) {
      this.log.setOutcome(fileId, { state: 'waiting' });
    } else if (error) {
      this.log.setOutcome(fileId, { state: 'failed', error });
    } else {
      this.log.setOutcome(fileId, { state: state === 'cancelled' ? 'cancelled' : 'pending' });
    }
  }

  private isWaitingForAccount(fileId: string): boolean {
    const { accounts, catalog } = this.core;
    const signedOutIds = listSignedOutAccountIds(accounts);
    return listAwaitedAccountIds(catalog.getSummary(fileId), signedOutIds).length > 0;
  }

  private async enqueueOutstandingFiles(): Promise<void> {
    const { catalog, ports, transfers } = this.core;
    const { signal } = this.controller;
    if (this.log.listEntries(isOutstanding).length === 0) return;

    const downloads = new Map(this.listUnfinishedDownloads().map((item) => [item.fileId, item]));
    const newDownloads: PlannedDownload[] = [];
    const failedTransferIds: string[] = [];
    await forEachInSlices(
      ports.clock,
      this.log.listEntries(isOutstanding),
      ({ id, destination }) => {
        throwIfAborted(signal);
        const download = downloads.get(id);
        if (download && download.state !== 'failed') return;
        const file = catalog.getFile(id);
        if (!file || !destination) {
          this.log.setOutcome(id, { state: 'failed', error: { code: 'fileRemoved', params: {} } });
        } else if (this.isWaitingForAccount(id)) {
          this.log.setOutcome(id, { state: 'waiting' });
        } else {
          this.log.setOutcome(id, { state: 'pending' });
          if (download) failedTransferIds.push(download.id);
          else newDownloads.push({ file, destination });
        }
      },
    );
    await transfers.resumeTransfers(failedTransferIds);
    if (newDownloads.length === 0) return;
    if (this.log.job?.directoryName === null) await this.enqueueForLibrary(newDownloads, signal);
    else await this.enqueueDownloads(newDownloads);
  }

  /** A directory download skips an identical file by itself, but the library would add a duplicate. */
  private async enqueueForLibrary(downloads: PlannedDownload[], signal: AbortSignal) {
    const { ports } = this.core;
    const library = await LibraryContents.load(ports);
    const absentDownloads: PlannedDownload[] = [];
    const sameNameDownloads: PlannedDownload[] = [];
    await forEachInSlices(ports.clock, downloads, (download) =>
      (library.hasAssetNamed(download.file) ? sameNameDownloads : absentDownloads).push(download),
    );
    // Queued first, so that they download while the others are being compared.
    await this.enqueueDownloads(absentDownloads);

    const differentDownloads: PlannedDownload[] = [];
    for (const download of sameNameDownloads) {
      throwIfAborted(signal);
      if (await library.hasIdenticalAsset(download.file)) {
        this.log.setOutcome(download.file.id, { state: 'skipped' });
      } else {
        differentDownloads.push(download);
      }
    }
    await this.enqueueDownloads(differentDownloads);
  }

  private async enqueueDownloads(downloads: PlannedDownload[]): Promise<void> {
    const options = { origin: 'restore', tag: this.transferTag } as const;
    try {
      await this.core.transfers.enqueueDownloads(
        downloads.map(({ file, destination }) => ({ fileId: file.id, destination, ...options })),
      );
    } catch (error) {
      // A file was purged meanwhile. The next run reports it and queues the rest.
      if (isEngineError(error, 'fileRemoved')) void this.continueRestore();
      throw error;
    }
  }
}

import { z } from 'zod';
import { AbortError, onAbort } from '../../utils/async';
import { forEachBatch } from '../../utils/batches';
import { sumSizes } from '../../utils/bytes';
import { Emitter } from '../../utils/emitter';
import { createThrottle } from '../../utils/throttle';
import { getUnusedBytes, hasGainedSpace } from '../accounts/space';
import type { BatchedWriter } from '../common/batched-writer';
import { EngineError } from '../common/errors';
import { MAX_FILE_BYTES, MAX_FILE_COUNT } from '../common/limits';
import { createPersistedStore } from '../common/persisted-store';
import { createDownload, createUpload, findRequestedContent } from './create-transfer';
import { Dispatcher } from './dispatcher';
import { JobRunner } from './job-runner';
import {
  isFinished,
  isListed,
  type DownloadRequest,
  type Transfer,
  type TransferState,
  type UploadRequest,
  type WaitReason,
} from './transfer';
import type { TransferContext } from './transfer-context';
import { TransferList } from './transfer-list';
import type { UploadHook } from './upload/run-upload';
import { UploadProgress } from './upload/upload-progress';
import { findUnmetCondition } from './wait-reason';

/** A transfer that was running at this many crashes in a row, the last ones alone, is failed. */
const MAX_CRASH_COUNT = 4;
const CANCEL_BATCH_SIZE = 100;
/** Space that is freed within this delay causes one retry of the blocked transfers. */
const SPACE_RETRY_DELAY_MS = 10_000;

const controlsSchema = z.object({ isPausedAll: z.boolean().catch(false) });

/** The durable queue of uploads and downloads. */
export class Transfers {
  readonly list: TransferList;
  readonly controls;
  /** Fires with the ids of the transfers that were queued together. */
  readonly enqueuedBatches = new Emitter<readonly string[]>();

  private readonly runner: JobRunner;
  private readonly dispatcher: Dispatcher;
  /** Transfers that may not start, because they are about to be discarded. */
  private readonly cancellingIds = new Set<string>();
  private readonly spaceRetry = createThrottle(
    () => this.dispatcher.unblockTransfers(),
    SPACE_RETRY_DELAY_MS,
  );
  private isSuspended = true;
  private usableAccountCount = 0;

  constructor(
    private readonly context: TransferContext,
    writer: BatchedWriter,
  ) {
    this.list = new TransferList(context.ports, writer);
    this.controls = createPersistedStore(
      context.ports.keyValue,
      'transfer-controls',
      controlsSchema,
    );
    this.runner = new JobRunner(context);
    this.dispatcher = new Dispatcher(
      context,
      this.list,
      this.runner,
      (transfer) =>
        !this.isSuspended &&
        !this.cancellingIds.has(transfer.id) &&
        this.getUnmetCondition(transfer) === null,
    );
  }

  async load(): Promise<void> {
    const { progressJournal, abandonedUploads, pendingCopies, placement } = this.context;
    const parts = [this.controls, progressJournal, abandonedUploads, pendingCopies, placement];
    await Promise.all(parts.map((part) => part.load()));
    const startedUploads = progressJournal
      .listTransferIds()
      .flatMap((id) => UploadProgress.load(this.context, id)?.plan.upload ?? []);
    await this.list.load(startedUploads);
  }

  start(): void {
    const { ports, accounts, keyring, poolIndex, abandonedUploads } = this.context;
    this.controls.subscribe(() => this.dispatcher.applyConditions());
    poolIndex.store.subscribe(() => this.dispatcher.unblockTransfers());
    // An active upload would otherwise go on sending plaintext, or using a superseded key.
    keyring.store.subscribe(() => this.dispatcher.restartUploads());
    accounts.availabilityChanges.subscribe(() => this.handleAvailabilityChange());
    accounts.store.subscribe((state, previous) => {
      if (hasGainedSpace(state.accounts, previous.accounts, getUnusedBytes))
        this.spaceRetry.schedule();
    });
    ports.device.subscribe(() => {
      this.dispatcher.applyConditions();
      void abandonedUploads.deleteWaitingReplicas();
    });
    this.list.changes.subscribe((transfer) => {
      // No screen offers to retry an unlisted transfer.
      if (transfer.state !== 'failed' || isListed(transfer)) return;
      queueMicrotask(() => this.cancelTransfers([transfer.id]).catch(ports.reportCrash));
    });
    this.recoverAfterRestart();
    this.handleAvailabilityChange();
    this.setSuspended(false);
  }

  async stop(): Promise<void> {
    this.setSuspended(true);
    this.context.abandonedUploads.stop();
    await this.waitUntilIdle();
    this.spaceRetry.cancel();
    this.context.throughput.stop();
    this.list.stop();
  }

  /** Throws `tooManyFiles` unless the pool can take `newFileCount` beside the unfinished uploads. */
  assertFileLimit(newFileCount: number): void {
    const fileCount = this.context.catalog.getTotals().fileCount + this.list.unfinishedUploadCount;
    if (newFileCount > 0 && fileCount + newFileCount > MAX_FILE_COUNT)
      throw new EngineError('tooManyFiles', { count: MAX_FILE_COUNT });
  }

  /** Resolves to the transfer ids once the requests are durable. An oversized file fails at once. */
  async enqueueUploads(requests: readonly UploadRequest[]): Promise<string[]> {
    this.assertFileLimit(requests.filter((request) => !request.fileId).length);
    const batchBytes = sumSizes(requests.filter(({ sizeBytes }) => sizeBytes <= MAX_FILE_BYTES));
    return this.enqueueRequests(requests, (request, sequenceNumber) =>
      createUpload(this.context, request, { sequenceNumber, batchBytes }),
    );
  }

  /** Resolves to the transfer ids once the requests are durable. */
  enqueueDownloads(requests: readonly DownloadRequest[]): Promise<string[]> {
    const batchBytes = sumSizes(
      requests.flatMap((request) => findRequestedContent(this.context, request) ?? []),
    );
    return this.enqueueRequests(requests, (request, sequenceNumber) =>
      createDownload(this.context, request, { sequenceNumber, batchBytes }),
    );
  }

  addUploadHook(hook: UploadHook): void {
    this.runner.uploadHooks.push(hook);
  }

  getWaitReason(transfer: Transfer): WaitReason | null {
    if (transfer.state !== 'queued') return null;
    return (
      this.getUnmetCondition(transfer) ??
      (this.dispatcher.isBlocked(transfer.id) ? 'account' : null)
    );
  }

  async pauseTransfers(ids: readonly string[]): Promise<void> {
    await this.changeStates(ids, ['queued', 'running'], 'paused');
    await Promise.all(ids.map((id) => this.dispatcher.abortJob(id)));
  }

  /** Resumes paused transfers and retries failed ones, each from its last checkpoint. */
  resumeTransfers(ids: readonly string[]): Promise<void> {
    return this.changeStates(ids, ['paused', 'failed'], 'queued');
  }

  /** Also deletes what the transfers had sent or received. An upload that was complete is kept. */
  async cancelTransfers(ids: readonly string[]): Promise<void> {
    ids.forEach((id) => this.cancellingIds.add(id));
    try {
      await Promise.all(ids.map((id) => this.dispatcher.abortJob(id)));
      for (let start = 0; start < ids.length; start += CANCEL_BATCH_SIZE) {
        await this.discardTransfers(ids.slice(start, start + CANCEL_BATCH_SIZE));
      }
    } finally {
      ids.forEach((id) => this.cancellingIds.delete(id));
      this.dispatcher.applyConditions();
    }
  }

  setPausedAll(isPausedAll: boolean): Promise<void> {
    return this.controls.update({ isPausedAll });
  }

  async setConditions(
    ids: readonly string[],
    conditions: Partial<Pick<Transfer, 'wifiOnly' | 'chargingOnly'>>,
  ) {
    await forEachBatch(ids, (batch) =>
      batch.forEach((id) => this.list.updateTransfer(id, conditions)),
    );
    this.dispatcher.applyConditions();
  }

  /** While suspended, running transfers stop at their last checkpoint and stay queued. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.dispatcher.applyConditions();
  }

  /** Resolves when the transfer is done. Rejects with its error, or AbortError if it is cancelled. */
  waitForTransfer(id: string, signal?: AbortSignal): Promise<Transfer> {
    const subscriptions: (() => void)[] = [];
    return new Promise<Transfer>((resolve, reject) => {
      const checkState = (transfer: Transfer | undefined) => {
        if (transfer?.state === 'done') resolve(transfer);
        else if (transfer?.error)
          reject(new EngineError(transfer.error.code, transfer.error.params));
        else if (!transfer || transfer.state === 'cancelled') reject(new AbortError());
      };
      subscriptions.push(
        this.list.changes.subscribe((transfer) => transfer.id === id && checkState(transfer)),
        onAbort(signal, () => reject(new AbortError())),
      );
      checkState(this.list.getTransfer(id));
    }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
  }

  /** Resolves when nothing is running and nothing can start. */
  async waitUntilIdle(): Promise<void> {
    await this.dispatcher.waitUntilIdle();
    await this.context.abandonedUploads.deleteWaitingReplicas();
    await this.list.flush();
  }

  private async enqueueRequests<T>(
    requests: readonly T[],
    createTransfer: (request: T, sequenceNumber: number) => Transfer,
  ): Promise<string[]> {
    const ids: string[] = [];
    await forEachBatch(requests, (batch) => {
      for (const request of batch) {
        const transfer = createTransfer(request, this.list.allocateSequenceNumber());
        this.list.saveTransfer(transfer);
        ids.push(transfer.id);
      }
    });
    await this.list.flush();
    this.enqueuedBatches.emit(ids);
    return ids;
  }

  private changeStates(ids: readonly string[], from: TransferState[], state: TransferState) {
    return forEachBatch(ids, (batch) => {
      for (const transfer of batch.flatMap((id) => this.list.getTransfer(id) ?? [])) {
        if (from.includes(transfer.state))
          this.list.saveTransfer({ ...transfer, state, error: null });
      }
    });
  }

  private async discardTransfers(ids: readonly string[]): Promise<void> {
    const transfers = ids
      .flatMap((id) => this.list.getTransfer(id) ?? [])
      .filter((transfer) => !isFinished(transfer));
    transfers.forEach((transfer) => this.list.saveTransfer({ ...transfer, state: 'cancelled' }));
    await this.list.flush();
    await Promise.all(
      transfers.map(async (transfer) => {
        await this.runner.deleteOwnedSource(transfer);
        if (this.runner.mayHaveProgress(transfer)) await this.runner.discardProgress(transfer.id);
      }),
    );
  }

  private getUnmetCondition(transfer: Transfer): WaitReason | null {
    if (this.controls.getState().isPausedAll && transfer.origin !== 'preview') return 'pausedAll';
    return findUnmetCondition(this.context, transfer);
  }

  private handleAvailabilityChange(): void {
    const { accounts, abandonedUploads } = this.context;
    const previousCount = this.usableAccountCount;
    this.usableAccountCount = accounts.listUsableAccounts().length;
    if (this.usableAccountCount > previousCount) {
      const outageFailures = this.list
        .listTransfers()
        .filter(({ error }) => error?.code === 'providerUnreachable');
      this.dispatcher.recordAccountRecovery();
      void this.resumeTransfers(outageFailures.map(({ id }) => id));
      void abandonedUploads.deleteWaitingReplicas();
    }
    this.dispatcher.unblockTransfers();
  }

  private recoverAfterRestart(): void {
    const { progressJournal, ports } = this.context;
    for (const id of progressJournal.listTransferIds()) {
      if (!this.list.getTransfer(id)) this.runner.discardProgress(id).catch(ports.reportCrash);
    }
    for (const transfer of this.list.listTransfers()) {
      if (this.runner.isUploadComplete(transfer.id)) {
        // Recorded before the user can act, since the catalog may already refer to its replicas.
        this.dispatcher.startJob(transfer);
      } else if (transfer.origin === 'preview') {
        this.cancelTransfers([transfer.id]).catch(ports.reportCrash);
      } else if (transfer.state === 'running') {
        this.recordCrash(transfer);
      }
    }
  }

  private recordCrash({ id, crashCount }: Transfer): void {
    if (crashCount + 1 < MAX_CRASH_COUNT) {
      this.list.updateTransfer(id, { state: 'queued', crashCount: crashCount + 1 });
    } else {
      const error = { code: 'transferCrashed', params: {} } as const;
      this.list.updateTransfer(id, { state: 'failed', crashCount: 0, error });
    }
  }
}

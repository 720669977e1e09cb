import { isStorageError } from '../../ports/storage';
import { createThrottle } from '../../utils/throttle';
import { isAccountUsable } from '../accounts/account';
import { ignoreExpectedError, isEngineError, toErrorInfo } from '../common/errors';
import type { JobRunner } from './job-runner';
import { getLane } from './part-scheduler';
import { isSmallFile, needsIsolation, ReadyQueue } from './ready-queue';
import type { Transfer } from './transfer';
import type { JobControl, TransferContext } from './transfer-context';
import type { TransferList } from './transfer-list';

/** A job that waits for a slow account holds no buffer, so many may be open at once. */
const MAX_SMALL_JOB_COUNT = 256;
const MAX_LARGE_JOB_COUNT = 64;
/** Jobs start in bursts, so that each burst sees the backlog that the previous one created. */
const MAX_STARTS_PER_TURN = 16;

interface Job {
  transfer: Transfer;
  controller: AbortController;
  ended: Promise<void>;
}

/** True if the error ends by itself or by the user's signing in, so that it is not a failure. */
function isTemporaryBlock(error: unknown): boolean {
  return (
    isStorageError(error, 'auth') ||
    isStorageError(error, 'throttled') ||
    isEngineError(error, 'accountUnavailable') ||
    isEngineError(error, 'passwordNeeded')
  );
}

/** Starts queued transfers when there is capacity, and records how each run ends. */
export class Dispatcher {
  private readonly jobs = new Map<string, Job>();
  private readonly readyQueue: ReadyQueue;
  /** Queued transfers that need an account which is not available. */
  private readonly blockedIds = new Set<string>();
  private availabilityRevision = 0;
  private recoveryCount = 0;
  private readonly nextTurn = createThrottle(() => this.startJobs(), 0);

  constructor(
    private readonly context: TransferContext,
    private readonly list: TransferList,
    private readonly runner: JobRunner,
    private readonly canRun: (transfer: Transfer) => boolean,
  ) {
    this.readyQueue = new ReadyQueue(
      (transfer) => list.getTransfer(transfer.id) === transfer && !this.jobs.has(transfer.id),
    );
    list.changes.subscribe((transfer) => {
      if (!this.jobs.has(transfer.id)) this.requeueTransfer(transfer.id);
    });
    context.partScheduler.emptiedQueues.subscribe(this.nextTurn.schedule);
  }

  isBlocked(transferId: string): boolean {
    return this.blockedIds.has(transferId);
  }

  /** Interrupts the jobs that may no longer run, and starts those that now may. */
  applyConditions(): void {
    for (const [id, job] of this.jobs) {
      if (!this.canRun(this.list.getTransfer(id) ?? job.transfer)) job.controller.abort();
    }
    this.nextTurn.flush();
  }

  /** Aborts the active uploads, which are queued again and then check their plans. */
  restartUploads(): void {
    for (const { transfer, controller } of this.jobs.values()) {
      if (transfer.direction === 'up') controller.abort();
    }
  }

  unblockTransfers(): void {
    this.availabilityRevision++;
    [...this.blockedIds].forEach((id) => this.requeueTransfer(id));
    this.nextTurn.schedule();
  }

  /** A job that is running now is queued again if it fails because an account is unreachable. */
  recordAccountRecovery(): void {
    this.recoveryCount++;
  }

  async abortJob(transferId: string): Promise<void> {
    const job = this.jobs.get(transferId);
    job?.controller.abort();
    await job?.ended;
  }

  /** Resolves when nothing is running and nothing can start. */
  async waitUntilIdle(): Promise<void> {
    for (this.nextTurn.flush(); this.jobs.size > 0; this.nextTurn.flush()) {
      await Promise.all([...this.jobs.values()].map((job) => job.ended));
    }
  }

  startJob(transfer: Transfer): void {
    const controller = new AbortController();
    const ended = this.runJob(transfer, controller.signal)
      .catch(this.context.ports.reportCrash)
      .finally(() => {
        this.jobs.delete(transfer.id);
        if (!this.blockedIds.has(transfer.id)) this.requeueTransfer(transfer.id);
        this.nextTurn.schedule();
      });
    this.jobs.set(transfer.id, { transfer, controller, ended });
  }

  private requeueTransfer(transferId: string): void {
    this.blockedIds.delete(transferId);
    const transfer = this.list.getTransfer(transferId);
    if (transfer?.state !== 'queued') return;
    this.readyQueue.addTransfer(transfer);
    this.nextTurn.schedule();
  }

  private startJobs(): void {
    const active = Array.from(this.jobs, ([id, job]) => this.list.getTransfer(id) ?? job.transfer);
    for (let startCount = 0; startCount < MAX_STARTS_PER_TURN; startCount++) {
      const transfer = this.findNextTransfer(active);
      if (!transfer) {
        const isDownloading = active.some(({ direction }) => direction === 'down');
        if (!isDownloading) this.runner.downloader.clearListings();
        return;
      }
      this.startJob(transfer);
      active.push(transfer);
    }
    this.nextTurn.schedule();
  }

  private findNextTransfer(active: Transfer[]): Transfer | undefined {
    const candidates = this.readyQueue.listHeads().filter(this.canRun);
    const isolated = [...active, ...candidates].find(needsIsolation);
    if (isolated) return active.length === 0 ? isolated : undefined;
    return candidates.find((candidate) => this.hasCapacity(candidate, active));
  }

  /** Each origin has its own capacity, so that a long backup never delays what the user asks for. */
  private hasCapacity(candidate: Transfer, active: Transfer[]): boolean {
    const { accounts, partScheduler, settings } = this.context;
    const peerCount = active.filter(
      (transfer) =>
        transfer.origin === candidate.origin && isSmallFile(transfer) === isSmallFile(candidate),
    ).length;
    if (peerCount < settings.getParallelParts()) return true;
    const maxJobCount = isSmallFile(candidate) ? MAX_SMALL_JOB_COUNT : MAX_LARGE_JOB_COUNT;
    if (peerCount >= maxJobCount) return false;
    // The open jobs may all be waiting for one account, and the next may be for another.
    const lane = getLane({ origin: candidate.origin, fileBytes: candidate.bytesTotal });
    return accounts.store
      .getState()
      .accounts.some(
        (account) => isAccountUsable(account) && !partScheduler.isAccountBusy(account.id, lane),
      );
  }

  private async runJob(transfer: Transfer, signal: AbortSignal): Promise<void> {
    const { id } = transfer;
    const revisionAtStart = this.availabilityRevision;
    const recoveryCountAtStart = this.recoveryCount;
    let result;
    try {
      result = await this.runner.runJob(transfer, this.createControl(transfer, signal));
    } catch (error) {
      // A job that the user paused keeps that state.
      if (this.list.getTransfer(id)?.state === 'paused') return;
      const mayHaveRecovered =
        isStorageError(error, 'unreachable') && this.recoveryCount > recoveryCountAtStart;
      if (signal.aborted || isTemporaryBlock(error) || mayHaveRecovered) {
        if (!signal.aborted && revisionAtStart === this.availabilityRevision)
          this.blockedIds.add(id);
        this.list.updateTransfer(id, { state: 'queued', crashCount: 0 });
      } else {
        ignoreExpectedError(this.context.ports)(error);
        this.list.updateTransfer(id, { state: 'failed', crashCount: 0, error: toErrorInfo(error) });
      }
      return;
    }
    const bytesDone = this.list.getTransfer(id)?.bytesTotal;
    this.list.updateTransfer(id, { ...result, state: 'done', crashCount: 0, bytesDone });
    await this.list.flush();
    await this.runner.discardProgress(id);
  }

  private createControl({ id, attempts }: Transfer, signal: AbortSignal): JobControl {
    return {
      signal,
      markRunning: async () => {
        if (this.list.getTransfer(id)?.state !== 'queued') return;
        this.list.updateTransfer(id, { state: 'running', attempts: attempts + 1 });
        await this.list.flush();
      },
      reportProgress: (bytesDone, bytesTotal) => {
        const hasAdvanced = bytesDone > (this.list.getTransfer(id)?.bytesDone ?? 0);
        this.list.updateTransfer(id, {
          bytesDone,
          bytesTotal,
          ...(hasAdvanced && { crashCount: 0 }),
        });
      },
    };
  }
}
